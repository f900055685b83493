import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  createFillPressuresCheck,
  createOptionalPressureSchema,
} from '../../../lib/forms/pressure-schemas';
import { QuantityField } from '../../forms/text-field';
import { useLocalization } from '../../hooks/use-localization';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';

interface FinishStringSheetProps {
  startPressureBar: number | null;
  onFinish: (endPressureBar: number | null) => void;
  onClose: () => void;
}

export function FinishStringSheet({
  startPressureBar,
  onFinish,
  onClose,
}: FinishStringSheetProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const schema = z
    .object({ endPressureBar: createOptionalPressureSchema(localization) })
    .transform((values) => ({ ...values, startPressureBar }))
    .superRefine(createFillPressuresCheck(localization));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { endPressureBar: '' },
  });
  return (
    <Sheet
      title={t('finishString.title')}
      onClose={onClose}
      ignoresBackdrop={formState.isDirty}
      footer={
        <Button
          icon="check"
          label={t('finishString.action')}
          onPress={handleSubmit(({ endPressureBar }) => onFinish(endPressureBar))}
        />
      }
    >
      <QuantityField
        control={control}
        name="endPressureBar"
        quantity="pressure"
        label={t('setup.endPressure')}
        hint={t('finishString.endPressureHint')}
      />
    </Sheet>
  );
}
