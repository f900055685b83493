import { MAX_STEPS_PER_SWEEP } from '../model/limits';
import type { LogRecord } from '../model/record';
import type { ShotString } from '../model/shot-string';
import type { Sweep } from '../model/sweep';
import { commitLogChange } from './commit-log-change';
import { purgeSweep } from './deletion-thunks';
import { selectRecordingShotString, selectRecordingStep, selectSweepSteps } from './log-selectors';
import { recordingStarted } from './recording-slice';
import { createRecord, editRecord, getRecord, sortNewestFirst, type RecordFields } from './records';
import { copyProjectile, createShotString, switchRecording } from './shot-string-records';
import type { FinishOutcome } from './shot-string-thunks';
import {
  findStepWithSetting,
  getStepFields,
  isSweepStep,
  type StepShotString,
} from './sweep-steps';
import type { AppThunk, RootState } from './types';

export type SweepSetup = Omit<RecordFields<Sweep>, 'label'>;
export type SweepDetails = Omit<RecordFields<Sweep>, 'gunId' | 'parameter'>;

export interface StepSetup {
  settingValue: number;
  label?: string | null;
  startPressureBar?: number | null;
}
export type StepDetails = Partial<StepSetup & Pick<ShotString, 'endPressureBar'>>;

interface RepeatedSetting {
  status: 'repeatedSetting';
  existingStepId: string;
}
export type NextStepOutcome =
  | { status: 'started'; stepId: string }
  | RepeatedSetting
  | { status: 'stepLimitReached' | 'otherRecording' };
export type ReopenOutcome = 'reopened' | 'otherRecording';

function createStep(record: LogRecord, sweep: Sweep, setup: StepSetup): ShotString {
  const { settingValue, label = null, startPressureBar = null } = setup;
  const fields = getStepFields(sweep, settingValue);
  const shotString = createShotString(record, { ...fields, gunId: sweep.gunId, startPressureBar });
  return { ...shotString, sweepStep: fields.sweepStep, label };
}

function isOtherRecording(state: RootState, sweepId: string): boolean {
  return selectRecordingShotString(state) !== selectRecordingStep(state, sweepId);
}

/** Returns the new sweep's id, or null if a string or another sweep is recording. */
export function startSweep(setup: SweepSetup, firstStep: StepSetup): AppThunk<string | null> {
  return (dispatch, getState, dependencies) => {
    if (selectRecordingShotString(getState())) return null;
    const sweep: Sweep = {
      ...setup,
      ...createRecord(dependencies),
      projectile: copyProjectile(setup.projectile),
      label: null,
    };
    const step = createStep(createRecord(dependencies), sweep, firstStep);
    dispatch(commitLogChange({ saved: { sweeps: [sweep], shotStrings: [step] } }));
    dispatch(recordingStarted());
    return sweep.id;
  };
}

/** Finishes the current step, or drops it if it has no shots. Also continues a finished sweep. */
export function startNextStep(sweepId: string, setup: StepSetup): AppThunk<NextStepOutcome> {
  return (dispatch, getState, dependencies) => {
    const state = getState();
    if (isOtherRecording(state, sweepId)) return { status: 'otherRecording' };
    const steps = selectSweepSteps(state, sweepId).filter(({ shots }) => shots.length > 0);
    const existingStep = findStepWithSetting(steps, setup.settingValue);
    if (existingStep) return { status: 'repeatedSetting', existingStepId: existingStep.id };
    if (steps.length >= MAX_STEPS_PER_SWEEP) return { status: 'stepLimitReached' };

    // createdAt defines the firing order, so it increases even if the clock has been set back.
    const record = createRecord(dependencies);
    const createdAt = Math.max(record.createdAt, ...steps.map((step) => step.createdAt + 1));
    const sweep = getRecord(state.log.sweeps, sweepId);
    const step = createStep({ ...record, createdAt, updatedAt: createdAt }, sweep, setup);
    const current = selectRecordingStep(state, sweepId);
    dispatch(commitLogChange(switchRecording(current, step, record.createdAt)));
    if (!current) dispatch(recordingStarted());
    return { status: 'started', stepId: step.id };
  };
}

