import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Dependencies } from '../dependencies';
import type { Account } from '../model/account';
import type { Settings } from '../model/settings';
import type { SlicePersistence } from '../storage/slice-persistence';
import type { WriteQueue } from '../storage/write-queue';
import type { LogState } from './log-reducer';
import type { PairedDevicesState } from './paired-devices-slice';
import type { RecordingState } from './recording-slice';
import type { StorageState } from './storage-slice';
import type { SyncActivity } from './sync-slice';

export interface RootState {
  log: LogState;
  settings: Settings;
  pairedDevices: PairedDevicesState;
  account: Account;
  storage: StorageState;
  sync: SyncActivity;
  recording: RecordingState;
}

export type StoreDependencies = Pick<
  Dependencies,
  'keyValueStorage' | 'createId' | 'getCurrentTimeMs'
>;

export interface ThunkExtra extends StoreDependencies {
  writeQueue: WriteQueue;
  slicePersistence: SlicePersistence;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
