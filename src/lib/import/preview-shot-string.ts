import type { Projectile } from '../model/projectile';
import type { ShotString } from '../model/shot-string';
import { createImportedShots, createShotString } from '../store/shot-string-records';
import { convertFromUnit } from '../units/conversion';
import type { ParsedShot, VelocityUnit } from './parsed-shot-string';

const UNSAVED_RECORD = { id: 'preview', createdAt: 0, updatedAt: 0, deletedAt: null };

/** The preview precedes the choice of a projectile, so it must not show an energy. */
const UNKNOWN_PROJECTILE: Projectile = {
  id: 'unknown',
  source: 'user',
  maker: null,
  name: 'Unknown',
  kind: 'pellet',
  calibreMm: 4.5,
  weightGr: 1,
  ballisticCoefficient: null,
};

/** Builds an unsaved string with the shots that saving `parsedShots` would store. */
export function createPreviewShotString(parsedShots: ParsedShot[], unit: VelocityUnit): ShotString {
  const shotString = createShotString(UNSAVED_RECORD, {
    gunId: UNSAVED_RECORD.id,
    projectile: UNKNOWN_PROJECTILE,
    hammerSetting: null,
    regulatorPressureBar: null,
    startPressureBar: null,
  });
  const shots = createImportedShots(
    parsedShots.map(({ velocity, excluded }) => ({
      velocityMps: convertFromUnit(velocity, unit),
      excluded,
    })),
  );
  return { ...shotString, status: 'finished', shots };
}
