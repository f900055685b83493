import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { rankSweeps } from '../analysis/ranking';
import { analyseSweep, type SweepAnalysis } from '../analysis/sweep-analysis';
import type { SweepFormDefaults } from '../forms/sweep-form';
import type { Gun } from '../model/gun';
import { DEFAULT_SHOTS_PER_STEP } from '../model/limits';
import type { ShotString } from '../model/shot-string';
import type { Sweep } from '../model/sweep';
import { selectLastSetup } from './gun-selectors';
import {
  selectFinishedStepsBySweepId,
  selectGun,
  selectRecordingShotString,
  selectRecordingStep,
  selectSweep,
  selectSweeps,
} from './log-selectors';
import type { RootState } from './types';

const getSweepAnalysis = weakMapMemoize(
  (sweep: Sweep, gun: Gun, finishedSteps: ShotString[] = [], recordingStep?: ShotString) =>
    analyseSweep(sweep, recordingStep ? [...finishedSteps, recordingStep] : finishedSteps, gun),
);

/** Includes the current step. */
export function selectSweepAnalysis(state: RootState, sweepId: string): SweepAnalysis | undefined {
  const sweep = selectSweep(state, sweepId);
  const gun = sweep && selectGun(state, sweep.gunId);
  if (!sweep || !gun) return undefined;
  const finishedSteps = selectFinishedStepsBySweepId(state).get(sweepId);
  return getSweepAnalysis(sweep, gun, finishedSteps, selectRecordingStep(state, sweepId));
}

function selectGunRecordingStep(state: RootState, gunId: string): ShotString | undefined {
  const shotString = selectRecordingShotString(state);
  return shotString?.sweepStep && shotString.gunId === gunId ? shotString : undefined;
}

/** The gun's sweeps, best first, including one that is recording. */
export const selectGunSweepAnalyses = createSelector(
  [selectGun, selectSweeps, selectFinishedStepsBySweepId, selectGunRecordingStep],
  (gun, sweeps, finishedStepsBySweepId, recordingStep) =>
    rankSweeps(
      sweeps.flatMap((sweep) => {
        if (sweep.gunId !== gun?.id) return [];
        const currentStep =
          recordingStep?.sweepStep?.sweepId === sweep.id ? recordingStep : undefined;
        return getSweepAnalysis(sweep, gun, finishedStepsBySweepId.get(sweep.id), currentStep);
      }),
    ),
);

/** A new sweep starts from the gun's last set-up, and from the direction of its last hammer sweep. */
export const selectSweepDefaults = createSelector(
  [selectGun, selectLastSetup, selectSweeps],
  (gun, lastSetup, sweeps): SweepFormDefaults => {
    const gunSweeps = sweeps.filter(({ gunId }) => gunId === gun?.id);
    const lastHammerSweep = gunSweeps.find(({ parameter }) => parameter === 'hammer');
    return {
      projectile: lastSetup?.projectile ?? null,
      hammerSetting: lastSetup?.hammerSetting ?? null,
      regulatorPressureBar: lastSetup?.regulatorPressureBar ?? gun?.regulatorPressureBar ?? null,
      settingOrder: lastHammerSweep?.settingOrder ?? 'ascending',
      shotsPerStep: gunSweeps[0]?.shotsPerStep ?? DEFAULT_SHOTS_PER_STEP,
    };
  },
);
