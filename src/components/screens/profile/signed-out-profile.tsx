import type { ReactElement } from 'react';
import { selectAccount } from '../../../lib/store/account-slice';
import { useAppSelector } from '../../../lib/store/hooks';
import { selectSyncActivity, type SignInStatus } from '../../../lib/store/sync-slice';
import type { CloudService } from '../../../lib/sync/cloud-service';
import { useLocalization } from '../../hooks/use-localization';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Divider } from '../../ui/divider';
import { EmptyState } from '../../ui/empty-state';
import { TabHeader } from '../../ui/header';
import { ListRow } from '../../ui/list-row';
import { Screen, ScrollContent } from '../../ui/screen';
import { PrivacyRow } from './privacy-row';

function SignInOutcomeBanner({ status }: { status: SignInStatus }): ReactElement | null {
  const { t } = useLocalization();
  switch (status) {
    case 'cancelled':
      return (
        <Banner
          color="tertiary"
          icon="information-outline"
          title={t('signIn.cancelledTitle')}
          message={t('signIn.cancelledMessage')}
        />
      );
    case 'failed':
    case 'serverUnavailable':
      return (
        <Banner
          color="error"
          icon="alert-circle-outline"
          title={t('signIn.failedTitle')}
          message={t(`signIn.${status}Message`)}
        />
      );
    case 'accountDeleted':
      return (
        <Banner color="primary" icon="check-circle-outline" title={t('deleteAccount.deleted')} />
      );
    case 'requiredForDeletion':
      return (
        <Banner
          color="error"
          icon="alert-circle-outline"
          title={t('deleteAccount.failedTitle')}
          message={t('deleteAccount.sessionExpired')}
        />
      );
    default:
      return null;
  }
}

/** Also shows an expired session, whose remedy is the same button. */
export function SignedOutProfile({ cloudService }: { cloudService: CloudService }): ReactElement {
  const { t } = useLocalization();
  const isExpired = useAppSelector(selectAccount).status === 'expired';
  const { signInStatus } = useAppSelector(selectSyncActivity);
  const isSigningIn = signInStatus === 'signingIn';
  return (
    <Screen
      header={<TabHeader title={t('tabs.profile')} />}
      footer={
        <>
          <SignInOutcomeBanner status={signInStatus} />
          <Button
            icon="google"
            label={t(isSigningIn ? 'signIn.inProgress' : 'signIn.action')}
            isLoading={isSigningIn}
            onPress={() => void cloudService.signIn()}
          />
        </>
      }
    >
      <ScrollContent>
        {isExpired ? (
          <EmptyState
            illustration="cloud-clock-outline"
            color="tertiary"
            title={t('signIn.expiredTitle')}
            message={t('signIn.expiredMessage')}
          >
            <Button
              variant="text"
              label={t('account.signOut')}
              disabled={isSigningIn}
              onPress={cloudService.signOut}
            />
          </EmptyState>
        ) : (
          <>
            <EmptyState
              illustration="cloud-upload-outline"
              title={t('signIn.title')}
              message={t('signIn.message')}
            />
            <Card isList>
              <ListRow
                icon="cloud-check-outline"
                title={t('signIn.backupTitle')}
                description={t('signIn.backupMessage')}
              />
              <Divider />
              <ListRow
                icon="account-group-outline"
                title={t('signIn.communityTitle')}
                description={t('signIn.communityMessage')}
              />
              <Divider />
              <PrivacyRow />
            </Card>
          </>
        )}
      </ScrollContent>
      {signInStatus === 'confirmingUser' && (
        <ConfirmSheet
          title={t('signIn.otherUserTitle')}
          message={t('signIn.otherUserMessage')}
          confirmLabel={t('signIn.otherUserAction')}
          onConfirm={() => void cloudService.confirmUserChange()}
          onClose={cloudService.cancelUserChange}
        />
      )}
    </Screen>
  );
}
