import type { CurvePoint } from './knee';
import type { Interval } from './statistics';

const LOWER_FRACTION = 0.95;
const UPPER_FRACTION = 0.97;

/** 95–97% of the highest step mean. A setting is null when the first step already exceeds it. */
export interface TuningBand extends Interval {
  /** The interpolated setting that first reaches `lowerMps`. */
  lowerSettingValue: number | null;
  /** The interpolated setting that first reaches `upperMps`. */
  upperSettingValue: number | null;
}

export function calculateTuningBand(curve: readonly CurvePoint[]): TuningBand {
  const highestMeanMps = Math.max(...curve.map((point) => point.meanMps));
  const lowerMps = highestMeanMps * LOWER_FRACTION;
  const upperMps = highestMeanMps * UPPER_FRACTION;
  return {
    lowerMps,
    upperMps,
    lowerSettingValue: interpolateSetting(curve, lowerMps),
    upperSettingValue: interpolateSetting(curve, upperMps),
  };
}

function interpolateSetting(curve: readonly CurvePoint[], targetMps: number): number | null {
  const offset = curve.findIndex((point) => point.meanMps >= targetMps);
  const above = curve[offset];
  const below = curve[offset - 1];
  if (above?.meanMps === targetMps) return above.settingValue;
  if (!above || !below) return null;
  const fraction = (targetMps - below.meanMps) / (above.meanMps - below.meanMps);
  return below.settingValue + fraction * (above.settingValue - below.settingValue);
}
