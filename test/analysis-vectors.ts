import type { StepSample } from '../src/lib/analysis/knee';
import type { SettingOrder } from '../src/lib/model/sweep';
import { buildShots } from './builders';
import vectors from './fixtures/analysis-vectors.json';

export const STRING_VECTORS = vectors.strings.map((vector) => {
  const shots = buildShots(vector.velocitiesMps, vector.excludedIndexes);
  const includedVelocitiesMps = shots
    .filter((shot) => !shot.excluded)
    .map((shot) => shot.velocityMps);
  return { name: vector.name, shots, includedVelocitiesMps, expected: vector.expected };
});

export const SWEEP_VECTORS = vectors.sweeps as {
  name: string;
  settingOrder: SettingOrder;
  steps: StepSample[];
  expected: object;
}[];

/** Builds a matcher that compares each numeric field to eight decimal places. */
export function matchApproximately(expected: Record<string, number | null> | null): unknown {
  if (expected === null) return null;
  return Object.fromEntries(
    Object.entries(expected).map(([key, value]) => [
      key,
      value === null ? null : expect.closeTo(value, 8),
    ]),
  );
}
