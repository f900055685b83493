import { shallowEqual } from 'react-redux';
import type { BackupRecord } from '../model/backup-record';
import { getRevision, type UploadRecords } from './string-upload';

export type SyncState = 'local' | 'pending' | 'synced' | 'failed';

type BackupRecords = Record<string, BackupRecord>;

const RECORD_NAMES = ['shotString', 'gun', 'sweep', 'userProjectile'] as const;

/**
 * Maps the id of each record to the greatest `updatedAt` that the server has acknowledged. Any one
 * upload acknowledges a gun, sweep or projectile for all the strings that refer to it.
 */
function collectAcknowledgements(
  uploads: UploadRecords[],
  backupRecords: BackupRecords,
): Map<string, number> {
  const updatedAtById = new Map<string, number>();
  for (const upload of uploads) {
    const revision = backupRecords[upload.shotString.id]?.acknowledgedRevision;
    // An edited string may refer to other records than its acknowledged revision did.
    if (revision?.shotString !== upload.shotString.updatedAt) continue;
    for (const name of RECORD_NAMES) {
      const id = upload[name]?.id;
      if (id) updatedAtById.set(id, Math.max(updatedAtById.get(id) ?? 0, revision[name]));
    }
  }
  return updatedAtById;
}

/** Maps the id of each string in `uploads` to the state of its backup. */
export function getUploadStates(
  uploads: UploadRecords[],
  backupRecords: BackupRecords,
): Map<string, SyncState> {
  const acknowledgements = collectAcknowledgements(uploads, backupRecords);

  function getUploadState(upload: UploadRecords): SyncState {
    const backupRecord = backupRecords[upload.shotString.id];
    if (backupRecord?.deletionStatus === 'acknowledged') return 'local';
    const isAcknowledged = RECORD_NAMES.every((name) => {
      const record = upload[name];
      return !record || record.updatedAt <= (acknowledgements.get(record.id) ?? -1);
    });
    if (isAcknowledged) return 'synced';
    return shallowEqual(backupRecord?.rejectedRevision, getRevision(upload)) ? 'failed' : 'pending';
  }

  return new Map(uploads.map((upload) => [upload.shotString.id, getUploadState(upload)]));
}
