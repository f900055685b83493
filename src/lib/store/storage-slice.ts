import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { WriteStatus } from '../storage/write-queue';

export type LoadFailure = 'readFailed' | 'newerFormat';

export interface StorageState extends WriteStatus {
  loadStatus: 'idle' | 'loading' | 'loaded' | LoadFailure;
  unreadableRecordCount: number;
}

const initialState: StorageState = {
  loadStatus: 'idle',
  unreadableRecordCount: 0,
  pendingWriteCount: 0,
  hasWriteFailed: false,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    loadStarted(state) {
      state.loadStatus = 'loading';
    },
    loadFailed(state, action: PayloadAction<LoadFailure>) {
      state.loadStatus = action.payload;
    },
    loadSucceeded(state, action: PayloadAction<{ unreadableRecordCount: number }>) {
      state.loadStatus = 'loaded';
      state.unreadableRecordCount = action.payload.unreadableRecordCount;
    },
    writeStatusChanged(state, action: PayloadAction<WriteStatus>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectLoadStatus: (state) => state.loadStatus,
    selectUnreadableRecordCount: (state) => state.unreadableRecordCount,
    selectPendingWriteCount: (state) => state.pendingWriteCount,
    selectHasWriteFailed: (state) => state.hasWriteFailed,
  },
});

export const { loadStarted, loadFailed, loadSucceeded, writeStatusChanged } = storageSlice.actions;
export const {
  selectLoadStatus,
  selectUnreadableRecordCount,
  selectPendingWriteCount,
  selectHasWriteFailed,
} = storageSlice.selectors;
