import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Connection } from '../../lib/chronograph/chronograph-state';
import type { Localization } from '../../lib/i18n/localization';
import { useChronographState } from '../hooks/use-chronograph-state';
import { useLocalization } from '../hooks/use-localization';
import { Icon } from '../ui/icon';
import { Chevron, ListRow } from '../ui/list-row';

/** A list row that describes the connection and opens Connect. */
export function ChronographRow(): ReactElement {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { connection } = useChronographState();
  return (
    <ListRow
      leading={
        connection.status === 'connected' ? (
          <Icon name="bluetooth-connect" color="primary" />
        ) : (
          <Icon name="bluetooth" color="onSurfaceVariant" />
        )
      }
      title={localization.t('chronographRow.title')}
      description={describeConnection(localization, connection)}
      trailing={<Chevron />}
      onPress={() => navigation.navigate('Connect')}
    />
  );
}

function describeConnection({ t }: Localization, connection: Connection): string {
  switch (connection.status) {
    case 'disconnected':
    case 'failed':
      return t('chronographRow.disconnected');
    case 'connecting':
    case 'reconnecting':
      return t('chronographRow.connecting', { name: connection.device.model });
    case 'connected':
      return t('chronographRow.connected', { name: connection.device.model });
  }
}
