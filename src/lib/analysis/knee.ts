import { pairs } from 'd3-array';
import type { SettingOrder } from '../model/sweep';
import { calculateStatistics, type Statistics } from './statistics';
import { groupBySetting } from './sweep-settings';
import { ROUNDING_TOLERANCE } from './tolerance';

export const MIN_KNEE_STEP_COUNT = 4;
/** A step is flat when its gain is at most this fraction of the sweep's maximum gain. */
const FLAT_GAIN_FRACTION = 0.25;
const NOISE_STANDARD_ERRORS = 2;

export interface StepSample {
  settingValue: number;
  /** The included shots. */
  velocitiesMps: readonly number[];
}

/** A setting with at least one included shot. */
export interface CurvePoint extends Statistics {
  /** Starts at 1, in setting order. */
  stepNumber: number;
  settingValue: number;
  meanMps: number;
}

/** `lastStep` is confirmed by a further step, `withinNoise` by more shots or wider increments. */
export type ProvisionalReason = 'lastStep' | 'withinNoise';

export interface FoundKnee {
  status: 'found';
  stepNumber: number;
  settingValue: number;
  meanMps: number;
  isProvisional: boolean;
  provisionalReasons: ProvisionalReason[];
}

export type Knee = FoundKnee | { status: 'tooFewSteps' | 'stillRising' | 'notRising' };

/** Orders the steps by setting, pools those with an equal setting and skips the empty ones. */
export function buildCurve(steps: readonly StepSample[], settingOrder: SettingOrder): CurvePoint[] {
  const curve: CurvePoint[] = [];
  for (const { settingValue, members } of groupBySetting(steps, settingOrder)) {
    const statistics = calculateStatistics(members.flatMap((step) => step.velocitiesMps));
    const { meanMps } = statistics;
    if (meanMps === null) continue;
    curve.push({ ...statistics, meanMps, settingValue, stepNumber: curve.length + 1 });
  }
  return curve;
}

/** The change in mean velocity per unit of setting. It belongs to the later step. */
export function calculateGain(previous: CurvePoint, current: CurvePoint): number {
  const changeMps = current.meanMps - previous.meanMps;
  if (Math.abs(changeMps) < ROUNDING_TOLERANCE) return 0;
  return changeMps / Math.abs(current.settingValue - previous.settingValue);
}

/** Finds the first step from which every gain stays at or below 25% of the maximum gain. */
export function findKnee(curve: readonly CurvePoint[]): Knee {
  if (curve.length < MIN_KNEE_STEP_COUNT) return { status: 'tooFewSteps' };

  const changes = pairs(curve, (from, to) => ({ from, to, gain: calculateGain(from, to) }));
  // The margin gives a tie to the earlier change, whatever the rounding of the setting's unit.
  const steepest = changes.reduce((steepestSoFar, change) =>
    change.gain > steepestSoFar.gain * (1 + ROUNDING_TOLERANCE) ? change : steepestSoFar,
  );
  if (steepest.gain <= 0) return { status: 'notRising' };

  const maxFlatGain = steepest.gain * (FLAT_GAIN_FRACTION + ROUNDING_TOLERANCE);
  const lastRisingOffset = changes.map(({ gain }) => gain > maxFlatGain).lastIndexOf(true);
  const kneePoint = changes[lastRisingOffset + 1]?.to;
  if (!kneePoint) return { status: 'stillRising' };

  const provisionalReasons: ProvisionalReason[] = [];
  if (kneePoint.stepNumber === curve.length) provisionalReasons.push('lastStep');
  if (isWithinNoise(steepest.from, steepest.to)) provisionalReasons.push('withinNoise');
  return {
    status: 'found',
    stepNumber: kneePoint.stepNumber,
    settingValue: kneePoint.settingValue,
    meanMps: kneePoint.meanMps,
    isProvisional: provisionalReasons.length > 0,
    provisionalReasons,
  };
}

/** Tests |Δmean| < 2·√(s₁²/n₁ + s₂²/n₂). A one-shot step has no SD, so it yields false. */
export function isWithinNoise(a: CurvePoint, b: CurvePoint): boolean {
  if (a.standardDeviationMps === null || b.standardDeviationMps === null) return false;
  const standardErrorMps = Math.sqrt(
    a.standardDeviationMps ** 2 / a.shotCount + b.standardDeviationMps ** 2 / b.shotCount,
  );
  return Math.abs(b.meanMps - a.meanMps) < NOISE_STANDARD_ERRORS * standardErrorMps;
}
