import type { SettingOrder } from '../model/sweep';

/** Finer than any adjuster or gauge, and coarser than the error of a unit conversion. */
const SETTING_TOLERANCE = 1e-6;
const PROPOSAL_DECIMAL_COUNT = 9;

export interface SettingGroup<Step> {
  settingValue: number;
  /** In input order. More than one only when a merge has repeated a setting. */
  members: [Step, ...Step[]];
}

export function isSameSetting(a: number, b: number): boolean {
  return Math.abs(a - b) < SETTING_TOLERANCE;
}

/** Groups the steps that share a setting, from the least to the most hammer or pressure. */
export function groupBySetting<Step extends { settingValue: number }>(
  steps: readonly Step[],
  settingOrder: SettingOrder,
): SettingGroup<Step>[] {
  const direction = settingOrder === 'ascending' ? 1 : -1;
  const groups: SettingGroup<Step>[] = [];
  for (const step of [...steps].sort((a, b) => direction * (a.settingValue - b.settingValue))) {
    const lastGroup = groups[groups.length - 1];
    if (lastGroup && isSameSetting(lastGroup.settingValue, step.settingValue)) {
      lastGroup.members.push(step);
    } else {
      groups.push({ settingValue: step.settingValue, members: [step] });
    }
  }
  return groups;
}

/**
 * Repeats the last increment until it reaches an unused setting. `settingValues` is in firing
 * order. Returns null until two different settings give an increment.
 */
export function proposeNextSetting(settingValues: readonly number[]): number | null {
  const [lastValue, ...earlierValues] = [...settingValues].reverse();
  if (lastValue === undefined) return null;
  const previousValue = earlierValues.find((value) => !isSameSetting(value, lastValue));
  if (previousValue === undefined) return null;

  const increment = lastValue - previousValue;
  let proposal = lastValue + increment;
  while (settingValues.some((value) => isSameSetting(value, proposal))) proposal += increment;
  // Adding 0 turns −0 into 0, which would otherwise be displayed with its sign.
  return Number(proposal.toFixed(PROPOSAL_DECIMAL_COUNT)) + 0;
}
