import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Notices about the current recording. They are not stored. */
export interface RecordingState {
  /** The sum of the gaps in the chronograph's counter. */
  missedShotCount: number;
  /** The last reading that arrived while nothing was recording. */
  unrecordedVelocityMps: number | null;
  /** The string that reached the shot limit, and the string that continues it. */
  continuation: { fullShotStringId: string; shotStringId: string } | null;
}

const initialState: RecordingState = {
  missedShotCount: 0,
  unrecordedVelocityMps: null,
  continuation: null,
};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    shotsMissed(state, { payload: shotCount }: PayloadAction<number>) {
      state.missedShotCount += shotCount;
    },
    readingNotRecorded(state, { payload: velocityMps }: PayloadAction<number>) {
      state.unrecordedVelocityMps = velocityMps;
    },
    shotStringContinued(state, action: PayloadAction<RecordingState['continuation']>) {
      state.continuation = action.payload;
    },
    noticeDismissed: (state, { payload: notice }: PayloadAction<keyof RecordingState>) => ({
      ...state,
      [notice]: initialState[notice],
    }),
    recordingStarted: () => initialState,
  },
  selectors: {
    selectRecordingNotices: (state) => state,
  },
});

export const {
  shotsMissed,
  readingNotRecorded,
  shotStringContinued,
  noticeDismissed,
  recordingStarted,
} = recordingSlice.actions;
export const { selectRecordingNotices } = recordingSlice.selectors;
