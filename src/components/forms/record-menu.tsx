import { type ReactElement, useState } from 'react';
import { useLocalization } from '../hooks/use-localization';
import { ActionSheet, type SheetAction } from '../ui/action-sheet';
import { IconButton } from '../ui/icon-button';
import { RenameSheet } from './rename-sheet';

interface RecordMenuProps {
  label: string | null;
  /** The title that applies while `label` is null. */
  defaultTitle: string;
  onRename: (label: string | null) => void;
  actionsBeforeRename: (SheetAction | false)[];
  actionsAfterRename: SheetAction[];
}

/** The header button that opens the actions on a string or a sweep. */
export function RecordMenu({
  label,
  defaultTitle,
  onRename,
  actionsBeforeRename,
  actionsAfterRename,
}: RecordMenuProps): ReactElement {
  const { t } = useLocalization();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const renameAction: SheetAction = {
    icon: 'rename-outline',
    label: t('common.rename'),
    onPress: () => setOpenSheet('rename'),
  };

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.more')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={label ?? defaultTitle}
          actions={[...actionsBeforeRename, renameAction, ...actionsAfterRename]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && (
        <RenameSheet
          label={label}
          placeholder={defaultTitle}
          onSave={onRename}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
