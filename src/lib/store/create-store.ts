import { configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST } from 'redux-persist';
import { createSlicePersistence } from '../storage/slice-persistence';
import { createWriteQueue } from '../storage/write-queue';
import { accountSlice } from './account-slice';
import { logChanged, reduceLog } from './log-reducer';
import { pairedDevicesSlice } from './paired-devices-slice';
import { recordingSlice } from './recording-slice';
import { settingsSlice } from './settings-slice';
import { storageSlice, writeStatusChanged } from './storage-slice';
import { syncSlice } from './sync-slice';
import type { AppStore, StoreDependencies, ThunkExtra } from './types';

/** The store is empty, and refuses edits to the log, until `loadStorage` has succeeded. */
export function createStore(dependencies: StoreDependencies): AppStore {
  const writeQueue = createWriteQueue(dependencies.keyValueStorage, (status) =>
    store.dispatch(writeStatusChanged(status)),
  );
  const slicePersistence = createSlicePersistence(writeQueue, () => store);
  const extraArgument: ThunkExtra = { ...dependencies, writeQueue, slicePersistence };

  const reducer = {
    log: reduceLog,
    settings: slicePersistence.persistSlice('settings', settingsSlice.reducer),
    pairedDevices: slicePersistence.persistSlice('pairedDevices', pairedDevicesSlice.reducer),
    account: slicePersistence.persistSlice('account', accountSlice.reducer),
    storage: storageSlice.reducer,
    sync: syncSlice.reducer,
    recording: recordingSlice.reducer,
  };
  const store: AppStore = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // These development checks would traverse every shot in the log on every action.
        immutableCheck: { ignoredPaths: ['log'] },
        serializableCheck: {
          ignoredPaths: ['log'],
          ignoredActions: [logChanged.type, PERSIST, FLUSH],
        },
      }),
  });
  return store;
}
