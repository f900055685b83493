import type { KeyValueStorage } from '../src/lib/dependencies';
import type { Write } from '../src/lib/storage/write-queue';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** Every successful write and removal, in order. */
  writeLog: Write[];
  shouldFailReads: boolean;
  shouldFailWrites: boolean;
  readDelayMs: number;
  writeDelayMs: number;
}

async function simulateAccess(delayMs: number, shouldFail: boolean): Promise<void> {
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
  if (shouldFail) throw new Error('Simulated storage failure.');
}

export function createMemoryStorage(entries: Iterable<[string, string]> = []): MemoryStorage {
  async function readEntries<Result>(read: () => Result): Promise<Result> {
    await simulateAccess(storage.readDelayMs, storage.shouldFailReads);
    return read();
  }

  async function writeEntry(key: string, value: string | null): Promise<void> {
    await simulateAccess(storage.writeDelayMs, storage.shouldFailWrites);
    if (value === null) storage.entries.delete(key);
    else storage.entries.set(key, value);
    storage.writeLog.push({ key, value });
  }

  const storage: MemoryStorage = {
    entries: new Map(entries),
    writeLog: [],
    shouldFailReads: false,
    shouldFailWrites: false,
    readDelayMs: 0,
    writeDelayMs: 0,
    getAllKeys: () => readEntries(() => [...storage.entries.keys()]),
    getItem: (key) => readEntries(() => storage.entries.get(key) ?? null),
    multiGet: (keys) =>
      readEntries(() => keys.map((key) => [key, storage.entries.get(key) ?? null] as const)),
    setItem: writeEntry,
    removeItem: (key) => writeEntry(key, null),
  };
  return storage;
}
