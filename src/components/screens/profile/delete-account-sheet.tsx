import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  CONFIRMATION_WORD,
  createDeleteAccountSchema,
} from '../../../lib/forms/delete-account-form';
import type { CloudService } from '../../../lib/sync/cloud-service';
import { TextField } from '../../forms/text-field';
import { useLocalization } from '../../hooks/use-localization';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

interface DeleteAccountSheetProps {
  cloudService: CloudService;
  onClose: () => void;
}

export function DeleteAccountSheet({
  cloudService,
  onClose,
}: DeleteAccountSheetProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const [hasFailed, setHasFailed] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createDeleteAccountSchema(localization)),
    defaultValues: { confirmation: '' },
  });
  const deleteAccount = handleSubmit(async () => {
    setHasFailed(false);
    // A deletion or a 401 ends the session, which unmounts this sheet.
    setHasFailed(!(await cloudService.deleteAccount()));
  });
  return (
    <Sheet
      title={t('deleteAccount.title')}
      // The sheet stays open during the request, so that a failure is seen.
      onClose={() => formState.isSubmitting || onClose()}
      ignoresBackdrop={formState.isDirty}
      footer={
        <Button
          variant="destructive"
          label={t('deleteAccount.action')}
          isLoading={formState.isSubmitting}
          onPress={deleteAccount}
        />
      }
    >
      {hasFailed && (
        <Banner
          color="error"
          icon="alert-circle-outline"
          title={t('deleteAccount.failedTitle')}
          message={t('deleteAccount.failedMessage')}
        />
      )}
      <Text color="onSurfaceVariant">{t('deleteAccount.message')}</Text>
      <TextField
        control={control}
        name="confirmation"
        label={t('deleteAccount.label', { word: CONFIRMATION_WORD })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Sheet>
  );
}
