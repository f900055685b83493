import { randomUUID } from 'node:crypto';
import { COLLECTION_NAMES, COLLECTION_SCHEMAS, type RecordLists } from '../src/lib/storage/schemas';
import { encodeValue, getRecordKey } from '../src/lib/storage/stored-format';
import { createStore } from '../src/lib/store/create-store';
import { flushWrites, loadStorage } from '../src/lib/store/storage-thunks';
import type { AppStore } from '../src/lib/store/types';
import { TEST_TIME_MS } from './builders';
import { createMemoryStorage, type MemoryStorage } from './memory-storage';

export interface TestStore {
  store: AppStore;
  storage: MemoryStorage;
  /** Starts after the builders' timestamps, and moves only when a test sets it. */
  clock: { nowMs: number };
}

/** Returns a storage that already holds `records`, as after an earlier run of the app. */
export function createStorageWithRecords(records: RecordLists = {}): MemoryStorage {
  return createMemoryStorage(
    COLLECTION_NAMES.flatMap((name) =>
      (records[name] ?? []).map((record): [string, string] => [
        getRecordKey(name, record.id),
        encodeValue(record, COLLECTION_SCHEMAS[name]),
      ]),
    ),
  );
}

export async function loadTestStore(
  storage: MemoryStorage,
  clock = { nowMs: TEST_TIME_MS + 60_000 },
): Promise<TestStore> {
  const store = createStore({
    keyValueStorage: storage,
    createId: randomUUID,
    getCurrentTimeMs: () => clock.nowMs,
  });
  await store.dispatch(loadStorage());
  return { store, storage, clock };
}

/** Returns a real store that has loaded `records`. */
export function createTestStore(records: RecordLists = {}): Promise<TestStore> {
  return loadTestStore(createStorageWithRecords(records));
}

/** Waits for the pending writes, then loads a new store from a copy of the storage. */
export async function restartTestStore({ store, storage, clock }: TestStore): Promise<TestStore> {
  await store.dispatch(flushWrites());
  return loadTestStore(createMemoryStorage(storage.entries), clock);
}
