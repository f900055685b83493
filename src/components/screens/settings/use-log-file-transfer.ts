import { useState } from 'react';
import { type PickFileErrorCode, pickTextFile } from '../../../lib/import/pick-text-file';
import { createLogFile } from '../../../lib/log-file/create-log-file';
import { MAX_LOG_FILE_BYTES } from '../../../lib/log-file/log-file-format';
import { type LogFileErrorCode, parseLogFile } from '../../../lib/log-file/parse-log-file';
import { selectLog } from '../../../lib/store/log-selectors';
import { mergeLog, type MergeResult } from '../../../lib/store/merge-log';
import { flushWrites } from '../../../lib/store/storage-thunks';
import { useServices } from '../../hooks/use-services';
import { useShareFile } from '../../hooks/use-share-file';

export interface TransferProgress {
  phase: 'exporting' | 'reading' | 'saving';
  /** From 0 to 1. Absent in a phase that does not report its progress. */
  fraction?: number;
}

export type MergeOutcome =
  | { status: 'stored' | 'notStored'; result: MergeResult }
  | { status: 'rejected'; errorCode: LogFileErrorCode | PickFileErrorCode };

interface LogFileTransfer {
  /** Null while idle. */
  progress: TransferProgress | null;
  outcome: MergeOutcome | null;
  exportLog: () => void;
  mergeLogFile: () => void;
  retryStoring: (result: MergeResult) => void;
  dismissOutcome: () => void;
}

export function useLogFileTransfer(): LogFileTransfer {
  const { store, dependencies } = useServices();
  const shareFile = useShareFile();
  const [progress, setProgress] = useState<TransferProgress | null>(null);
  const [outcome, setOutcome] = useState<MergeOutcome | null>(null);

  async function exportLog(): Promise<void> {
    setProgress({ phase: 'exporting', fraction: 0 });
    const file = await createLogFile(
      selectLog(store.getState()),
      dependencies.getCurrentTimeMs(),
      (fraction) => setProgress({ phase: 'exporting', fraction }),
    ).finally(() => setProgress(null));
    await shareFile(file);
  }

  async function storeMerge(result: MergeResult): Promise<MergeOutcome> {
    setProgress({ phase: 'saving' });
    const isStored = await store.dispatch(flushWrites());
    return { status: isStored ? 'stored' : 'notStored', result };
  }

  /** Resolves to null when the user cancels the picker. */
  async function pickAndMergeFile(): Promise<MergeOutcome | null> {
    setProgress({ phase: 'reading', fraction: 0 });
    const file = await pickTextFile(dependencies.filePicker, MAX_LOG_FILE_BYTES);
    if (file.status === 'cancelled') return null;
    if (file.status === 'rejected') return file;
    const parsed = await parseLogFile(file.text, (fraction) =>
      setProgress({ phase: 'reading', fraction }),
    );
    if (parsed.status === 'rejected') return parsed;
    return storeMerge(store.dispatch(mergeLog(parsed.log)));
  }

  async function showOutcome(pendingOutcome: Promise<MergeOutcome | null>): Promise<void> {
    setOutcome(null);
    setOutcome(await pendingOutcome.finally(() => setProgress(null)));
  }

  return {
    progress,
    outcome,
    exportLog: () => void exportLog(),
    mergeLogFile: () => void showOutcome(pickAndMergeFile()),
    retryStoring: (result) => void showOutcome(storeMerge(result)),
    dismissOutcome: () => setOutcome(null),
  };
}
