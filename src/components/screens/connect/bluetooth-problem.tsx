import type { ReactElement } from 'react';
import type { ScanFailure } from '../../../lib/chronograph/chronograph';
import { useLocalization } from '../../hooks/use-localization';
import { useServices } from '../../hooks/use-services';
import type { Action } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import type { IconName } from '../../ui/icon';

const ICONS: Record<ScanFailure, IconName> = {
  permissionDenied: 'shield-lock-outline',
  poweredOff: 'bluetooth-off',
  locationServicesOff: 'map-marker-off-outline',
  unsupported: 'cellphone-off',
  scanFailed: 'alert-circle-outline',
};

export function BluetoothProblem({ problem }: { problem: ScanFailure }): ReactElement {
  const { t } = useLocalization();
  const { chronographController, dependencies } = useServices();
  const { bluetoothAccess } = dependencies;
  const label = t('connect.openSettings');
  const recoveryActions: Record<ScanFailure, Action | null> = {
    permissionDenied: { label, onPress: () => void bluetoothAccess.openAppSettings() },
    poweredOff: { label, onPress: () => void bluetoothAccess.openBluetoothSettings() },
    locationServicesOff: { label, onPress: () => void bluetoothAccess.openLocationSettings() },
    scanFailed: {
      label: t('common.retry'),
      onPress: () => void chronographController.startScanning(),
    },
    unsupported: null,
  };
  const recoveryAction = recoveryActions[problem];
  return (
    <EmptyState
      illustration={ICONS[problem]}
      color="tertiary"
      title={t(`connect.problems.${problem}.title`)}
      message={t(`connect.problems.${problem}.message`)}
    >
      {recoveryAction && <Button {...recoveryAction} />}
    </EmptyState>
  );
}
