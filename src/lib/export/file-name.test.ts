import fc from 'fast-check';
import { createFileName } from './file-name';

const LOCAL_TIME_MS = new Date(2027, 0, 9, 23, 30).getTime();

describe('createFileName', () => {
  test.each([
    ['Impact M3, 125 bar', 'Impact-M3-125-bar-2027-01-09-shots.csv'],
    ['Sää: tyyni', 'Sää-tyyni-2027-01-09-shots.csv'],
    ['../../log', 'log-2027-01-09-shots.csv'],
    ['🎯', '2027-01-09-shots.csv'],
  ])('names the file for the title %j', (title, expectedName) => {
    expect(createFileName(title, LOCAL_TIME_MS, 'shots.csv')).toBe(expectedName);
  });

  test('returns only letters, digits and hyphens before the extension for any title', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (title) => {
        expect(createFileName(title, LOCAL_TIME_MS, 'shots.csv')).toMatch(/^[\p{L}\d-]+\.csv$/u);
      }),
      { seed: 1 },
    );
  });

  test('stays within 255 bytes for a long title of four-byte letters', () => {
    const name = createFileName('𠀀'.repeat(100), LOCAL_TIME_MS, 'ballistics.json');
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  });
});
