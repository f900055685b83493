import type { ReactElement } from 'react';
import { selectAccount } from '../../../lib/store/account-slice';
import { useAppSelector } from '../../../lib/store/hooks';
import type { CloudService } from '../../../lib/sync/cloud-service';
import { selectBackupSummary } from '../../../lib/sync/sync-selectors';
import { useLocalization } from '../../hooks/use-localization';
import { Banner } from '../../ui/banner';

export function BackupFailureBanners({
  cloudService,
}: {
  cloudService: CloudService;
}): ReactElement {
  const { t } = useLocalization();
  const { failedCount } = useAppSelector(selectBackupSummary);
  const { restoreStatus } = useAppSelector(selectAccount);
  return (
    <>
      {failedCount > 0 && (
        <Banner
          color="error"
          icon="cloud-alert-outline"
          title={t('backup.failed', { count: failedCount })}
          message={t('backup.failedHint')}
          action={{ label: t('common.retry'), onPress: cloudService.retryBackup }}
        />
      )}
      {restoreStatus === 'failed' && (
        <Banner
          color="error"
          icon="cloud-alert-outline"
          title={t('backup.restoreFailed')}
          message={t('backup.restoreFailedHint')}
          action={{ label: t('common.retry'), onPress: cloudService.requestRestore }}
        />
      )}
    </>
  );
}
