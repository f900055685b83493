import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { deleteGun } from '../../../lib/store/deletion-thunks';
import { selectRackRow } from '../../../lib/store/gun-selectors';
import { useAppDispatch, useAppSelector } from '../../../lib/store/hooks';
import { selectRecordingShotString } from '../../../lib/store/log-selectors';
import { useLocalization } from '../../hooks/use-localization';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { IconButton } from '../../ui/icon-button';

export function DeleteGunButton({ gunId }: { gunId: string }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const row = useAppSelector((state) => selectRackRow(state, gunId));
  const recording = useAppSelector(selectRecordingShotString);
  // The Rack counts finished strings only, and the deletion also takes a recording one.
  const recordingCount = recording?.gunId === gunId && !recording.sweepStep ? 1 : 0;
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    navigation.navigate('Tabs', { screen: 'Rack' }, { pop: true });
    dispatch(deleteGun(gunId));
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="error"
        label={t('gunEditor.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && row && (
        <ConfirmSheet
          isDestructive
          title={t('gunEditor.deleteTitle', { name: row.gun.name })}
          message={t('gunEditor.deleteMessage', {
            stringCount: row.shotStringCount + recordingCount,
            sweepCount: row.sweepCount,
          })}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
