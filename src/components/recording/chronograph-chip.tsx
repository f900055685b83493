import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Connection } from '../../lib/chronograph/chronograph-state';
import { useChronographState } from '../hooks/use-chronograph-state';
import { useIsCompact } from '../hooks/use-is-compact';
import { useLocalization } from '../hooks/use-localization';
import { ChipButton } from '../ui/chip';
import { IconButton } from '../ui/icon-button';

const APPEARANCES = {
  disconnected: { icon: 'bluetooth', color: 'onSurfaceVariant', labelKey: 'connect' },
  failed: { icon: 'bluetooth', color: 'onSurfaceVariant', labelKey: 'connect' },
  connecting: { icon: 'bluetooth-transfer', color: 'tertiary', labelKey: 'connecting' },
  reconnecting: { icon: 'bluetooth-off', color: 'tertiary', labelKey: 'offline' },
  connected: { icon: 'bluetooth-connect', color: 'primary', labelKey: 'connected' },
} as const satisfies Record<Connection['status'], unknown>;

interface ChronographChipProps {
  /** What a connected chip shows. `battery` is the short form, for a crowded header. */
  detail: 'model' | 'battery';
}

/** Shows the connection and opens Connect. */
export function ChronographChip({ detail }: ChronographChipProps): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { connection } = useChronographState();
  const isCompact = useIsCompact();
  const { icon, color, labelKey } = APPEARANCES[connection.status];
  const status = t(`chronographChip.${labelKey}`);
  const accessibleName = t('chronographChip.label', { status });
  const openConnect = (): void => navigation.navigate('Connect');

  function getLabel(): string {
    if (connection.status !== 'connected') return status;
    if (detail === 'model') return connection.device.model;
    const percent = connection.batteryPercent;
    return percent === null ? status : t('chronographChip.battery', { percent });
  }

  if (isCompact && detail === 'battery') {
    return <IconButton icon={icon} color={color} label={accessibleName} onPress={openConnect} />;
  }
  return (
    <View style={styles.container}>
      <ChipButton
        aria-label={accessibleName}
        icon={icon}
        color={color}
        label={getLabel()}
        onPress={openConnect}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginRight: 12, flexShrink: 1 } });
