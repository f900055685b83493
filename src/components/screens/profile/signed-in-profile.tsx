import { type ReactElement, useState } from 'react';
import { useAppSelector } from '../../../lib/store/hooks';
import type { CloudService } from '../../../lib/sync/cloud-service';
import { selectBackupSummary } from '../../../lib/sync/sync-selectors';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Divider } from '../../ui/divider';
import { TabHeader } from '../../ui/header';
import { ListRow } from '../../ui/list-row';
import { Screen, ScrollContent } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Row } from '../../ui/stack';
import { BackupCard } from './backup-card';
import { BackupFailureBanners } from './backup-failure-banners';
import { DeleteAccountSheet } from './delete-account-sheet';
import { PrivacyRow } from './privacy-row';
import { SharingQuestion, SharingSection } from './sharing';

export function SignedInProfile({ cloudService }: { cloudService: CloudService }): ReactElement {
  const { t } = useLocalization();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const pendingCount = useAppSelector((state) => selectBackupSummary(state).pendingCount);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Screen
      header={
        <TabHeader title={t('tabs.profile')}>
          <Row style={{ flexShrink: 1, marginRight: 12 }}>
            <Chip icon="google" color="primary" label={t('account.signedIn')} />
          </Row>
        </TabHeader>
      }
    >
      <ScrollContent>
        <SharingQuestion />
        <BackupFailureBanners cloudService={cloudService} />
        <BackupCard cloudService={cloudService} />
        <SharingSection />
        <Section title={t('account.title')}>
          <Card isList>
            <PrivacyRow />
            <Divider />
            <ListRow
              icon="logout"
              title={t('account.signOut')}
              onPress={() => setOpenSheet('signOut')}
            />
            <Divider />
            <ListRow
              icon="trash-can-outline"
              color="error"
              title={t('deleteAccount.action')}
              onPress={() => setOpenSheet('deleteAccount')}
            />
          </Card>
        </Section>
      </ScrollContent>
      {openSheet === 'signOut' && (
        <ConfirmSheet
          title={t('account.signOutTitle')}
          message={
            pendingCount > 0
              ? t('account.signOutPending', { count: pendingCount })
              : t('account.signOutMessage')
          }
          confirmLabel={t('account.signOut')}
          onConfirm={cloudService.signOut}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'deleteAccount' && (
        <DeleteAccountSheet cloudService={cloudService} onClose={closeSheet} />
      )}
    </Screen>
  );
}
