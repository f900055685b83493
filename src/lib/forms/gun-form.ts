import { z } from 'zod';
import { findCatalogueModel, getModelName, type CatalogueModel } from '../catalogue/catalogue';
import type { Localization } from '../i18n/localization';
import {
  CALIBRE_RANGE_MM,
  ENERGY_LIMIT_RANGE_JOULES,
  MAX_NOTES_LENGTH,
  RESERVOIR_VOLUME_RANGE_CM3,
} from '../model/limits';
import type { GunFields } from '../store/gun-thunks';
import { NOMINAL_CALIBRES } from '../units/calibre';
import type { Formatters } from '../units/formatters';
import {
  createOptionalQuantitySchema,
  createRequiredLabelSchema,
  createRequiredQuantitySchema,
  createTextSchema,
} from './field-schemas';
import { createOptionalPressureSchema, createRegulatorPressureCheck } from './pressure-schemas';

/** A gun in the stored units, whose calibre may still have to be chosen. */
export type GunDraft = Omit<GunFields, 'calibreMm'> & { calibreMm: number | null };

/** The quantities are text in the user's units. */
export type GunFormValues = Record<Exclude<keyof GunFields, 'catalogueModelId'>, string> &
  Pick<GunFields, 'catalogueModelId'>;

/** Each is defined in its own unit, whatever the display unit. */
export const ENERGY_LIMIT_SHORTCUTS = [
  { value: 7.5, unit: 'joule' },
  { value: 17, unit: 'joule' },
  { value: 6, unit: 'footPound' },
  { value: 12, unit: 'footPound' },
] as const;

/** The calibres in which the catalogue model is made, or else every nominal calibre. */
export function getCalibreChoicesMm(catalogueModelId: string | null): number[] {
  const model = catalogueModelId === null ? undefined : findCatalogueModel(catalogueModelId);
  return model?.calibresMm ?? NOMINAL_CALIBRES.map(({ calibreMm }) => calibreMm);
}

/** A model that is made in one calibre brings that calibre with it. */
export function createGunDraft(prefill: { catalogueModelId?: string; name?: string }): GunDraft {
  const model = prefill.catalogueModelId ? findCatalogueModel(prefill.catalogueModelId) : undefined;
  return {
    catalogueModelId: model?.id ?? null,
    name: prefill.name ?? (model ? getModelName(model) : ''),
    calibreMm: model?.calibresMm.length === 1 ? (model.calibresMm[0] ?? null) : null,
    regulatorPressureBar: null,
    fillPressureBar: null,
    reservoirVolumeCm3: null,
    energyLimitJoules: null,
    notes: '',
  };
}

export function getGunFormValues(formatters: Formatters, draft: GunDraft): GunFormValues {
  return {
    catalogueModelId: draft.catalogueModelId,
    name: draft.name,
    calibreMm: formatters.formatInput('calibre', draft.calibreMm),
    regulatorPressureBar: formatters.formatInput('pressure', draft.regulatorPressureBar),
    fillPressureBar: formatters.formatInput('pressure', draft.fillPressureBar),
    reservoirVolumeCm3: formatters.formatInput('volume', draft.reservoirVolumeCm3),
    energyLimitJoules: formatters.formatInput('energyLimit', draft.energyLimitJoules),
    notes: draft.notes,
  };
}

/** Fills in the model's name, and keeps the calibre only if the model is made in it. */
export function applyCatalogueModel(
  formatters: Formatters,
  values: GunFormValues,
  model: CatalogueModel,
): GunFormValues {
  const { catalogueModelId, name, calibreMm } = getGunFormValues(
    formatters,
    createGunDraft({ catalogueModelId: model.id }),
  );
  const isCalibreOffered = model.calibresMm.some(
    (choiceMm) => formatters.formatInput('calibre', choiceMm) === values.calibreMm,
  );
  return {
    ...values,
    catalogueModelId,
    name,
    calibreMm: isCalibreOffered ? values.calibreMm : calibreMm,
  };
}

export function createGunFormSchema(
  localization: Localization,
  draft: GunDraft,
): z.ZodType<GunFields, GunFormValues> {
  return z
    .object({
      catalogueModelId: z.string().nullable(),
      name: createRequiredLabelSchema(localization),
      calibreMm: createRequiredQuantitySchema(localization, {
        quantity: 'calibre',
        range: CALIBRE_RANGE_MM,
        storedValue: draft.calibreMm,
      }),
      regulatorPressureBar: createOptionalPressureSchema(localization, draft.regulatorPressureBar),
      fillPressureBar: createOptionalPressureSchema(localization, draft.fillPressureBar),
      reservoirVolumeCm3: createOptionalQuantitySchema(localization, {
        quantity: 'volume',
        range: RESERVOIR_VOLUME_RANGE_CM3,
        storedValue: draft.reservoirVolumeCm3,
      }),
      energyLimitJoules: createOptionalQuantitySchema(localization, {
        quantity: 'energyLimit',
        range: ENERGY_LIMIT_RANGE_JOULES,
        storedValue: draft.energyLimitJoules,
      }),
      notes: createTextSchema(localization, MAX_NOTES_LENGTH),
    })
    .superRefine(createRegulatorPressureCheck(localization));
}
