import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { selectAccount } from '../../../lib/store/account-slice';
import { useAppSelector } from '../../../lib/store/hooks';
import { selectSyncActivity } from '../../../lib/store/sync-slice';
import { selectBackupStatus } from '../../../lib/sync/backup-status';
import type { CloudService } from '../../../lib/sync/cloud-service';
import { selectBackupSummary } from '../../../lib/sync/sync-selectors';
import { useAppTheme } from '../../hooks/use-app-theme';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { Statistic } from '../../ui/figure';
import { ListRow } from '../../ui/list-row';
import { Column } from '../../ui/stack';
import { BackupStatusLine } from './backup-status-line';

function RestoreRow({ onRestore }: { onRestore: () => void }): ReactElement {
  const { t } = useLocalization();
  const { restoreStatus } = useAppSelector(selectAccount);
  const { restoredCount } = useAppSelector(selectSyncActivity);
  const isRestoring = useAppSelector(selectBackupStatus) === 'restoring';

  function describeRestore(): string {
    if (restoredCount) return t('backup.restored', { count: restoredCount });
    if (restoreStatus === 'pending') return t('backup.restoreWaiting');
    const isComplete = restoreStatus === 'idle' && restoredCount === 0;
    return t(isComplete ? 'backup.restoreUnchanged' : 'backup.restoreHint');
  }

  return (
    <ListRow
      icon="backup-restore"
      title={t('backup.restore')}
      description={describeRestore()}
      aria-busy={isRestoring}
      disabled={isRestoring}
      trailing={isRestoring && <ActivityIndicator aria-hidden size={18} />}
      onPress={onRestore}
    />
  );
}

export function BackupCard({ cloudService }: { cloudService: CloudService }): ReactElement {
  const { t, formatters } = useLocalization();
  const { colors } = useAppTheme();
  const { syncedCount, finishedCount } = useAppSelector(selectBackupSummary);
  return (
    <Card isList>
      <Column gap={12} style={styles.summary}>
        {finishedCount > 0 && (
          <>
            <Statistic
              variant="headline"
              label={t('backup.title')}
              value={formatters.formatNumber(syncedCount)}
              unit={t('backup.total', { total: formatters.formatNumber(finishedCount) })}
            />
            <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
              <View
                style={{
                  width: `${(100 * syncedCount) / finishedCount}%`,
                  backgroundColor: colors.primary,
                }}
              />
            </View>
          </>
        )}
        <BackupStatusLine onRetry={cloudService.retryBackup} />
      </Column>
      <Divider />
      <RestoreRow onRestore={cloudService.requestRestore} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { padding: 16 },
  track: { height: 6, borderRadius: 3, flexDirection: 'row', overflow: 'hidden', marginBottom: 4 },
});
