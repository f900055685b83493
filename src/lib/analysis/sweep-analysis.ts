import { pairs } from 'd3-array';
import type { Gun } from '../model/gun';
import type { ShotString } from '../model/shot-string';
import type { Sweep } from '../model/sweep';
import { calculatePressurePerShotBar } from './air-use';
import { calculateEnergyJoules } from './energy';
import {
  buildCurve,
  calculateGain,
  type CurvePoint,
  findKnee,
  isWithinNoise,
  type Knee,
} from './knee';
import {
  analyseShotString,
  getShotStringStatistics,
  getShotStringVelocities,
} from './shot-string-analysis';
import type { Statistics } from './statistics';
import { groupBySetting, isSameSetting } from './sweep-settings';
import { calculateTuningBand, type TuningBand } from './tuning-band';

export interface AnalysedStep {
  /** Null for a step with no included shot, which the curve skips. */
  stepNumber: number | null;
  settingValue: number;
  shotString: ShotString;
  /** Later strings at the same setting, which a merge can produce. `statistics` pools them. */
  duplicateShotStrings: ShotString[];
  statistics: Statistics;
  /** Null for the first step of the curve and for a skipped step. */
  gainMpsPerUnit: number | null;
  estimatedShotsPerFill: number | null;
}

/** What a step after the knee gains and loses against the step before it. */
export interface CostRow {
  stepNumber: number;
  settingValue: number;
  velocityGainMps: number;
  energyGainJoules: number;
  isWithinNoise: boolean;
  /** Measured in usable shots. Null unless both strings have a plateau and a drop-off. */
  shotsLost: number | null;
  estimatedShotsPerFill: number | null;
  /** Null unless both steps have an estimate. */
  estimatedShotsLost: number | null;
}

export interface SweepAnalysis {
  sweep: Sweep;
  /** Every step, in setting order. */
  steps: AnalysedStep[];
  /** The steps that have an included shot, in setting order. */
  curve: CurvePoint[];
  knee: Knee;
  /** Null without a knee. */
  band: TuningBand | null;
  costRows: CostRow[];
}

interface MeasuredStep {
  point: CurvePoint;
  step: AnalysedStep;
}

export function analyseSweep(
  sweep: Sweep,
  stepShotStrings: readonly ShotString[],
  gun: Gun,
): SweepAnalysis {
  const samples = [...stepShotStrings]
    .sort((a, b) => a.createdAt - b.createdAt)
    .flatMap((shotString) => {
      if (!shotString.sweepStep) return [];
      const { settingValue } = shotString.sweepStep;
      return { shotString, settingValue, velocitiesMps: getShotStringVelocities(shotString) };
    });
  const curve = buildCurve(samples, sweep.settingOrder);
  const knee = findKnee(curve);

  const steps = groupBySetting(samples, sweep.settingOrder).map(
    ({ settingValue, members: [{ shotString }, ...duplicates] }): AnalysedStep => {
      const offset = curve.findIndex((point) => isSameSetting(point.settingValue, settingValue));
      const point = curve[offset];
      const previousPoint = curve[offset - 1];
      return {
        stepNumber: point?.stepNumber ?? null,
        settingValue,
        shotString,
        duplicateShotStrings: duplicates.map((sample) => sample.shotString),
        statistics: point ?? getShotStringStatistics(shotString),
        gainMpsPerUnit: point && previousPoint ? calculateGain(previousPoint, point) : null,
        estimatedShotsPerFill: estimateShotsPerFill(
          shotString,
          gun.fillPressureBar,
          sweep.parameter === 'regulator'
            ? settingValue
            : (shotString.regulatorPressureBar ??
                sweep.regulatorPressureBar ??
                gun.regulatorPressureBar),
        ),
      };
    },
  );
  if (knee.status !== 'found') return { sweep, steps, curve, knee, band: null, costRows: [] };

  const stepsFromKnee = steps.flatMap((step) => {
    const point = curve.find(({ stepNumber }) => stepNumber === step.stepNumber);
    return point && point.stepNumber >= knee.stepNumber ? { point, step } : [];
  });
  const costRows = pairs(stepsFromKnee, buildCostRow);
  return { sweep, steps, curve, knee, band: calculateTuningBand(curve), costRows };
}

/** The number that the step at `settingValue` has, or will have after its first included shot. */
export function getStepNumber({ steps }: SweepAnalysis, settingValue: number): number {
  const offset = steps.findIndex((step) => isSameSetting(step.settingValue, settingValue));
  return steps.slice(0, offset).filter(({ stepNumber }) => stepNumber !== null).length + 1;
}

/** The difference of the two rounded estimates, so that the displayed figures add up. */
export function roundEstimatedShotsLost({
  estimatedShotsLost,
  estimatedShotsPerFill,
}: CostRow): number | null {
  if (estimatedShotsLost === null || estimatedShotsPerFill === null) return null;
  return Math.round(estimatedShotsPerFill + estimatedShotsLost) - Math.round(estimatedShotsPerFill);
}

function buildCostRow(previous: MeasuredStep, current: MeasuredStep): CostRow {
  const { estimatedShotsPerFill } = current.step;
  return {
    stepNumber: current.point.stepNumber,
    settingValue: current.point.settingValue,
    velocityGainMps: current.point.meanMps - previous.point.meanMps,
    energyGainJoules: calculateStepEnergyJoules(current) - calculateStepEnergyJoules(previous),
    isWithinNoise: isWithinNoise(previous.point, current.point),
    shotsLost: calculateLoss(countShotsPerFill(previous), countShotsPerFill(current)),
    estimatedShotsPerFill,
    estimatedShotsLost: calculateLoss(previous.step.estimatedShotsPerFill, estimatedShotsPerFill),
  };
}

function calculateStepEnergyJoules({ point, step }: MeasuredStep): number {
  return calculateEnergyJoules(point.meanMps, step.shotString.projectile.weightGr);
}

/** Without a drop-off, a plateau only shows where the user stopped firing. */
function countShotsPerFill({ step }: MeasuredStep): number | null {
  const { plateau } = analyseShotString(step.shotString);
  return plateau && plateau.dropOffIndex !== null ? plateau.usableShotCount : null;
}

function estimateShotsPerFill(
  shotString: ShotString,
  fillPressureBar: number | null,
  regulatorPressureBar: number | null,
): number | null {
  if (fillPressureBar === null || regulatorPressureBar === null) return null;
  const pressurePerShotBar = calculatePressurePerShotBar(shotString);
  if (pressurePerShotBar === null || fillPressureBar <= regulatorPressureBar) return null;
  return (fillPressureBar - regulatorPressureBar) / pressurePerShotBar;
}

function calculateLoss(previousCount: number | null, currentCount: number | null): number | null {
  return previousCount === null || currentCount === null ? null : previousCount - currentCount;
}
