import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getShotStringTitle } from '../../../lib/i18n/descriptions';
import type { ShotString } from '../../../lib/model/shot-string';
import { deleteShotString } from '../../../lib/store/deletion-thunks';
import { useAppDispatch } from '../../../lib/store/hooks';
import { updateShotString } from '../../../lib/store/shot-string-thunks';
import { RecordMenu } from '../../forms/record-menu';
import { useLocalization } from '../../hooks/use-localization';
import { useUndoSnackbar } from '../../hooks/use-undo-snackbar';
import { useLeaveSweep } from '../../sweeps/use-leave-sweep';

export function StringMenu({ shotString }: { shotString: ShotString }): ReactElement {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const leaveSweep = useLeaveSweep();
  const showUndoSnackbar = useUndoSnackbar();
  const { id, gunId, sweepStep, projectile, hammerSetting, regulatorPressureBar } = shotString;

  function deleteString(): void {
    const deletion = dispatch(deleteShotString(id));
    if (deletion.recordType === 'sweep') {
      leaveSweep();
      showUndoSnackbar(t('sweep.deleted'), deletion);
    } else {
      navigation.goBack();
      showUndoSnackbar(
        t(sweepStep ? 'stringResult.stepDeleted' : 'stringResult.deleted'),
        deletion,
      );
    }
  }

  return (
    <RecordMenu
      label={shotString.label}
      defaultTitle={getShotStringTitle(localization, { ...shotString, label: null })}
      onRename={(label) => dispatch(updateShotString(id, { label }))}
      actionsBeforeRename={[
        {
          icon: 'plus',
          label: t('stringResult.repeat'),
          onPress: () =>
            navigation.navigate('StringSetup', {
              gunId,
              prefill: { projectile, hammerSetting, regulatorPressureBar },
            }),
        },
        sweepStep !== null && {
          icon: 'chart-bell-curve-cumulative',
          label: t('stringResult.openSweep'),
          onPress: () =>
            navigation.navigate('SweepResult', { sweepId: sweepStep.sweepId }, { pop: true }),
        },
      ]}
      actionsAfterRename={[
        {
          icon: 'pencil-outline',
          label: t('stringResult.editDetails'),
          onPress: () => navigation.navigate('StringEditor', { shotStringId: id }),
        },
        {
          icon: 'trash-can-outline',
          label: t(sweepStep ? 'stringResult.deleteStep' : 'common.delete'),
          isDestructive: true,
          onPress: deleteString,
        },
      ]}
    />
  );
}
