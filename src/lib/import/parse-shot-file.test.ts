import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { MAX_SHOT_FILE_BYTES, parseShotFile } from './parse-shot-file';

/** Writes each string as `unit: velocities`, with an excluded shot in brackets. */
function summariseFile(text: string): string {
  const result = parseShotFile(text);
  if (result.status === 'rejected') return result.errorCode;
  return result.shotStrings
    .map(({ velocityUnit, shots }) => {
      const figures = shots.map(({ velocity, excluded }) =>
        excluded ? `[${velocity}]` : velocity,
      );
      return `${velocityUnit}: ${figures.join(' ')}`;
    })
    .join(' | ');
}

function buildTable(shotCount: number): string {
  const rows = Array.from({ length: shotCount }, (_, offset) => `${offset + 1},280`);
  return ['Shot,Velocity', ...rows].join('\n');
}

describe('parseShotFile', () => {
  test('returns the unit and the shots of a table', () => {
    expect(parseShotFile('Shot,Velocity (m/s)\n1,280.5\n2,0')).toEqual({
      status: 'parsed',
      shotStrings: [
        {
          velocityUnit: 'mps',
          shots: [
            { velocity: 280.5, excluded: false },
            { velocity: 0, excluded: true },
          ],
        },
      ],
    });
  });

  // The fixtures are synthetic: they imitate each layout with airgun velocities.
  test.each([
    ['garmin-android-de.csv', 'mps: 280.5 282 279.3'],
    ['garmin-ios-en.csv', 'fps: 921.4 [870] 920.2'],
    ['labradar-report.csv', 'mps: 281 [0] 279'],
    ['labradar-app-shots.csv', 'null: 918.6351706036745 920.125'],
    ['labradar-lx-units-row.csv', 'mps: 280.5 281.5'],
    ['labradar-lx-statistics.csv', 'fps: 900 902'],
    ['fx-radar.txt', 'fps: 898 902'],
    ['fx-connect.csv', 'fps: 900.5 [700] | fps: 800'],
    ['prochrono.csv', 'null: 800 802 | null: 900'],
    ['magnetospeed.csv', 'fps: 900 902 | mps: 270'],
    ['caldwell.csv', 'fps: 900 902 | mps: 270'],
  ])('reads the layout of %s', (name, expected) => {
    const filePath = path.join(__dirname, '../../../test/fixtures/shot-files', name);
    expect(summariseFile(readFileSync(filePath, 'utf8'))).toBe(expected);
  });

  test.each([
    ['semicolons and decimal commas', 'Shot;Velocity (m/s)\n1;280,5\n2;281'],
    ['tabs', 'Shot\tVelocity (m/s)\n1\t280.5\n2\t281'],
    ['a Markdown table', '| Shot | m/s |\n|---|---|\n| 1 | 280.5 |\n| 2 | 281 |'],
    [
      'aligned columns',
      'Shot   Speed m/s   Energy\n   1       280.5     46.2\n   2       281       46.4',
    ],
    ['carriage returns', 'Shot,velocity_mps\r1,280.5\r2,281\r'],
    ['a camel-case header', 'shotNumber,velocityMps\n1,280.5\n2,281'],
    ['a Finnish header', 'Laukaus;Lähtönopeus [m/s]\n1;280,5\n2;281'],
    ['a header in an unknown language', '#,Скорость (MPS),Δ (MPS)\n1,280.5,0\n2,281,1'],
    [
      'title and metadata rows',
      'Speed test, day 2\nGun,Speed\nFill,250\n\nShot,m/s\n1,280.5\n2,281',
    ],
    ['empty rows and columns', ',,\n,Shot,m/s,\n,,\n,1,280.5,\n\n,2,281,'],
    [
      'summary rows without shot numbers',
      'Pellet,m/s\nJSB,280.5\nJSB,281\nAverage,280.75\nMax,281',
    ],
    ['metadata below dated rows', 'Time,m/s\n10:01,280.5\n10:02,281\nFill,250'],
    ['power settings named like statistics', 'Power,m/s\nLow,280.5\nMax,281'],
    ['notes named like statistics', 'm/s,Notes\n280.5,low\n281,high'],
    ['units in the cells', 'Shot,Velocity\n1,280.5 m/s\n2,281m/s'],
    ['a unit column', 'Unit,Velocity,Shot\nm/s,280.5,1\nm/s,281,2'],
    ['an unbalanced quote', 'Shot,m/s,Note\n1,280.5,"first\n2,281,second'],
    ['a note of several lines', 'Shot,m/s,Note\n1,280.5,"wind\n7,300"\n2,281,'],
    ['the newest shot first', 'Shot,m/s\n2,281\n1,280.5'],
    ['a header repeated after a page break', 'Shot,m/s\n1,280.5\nShot,m/s\n2,281'],
    ['numbered rows not yet filled in', 'Shot,m/s\n1,280.5\n2,281\n3,\n4,'],
    [
      'a downrange velocity first',
      'Shot,Velocity 50 m,Muzzle velocity m/s\n1,230,280.5\n2,231,281',
    ],
    ['a unit after a comma in the only header', 'Velocity, m/s\n280,5\n281'],
  ])('reads a table with %s', (_, text) => {
    expect(summariseFile(text)).toBe('mps: 280.5 281');
  });

  test.each(['"1,050.5"', '"1.050,5"', '"1 050,5"', '"1\u202f050,5"', "1'050.5", '1.0505E+03'])(
    'reads the cell %s as 1050.5',
    (cell) => {
      expect(summariseFile(`Shot,FPS\n1,${cell}`)).toBe('fps: 1050.5');
    },
  );

  test('starts a new string where the shot numbers restart', () => {
    expect(summariseFile('#,fps\n1,900\n2,901\n1,800')).toBe('fps: 900 901 | fps: 800');
  });

  test('keeps a shot that the chronograph failed to read as an excluded 0', () => {
    expect(summariseFile('#,fps\n1,900\n2,Error\n3,901')).toBe('fps: 900 [0] 901');
  });

  test('takes no unit from a title', () => {
    expect(summariseFile('900 fps tune\nShot,Velocity\n1,280')).toBe('null: 280');
  });

  test.each([
    ['280, 282, 281', 'null: 280 282 281'],
    ['280,282,281,', 'null: 280 282 281'],
    ['280.5,281.2', 'null: 280.5 281.2'],
    ['280,5 281,2', 'null: 280.5 281.2'],
    ['280,5, 281,2.', 'null: 280.5 281.2'],
    ['280,5;281,2', 'null: 280.5 281.2'],
    ['280,5\n\n281,2\n', 'null: 280.5 281.2'],
    ['"280,5","281,2"', 'null: 280.5 281.2'],
    ['280\t282\t281', 'null: 280 282 281'],
    ['280\u00a0282\u00a0281', 'null: 280 282 281'],
    ['280 / 282 / 281', 'null: 280 282 281'],
    ['280 - 282 - 281', 'null: 280 282 281'],
    ['[280, 282 and 281]', 'null: 280 282 281'],
    ['280 282 281\n279 283 280\n281', 'null: 280 282 281 279 283 280 281'],
    ['280, 0, 28, 281', 'null: 280 [0] 28 281'],
    ['998, 1,002, 1,050.5', 'null: 998 1002 1050.5'],
    ['998\n1 002\n1.050', 'null: 998 1002 1050'],
    ['918fps, 920 FPS', 'fps: 918 920'],
    ['280,281,282,m/s', 'mps: 280 281 282'],
    ['2.805E+02\n2.81E+02', 'null: 280.5 281'],
    ['280\nError\n281', 'null: 280 [0] 281'],
    ['280\n281\nEnd pressure 230 bar', 'null: 280 281'],
    ['280 m/s 46 J\n282 m/s (46.7 J)', 'mps: 280 282'],
    ['280 282 m/s', 'mps: 280 282'],
    ['V0 (m/s): 280, 282', 'mps: 280 282'],
    ['Shot,1,2\nSpeed (fps),918,920', 'fps: 918 920'],
    ['Velocity (ft/s)\n918\n920', 'fps: 918 920'],
    ['1. 280\n2. 282', 'null: 280 282'],
    ['Shot 1: 280 m/s\nShot 2: 282 m/s', 'mps: 280 282'],
    ['- 280\n- 282', 'null: 280 282'],
    ['1,280\n2,282', 'null: 280 282'],
    ['1 280,5\n2 282,5', 'null: 280.5 282.5'],
    ['JSB 18.13, fill 250 bar\n9.1.2027\n280\n282\nAvg: 281\nSD 1.4', 'null: 280 282'],
    ['280\n282\nAverage\n281', 'null: 280 282'],
    ['Aiming for 900 fps\n280\n282', 'null: 280 282'],
  ])('reads the list %j', (text, expected) => {
    expect(summariseFile(text)).toBe(expected);
  });

  test.each([
    ['noVelocities', ''],
    ['noVelocities', 'Shot,Velocity (fps)\n'],
    ['noVelocities', 'Lovely day at the range'],
    ['noVelocities', 'Shot,Reading\n1,250\n2,248'],
    ['noVelocities', 'Pressure (bar)\n250\n248'],
    ['noVelocities', '1, 2, 3'],
    ['spreadsheetWorkbook', 'PK\u0003\u0004\u0014\u0000'],
    ['spreadsheetWorkbook', Buffer.from('d0cf11e0a1b11ae1', 'hex').toString()],
    ['unreadableRow', 'Shot,fps\n1,900\n2,9o1'],
    ['unreadableRow', 'Shot,fps\n1,900\n2,-901'],
    ['unreadableRow', 'Shot,fps\n1,900\n2,902\n,901'],
    ['unreadableRow', 'Shot,fps,Excluded\n1,900,maybe'],
    ['unreadableRow', '280\n28o\n281'],
    ['unreadableRow', '280\n281\n28o'],
    ['unreadableRow', '275 flyer\n280\n281'],
    ['unreadableRow', '280.5.281'],
    ['unreadableRow', 'Velocity\nabout 280\n281'],
    ['unreadableRow', 'Velocity,Notes\n280,\n282,average'],
    ['unreadableRow', '280\n281\nabout 282'],
    ['unreadableRow', '２８０\n281'],
    ['unreadableRow', 'Pellet,fps,Energy\nJSB,900,44\nJSB,about 901,44'],
    ['ambiguousNumber', '280,282'],
    ['ambiguousNumber', '280,5,281,2'],
    ['ambiguousNumber', '3,280\n2,281'],
    ['ambiguousNumber', 'Shot,m/s\n1,280,5'],
    ['ambiguousColumns', '280 46.1\n281 46.4'],
    ['ambiguousColumns', '280\t279\n281\t278'],
    ['ambiguousColumns', '1;280;46.1\n2;281;46.4'],
    ['ambiguousColumns', 'Shot,JSB (fps),H&N (fps)\n1,900,880'],
    ['mixedUnits', '280 m/s, 918 fps'],
    ['mixedUnits', 'Shot,Speed (fps)\n1,280 m/s'],
    ['unsupportedUnit', 'Shot,Speed (km/h)\n1,1008'],
  ])('rejects with %s the text %j', (errorCode, text) => {
    expect(parseShotFile(text)).toEqual({ status: 'rejected', errorCode });
  });

  test('accepts a string of 1,000 shots', () => {
    expect(parseShotFile(buildTable(1000)).status).toBe('parsed');
  });

  test.each([
    ['a table', buildTable(1001)],
    ['a column', '280\n'.repeat(1001)],
    ['the start of a long file', buildTable(6000)],
    ['one line', '280, '.repeat(1001)],
  ])('rejects more than 1,000 shots in %s', (_, text) => {
    expect(summariseFile(text)).toBe('tooManyShots');
  });

  test.each([
    ['rows below a table', `${buildTable(2)}\n${'note\n'.repeat(4001)}`],
    ['cells below a table', `${buildTable(2)}\n${'note,'.repeat(4001)}`],
    ['lines below a list', `280\n281\n${'note\n'.repeat(4001)}`],
  ])('rejects more than 4,000 %s that hold no shot', (_, text) => {
    expect(summariseFile(text)).toBe('unreadableRow');
  });

  test('rejects more than 1,000 strings', () => {
    expect(summariseFile(`Shot,Velocity\n${'1,280\n'.repeat(1001)}`)).toBe('unreadableRow');
  });

  test('reads every string of a file that is longer than a trial', () => {
    const result = parseShotFile(`${buildTable(1000)}\n`.repeat(6));
    expect(result).toMatchObject({ shotStrings: { length: 6 } });
  });

  test('rejects text above the size limit', () => {
    expect(summariseFile('280'.padEnd(MAX_SHOT_FILE_BYTES + 1))).toBe('fileTooLarge');
  });

  test('never throws, and returns only finite velocities', () => {
    const fragment = fc.oneof(
      fc.constantFrom('Shot', 'V0', 'fps', 'm/s', 'Excluded', 'Average', '280', '1', '0', 'e99'),
      fc.constantFrom(',', ';', '\t', '\n', '\r\n', '"', '.', ' ', '  ', '-', '\0', 'Shot,fps\n1,'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 40, size: 'max' }), (fragments) => {
        expect(summariseFile(fragments.join(''))).not.toMatch(/NaN|Infinity| -/);
      }),
      { seed: 1, numRuns: 5000 },
    );
  });
});
