import type { ReactElement } from 'react';
import type { Localization } from '../../../lib/i18n/localization';
import { useAppSelector } from '../../../lib/store/hooks';
import { type BackupStatus, selectBackupStatus } from '../../../lib/sync/backup-status';
import { type BackupSummary, selectBackupSummary } from '../../../lib/sync/sync-selectors';
import type { ColorToken } from '../../../lib/theme/palette';
import { useLocalization } from '../../hooks/use-localization';
import { Button } from '../../ui/button';
import { Icon, type IconName } from '../../ui/icon';
import { Column, Row } from '../../ui/stack';
import { Caption, Text } from '../../ui/text';

const APPEARANCES: Record<BackupStatus, { icon: IconName; color: ColorToken }> = {
  offline: { icon: 'cloud-off-outline', color: 'tertiary' },
  serverUnavailable: { icon: 'cloud-clock-outline', color: 'tertiary' },
  restoring: { icon: 'cloud-download-outline', color: 'primary' },
  uploading: { icon: 'cloud-upload-outline', color: 'primary' },
  idle: { icon: 'cloud-check-outline', color: 'primary' },
};

const INCOMPLETE_APPEARANCE = { icon: 'cloud-outline', color: 'onSurfaceVariant' } as const;

function describeBackup({ t, formatters }: Localization, summary: BackupSummary): string {
  const { pendingCount, lastBackupAt, finishedCount } = summary;
  if (pendingCount > 0) return t('backup.pending', { count: pendingCount });
  if (finishedCount === 0) return t('backup.empty');
  if (lastBackupAt === null) return t('backup.upToDate');
  return t('backup.backedUpAt', { time: formatters.formatDateTime(lastBackupAt) });
}

export function BackupStatusLine({ onRetry }: { onRetry: () => void }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const status = useAppSelector(selectBackupStatus);
  const summary = useAppSelector(selectBackupSummary);
  const isIncomplete = status === 'idle' && summary.failedCount > 0;
  const { icon, color } = isIncomplete ? INCOMPLETE_APPEARANCE : APPEARANCES[status];
  return (
    <>
      <Row gap={12}>
        <Icon name={icon} color={color} />
        <Column grow accessible role="status">
          {status === 'restoring' ? (
            <Text weight="semibold">{t('backup.restoring')}</Text>
          ) : (
            <>
              <Text weight="semibold">{describeBackup(localization, summary)}</Text>
              <Caption>{t(`backup.${status}`)}</Caption>
            </>
          )}
        </Column>
      </Row>
      {status === 'serverUnavailable' && (
        <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
    </>
  );
}
