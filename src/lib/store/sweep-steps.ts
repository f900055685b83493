import { isSameSetting } from '../analysis/sweep-settings';
import type { ShotString, SweepStep } from '../model/shot-string';
import type { Sweep } from '../model/sweep';

export type StepShotString = ShotString & { sweepStep: SweepStep };

export function isSweepStep(shotString: ShotString): shotString is StepShotString {
  return shotString.sweepStep !== null;
}

/** A step is listed under its sweep, and among the strings only while it is marked best. */
export function isListedAsString({ sweepStep, isBest }: ShotString): boolean {
  return sweepStep === null || isBest;
}

export function findStepWithSetting(
  steps: readonly StepShotString[],
  settingValue: number,
): StepShotString | undefined {
  return steps.find(({ sweepStep }) => isSameSetting(sweepStep.settingValue, settingValue));
}

/** The fields that a step takes from its sweep, so that its string is complete without it. */
export function getStepFields(
  sweep: Sweep,
  settingValue: number,
): Pick<ShotString, 'projectile' | 'hammerSetting' | 'regulatorPressureBar' | 'sweepStep'> {
  const isHammerSweep = sweep.parameter === 'hammer';
  return {
    projectile: sweep.projectile,
    hammerSetting: isHammerSweep ? String(settingValue) : sweep.hammerSetting,
    regulatorPressureBar: isHammerSweep ? sweep.regulatorPressureBar : settingValue,
    sweepStep: { sweepId: sweep.id, settingValue },
  };
}

/** True for a reopened step, after which other steps have drawn air from the reservoir. */
export function hasLaterStep(steps: readonly ShotString[], step: ShotString): boolean {
  return steps.some(({ createdAt }) => createdAt > step.createdAt);
}
