import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { useAppDispatch, useAppSelector } from '../../lib/store/hooks';
import { selectLoadStatus } from '../../lib/store/storage-slice';
import { loadStorage } from '../../lib/store/storage-thunks';
import { useLocalization } from '../hooks/use-localization';
import { Logo } from '../ui/logo';
import { Screen } from '../ui/screen';
import { Column } from '../ui/stack';
import { FailureScreen } from './failure-screen';

/** Renders its children only once the log has loaded, so that no screen can write over it. */
export function StorageGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector(selectLoadStatus);
  switch (loadStatus) {
    case 'loaded':
      return children;
    case 'readFailed':
      return (
        <FailureScreen
          title={t('storage.loadFailedTitle')}
          message={t('storage.loadFailedMessage')}
          action={{ label: t('common.retry'), onPress: () => void dispatch(loadStorage()) }}
        />
      );
    case 'newerFormat':
      return (
        <FailureScreen
          title={t('storage.newerVersionTitle')}
          message={t('storage.newerVersionMessage')}
        />
      );
    case 'idle':
    case 'loading':
      return (
        <Screen header={null}>
          <Column grow align="center" justify="center" gap={24}>
            <Logo size={96} />
            <ActivityIndicator aria-label={t('common.loading')} />
          </Column>
        </Screen>
      );
  }
}
