import type { Projectile } from '../model/projectile';
import { searchProjectiles, type ProjectileSearchOptions } from './search';

const MAX_RECENT_COUNT = 5;

export interface PickerEntry {
  section: 'recent' | 'own' | 'catalogue';
  projectile: Projectile;
}

export interface PickerOptions extends ProjectileSearchOptions {
  /** Most recently used first. An id may repeat, or belong to a deleted projectile. */
  recentProjectileIds: readonly string[];
}

/** Lists each matching projectile once: recently used, then the user's own, then the catalogue. */
export function listPickerEntries(options: PickerOptions): PickerEntry[] {
  const matches = searchProjectiles(options);
  const matchesById = new Map(matches.map((projectile) => [projectile.id, projectile]));
  const recent = [...new Set(options.recentProjectileIds)]
    .flatMap((id) => matchesById.get(id) ?? [])
    .slice(0, MAX_RECENT_COUNT);
  const remaining = matches.filter((projectile) => !recent.includes(projectile));
  const own = remaining.filter((projectile) => projectile.source === 'user');
  const catalogue = remaining.filter((projectile) => projectile.source === 'catalogue');
  return [
    ...recent.map((projectile): PickerEntry => ({ section: 'recent', projectile })),
    ...own.map((projectile): PickerEntry => ({ section: 'own', projectile })),
    ...catalogue.map((projectile): PickerEntry => ({ section: 'catalogue', projectile })),
  ];
}
