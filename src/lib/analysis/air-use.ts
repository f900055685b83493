import { mean } from 'd3-array';
import type { ShotString } from '../model/shot-string';
import { convertFromUnit, convertToUnit } from '../units/conversion';
import { calculateEnergyJoules } from './energy';
import { getShotStringVelocities } from './shot-string-analysis';

const ATMOSPHERIC_PRESSURE_PSI = 14.696;
const CM3_PER_CUBIC_INCH = 16.387064;

export interface AirUse {
  pressurePerShotBar: number;
  /** Null without a reservoir volume or an included shot. */
  efficiencyJoulesPerBarCm3: number | null;
}

/** Counts excluded shots, which used air too. Null without a shot or a pressure drop. */
export function calculatePressurePerShotBar(shotString: ShotString): number | null {
  const { startPressureBar, endPressureBar, shots } = shotString;
  if (startPressureBar === null || endPressureBar === null) return null;
  if (startPressureBar <= endPressureBar || shots.length === 0) return null;
  return (startPressureBar - endPressureBar) / shots.length;
}

export function calculateAirUse(
  shotString: ShotString,
  reservoirVolumeCm3: number | null,
): AirUse | null {
  const pressurePerShotBar = calculatePressurePerShotBar(shotString);
  if (pressurePerShotBar === null) return null;

  // Excluded shots count at the average energy, so total ÷ total equals per shot ÷ per shot.
  const energyPerShotJoules = mean(getShotStringVelocities(shotString), (velocityMps) =>
    calculateEnergyJoules(velocityMps, shotString.projectile.weightGr),
  );
  return {
    pressurePerShotBar,
    efficiencyJoulesPerBarCm3:
      energyPerShotJoules === undefined || reservoirVolumeCm3 === null
        ? null
        : energyPerShotJoules / (pressurePerShotBar * reservoirVolumeCm3),
  };
}

/** Converts to ft·lb per cubic inch of free air, which is air at atmospheric pressure. */
export function convertToFootPoundsPerCubicInch(efficiencyJoulesPerBarCm3: number): number {
  const barCm3PerCubicInch = convertFromUnit(ATMOSPHERIC_PRESSURE_PSI, 'psi') * CM3_PER_CUBIC_INCH;
  return convertToUnit(efficiencyJoulesPerBarCm3 * barCm3PerCubicInch, 'footPound');
}
