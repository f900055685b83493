import { type ReactElement, useState } from 'react';
import { useChronographState } from '../../hooks/use-chronograph-state';
import { useLocalization } from '../../hooks/use-localization';
import { useServices } from '../../hooks/use-services';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { CurrentDevice } from './current-device';
import { DeviceCard } from './device-card';
import { ScanIllustration } from './scan-illustration';
import { SupportedModelsSheet } from './supported-models-sheet';

export function DeviceSearch(): ReactElement {
  const { t } = useLocalization();
  const { chronographController } = useServices();
  const { devices, connection } = useChronographState();
  const [isModelListOpen, setIsModelListOpen] = useState(false);
  const isConnected = connection.status === 'connected';
  const currentDeviceId =
    connection.status === 'disconnected' || connection.status === 'failed'
      ? null
      : connection.device.id;
  return (
    <>
      <Column align="center" gap={4} style={{ paddingVertical: 8 }}>
        <ScanIllustration isConnected={isConnected} />
        <Text role="heading" variant="appBar" align="center">
          {t(isConnected ? 'connect.connectedTitle' : 'connect.scanningTitle')}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {t(isConnected ? 'connect.connectedMessage' : 'connect.scanningMessage')}
        </Text>
      </Column>
      {connection.status === 'failed' && (
        <Banner
          color="error"
          icon="alert-circle-outline"
          title={t('connect.failedTitle', { name: connection.device.name })}
          message={t('connect.failedMessage')}
          action={{
            label: t('common.retry'),
            onPress: () => void chronographController.connect(connection.device),
          }}
        />
      )}
      <CurrentDevice />
      {devices
        .filter((device) => device.id !== currentDeviceId)
        .map((device) => (
          <DeviceCard
            key={device.id}
            device={device}
            onPress={() => void chronographController.connect(device)}
          />
        ))}
      <Button
        variant="text"
        label={t('connect.supported.open')}
        onPress={() => setIsModelListOpen(true)}
      />
      {isModelListOpen && <SupportedModelsSheet onClose={() => setIsModelListOpen(false)} />}
    </>
  );
}
