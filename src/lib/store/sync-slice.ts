import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { restoreRequested, signedIn } from './account-slice';

export type SignInStatus =
  'idle' | 'signingIn' | 'confirmingUser' | 'cancelled' | 'failed' | 'serverUnavailable';

/** The activity of sign-in and of the sync worker. It is not stored. */
export interface SyncActivity {
  signInStatus: SignInStatus;
  isConnected: boolean;
  isBackingOff: boolean;
  /** The strings that the latest restore has added or updated so far. Null before it starts. */
  restoredCount: number | null;
}

const initialState: SyncActivity = {
  signInStatus: 'idle',
  isConnected: true,
  isBackingOff: false,
  restoredCount: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    signInStatusChanged(state, action: PayloadAction<SignInStatus>) {
      state.signInStatus = action.payload;
    },
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isConnected = action.payload;
    },
    backoffChanged(state, action: PayloadAction<boolean>) {
      state.isBackingOff = action.payload;
    },
    backupPageMerged(state, { payload: stringCount }: PayloadAction<number>) {
      state.restoredCount = (state.restoredCount ?? 0) + stringCount;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state) => {
        state.signInStatus = 'idle';
        state.restoredCount = null;
      })
      .addCase(restoreRequested, (state) => {
        state.restoredCount = null;
      }),
  selectors: { selectSyncActivity: (state) => state },
});

export const { signInStatusChanged, connectivityChanged, backoffChanged, backupPageMerged } =
  syncSlice.actions;
export const { selectSyncActivity } = syncSlice.selectors;
