import type { ReactElement } from 'react';
import { MAX_LOG_FILE_BYTES } from '../../../lib/log-file/log-file-format';
import { BYTES_PER_MEGABYTE } from '../../../lib/model/limits';
import type { MergeResult } from '../../../lib/store/merge-log';
import { useLocalization } from '../../hooks/use-localization';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { LogFileSummary } from './log-file-summary';
import type { MergeOutcome } from './use-log-file-transfer';

interface LogFileOutcomeSheetProps {
  outcome: MergeOutcome;
  onChooseFile: () => void;
  onRetryStoring: (result: MergeResult) => void;
  onClose: () => void;
}

export function LogFileOutcomeSheet({
  outcome,
  onChooseFile,
  onRetryStoring,
  onClose,
}: LogFileOutcomeSheetProps): ReactElement {
  const { t } = useLocalization();
  switch (outcome.status) {
    case 'rejected':
      return (
        <Sheet
          title={t('logFile.refusedTitle')}
          onClose={onClose}
          footer={<Button label={t('logFile.chooseAnother')} onPress={onChooseFile} />}
        >
          <Banner
            color="error"
            icon="file-alert-outline"
            title={t(`logFile.errors.${outcome.errorCode}`, {
              maxMegabytes: MAX_LOG_FILE_BYTES / BYTES_PER_MEGABYTE,
            })}
            message={t('logFile.logUnchanged')}
          />
        </Sheet>
      );
    case 'notStored':
      return (
        <Sheet
          title={t('logFile.notStoredTitle')}
          onClose={onClose}
          footer={
            <Button label={t('common.retry')} onPress={() => onRetryStoring(outcome.result)} />
          }
        >
          <Text role="alert">{t('logFile.notStoredMessage')}</Text>
        </Sheet>
      );
    case 'stored': {
      const hasChanges = Object.values(outcome.result).some(
        ({ addedCount, updatedCount }) => addedCount + updatedCount > 0,
      );
      return (
        <Sheet
          title={t(hasChanges ? 'logFile.mergedTitle' : 'logFile.unchangedTitle')}
          onClose={onClose}
          footer={<Button label={t('logFile.done')} onPress={onClose} />}
        >
          <LogFileSummary result={outcome.result} />
        </Sheet>
      );
    }
  }
}
