import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  createNextStepFormSchema,
  getNextStepFormValues,
} from '../../../lib/forms/sweep-step-form';
import { describeShot } from '../../../lib/i18n/shot-descriptions';
import { describeSetting } from '../../../lib/i18n/sweep-descriptions';
import { MAX_STEPS_PER_SWEEP } from '../../../lib/model/limits';
import type { Sweep } from '../../../lib/model/sweep';
import { useAppDispatch, useAppSelector } from '../../../lib/store/hooks';
import { selectSweepSteps } from '../../../lib/store/log-selectors';
import type { StepShotString } from '../../../lib/store/sweep-steps';
import { reopenSweepStep, startNextStep, updateSweepStep } from '../../../lib/store/sweep-thunks';
import { FONT_FAMILIES } from '../../../lib/theme/typography';
import { useLocalization } from '../../hooks/use-localization';
import { DoubleTapGuard } from '../../recording/double-tap-guard';
import { SettingField } from '../../sweeps/setting-field';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Column } from '../../ui/stack';
import { Caption } from '../../ui/text';
import { NextStepDetails } from './next-step-details';

interface NextStepSheetProps {
  sweep: Sweep;
  /** The current step. */
  step: StepShotString;
  onClose: () => void;
}

/** The current step keeps recording until the form is submitted, so no shot can be lost. */
export function NextStepSheet({ sweep, step, onClose }: NextStepSheetProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const steps = useAppSelector((state) => selectSweepSteps(state, sweep.id));
  const [repetition, setRepetition] = useState<{ stepId: string; settingText: string }>();
  const options = { parameter: sweep.parameter, step, steps };
  const defaultValues = getNextStepFormValues(localization, options);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(createNextStepFormSchema(localization, options)),
    defaultValues,
  });
  const settingText = useWatch({ control, name: 'settingValue' });
  const repeatedStep =
    repetition?.settingText === settingText && steps.find(({ id }) => id === repetition.stepId);
  const lastShot = step.shots.at(-1);
  const describeStep = ({ sweepStep }: StepShotString): string =>
    describeSetting(localization, sweep, sweepStep.settingValue);

  const submitForm = handleSubmit(({ endPressureBar, ...setup }) => {
    if (endPressureBar !== step.endPressureBar)
      dispatch(updateSweepStep(step.id, { endPressureBar }));
    const outcome = dispatch(startNextStep(sweep.id, setup));
    if (outcome.status === 'repeatedSetting') {
      setRepetition({ stepId: outcome.existingStepId, settingText });
    } else if (outcome.status === 'stepLimitReached') {
      setError('settingValue', {
        message: t('nextStep.limitReached', { maxStepCount: MAX_STEPS_PER_SWEEP }),
      });
    } else {
      onClose();
    }
  });

  function reopenStep({ id }: StepShotString): void {
    dispatch(reopenSweepStep(id));
    onClose();
  }

  return (
    <Sheet
      title={t('liveSweep.nextStep')}
      onClose={onClose}
      ignoresBackdrop={formState.isDirty}
      footer={
        repeatedStep ? (
          <Button
            icon="plus"
            label={t('nextStep.reopen', { setting: describeStep(repeatedStep) })}
            onPress={() => reopenStep(repeatedStep)}
          />
        ) : (
          <DoubleTapGuard>
            <Button icon="arrow-right" label={t('nextStep.start')} onPress={submitForm} />
          </DoubleTapGuard>
        )
      }
    >
      <SettingField
        control={control}
        name="settingValue"
        parameter={sweep.parameter}
        autoFocus={defaultValues.settingValue === ''}
        onSubmitEditing={() => submitForm()}
        style={styles.setting}
      />
      {repeatedStep ? (
        <Banner
          color="tertiary"
          icon="alert-outline"
          title={t('nextStep.repeatedTitle', { setting: describeStep(repeatedStep) })}
          message={t('nextStep.repeatedMessage')}
        />
      ) : (
        <Column gap={2}>
          <Caption>{t('nextStep.currentStep', { setting: describeStep(step) })}</Caption>
          {lastShot && <Caption>{describeShot(localization, lastShot)}</Caption>}
        </Column>
      )}
      <NextStepDetails control={control} steps={steps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  setting: { minHeight: 72, fontFamily: FONT_FAMILIES.semibold, fontSize: 36 },
});
