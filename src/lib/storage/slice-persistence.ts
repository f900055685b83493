import type { Reducer, Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistedState, type Persistor } from 'redux-persist';
import { SLICE_SCHEMAS, type SliceName, type SliceState, type StoredSlices } from './schemas';
import { encodeValue, getSliceKey } from './stored-format';
import type { WriteQueue } from './write-queue';

export interface SlicePersistence {
  persistSlice<Name extends SliceName>(
    name: Name,
    reducer: Reducer<SliceState<Name>>,
  ): Reducer<SliceState<Name>>;
  /** Starts redux-persist. Call it once, after a successful read. */
  rehydrate(slices: StoredSlices): Promise<void>;
  /** Moves the changes that redux-persist is batching into the write queue. */
  flush(): Promise<void>;
}

/**
 * With its defaults, redux-persist overwrites stored data after a failed or slow read, and never
 * retries a write. Here it starts from values that are already read, and writes through the queue.
 */
export function createSlicePersistence(
  writeQueue: WriteQueue,
  getStore: () => Store,
): SlicePersistence {
  let storedSlices: StoredSlices = {};
  let persistor: Persistor | undefined;
  let isRehydrated = false;

  async function writeSlice(name: SliceName, value: string | null): Promise<void> {
    // Rehydration writes every slice back, which would replace an unreadable one with defaults.
    if (!isRehydrated) return;
    writeQueue.enqueue([{ key: getSliceKey(name), value }]);
    // redux-persist flushes inside a reducer, where the queue cannot dispatch its status.
    await Promise.resolve();
    await writeQueue.flush();
  }

  async function flush(): Promise<void> {
    await persistor?.flush();
  }

  return {
    persistSlice(name, reducer) {
      const readSlice = async (): Promise<PersistedState> => storedSlices[name] as PersistedState;
      const config = {
        key: name,
        timeout: 0,
        serialize: false,
        getStoredState: readSlice,
        storage: {
          getItem: readSlice,
          setItem: (_key: string, state: unknown) =>
            writeSlice(name, encodeValue(state, SLICE_SCHEMAS[name])),
          removeItem: () => writeSlice(name, null),
        },
      };
      // The cast hides redux-persist's `_persist` field from the rest of the app.
      return persistReducer(config, reducer) as unknown as typeof reducer;
    },

    async rehydrate(slices) {
      storedSlices = slices;
      await new Promise<void>((resolve) => {
        persistor = persistStore(getStore(), null, resolve);
      });
      await flush();
      isRehydrated = true;
    },

    flush,
  };
}
