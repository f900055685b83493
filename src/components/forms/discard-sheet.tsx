import type { ReactElement } from 'react';
import { useLocalization } from '../hooks/use-localization';
import { ConfirmSheet } from '../ui/confirm-sheet';

interface DiscardSheetProps {
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks whether to discard the unsaved input of a form. */
export function DiscardSheet({ onConfirm, onClose }: DiscardSheetProps): ReactElement {
  const { t } = useLocalization();
  return (
    <ConfirmSheet
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
