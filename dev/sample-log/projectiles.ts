import { findCatalogueProjectile } from '../../src/lib/catalogue/catalogue';
import type { Projectile } from '../../src/lib/model/projectile';

function getCatalogueProjectile(id: string): Projectile {
  const projectile = findCatalogueProjectile(id);
  if (!projectile) throw new Error(`The catalogue has no projectile with id "${id}".`);
  return projectile;
}

export const JSB_JUMBO_HEAVY = getCatalogueProjectile('jsb-exact-jumbo-heavy-5p5mm-18p13gr');
export const HN_BARACUDA = getCatalogueProjectile('hn-baracuda-18-5p5mm-18p13gr');
export const JSB_EXACT = getCatalogueProjectile('jsb-exact-4p5mm-8p44gr');
export const NSA_SLUG = getCatalogueProjectile('nsa-hp-slug-6p35mm-29gr');
