import { calculateEnergyJoules } from '../analysis/energy';
import type { Gun } from '../model/gun';
import type { Projectile } from '../model/projectile';
import type { Units } from '../model/settings';
import type { Shot, ShotString } from '../model/shot-string';
import { convertToUnit, type Unit } from '../units/conversion';
import { formatFlagCell, formatNumberCell, formatTextCell, type CsvRow } from './csv-file';

const COLUMN_SUFFIXES: Record<Unit, string> = {
  mps: 'mps',
  fps: 'fps',
  bar: 'bar',
  psi: 'psi',
  grain: 'gr',
  gram: 'g',
  joule: 'j',
  footPound: 'ftlb',
};

/** Returns one column, such as `velocity_fps`, with `storedValue` converted to `unit`. */
export function createQuantityColumn(name: string, storedValue: number | null, unit: Unit): CsvRow {
  const value = storedValue === null ? null : convertToUnit(storedValue, unit);
  return { [`${name}_${COLUMN_SUFFIXES[unit]}`]: formatNumberCell(value) };
}

export function createShotColumns(shot: Shot, { weightGr }: Projectile, units: Units): CsvRow {
  const energyJoules = calculateEnergyJoules(shot.velocityMps, weightGr);
  return {
    shot: shot.index,
    ...createQuantityColumn('velocity', shot.velocityMps, units.velocity),
    ...createQuantityColumn('energy', energyJoules, units.energy),
    excluded: formatFlagCell(shot.excluded),
    source: shot.source,
  };
}

export function createSetupColumns(shotString: ShotString, gun: Gun, units: Units): CsvRow {
  const { maker, name, calibreMm, weightGr } = shotString.projectile;
  return {
    label: formatTextCell(shotString.label),
    gun: formatTextCell(gun.name),
    projectile: formatTextCell(maker === null ? name : `${maker} ${name}`),
    calibre_mm: calibreMm,
    ...createQuantityColumn('weight', weightGr, units.mass),
    hammer: formatTextCell(shotString.hammerSetting),
    ...createQuantityColumn('regulator', shotString.regulatorPressureBar, units.pressure),
    ...createQuantityColumn('start_pressure', shotString.startPressureBar, units.pressure),
    ...createQuantityColumn('end_pressure', shotString.endPressureBar, units.pressure),
  };
}
