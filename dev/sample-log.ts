import type { Log } from '../src/lib/model/log';
import { LogBuilder } from './sample-log/log-builder';
import { HN_BARACUDA, JSB_EXACT, JSB_JUMBO_HEAVY, NSA_SLUG } from './sample-log/projectiles';

const LARGE_LOG_GUN_COUNT = 50;
const LARGE_LOG_STRING_COUNT = 1000;
/** Exactly `MAX_LABEL_LENGTH` characters. */
export const LONGEST_NAME = 'FX Impact M3 Sniper 700 mm with power block and slug liner 2';

function addRedWolf(builder: LogBuilder): void {
  const gun = builder.addGun({
    catalogueModelId: 'daystate-red-wolf',
    name: 'Daystate Red Wolf',
    calibreMm: 6.35,
    fillPressureBar: 250,
  });
  builder.addString(
    gun,
    { meanMps: 281.2, standardDeviationMps: 1.5, plateauShotCount: 20 },
    { projectile: NSA_SLUG, label: 'High power' },
  );
}

function addS510(builder: LogBuilder): void {
  const gun = builder.addGun({
    catalogueModelId: 'air-arms-s510-xs',
    name: 'Air Arms S510 XS',
    calibreMm: 4.5,
    regulatorPressureBar: 95,
    fillPressureBar: 200,
    energyLimitJoules: 16.27,
  });
  const steps = [
    { settingValue: 80, meanMps: 221 },
    { settingValue: 85, meanMps: 228 },
    { settingValue: 90, meanMps: 234.5 },
    { settingValue: 95, meanMps: 240 },
  ];
  builder.addSweep(
    gun,
    steps.map((step) => ({ ...step, standardDeviationMps: 0.8, plateauShotCount: 5 })),
    { projectile: JSB_EXACT, parameter: 'regulator' },
  );
  builder.addString(
    gun,
    { meanMps: 240.3, standardDeviationMps: 0.9, plateauShotCount: 24, dropOffShotCount: 3 },
    { projectile: JSB_EXACT, startPressureBar: 200, endPressureBar: 88 },
  );
}

function addImpact(builder: LogBuilder): void {
  const gun = builder.addGun({
    catalogueModelId: 'fx-impact-m3',
    name: 'FX Impact M3',
    calibreMm: 5.5,
    regulatorPressureBar: 125,
    fillPressureBar: 250,
    reservoirVolumeCm3: 480,
    notes: '600 mm barrel, valve adjuster at line 4.',
  });
  const projectile = JSB_JUMBO_HEAVY;
  // The steps from the knee onwards are whole fills, so that the cost table has shots lost.
  const steps = [
    { settingValue: 2, meanMps: 238, plateauShotCount: 5 },
    { settingValue: 2.5, meanMps: 254, plateauShotCount: 5 },
    { settingValue: 3, meanMps: 266, plateauShotCount: 5 },
    { settingValue: 3.5, meanMps: 273, plateauShotCount: 5 },
    { settingValue: 4, meanMps: 276, plateauShotCount: 27, dropOffShotCount: 3 },
    { settingValue: 4.5, meanMps: 277.2, plateauShotCount: 23, dropOffShotCount: 3 },
    { settingValue: 5, meanMps: 277.6, plateauShotCount: 20, dropOffShotCount: 3 },
  ];
  builder.addSweep(
    gun,
    steps.map((step) => ({ ...step, standardDeviationMps: 0.9 })),
    { projectile, parameter: 'hammer' },
  );
  builder.addString(
    gun,
    { meanMps: 276.6, standardDeviationMps: 1.9, plateauShotCount: 20 },
    { projectile, hammerSetting: '5' },
  );
  builder.addString(
    gun,
    { meanMps: 270, standardDeviationMps: 0.95, plateauShotCount: 22 },
    { projectile: HN_BARACUDA, hammerSetting: '3.5' },
  );
  builder.addString(
    gun,
    { meanMps: 271.2, standardDeviationMps: 0.7, plateauShotCount: 28 },
    { projectile, hammerSetting: '3.75', isBest: true },
  );
  builder.addString(
    gun,
    {
      meanMps: 268,
      standardDeviationMps: 0.9,
      plateauShotCount: 32,
      dropOffShotCount: 4,
      misreadIndex: 12,
    },
    {
      projectile,
      label: 'Full fill, 125 bar',
      hammerSetting: '3.25',
      startPressureBar: 250,
      endPressureBar: 112,
    },
  );
}

/** Three guns, a hammer sweep with a knee, and a regulator sweep that is still rising. */
export function createSampleLog(): Log {
  const builder = new LogBuilder('sample');
  addImpact(builder);
  addS510(builder);
  addRedWolf(builder);
  return builder.log;
}

/** The first gun has the longest possible name, most of the strings, and a 300-shot string. */
export function createLargeSampleLog(): Log {
  const builder = new LogBuilder('large');
  const projectile = JSB_JUMBO_HEAVY;
  const fill = { standardDeviationMps: 1, plateauShotCount: 36, dropOffShotCount: 4 };

  const gun = builder.addGun({ name: LONGEST_NAME, calibreMm: 5.5, regulatorPressureBar: 125 });
  for (let index = LARGE_LOG_GUN_COUNT; index < LARGE_LOG_STRING_COUNT; index += 1) {
    const hammerSetting = 1 + (index % 16) / 4;
    builder.addString(
      gun,
      { ...fill, meanMps: 250 + 6 * hammerSetting },
      { projectile, hammerSetting: String(hammerSetting) },
    );
  }
  builder.addString(
    gun,
    { ...fill, meanMps: 271, plateauShotCount: 294, dropOffShotCount: 6 },
    { projectile, label: LONGEST_NAME, isBest: true },
  );

  for (let gunNumber = 1; gunNumber < LARGE_LOG_GUN_COUNT; gunNumber += 1) {
    const clubGun = builder.addGun({ name: `Club rifle ${gunNumber}`, calibreMm: 5.5 });
    builder.addString(clubGun, { ...fill, meanMps: 230 + gunNumber }, { projectile });
  }

  return builder.log;
}
