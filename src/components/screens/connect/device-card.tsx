import type { ReactElement } from 'react';
import type { DiscoveredDevice } from '../../../lib/chronograph/chronograph';
import { joinDetails } from '../../../lib/i18n/descriptions';
import { useAppSelector } from '../../../lib/store/hooks';
import { selectPairedDevices } from '../../../lib/store/paired-devices-slice';
import { NO_BREAK_SPACE } from '../../../lib/units/formatters';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { Icon, type IconName } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';

const STRONG_SIGNAL_DBM = -60;
const FAIR_SIGNAL_DBM = -75;

function getSignalIcon(rssiDbm: number): IconName {
  if (rssiDbm >= STRONG_SIGNAL_DBM) return 'signal-cellular-3';
  return rssiDbm >= FAIR_SIGNAL_DBM ? 'signal-cellular-2' : 'signal-cellular-1';
}

export function DeviceCard({
  device,
  onPress,
}: {
  device: DiscoveredDevice;
  onPress: () => void;
}): ReactElement {
  const { t, formatters } = useLocalization();
  const pairedDevice = useAppSelector(selectPairedDevices).find(({ id }) => id === device.id);
  const { name, batteryPercent, rssiDbm } = device;
  const color = pairedDevice ? 'primary' : 'onSurfaceVariant';
  return (
    <Card isList>
      <ListRow
        leading={<Icon name="radar" color={color} />}
        title={name}
        description={joinDetails([
          pairedDevice &&
            t('connect.lastUsed', { date: formatters.formatDate(pairedDevice.lastConnectedAt) }),
          batteryPercent !== null && t('connect.battery', { percent: batteryPercent }),
          rssiDbm !== null && `${formatters.formatNumber(rssiDbm)}${NO_BREAK_SPACE}dBm`,
        ])}
        trailing={rssiDbm !== null && <Icon name={getSignalIcon(rssiDbm)} color={color} />}
        onPress={onPress}
      />
    </Card>
  );
}
