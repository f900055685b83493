import type { Shot, ShotString } from '../model/shot-string';
import { commitLogChange } from './commit-log-change';
import { selectRecordingShotString } from './log-selectors';
import { recordingStarted } from './recording-slice';
import { createRecord, editRecord, getRecord } from './records';
import {
  copyProjectile,
  createImportedShots,
  createShotString,
  switchRecording,
  type ShotStringSetup,
} from './shot-string-records';
import type { AppThunk } from './types';

export type ShotStringDetails = Omit<ShotStringSetup, 'gunId'> &
  Pick<ShotString, 'label' | 'endPressureBar'>;

export interface ImportedShotString extends ShotStringSetup {
  label: string | null;
  shots: Pick<Shot, 'velocityMps' | 'excluded'>[];
}

export type FinishOutcome = 'finished' | 'discarded';

/** Returns the new string's id, or null if another string or a sweep is recording. */
export function startShotString(setup: ShotStringSetup): AppThunk<string | null> {
  return (dispatch, getState, dependencies) => {
    if (selectRecordingShotString(getState())) return null;
    const gun = getRecord(getState().log.guns, setup.gunId);
    const shotString = createShotString(createRecord(dependencies), { ...setup, gunId: gun.id });
    dispatch(commitLogChange({ saved: { shotStrings: [shotString] } }));
    dispatch(recordingStarted());
    return shotString.id;
  };
}

/** Discards a string that has no shots. A sweep ends with `finishSweep` instead. */
export function finishShotString(
  shotStringId: string,
  endPressureBar?: number | null,
): AppThunk<FinishOutcome> {
  return (dispatch, getState, { getCurrentTimeMs }) => {
    const shotString = getState().log.shotStrings[shotStringId];
    if (!shotString) return 'discarded';
    const nowMs = getCurrentTimeMs();
    const edited = editRecord(shotString, { endPressureBar }, nowMs);
    dispatch(commitLogChange(switchRecording(edited, undefined, nowMs)));
    return shotString.shots.length > 0 ? 'finished' : 'discarded';
  };
}

/**
 * On a sweep step, only the label and the two fill pressures apply: its projectile and settings
 * change through `updateSweep` and `updateSweepStep`.
 */
export function updateShotString(
  shotStringId: string,
  details: Partial<ShotStringDetails>,
): AppThunk {
  return (dispatch, getState, { getCurrentTimeMs }) => {
    const shotString = getRecord(getState().log.shotStrings, shotStringId);
    const { label, startPressureBar, endPressureBar } = details;
    const changes = shotString.sweepStep
      ? { label, startPressureBar, endPressureBar }
      : { ...details, projectile: details.projectile && copyProjectile(details.projectile) };
    const edited = editRecord(shotString, changes, getCurrentTimeMs());
    dispatch(commitLogChange({ saved: { shotStrings: [edited] } }));
  };
}

/** Marking a string clears the mark of the gun's other strings. */
export function setBestShotString(shotStringId: string, isBest: boolean): AppThunk {
  return (dispatch, getState, { getCurrentTimeMs }) => {
    const { shotStrings } = getState().log;
    const target = getRecord(shotStrings, shotStringId);
    const nowMs = getCurrentTimeMs();
    const unmarked = Object.values(shotStrings)
      .filter((other) => isBest && other.isBest && other.gunId === target.gunId && other !== target)
      .map((other) => editRecord(other, { isBest: false }, nowMs));
    const edited = editRecord(target, { isBest }, nowMs);
    dispatch(commitLogChange({ saved: { shotStrings: [...unmarked, edited] } }));
  };
}

export function addImportedShotString(imported: ImportedShotString): AppThunk<string> {
  return (dispatch, _getState, dependencies) => {
    const shotString: ShotString = {
      ...createShotString(createRecord(dependencies), imported),
      label: imported.label,
      status: 'finished',
      shots: createImportedShots(imported.shots),
    };
    dispatch(commitLogChange({ saved: { shotStrings: [shotString] } }));
    return shotString.id;
  };
}
