import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountDeleted, restoreRequested, signedIn, signedOut } from './account-slice';

/** The progress of a sign-in, or the latest event that left the user signed out. */
export type SignInStatus =
  | 'idle'
  | 'signingIn'
  | 'confirmingUser'
  | 'cancelled'
  | 'failed'
  | 'serverUnavailable'
  | 'accountDeleted'
  | 'requiredForDeletion';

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
      .addCase(signedOut, (state) => {
        state.signInStatus = 'idle';
      })
      .addCase(accountDeleted, (state) => {
        state.signInStatus = 'accountDeleted';
      })
      .addCase(restoreRequested, (state) => {
        state.restoredCount = null;
      }),
  selectors: { selectSyncActivity: (state) => state },
});

export const { signInStatusChanged, connectivityChanged, backoffChanged, backupPageMerged } =
  syncSlice.actions;
export const { selectSyncActivity } = syncSlice.selectors;
