import type { ReactElement } from 'react';
import { useLocalization } from '../hooks/use-localization';
import { Button, ButtonRow } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      <Text color="onSurfaceVariant">{message}</Text>
    </Sheet>
  );
}
