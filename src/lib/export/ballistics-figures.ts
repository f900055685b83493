import type { Units } from '../model/settings';
import { findNominalCalibre, MILLIMETRES_PER_INCH } from '../units/calibre';
import { convertToUnit, UNIT_SYMBOLS, type Unit } from '../units/conversion';
import type { BallisticsData } from './ballistics-data';

export interface BallisticsFigure {
  name:
    | 'muzzleVelocity'
    | 'standardDeviation'
    | 'extremeSpread'
    | 'weight'
    | 'calibre'
    | 'ballisticCoefficient';
  /** In the user's unit and unrounded. Null when unknown. */
  value: number | null;
  fractionDigits: number;
  /** A unit symbol, or the drag model of a ballistic coefficient. */
  symbol: string | null;
}

type Amount = Omit<BallisticsFigure, 'name'>;

function convertAmount(storedValue: number | null, unit: Unit, fractionDigits: number): Amount {
  const value = storedValue === null ? null : convertToUnit(storedValue, unit);
  return { value, fractionDigits, symbol: UNIT_SYMBOLS[unit] };
}

/** Calculators that take fps take the diameter in inches. */
function convertCalibre(calibreMm: number, units: Units): Amount {
  if (units.velocity === 'mps') return { value: calibreMm, fractionDigits: 2, symbol: 'mm' };
  const nominal = findNominalCalibre(calibreMm);
  const value =
    nominal?.calibreMm === calibreMm ? Number(nominal.inchName) : calibreMm / MILLIMETRES_PER_INCH;
  return { value, fractionDigits: 3, symbol: 'in' };
}

/** Lists the figures that a user types into a ballistics app, in the order of entry. */
export function listBallisticsFigures(data: BallisticsData, units: Units): BallisticsFigure[] {
  const { weightGr, calibreMm, ballisticCoefficientLbPerIn2, dragModel } = data.projectile;
  return [
    { name: 'muzzleVelocity', ...convertAmount(data.muzzleVelocityMps, units.velocity, 1) },
    { name: 'standardDeviation', ...convertAmount(data.standardDeviationMps, units.velocity, 2) },
    { name: 'extremeSpread', ...convertAmount(data.extremeSpreadMps, units.velocity, 1) },
    { name: 'weight', ...convertAmount(weightGr, units.mass, units.mass === 'gram' ? 3 : 2) },
    { name: 'calibre', ...convertCalibre(calibreMm, units) },
    {
      name: 'ballisticCoefficient',
      value: ballisticCoefficientLbPerIn2,
      fractionDigits: 4,
      symbol: dragModel,
    },
  ];
}
