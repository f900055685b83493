import { buildUserProjectile, TEST_TIME_MS } from '../../../test/builders';
import { CATALOGUE_PROJECTILES } from './catalogue';
import { listPickerEntries, type PickerOptions } from './picker-entries';

const ids = CATALOGUE_PROJECTILES.filter(({ calibreMm }) => calibreMm === 5.5).map(({ id }) => id);

function listEntries(overrides: Partial<PickerOptions>) {
  const defaults = { query: '', calibreMm: 5.5, userProjectiles: [], recentProjectileIds: [] };
  return listPickerEntries({ ...defaults, ...overrides });
}

function listRecentIds(overrides: Partial<PickerOptions>) {
  return listEntries(overrides)
    .filter(({ section }) => section === 'recent')
    .map(({ projectile }) => projectile.id);
}

describe('listPickerEntries', () => {
  test('orders the sections as recent, own, catalogue', () => {
    const entries = listEntries({
      userProjectiles: [buildUserProjectile()],
      recentProjectileIds: [ids[9]!],
    });
    expect(entries.slice(0, 3).map(({ section }) => section)).toEqual([
      'recent',
      'own',
      'catalogue',
    ]);
  });

  test('lists a repeatedly used projectile once', () => {
    expect(listEntries({ recentProjectileIds: [ids[9]!, ids[9]!] })).toHaveLength(ids.length);
  });

  test('keeps the five most recent projectiles in order of use', () => {
    const recentProjectileIds = ids.slice(0, 8).reverse();
    expect(listRecentIds({ recentProjectileIds })).toEqual(recentProjectileIds.slice(0, 5));
  });

  test('omits a recent projectile of another calibre', () => {
    expect(listRecentIds({ calibreMm: 4.5, recentProjectileIds: [ids[0]!] })).toEqual([]);
  });

  test('omits a recent projectile that was deleted', () => {
    const own = buildUserProjectile({ deletedAt: TEST_TIME_MS });
    expect(listRecentIds({ userProjectiles: [own], recentProjectileIds: [own.id] })).toEqual([]);
  });
});
