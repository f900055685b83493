import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { createOptionalLabelSchema } from '../../lib/forms/field-schemas';
import { useLocalization } from '../hooks/use-localization';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { TextField } from './text-field';

interface RenameSheetProps {
  label: string | null;
  /** The title that applies while there is no label. */
  placeholder: string;
  onSave: (label: string | null) => void;
  onClose: () => void;
}

export function RenameSheet({
  label,
  placeholder,
  onSave,
  onClose,
}: RenameSheetProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ label: createOptionalLabelSchema(localization) })),
    defaultValues: { label: label ?? '' },
  });
  const saveLabel = handleSubmit((values) => {
    onSave(values.label);
    onClose();
  });
  return (
    <Sheet
      title={t('common.rename')}
      onClose={onClose}
      ignoresBackdrop={formState.isDirty}
      footer={<Button label={t('common.save')} onPress={saveLabel} />}
    >
      <TextField
        autoFocus
        control={control}
        name="label"
        label={t('common.name')}
        placeholder={placeholder}
        onSubmitEditing={() => saveLabel()}
      />
    </Sheet>
  );
}
