import { MAX_STEPS_PER_SWEEP } from '../model/limits';
import type { ShotString } from '../model/shot-string';
import { editRecord } from './records';
import { findStepWithSetting, isSweepStep, type StepShotString } from './sweep-steps';

interface Resolution {
  /** Every string that remains, edited or not. */
  saved: { shotStrings: ShotString[] };
  removedIds: { shotStrings: string[] };
}

/** The most recently edited string is first. */
export function sortByLastEdit(shotStrings: readonly ShotString[]): ShotString[] {
  return [...shotStrings].sort((first, second) => second.updatedAt - first.updatedAt);
}

/**
 * Restores the invariants that a merge, an Undo or an interrupted write can break: one recording
 * string, one best mark per gun, and at most 50 steps per sweep, with distinct settings. The earlier
 * element of `shotStrings` wins a conflict. The other is finished, unmarked or detached from its
 * sweep, and keeps its shots.
 */
export function resolveConflicts(shotStrings: readonly ShotString[]): Resolution {
  const resolution: Resolution = { saved: { shotStrings: [] }, removedIds: { shotStrings: [] } };
  const markedGunIds = new Set<string>();
  const stepsBySweepId = new Map<string, StepShotString[]>();
  let hasRecording = false;

  for (const shotString of shotStrings) {
    const changes: Partial<ShotString> = {};
    if (shotString.status === 'recording') {
      if (hasRecording && shotString.shots.length === 0) {
        resolution.removedIds.shotStrings.push(shotString.id);
        continue;
      }
      if (hasRecording) changes.status = 'finished';
      hasRecording = true;
    }
    if (shotString.isBest) {
      if (markedGunIds.has(shotString.gunId)) changes.isBest = false;
      markedGunIds.add(shotString.gunId);
    }
    if (isSweepStep(shotString)) {
      const { sweepId, settingValue } = shotString.sweepStep;
      const steps = stepsBySweepId.get(sweepId) ?? [];
      if (steps.length >= MAX_STEPS_PER_SWEEP || findStepWithSetting(steps, settingValue)) {
        changes.sweepStep = null;
      } else {
        stepsBySweepId.set(sweepId, [...steps, shotString]);
      }
    }
    // updatedAt advances by only 1 ms, so that a real edit from another phone still wins a merge.
    resolution.saved.shotStrings.push(editRecord(shotString, changes, shotString.updatedAt));
  }
  return resolution;
}
