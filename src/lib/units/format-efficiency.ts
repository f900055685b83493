import { convertToFootPoundsPerCubicInch } from '../analysis/air-use';
import type { Formatters } from './formatters';

/** The energy unit decides between the metric and the imperial convention. */
export function formatEfficiency(
  formatters: Formatters,
  efficiencyJoulesPerBarCm3: number,
): { value: string; unit: string } {
  if (formatters.units.energy === 'joule') {
    return { value: formatters.formatNumber(efficiencyJoulesPerBarCm3, 3), unit: 'J/(bar·cm³)' };
  }
  const footPoundsPerCubicInch = convertToFootPoundsPerCubicInch(efficiencyJoulesPerBarCm3);
  return { value: formatters.formatNumber(footPoundsPerCubicInch, 2), unit: 'ft·lb/in³' };
}
