import { type ReactElement, useState } from 'react';
import type { Control } from 'react-hook-form';
import type { StepFormValues, ParsedStepForm } from '../../../lib/forms/sweep-step-form';
import type { StepShotString } from '../../../lib/store/sweep-steps';
import { FieldPair } from '../../forms/field-pair';
import { QuantityField, TextField } from '../../forms/text-field';
import { useLocalization } from '../../hooks/use-localization';
import { Button, ButtonRow } from '../../ui/button';

interface NextStepDetailsProps {
  control: Control<StepFormValues, unknown, ParsedStepForm>;
  steps: readonly StepShotString[];
}

/** The optional fields. Each is hidden behind a button until a step of the sweep uses it. */
export function NextStepDetails({ control, steps }: NextStepDetailsProps): ReactElement {
  const { t } = useLocalization();
  const [arePressuresShown, setArePressuresShown] = useState(
    steps.some((step) => step.startPressureBar !== null || step.endPressureBar !== null),
  );
  const [isLabelShown, setIsLabelShown] = useState(steps.some(({ label }) => label !== null));
  return (
    <>
      {arePressuresShown && (
        <FieldPair>
          <QuantityField
            control={control}
            name="endPressureBar"
            quantity="pressure"
            label={t('setup.endPressure')}
            hint={t('nextStep.endPressureHint')}
          />
          <QuantityField
            control={control}
            name="startPressureBar"
            quantity="pressure"
            label={t('nextStep.refillPressure')}
            hint={t('nextStep.refillPressureHint')}
          />
        </FieldPair>
      )}
      {isLabelShown && (
        <TextField
          control={control}
          name="label"
          label={t('sweepStep.label')}
          hint={t('sweepStep.labelHint')}
        />
      )}
      {!(arePressuresShown && isLabelShown) && (
        <ButtonRow>
          {!arePressuresShown && (
            <Button
              variant="text"
              label={t('nextStep.addPressures')}
              onPress={() => setArePressuresShown(true)}
            />
          )}
          {!isLabelShown && (
            <Button
              variant="text"
              label={t('nextStep.addLabel')}
              onPress={() => setIsLabelShown(true)}
            />
          )}
        </ButtonRow>
      )}
    </>
  );
}
