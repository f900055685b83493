import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { createFinishFormSchema } from '../../lib/forms/finish-form';
import { QuantityField } from '../forms/text-field';
import { useLocalization } from '../hooks/use-localization';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { DoubleTapGuard } from './double-tap-guard';

interface FinishSheetProps {
  title: string;
  actionLabel: string;
  startPressureBar: number | null;
  onFinish: (endPressureBar: number | null) => void;
  onClose: () => void;
}

/** Asks for the optional end pressure before a recording ends. */
export function FinishSheet({
  title,
  actionLabel,
  startPressureBar,
  onFinish,
  onClose,
}: FinishSheetProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createFinishFormSchema(localization, startPressureBar)),
    defaultValues: { endPressureBar: '' },
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      ignoresBackdrop={formState.isDirty}
      footer={
        <DoubleTapGuard>
          <Button
            icon="check"
            label={actionLabel}
            onPress={handleSubmit(({ endPressureBar }) => onFinish(endPressureBar))}
          />
        </DoubleTapGuard>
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
