import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import {
  createProjectileFormSchema,
  getProjectileFormValues,
} from '../../lib/forms/projectile-form';
import type { UserProjectileFields } from '../../lib/store/user-projectile-thunks';
import { DiscardSheet } from '../forms/discard-sheet';
import { useLocalization } from '../hooks/use-localization';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { ProjectileFormFields } from './projectile-form-fields';

interface ProjectileFormSheetProps {
  title: string;
  hint?: string;
  initialFields: Partial<UserProjectileFields>;
  /** Called at most once, after `onClose`. */
  onSave: (fields: UserProjectileFields) => void;
  onClose: () => void;
}

export function ProjectileFormSheet({
  title,
  hint,
  initialFields,
  onSave,
  onClose,
}: ProjectileFormSheetProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isSaved = useRef(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createProjectileFormSchema(localization, initialFields)),
    defaultValues: getProjectileFormValues(localization, initialFields),
  });
  const { isDirty } = formState;

  function saveOnce(fields: UserProjectileFields): void {
    if (isSaved.current) return;
    isSaved.current = true;
    onClose();
    onSave(fields);
  }

  function requestClose(): void {
    Keyboard.dismiss();
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  if (isConfirmingDiscard) {
    return <DiscardSheet onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />;
  }
  return (
    <Sheet
      title={title}
      onClose={requestClose}
      ignoresBackdrop={isDirty}
      footer={<Button label={t('common.save')} onPress={() => handleSubmit(saveOnce)()} />}
    >
      {hint !== undefined && <Text color="onSurfaceVariant">{hint}</Text>}
      <ProjectileFormFields control={control} />
    </Sheet>
  );
}
