import fc from 'fast-check';
import Papa from 'papaparse';
import { buildGun, buildShots, buildShotString } from '../../../test/builders';
import { parseShotFile } from '../import/parse-shot-file';
import { UNIT_PRESETS, type Units } from '../model/settings';
import type { ShotString } from '../model/shot-string';
import { convertToUnit } from '../units/conversion';
import { createShotsCsv } from './shots-csv';

function exportCsv(overrides: Partial<ShotString>, units: Units = UNIT_PRESETS.metric) {
  return createShotsCsv(buildShotString(overrides), buildGun(), units).content;
}

function exportRows(overrides: Partial<ShotString>, units?: Units) {
  const config = { header: true, skipEmptyLines: true };
  return Papa.parse<Record<string, string>>(exportCsv(overrides, units), config).data;
}

describe('createShotsCsv', () => {
  test('flags an excluded shot', () => {
    const rows = exportRows({ shots: buildShots([280, 250], [2]) });
    expect(rows.map(({ excluded }) => excluded)).toEqual(['no', 'yes']);
  });

  test("writes every quantity in the user's unit", () => {
    expect(exportRows({ regulatorPressureBar: 100 }, UNIT_PRESETS.us)[0]).toMatchObject({
      velocity_fps: '918.6352',
      energy_ftlb: expect.stringMatching(/^33\.96/),
      weight_gr: '18.13',
      regulator_psi: '1450.38',
    });
  });

  test.each([
    ['=1+1', "'=1+1"],
    ['+1', "'+1"],
    ['-1+1', "'-1+1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['\t=1+1', "' =1+1"],
    ['a;=1+1', "a;'=1+1"],
    ['Tin 2, "new"', 'Tin 2, "new"'],
  ])('keeps the label %j as text', (label, expectedCell) => {
    expect(exportRows({ label })[0]?.label).toBe(expectedCell);
  });

  test('round-trips through the importer for any shots, label and units', () => {
    const shot = fc.record({
      velocityMps: fc.integer({ min: 1, max: 3_000_000 }).map((value) => value / 1000),
      excluded: fc.boolean(),
    });
    const label = fc.string({
      unit: fc.oneof(
        fc.constantFrom(',', ';', '"', ' ', '\n', '|', '#', 'fps', 'Average', 'Speed', '280'),
        fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
      ),
    });
    const units = fc.constantFrom<Units>(...Object.values(UNIT_PRESETS));
    fc.assert(
      fc.property(fc.array(shot, { minLength: 1 }), label, units, (samples, label, units) => {
        const shots = buildShots(samples.map(({ velocityMps }) => velocityMps)).map(
          (built, offset) => ({ ...built, ...samples[offset] }),
        );
        const expectedShots = samples.map(({ velocityMps, excluded }) => ({
          velocity: expect.closeTo(convertToUnit(velocityMps, units.velocity), 3),
          excluded,
        }));
        expect(parseShotFile(exportCsv({ shots, label }, units))).toEqual({
          status: 'parsed',
          shotStrings: [{ velocityUnit: units.velocity, shots: expectedShots }],
        });
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
