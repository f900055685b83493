import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppSelector } from '../../../lib/store/hooks';
import { selectRecordingShotString } from '../../../lib/store/log-selectors';
import { useChronographState } from '../../hooks/use-chronograph-state';
import { useLocalization } from '../../hooks/use-localization';
import { useServices } from '../../hooks/use-services';
import { getRecordingRoute } from '../../navigation/get-recording-route';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Screen, ScrollContent } from '../../ui/screen';
import { useShowSnackbar } from '../../ui/snackbar-provider';
import { BluetoothProblem } from './bluetooth-problem';
import { CurrentDevice } from './current-device';
import { DeviceSearch } from './device-search';

export function ConnectScreen({ navigation }: ScreenProps<'Connect'>): ReactElement {
  const { t } = useLocalization();
  const { chronographController } = useServices();
  const showSnackbar = useShowSnackbar();
  const { availability } = useChronographState();
  const recordingRoute = useAppSelector((state) => {
    const shotString = selectRecordingShotString(state);
    return shotString && getRecordingRoute(shotString);
  });

  const leaveAfterConnection = useEffectEvent((name: string) => {
    if (!navigation.isFocused()) return;
    // The previous screen shows the connection, and a snackbar would cover its controls.
    AccessibilityInfo.announceForAccessibility(t('connect.connectedTo', { name }));
    navigation.goBack();
  });

  useEffect(() => {
    void chronographController.startScanning();
    const unsubscribe = chronographController.onConnected(({ model }) =>
      leaveAfterConnection(model),
    );
    return () => {
      unsubscribe();
      chronographController.stopScanning();
    };
  }, [chronographController]);

  function openManualEntry(): void {
    if (recordingRoute) {
      navigation.popTo(recordingRoute, { isKeypadOpen: true });
    } else {
      showSnackbar({ message: t('connect.typeByHandHint') });
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<Header title={t('connect.title')} />}
      footer={
        <Button
          variant="secondary"
          icon="dialpad"
          label={t('connect.typeByHand')}
          onPress={openManualEntry}
        />
      }
    >
      <ScrollContent>
        {availability === 'available' || availability === 'unknown' ? (
          <DeviceSearch />
        ) : (
          <>
            <BluetoothProblem problem={availability} />
            <CurrentDevice />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
