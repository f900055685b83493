import { type FoundKnee, MIN_KNEE_STEP_COUNT } from '../analysis/knee';
import type { SweepAnalysis } from '../analysis/sweep-analysis';
import type { TuningBand } from '../analysis/tuning-band';
import type { Sweep, SweepParameter } from '../model/sweep';
import type { Quantity } from '../units/quantity';
import { joinDetails, preventLineBreaks } from './descriptions';
import type { Localization } from './localization';

export const SETTING_QUANTITIES: Record<SweepParameter, Quantity> = {
  hammer: 'hammerSetting',
  regulator: 'pressure',
};

/** An interpolated setting is approximate, so it has fewer decimals than a typed one. */
const INTERPOLATED_DECIMAL_COUNT = 2;

export function getSweepTitle({ t }: Localization, sweep: Sweep): string {
  return sweep.label ?? t(`sweep.title.${sweep.parameter}`);
}

/** "3.5" or "125 bar". */
export function formatSetting(
  { formatters }: Localization,
  sweep: Sweep,
  settingValue: number,
): string {
  return formatters.formatQuantity(SETTING_QUANTITIES[sweep.parameter], settingValue);
}

/** "Hammer 3.5" or "125 bar". */
export function describeSetting(
  localization: Localization,
  sweep: Sweep,
  settingValue: number,
): string {
  const setting = formatSetting(localization, sweep, settingValue);
  return sweep.parameter === 'hammer'
    ? preventLineBreaks(localization.t('tune.hammer', { setting }))
    : setting;
}

/** "+10.0 m/s per unit" or "+0.113 fps per psi". */
export function describeGain(
  { t, formatters }: Localization,
  sweep: Sweep,
  gainMpsPerUnit: number,
): string {
  const { velocity, pressure } = formatters.quantities;
  const settingFactor = formatters.quantities[SETTING_QUANTITIES[sweep.parameter]].factor;
  const gain = (gainMpsPerUnit * velocity.factor) / settingFactor;
  const decimalCount = sweep.parameter === 'hammer' ? 1 : 3;
  return t(`sweepStep.gain.${sweep.parameter}`, {
    gain: (gain > 0 ? '+' : '') + formatters.formatNumber(gain, decimalCount),
    velocityUnit: velocity.symbol,
    pressureUnit: pressure.symbol,
  });
}

/** "Knee: Hammer 4", or the reason why there is no knee. */
export function describeKnee(localization: Localization, { sweep, knee }: SweepAnalysis): string {
  const { t } = localization;
  if (knee.status !== 'found') return t(`sweepResult.noKnee.${knee.status}`);
  return t('sweepResult.kneeSetting', {
    setting: describeSetting(localization, sweep, knee.settingValue),
  });
}

/** What the steps past the knee gain, or what to do next when there is no knee. */
export function describeConclusion(localization: Localization, analysis: SweepAnalysis): string {
  const { t } = localization;
  const { sweep, knee, curve } = analysis;
  switch (knee.status) {
    case 'found':
      return describeGainPastKnee(localization, analysis, knee);
    case 'tooFewSteps':
      return t('sweepResult.addSteps', { count: MIN_KNEE_STEP_COUNT - curve.length });
    default:
      return t(`sweepResult.${knee.status}.${sweep.parameter}`);
  }
}

function describeGainPastKnee(
  { t, formatters }: Localization,
  { sweep, curve }: SweepAnalysis,
  knee: FoundKnee,
): string {
  const laterPoints = curve.filter(({ stepNumber }) => stepNumber > knee.stepNumber);
  if (laterPoints.length === 0) return t('sweepResult.flatAtLastStep');
  const gainMps = Math.max(0, ...laterPoints.map(({ meanMps }) => meanMps - knee.meanMps));
  const velocity = formatters.formatQuantity('velocity', gainMps);
  return velocity === formatters.formatQuantity('velocity', 0)
    ? t(`sweepResult.noGain.${sweep.parameter}`)
    : t(`sweepResult.smallGain.${sweep.parameter}`, { velocity });
}

/** The settings that reach 95–97% of the highest mean. */
export function describeBandSettings(
  localization: Localization,
  sweep: Sweep,
  { lowerSettingValue, upperSettingValue }: TuningBand,
): string {
  const { t } = localization;
  const formatInterpolatedSetting = (value: number): string =>
    formatSetting(
      localization,
      sweep,
      sweep.parameter === 'hammer' ? Number(value.toFixed(INTERPOLATED_DECIMAL_COUNT)) : value,
    );
  if (upperSettingValue === null) return t('sweepResult.bandBelowSweep');
  const upper = formatInterpolatedSetting(upperSettingValue);
  return lowerSettingValue === null
    ? t('sweepResult.bandUpperSetting', { upper })
    : t('sweepResult.bandSettings', { lower: formatInterpolatedSetting(lowerSettingValue), upper });
}

/** The text alternative of a sweep's chart. */
export function summariseSweep(localization: Localization, analysis: SweepAnalysis): string {
  const { t } = localization;
  return joinDetails([
    t('sweepChart.summary'),
    t('sweep.stepCount', { count: analysis.curve.length }),
    describeKnee(localization, analysis),
  ]);
}
