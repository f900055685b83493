import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { joinDetails } from '../../../lib/i18n/descriptions';
import { useAppDispatch } from '../../../lib/store/hooks';
import { deviceForgotten } from '../../../lib/store/paired-devices-slice';
import { useChronographState } from '../../hooks/use-chronograph-state';
import { useLocalization } from '../../hooks/use-localization';
import { useServices } from '../../hooks/use-services';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';

/** The device that is connected, or that the app is connecting to. */
export function CurrentDevice(): ReactElement | null {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const { chronographController } = useServices();
  const { connection } = useChronographState();
  if (connection.status === 'disconnected' || connection.status === 'failed') return null;

  const disconnectDevice = (): void => {
    chronographController.disconnect();
    // Otherwise the next recording would connect to it again.
    dispatch(deviceForgotten(connection.device.id));
  };
  const isConnected = connection.status === 'connected';
  const description = isConnected
    ? joinDetails([
        t('connect.connectedTitle'),
        connection.batteryPercent !== null &&
          t('connect.battery', { percent: connection.batteryPercent }),
      ])
    : t(`connect.${connection.status}`);
  return (
    <Card isList>
      <ListRow
        leading={<Icon name="radar" color={isConnected ? 'primary' : 'tertiary'} />}
        title={connection.device.name}
        description={description}
        trailing={
          isConnected ? (
            <Icon name="check-circle" color="primary" />
          ) : (
            <ActivityIndicator aria-hidden size={20} />
          )
        }
      />
      <Divider />
      <Button variant="text" label={t('connect.disconnect')} onPress={disconnectDevice} />
    </Card>
  );
}
