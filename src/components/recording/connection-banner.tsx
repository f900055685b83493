import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useChronographState } from '../hooks/use-chronograph-state';
import { useLocalization } from '../hooks/use-localization';
import { Banner } from '../ui/banner';

/** Visible while the connection status is `reconnecting`. */
export const ConnectionBanner = memo(function ConnectionBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { connection, availability } = useChronographState();
  if (connection.status !== 'reconnecting') return null;
  if (availability === 'available' || availability === 'unknown') {
    return (
      <Banner
        color="tertiary"
        icon="bluetooth-transfer"
        title={t('recording.reconnectingTitle', { name: connection.device.model })}
        message={t('recording.reconnectingMessage')}
      />
    );
  }
  return (
    <Banner
      color="tertiary"
      icon="bluetooth-off"
      title={t(
        availability === 'poweredOff' ? 'recording.bluetoothOff' : 'recording.bluetoothUnavailable',
      )}
      message={t('recording.reconnectingMessage')}
      action={{
        label: t('recording.fixConnection'),
        onPress: () => navigation.navigate('Connect'),
      }}
    />
  );
});
