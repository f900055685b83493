import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../model/account';

const initialState: Account = {
  status: 'neverSignedIn',
  userId: null,
  isSharingEnabled: null,
  restoreStatus: 'idle',
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn: (state, { payload: userId }: PayloadAction<string>): Account => ({
      status: 'signedIn',
      userId,
      isSharingEnabled: userId === state.userId ? state.isSharingEnabled : null,
      restoreStatus: 'pending',
    }),
    signedOut(state) {
      state.status = 'signedOut';
    },
    sessionExpired(state) {
      if (state.status === 'signedIn') state.status = 'expired';
    },
    accountDeleted: (): Account => ({ ...initialState, status: 'signedOut' }),
    sharingChanged(state, action: PayloadAction<boolean>) {
      state.isSharingEnabled = action.payload;
    },
    restoreRequested(state) {
      state.restoreStatus = 'pending';
    },
    restoreFinished(state) {
      state.restoreStatus = 'idle';
    },
    restoreFailed(state) {
      state.restoreStatus = 'failed';
    },
  },
  selectors: {
    selectAccount: (state) => state,
    selectIsSignedIn: (state) => state.status === 'signedIn',
    /** An expired session counts, because the same user resumes it. */
    selectIsBackupEnabled: (state) => state.status === 'signedIn' || state.status === 'expired',
  },
});

export const {
  signedIn,
  signedOut,
  sessionExpired,
  accountDeleted,
  sharingChanged,
  restoreRequested,
  restoreFinished,
  restoreFailed,
} = accountSlice.actions;
export const { selectAccount, selectIsSignedIn, selectIsBackupEnabled } = accountSlice.selectors;
