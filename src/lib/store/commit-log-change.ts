import { COLLECTION_NAMES, COLLECTION_SCHEMAS, type RecordLists } from '../storage/schemas';
import { encodeValue, getRecordKey } from '../storage/stored-format';
import type { Write } from '../storage/write-queue';
import { logChanged, type LogChange, type LogState } from './log-reducer';
import type { AppThunk } from './types';

function omitUnchangedRecords(log: LogState, records: RecordLists = {}): RecordLists {
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      records[name]?.filter((record) => record !== log[name][record.id]),
    ]),
  );
}

function listWrites({ saved, removedIds }: LogChange): Write[] {
  const saves = COLLECTION_NAMES.flatMap((name) =>
    (saved?.[name] ?? []).map((record) => ({
      key: getRecordKey(name, record.id),
      value: encodeValue(record, COLLECTION_SCHEMAS[name]),
    })),
  );
  const removals = COLLECTION_NAMES.flatMap((name) =>
    (removedIds?.[name] ?? []).map((id) => ({ key: getRecordKey(name, id), value: null })),
  );
  return [...saves, ...removals.reverse()];
}

/**
 * Applies a change to the state and starts storing it. Throws, and changes nothing, if a record
 * violates its schema or the log is not loaded.
 */
export function commitLogChange({ saved, removedIds }: LogChange): AppThunk {
  return (dispatch, getState, { writeQueue }) => {
    const { log, storage } = getState();
    if (storage.loadStatus !== 'loaded') {
      throw new Error(`Cannot change the log while loadStatus is "${storage.loadStatus}".`);
    }
    const change = { saved: omitUnchangedRecords(log, saved), removedIds };
    const writes = listWrites(change);
    if (writes.length === 0) return;

    // Enqueue first: a subscriber may commit another change during the dispatch.
    writeQueue.enqueue(writes);
    dispatch(logChanged(change));
    void writeQueue.flush();
  };
}
