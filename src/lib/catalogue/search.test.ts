import fc from 'fast-check';
import { buildUserProjectile, TEST_TIME_MS } from '../../../test/builders';
import type { UserProjectile } from '../model/projectile';
import { CATALOGUE_MODELS, CATALOGUE_PROJECTILES } from './catalogue';
import { searchModels, searchProjectiles } from './search';

function findProjectiles(query: string, userProjectiles: UserProjectile[] = []) {
  return searchProjectiles({ query, calibreMm: null, userProjectiles });
}

function findProjectileTitles(query: string) {
  return findProjectiles(query).map(({ maker, name, weightGr }) => `${maker} ${name} ${weightGr}`);
}

function findModelTitles(query: string) {
  return searchModels({ query, calibreMm: null }).map(({ maker, model }) => `${maker} ${model}`);
}

describe('searchProjectiles', () => {
  test.each([
    'jsb 18.13',
    '18,13 JSB',
    'jsb 18.13gr',
    'jsb 18.13 grains',
    'jsb 18.13 g',
    'jsb 1.175 g',
    'jsb 18.1',
    'heavy, jumbo (jsb)',
    'jsb jumboheavy',
  ])('finds only the JSB Exact Jumbo Heavy for "%s"', (query) => {
    expect(findProjectileTitles(query)).toEqual(['JSB Exact Jumbo Heavy 18.13']);
  });

  test('finds every projectile of a weight typed with a decimal comma', () => {
    expect(findProjectiles('18,13').map(({ maker }) => maker)).toEqual(['Air Arms', 'H&N', 'JSB']);
  });

  test.each(['h&n ftt', 'hn ftt', 'H & N FTT', 'ftt h n'])('matches initials in "%s"', (query) => {
    expect([...new Set(findProjectiles(query).map(({ name }) => name))]).toEqual([
      'Field Target Trophy',
      'Field Target Trophy Green',
      'Field Target Trophy Power',
    ]);
  });

  test.each(['.22 slug', '0.22 slugs', 'slug 5.5mm', '5,52 mm slug', '22 cal slug', '.217 slug'])(
    'finds exactly the 5.5 mm slugs for "%s"',
    (query) => {
      const slugs = CATALOGUE_PROJECTILES.filter(
        ({ kind, calibreMm }) => kind === 'slug' && calibreMm === 5.5,
      );
      expect(new Set(findProjectiles(query))).toEqual(new Set(slugs));
    },
  );

  test('reads a number before "gr" as a weight, not a calibre', () => {
    expect(findProjectiles('25 gr').filter(({ weightGr }) => weightGr > 26)).toEqual([]);
  });

  test('matches a rounded weight', () => {
    expect(findProjectileTitles('polymag 16 gr')).toContain('Predator Polymag 15.89');
  });

  test('ranks a whole name above longer names', () => {
    expect(findProjectiles('hp slug h&n')[0]?.name).toBe('Slug HP');
  });

  test('returns results after every keystroke of a matching query', () => {
    const query = 'h&n ftt 5,5 mm 14.66 grains';
    const prefixes = [...query].map((_, offset) => query.slice(0, offset + 1));
    expect(prefixes.filter((prefix) => findProjectiles(prefix).length === 0)).toEqual([]);
  });

  test('finds every projectile by its maker, name, calibre and weight', () => {
    const missing = CATALOGUE_PROJECTILES.filter(
      (row) =>
        !findProjectiles(`${row.maker} ${row.name} ${row.calibreMm} ${row.weightGr}`).includes(row),
    );
    expect(missing).toEqual([]);
  });

  test('returns nothing when one word does not match', () => {
    expect(findProjectiles('jsb xyzzy')).toEqual([]);
  });

  test('lists user projectiles before the catalogue for an empty query', () => {
    const own = buildUserProjectile();
    expect(findProjectiles(' ', [own])).toEqual([own, ...CATALOGUE_PROJECTILES]);
  });

  test('ignores accents in the name of a user projectile', () => {
    const own = buildUserProjectile({ name: 'Śrut ołowiany' });
    expect(findProjectiles('srut olowiany', [own])).toEqual([own]);
  });

  test('omits a deleted user projectile', () => {
    expect(findProjectiles('cast', [buildUserProjectile({ deletedAt: TEST_TIME_MS })])).toEqual([]);
  });

  test('keeps a head size under the filter of its nominal calibre', () => {
    const own = buildUserProjectile({ calibreMm: 5.52 });
    const results = searchProjectiles({ query: '', calibreMm: 5.5, userProjectiles: [own] });
    expect([...new Set(results.map(({ calibreMm }) => calibreMm))]).toEqual([5.52, 5.5]);
  });

  test('accepts any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (query) => {
        expect(() => findProjectiles(query)).not.toThrow();
      }),
      { seed: 1 },
    );
  });
});

describe('searchModels', () => {
  test.each([
    ['anschutz', 'Anschütz 8002 S2'],
    ['ANSCHÜTZ 9015', 'Anschütz 9015'],
    ['hw 100', 'Weihrauch HW100'],
    ['hw-100', 'Weihrauch HW100'],
    ['bsa r10', 'BSA R-10 SE'],
    ['redwolf', 'Daystate Red Wolf'],
    ['aa s410', 'Air Arms S410'],
    ['m3 impact', 'FX Impact M3'],
    ['wildcat mk3', 'FX Wildcat MKIII'],
    ['cricket 2', 'KalibrGun Cricket II'],
  ])('ranks first for "%s" the %s', (query, expectedTitle) => {
    expect(findModelTitles(query)[0]).toBe(expectedTitle);
  });

  test('finds every model by its maker and name', () => {
    const titles = CATALOGUE_MODELS.map(({ maker, model }) => `${maker} ${model}`);
    expect(titles.filter((title) => !findModelTitles(title).includes(title))).toEqual([]);
  });

  test('keeps only the models offered in the filtered calibre', () => {
    expect(searchModels({ query: '', calibreMm: 9 })).toEqual(
      CATALOGUE_MODELS.filter(({ calibresMm }) => calibresMm.includes(9)),
    );
  });
});
