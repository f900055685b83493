import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useChronographState } from '../hooks/use-chronograph-state';
import { useIsCompact } from '../hooks/use-is-compact';
import { useLocalization } from '../hooks/use-localization';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

/** Takes the position of the last shot until there is one. */
export function FirstShotPrompt(): ReactElement {
  return (
    <View style={{ paddingTop: useIsCompact() ? 0 : 96 }}>
      <Prompt />
    </View>
  );
}

function Prompt(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { connection } = useChronographState();
  if (connection.status === 'connected') {
    return (
      <EmptyState
        illustration="target"
        title={t('recording.readyTitle')}
        message={t('recording.readyMessage')}
      />
    );
  }
  return (
    <EmptyState
      illustration="bluetooth"
      color="onSurfaceVariant"
      title={t('recording.notConnectedTitle')}
      message={t('recording.notConnectedMessage')}
    >
      <Button
        icon="bluetooth"
        label={t('recording.connect')}
        onPress={() => navigation.navigate('Connect')}
      />
    </EmptyState>
  );
}
