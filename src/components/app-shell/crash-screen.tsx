import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useLocalization } from '../hooks/use-localization';
import { FailureScreen } from './failure-screen';

/** Recovery remounts the screens alone. The store and the chronograph keep running meanwhile. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useLocalization();
  return (
    <FailureScreen
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ label: t('crash.action'), onPress: () => resetErrorBoundary() }}
    />
  );
}