function getStep(state: RootState, stepId: string): StepShotString {
  const step = getRecord(state.log.shotStrings, stepId);
  if (!isSweepStep(step)) throw new Error(`Shot string "${stepId}" is not a sweep step.`);
  return step;
}

/** Makes a step the current one, so that further shots go to it. */
export function reopenSweepStep(stepId: string): AppThunk<ReopenOutcome> {
  return (dispatch, getState, { getCurrentTimeMs }) => {
    const step = getStep(getState(), stepId);
    if (isOtherRecording(getState(), step.sweepStep.sweepId)) return 'otherRecording';
    const current = selectRecordingShotString(getState());
    if (current === step) return 'reopened';

    const nowMs = getCurrentTimeMs();
    const reopened = editRecord(step, { status: 'recording' }, nowMs);
    dispatch(commitLogChange(switchRecording(current, reopened, nowMs)));
    if (!current) dispatch(recordingStarted());
    return 'reopened';
  };
}

/** Resumes a finished sweep at the step that was fired last. */
export function continueSweep(sweepId: string): AppThunk<ReopenOutcome> {
  return (dispatch, getState) => {
    const step =
      selectRecordingStep(getState(), sweepId) ??
      sortNewestFirst(selectSweepSteps(getState(), sweepId))[0];
    if (!step) throw new Error(`Sweep "${sweepId}" has no step to continue.`);
    return dispatch(reopenSweepStep(step.id));
  };
}

export function updateSweepStep(
  stepId: string,
  { settingValue, ...details }: StepDetails,
): AppThunk<{ status: 'updated' } | RepeatedSetting> {
  return (dispatch, getState, { getCurrentTimeMs }) => {
    const state = getState();
    const step = getStep(state, stepId);
    const sweep = getRecord(state.log.sweeps, step.sweepStep.sweepId);
    let changes: Partial<ShotString> = details;
    if (settingValue !== undefined) {
      const existingStep = findStepWithSetting(selectSweepSteps(state, sweep.id), settingValue);
      if (!existingStep) changes = { ...details, ...getStepFields(sweep, settingValue) };
      else if (existingStep.id !== stepId) {
        return { status: 'repeatedSetting', existingStepId: existingStep.id };
      }
    }
    const edited = editRecord<ShotString>(step, changes, getCurrentTimeMs());
    dispatch(commitLogChange({ saved: { shotStrings: [edited] } }));
    return { status: 'updated' };
  };
}

/** Drops an empty current step, and discards a sweep that has no shots. */
export function finishSweep(sweepId: string): AppThunk<FinishOutcome> {
  return (dispatch, getState, { getCurrentTimeMs }) => {
    const current = selectRecordingStep(getState(), sweepId);
    dispatch(commitLogChange(switchRecording(current, undefined, getCurrentTimeMs())));
    if (selectSweepSteps(getState(), sweepId).length > 0) return 'finished';
    if (current) dispatch(purgeSweep(sweepId));
    return 'discarded';
  };
}

/** Renames or corrects a sweep. Its steps follow a change of the projectile or the fixed value. */
export function updateSweep(sweepId: string, details: Partial<SweepDetails>): AppThunk {
  return (dispatch, getState, { getCurrentTimeMs }) => {
    const { log } = getState();
    const nowMs = getCurrentTimeMs();
    const projectile = details.projectile && copyProjectile(details.projectile);
    const sweep = editRecord(getRecord(log.sweeps, sweepId), { ...details, projectile }, nowMs);
    // Includes deleted steps, which Undo can still restore.
    const steps = Object.values(log.shotStrings)
      .filter(isSweepStep)
      .filter(({ sweepStep }) => sweepStep.sweepId === sweepId)
      .map((step) =>
        editRecord<ShotString>(step, getStepFields(sweep, step.sweepStep.settingValue), nowMs),
      );
    dispatch(commitLogChange({ saved: { sweeps: [sweep], shotStrings: steps } }));
  };
}
