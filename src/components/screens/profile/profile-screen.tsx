import type { ReactElement } from 'react';
import { selectIsSignedIn } from '../../../lib/store/account-slice';
import { useAppSelector } from '../../../lib/store/hooks';
import { useLocalization } from '../../hooks/use-localization';
import { useServices } from '../../hooks/use-services';
import { EmptyState } from '../../ui/empty-state';
import { TabHeader } from '../../ui/header';
import { Screen, ScrollContent } from '../../ui/screen';
import { SignedInProfile } from './signed-in-profile';
import { SignedOutProfile } from './signed-out-profile';

export function ProfileScreen(): ReactElement {
  const { t } = useLocalization();
  const { cloudService } = useServices();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  if (!cloudService) {
    return (
      <Screen header={<TabHeader title={t('tabs.profile')} />}>
        <ScrollContent>
          <EmptyState
            illustration="cloud-off-outline"
            color="onSurfaceVariant"
            title={t('signIn.unavailableTitle')}
            message={t('signIn.unavailableMessage')}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return isSignedIn ? (
    <SignedInProfile cloudService={cloudService} />
  ) : (
    <SignedOutProfile cloudService={cloudService} />
  );
}
