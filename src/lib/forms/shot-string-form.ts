import { z } from 'zod';
import { formatHammerSetting } from '../i18n/descriptions';
import type { Localization } from '../i18n/localization';
import type { Gun } from '../model/gun';
import { type Projectile, projectileSchema } from '../model/projectile';
import type { ShotString } from '../model/shot-string';
import type { ShotStringDetails } from '../store/shot-string-thunks';
import type { Formatters } from '../units/formatters';
import { createOptionalLabelSchema } from './field-schemas';
import { createFillPressuresCheck, createOptionalPressureSchema } from './pressure-schemas';

type Tune = Pick<ShotString, 'projectile' | 'hammerSetting' | 'regulatorPressureBar'>;
export type Setup = Tune & Pick<ShotString, 'startPressureBar'>;
/** A set-up in the stored units, whose projectile may still have to be chosen. */
export type SetupDraft = Omit<Setup, 'projectile'> & { projectile: Projectile | null };

/** The pressures are text in the user's unit. */
export interface SetupFormValues {
  projectile: Projectile | null;
  hammerSetting: string;
  regulatorPressureBar: string;
  startPressureBar: string;
}

export interface DetailsFormValues extends SetupFormValues {
  label: string;
  endPressureBar: string;
}

/** `prefill` takes precedence over `lastSetup`, and the gun's pressures fill what that lacks. */
export function createSetupDraft(gun: Gun, lastSetup?: Setup, prefill?: Tune): SetupDraft {
  return {
    projectile: lastSetup?.projectile ?? null,
    hammerSetting: lastSetup?.hammerSetting ?? null,
    regulatorPressureBar: lastSetup?.regulatorPressureBar ?? gun.regulatorPressureBar,
    startPressureBar: lastSetup?.startPressureBar ?? gun.fillPressureBar,
    ...prefill,
  };
}

export function getSetupFormValues(formatters: Formatters, draft: SetupDraft): SetupFormValues {
  return {
    projectile: draft.projectile,
    hammerSetting: formatHammerSetting(formatters, draft.hammerSetting ?? ''),
    regulatorPressureBar: formatters.formatInput('pressure', draft.regulatorPressureBar),
    startPressureBar: formatters.formatInput('pressure', draft.startPressureBar),
  };
}

type SetupFormShape = { [Name in keyof Setup]: z.ZodType<Setup[Name], SetupFormValues[Name]> };

/** A form with further fields adds them with `extend`. */
export function createSetupFormSchema(
  localization: Localization,
  draft: SetupDraft,
): z.ZodObject<SetupFormShape> {
  const initialValues = getSetupFormValues(localization.formatters, draft);
  return z.object({
    projectile: projectileSchema
      .nullable()
      .pipe(z.custom<Projectile>(Boolean, localization.t('stringSetup.chooseProjectile'))),
    hammerSetting: createOptionalLabelSchema(localization).transform((text) =>
      text === initialValues.hammerSetting ? draft.hammerSetting : text,
    ),
    regulatorPressureBar: createOptionalPressureSchema(localization, draft.regulatorPressureBar),
    startPressureBar: createOptionalPressureSchema(localization, draft.startPressureBar),
  });
}

export function getDetailsFormValues(
  formatters: Formatters,
  details: ShotStringDetails,
): DetailsFormValues {
  return {
    ...getSetupFormValues(formatters, details),
    label: details.label ?? '',
    endPressureBar: formatters.formatInput('pressure', details.endPressureBar),
  };
}

export function createDetailsFormSchema(
  localization: Localization,
  details: ShotStringDetails,
): z.ZodType<ShotStringDetails, DetailsFormValues> {
  return createSetupFormSchema(localization, details)
    .extend({
      label: createOptionalLabelSchema(localization),
      endPressureBar: createOptionalPressureSchema(localization, details.endPressureBar),
    })
    .superRefine(createFillPressuresCheck(localization));
}
