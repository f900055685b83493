import { isPlausibleVelocity, MAX_SHOTS_PER_STRING } from '../model/limits';
import type { Reading } from '../model/reading';
import type { Shot, ShotString } from '../model/shot-string';
import { commitLogChange } from './commit-log-change';
import { selectRecordingShotString, selectSweepSteps } from './log-selectors';
import { readingNotRecorded, shotStringContinued } from './recording-slice';
import { createRecord, editRecord, getRecord } from './records';
import { createShot, createShotString, switchRecording } from './shot-string-records';
import { hasLaterStep } from './sweep-steps';
import type { AppThunk, RootState } from './types';

export type RecordShotOutcome =
  | { status: 'recorded'; shotStringId: string; shot: Shot }
  | { status: 'duplicate' | 'notRecording' };

/**
 * An end pressure was read before the new shot. The start pressure of a reopened step is stale
 * too once a later step has drawn air from the same fill.
 */
function getPressuresAfterShot(
  state: RootState,
  shotString: ShotString,
): Pick<ShotString, 'startPressureBar' | 'endPressureBar'> {
  const { sweepStep, startPressureBar } = shotString;
  const isStartStale =
    sweepStep !== null && hasLaterStep(selectSweepSteps(state, sweepStep.sweepId), shotString);
  return { startPressureBar: isStartStale ? null : startPressureBar, endPressureBar: null };
}

function appendShot(fields: Omit<Shot, 'index' | 'excluded'>): AppThunk<RecordShotOutcome> {
  return (dispatch, getState, dependencies) => {
    const current = selectRecordingShotString(getState());
    if (!current) {
      dispatch(readingNotRecorded(fields.velocityMps));
      return { status: 'notRecording' };
    }
    const nowMs = dependencies.getCurrentTimeMs();

    if (current.shots.length < MAX_SHOTS_PER_STRING) {
      const shot = createShot(current.shots.length + 1, fields);
      const pressures = getPressuresAfterShot(getState(), current);
      const edited = editRecord(current, { ...pressures, shots: [...current.shots, shot] }, nowMs);
      dispatch(commitLogChange({ saved: { shotStrings: [edited] } }));
      return { status: 'recorded', shotStringId: current.id, shot };
    }

    // The continuation of a sweep step is a separate string, because a setting cannot repeat.
    const shot = createShot(1, fields);
    const next = { ...createShotString(createRecord(dependencies), current), shots: [shot] };
    dispatch(commitLogChange(switchRecording(current, next, nowMs)));
    dispatch(shotStringContinued({ fullShotStringId: current.id, shotStringId: next.id }));
    return { status: 'recorded', shotStringId: next.id, shot };
  };
}

function containsReading({ shots }: ShotString, reading: Reading): boolean {
  return shots.some(
    (shot) =>
      shot.timestampMs === reading.timestampMs &&
      shot.sequenceNumber === reading.sequenceNumber &&
      shot.deviceId === reading.deviceId &&
      shot.velocityMps === reading.velocityMps,
  );
}

/** Ignores a reading that is stored in any string: a device may resend it after Next step. */
export function recordReading(reading: Reading): AppThunk<RecordShotOutcome> {
  return (dispatch, getState) => {
    const shotStrings = Object.values(getState().log.shotStrings);
    if (shotStrings.some((shotString) => containsReading(shotString, reading))) {
      return { status: 'duplicate' };
    }
    const { velocityMps, deviceId, sequenceNumber, timestampMs } = reading;
    return dispatch(
      appendShot({ velocityMps, source: 'device', deviceId, sequenceNumber, timestampMs }),
    );
  };
}

export function addManualShot(velocityMps: number): AppThunk<RecordShotOutcome> {
  return appendShot({ velocityMps, source: 'manual' });
}

function editShot(shotStringId: string, shotIndex: number, edit: (shot: Shot) => Shot): AppThunk {
  return (dispatch, getState, { getCurrentTimeMs }) => {
    const shotString = getRecord(getState().log.shotStrings, shotStringId);
    const shots = shotString.shots.map((shot) => (shot.index === shotIndex ? edit(shot) : shot));
    const edited = editRecord(shotString, { shots }, getCurrentTimeMs());
    dispatch(commitLogChange({ saved: { shotStrings: [edited] } }));
  };
}

export function toggleShotExclusion(shotStringId: string, shotIndex: number): AppThunk {
  return editShot(shotStringId, shotIndex, (shot) => ({ ...shot, excluded: !shot.excluded }));
}

/** Applies the velocity limits to the new value, and keeps an exclusion that the user made. */
export function correctManualShot(
  shotStringId: string,
  shotIndex: number,
  velocityMps: number,
): AppThunk {
  return editShot(shotStringId, shotIndex, (shot) => {
    if (shot.source !== 'manual') {
      throw new Error(`Cannot correct shot ${shotIndex}: its source is "${shot.source}".`);
    }
    if (velocityMps === shot.velocityMps) return shot;
    const isExcludedByUser = shot.excluded && isPlausibleVelocity(shot.velocityMps);
    return {
      ...shot,
      velocityMps,
      excluded: isExcludedByUser || !isPlausibleVelocity(velocityMps),
    };
  });
}
