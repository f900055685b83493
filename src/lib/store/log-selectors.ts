import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { group } from 'd3-array';
import type { Gun } from '../model/gun';
import type { Log } from '../model/log';
import type { UserProjectile } from '../model/projectile';
import type { LogRecord } from '../model/record';
import type { ShotString } from '../model/shot-string';
import type { Sweep } from '../model/sweep';
import type { LogState } from './log-reducer';
import { sortNewestFirst } from './records';
import { isSweepStep, type StepShotString } from './sweep-steps';
import type { RootState } from './types';

function isLive<Type extends LogRecord>(record: Type | undefined): record is Type {
  return record?.deletedAt === null;
}

function haveSameElements(first: ShotString[], second: ShotString[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** A string is hidden while it, its gun or its sweep is deleted or unreadable. */
export function isShotStringVisible(
  { guns, sweeps }: Pick<LogState, 'guns' | 'sweeps'>,
  { deletedAt, gunId, sweepStep }: ShotString,
): boolean {
  return (
    deletedAt === null && isLive(guns[gunId]) && (!sweepStep || isLive(sweeps[sweepStep.sweepId]))
  );
}

export function selectGun({ log }: RootState, gunId: string): Gun | undefined {
  const gun = log.guns[gunId];
  return isLive(gun) ? gun : undefined;
}

export function selectUserProjectile({ log }: RootState, id: string): UserProjectile | undefined {
  const projectile = log.userProjectiles[id];
  return isLive(projectile) ? projectile : undefined;
}

export function selectSweep({ log }: RootState, sweepId: string): Sweep | undefined {
  const sweep = log.sweeps[sweepId];
  return isLive(sweep) && isLive(log.guns[sweep.gunId]) ? sweep : undefined;
}

export function selectShotString({ log }: RootState, id: string): ShotString | undefined {
  const shotString = log.shotStrings[id];
  return shotString && isShotStringVisible(log, shotString) ? shotString : undefined;
}

/** In the order in which they were added. */
export const selectGuns = createSelector([(state: RootState) => state.log.guns], (guns) =>
  Object.values(guns)
    .filter(isLive)
    .sort((first, second) => first.createdAt - second.createdAt),
);

/** Newest first. */
export const selectUserProjectiles = createSelector(
  [(state: RootState) => state.log.userProjectiles],
  (projectiles) => sortNewestFirst(Object.values(projectiles).filter(isLive)),
);

/** Changes with every shot. A list should derive from `selectFinishedShotStrings` instead. */
export const selectVisibleShotStrings = createSelector(
  [
    (state: RootState) => state.log.guns,
    (state: RootState) => state.log.sweeps,
    (state: RootState) => state.log.shotStrings,
  ],
  (guns, sweeps, shotStrings) => {
    const parents = { guns, sweeps };
    return Object.values(shotStrings).filter((record) => isShotStringVisible(parents, record));
  },
);

/** The string or the sweep step that receives shots. */
export const selectRecordingShotString = createSelector([selectVisibleShotStrings], (shotStrings) =>
  shotStrings.find(({ status }) => status === 'recording'),
);

/** Keeps its identity while a string records, so a new shot recomputes nothing derived from it. */
const selectUnorderedFinishedShotStrings = createSelector(
  [selectVisibleShotStrings],
  (shotStrings) => shotStrings.filter(({ status }) => status === 'finished'),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: haveSameElements } },
);

/** Newest first, including sweep steps. */
export const selectFinishedShotStrings = createSelector(
  [selectUnorderedFinishedShotStrings],
  (shotStrings) => sortNewestFirst(shotStrings),
);

export const selectFinishedStepsBySweepId = createSelector(
  [selectFinishedShotStrings],
  (shotStrings) => group(shotStrings.filter(isSweepStep), ({ sweepStep }) => sweepStep.sweepId),
);

/** The current step, or undefined if this sweep is not recording. */
export function selectRecordingStep(state: RootState, sweepId: string): StepShotString | undefined {
  const step = selectRecordingShotString(state);
  return step && isSweepStep(step) && step.sweepStep.sweepId === sweepId ? step : undefined;
}

/** In setting order, including the current step. */
export const selectSweepSteps = createSelector(
  [
    selectSweep,
    selectRecordingStep,
    (state: RootState, sweepId: string) => selectFinishedStepsBySweepId(state).get(sweepId),
  ],
  (sweep, recordingStep, finishedSteps = []) => {
    const sign = sweep?.settingOrder === 'descending' ? -1 : 1;
    return [...finishedSteps, ...(recordingStep ? [recordingStep] : [])].sort(
      (first, second) => sign * (first.sweepStep.settingValue - second.sweepStep.settingValue),
    );
  },
);

/** Newest first. Omits a sweep whose steps are all unreadable or were never stored. */
export const selectSweeps = createSelector(
  [
    (state: RootState) => state.log.sweeps,
    selectFinishedStepsBySweepId,
    (state: RootState) => selectRecordingShotString(state)?.sweepStep?.sweepId,
  ],
  (sweeps, stepsBySweepId, recordingSweepId) =>
    sortNewestFirst(
      Object.values(sweeps).filter(({ id }) => stepsBySweepId.has(id) || id === recordingSweepId),
    ),
);

/** The log for export. It includes deleted user projectiles, so that a merge deletes them too. */
export const selectLog = createSelector(
  [
    selectGuns,
    (state: RootState) => state.log.userProjectiles,
    selectSweeps,
    selectVisibleShotStrings,
  ],
  (guns, userProjectiles, sweeps, shotStrings): Log => ({
    guns,
    userProjectiles: Object.values(userProjectiles),
    sweeps,
    shotStrings: shotStrings.filter(({ shots }) => shots.length > 0),
  }),
);
