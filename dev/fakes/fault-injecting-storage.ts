import type { KeyValueStorage } from '../../src/lib/dependencies';

export interface FaultInjectingStorage {
  keyValueStorage: KeyValueStorage;
  controls: {
    setReadFailure(isFailing: boolean): void;
    setWriteFailure(isFailing: boolean): void;
  };
}

/** Passes calls to `storage`, or rejects them while the matching failure is switched on. */
export function createFaultInjectingStorage(storage: KeyValueStorage): FaultInjectingStorage {
  const isFailing = { read: false, write: false };

  async function runOperation<T>(kind: 'read' | 'write', operation: () => Promise<T>): Promise<T> {
    if (isFailing[kind]) throw new Error(`Injected storage ${kind} failure.`);
    return operation();
  }

  return {
    keyValueStorage: {
      getAllKeys: () => runOperation('read', () => storage.getAllKeys()),
      getItem: (key) => runOperation('read', () => storage.getItem(key)),
      multiGet: (keys) => runOperation('read', () => storage.multiGet(keys)),
      setItem: (key, value) => runOperation('write', () => storage.setItem(key, value)),
      removeItem: (key) => runOperation('write', () => storage.removeItem(key)),
    },
    controls: {
      setReadFailure(isReadFailing) {
        isFailing.read = isReadFailing;
      },
      setWriteFailure(isWriteFailing) {
        isFailing.write = isWriteFailing;
      },
    },
  };
}
