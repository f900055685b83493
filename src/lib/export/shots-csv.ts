import type { TextFile } from '../dependencies';
import type { Gun } from '../model/gun';
import type { Units } from '../model/settings';
import type { ShotString } from '../model/shot-string';
import { createSetupColumns, createShotColumns } from './csv-columns';
import { createCsvFile } from './csv-file';
import { createFileName } from './file-name';

/** Writes one row for each shot, including excluded shots. */
export function createShotsCsv(shotString: ShotString, gun: Gun, units: Units): TextFile {
  const setupColumns = createSetupColumns(shotString, gun, units);
  const rows = shotString.shots.map((shot) => ({
    ...createShotColumns(shot, shotString.projectile, units),
    ...setupColumns,
  }));
  const name = createFileName(shotString.label ?? gun.name, shotString.createdAt, 'shots.csv');
  return createCsvFile(name, rows);
}
