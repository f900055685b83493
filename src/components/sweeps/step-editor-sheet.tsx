import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { createStepFormSchema, getStepFormValues } from '../../lib/forms/sweep-step-form';
import type { Sweep } from '../../lib/model/sweep';
import { useAppDispatch, useAppSelector } from '../../lib/store/hooks';
import { selectSweepSteps } from '../../lib/store/log-selectors';
import type { StepShotString } from '../../lib/store/sweep-steps';
import { updateSweepStep } from '../../lib/store/sweep-thunks';
import { FieldPair } from '../forms/field-pair';
import { QuantityField, TextField } from '../forms/text-field';
import { useLocalization } from '../hooks/use-localization';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { SettingField } from './setting-field';

interface StepEditorSheetProps {
  sweep: Sweep;
  step: StepShotString;
  onClose: () => void;
}

export function StepEditorSheet({ sweep, step, onClose }: StepEditorSheetProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const steps = useAppSelector((state) => selectSweepSteps(state, sweep.id));
  const options = { parameter: sweep.parameter, step, steps };
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(createStepFormSchema(localization, options)),
    defaultValues: getStepFormValues(localization, options),
  });
  const saveStep = handleSubmit((values) => {
    if (dispatch(updateSweepStep(step.id, values)).status === 'updated') onClose();
    else setError('settingValue', { message: t('sweepStep.repeated') }, { shouldFocus: true });
  });
  return (
    <Sheet
      title={t('sweepStep.edit')}
      onClose={onClose}
      ignoresBackdrop={formState.isDirty}
      footer={<Button label={t('common.save')} onPress={saveStep} />}
    >
      <FieldPair>
        <SettingField control={control} name="settingValue" parameter={sweep.parameter} />
        <TextField
          control={control}
          name="label"
          label={t('sweepStep.label')}
          hint={t('sweepStep.labelHint')}
        />
      </FieldPair>
      <FieldPair>
        <QuantityField
          control={control}
          name="startPressureBar"
          quantity="pressure"
          label={t('setup.startPressure')}
          hint={t('common.optional')}
        />
        <QuantityField
          control={control}
          name="endPressureBar"
          quantity="pressure"
          label={t('setup.endPressure')}
          hint={t('common.optional')}
        />
      </FieldPair>
    </Sheet>
  );
}
