import type { Units } from '../model/settings';
import { convertToUnit, type Unit, UNIT_SYMBOLS } from './conversion';

/** How one kind of figure is shown in the user's units. */
export interface QuantityFormat {
  /** Display value = stored value × factor. */
  factor: number;
  symbol: string;
  minDecimals: number;
  maxDecimals: number;
}

export type Quantity =
  | 'velocity'
  | 'standardDeviation'
  | 'energy'
  | 'preciseEnergy'
  | 'energyLimit'
  | 'pressure'
  | 'pressurePerShot'
  | 'mass'
  | 'calibre'
  | 'volume'
  | 'ballisticCoefficient'
  | 'hammerSetting';

function createConvertedFormat(
  unit: Unit,
  minDecimals: number,
  maxDecimals: number,
): QuantityFormat {
  return { factor: convertToUnit(1, unit), symbol: UNIT_SYMBOLS[unit], minDecimals, maxDecimals };
}

export function createQuantityFormats(units: Units): Record<Quantity, QuantityFormat> {
  const isBar = units.pressure === 'bar';
  return {
    velocity: createConvertedFormat(units.velocity, 1, 1),
    standardDeviation: createConvertedFormat(units.velocity, 2, 2),
    energy: createConvertedFormat(units.energy, 1, 1),
    preciseEnergy: createConvertedFormat(units.energy, 2, 2),
    energyLimit: createConvertedFormat(units.energy, 0, 2),
    pressure: createConvertedFormat(units.pressure, 0, isBar ? 1 : 0),
    pressurePerShot: createConvertedFormat(units.pressure, 1, isBar ? 2 : 1),
    mass:
      units.mass === 'gram'
        ? createConvertedFormat('gram', 3, 3)
        : createConvertedFormat('grain', 0, 2),
    calibre: { factor: 1, symbol: 'mm', minDecimals: 0, maxDecimals: 2 },
    volume: { factor: 1, symbol: 'cm³', minDecimals: 0, maxDecimals: 1 },
    ballisticCoefficient: { factor: 1, symbol: '', minDecimals: 3, maxDecimals: 4 },
    hammerSetting: { factor: 1, symbol: '', minDecimals: 0, maxDecimals: 3 },
  };
}
