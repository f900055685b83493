import type { Projectile } from '../../src/lib/model/projectile';

export const JSB_JUMBO_HEAVY: Projectile = {
  id: 'jsb-exact-jumbo-heavy-5p5mm-18p13gr',
  source: 'catalogue',
  maker: 'JSB',
  name: 'Exact Jumbo Heavy',
  kind: 'pellet',
  calibreMm: 5.5,
  weightGr: 18.13,
  ballisticCoefficient: { value: 0.036, dragModel: 'G1' },
};

export const HN_BARACUDA: Projectile = {
  id: 'hn-baracuda-18-5p5mm-18p13gr',
  source: 'catalogue',
  maker: 'H&N',
  name: 'Baracuda 18',
  kind: 'pellet',
  calibreMm: 5.5,
  weightGr: 18.13,
  ballisticCoefficient: { value: 0.029, dragModel: 'G1' },
};

export const JSB_EXACT: Projectile = {
  id: 'jsb-exact-4p5mm-8p44gr',
  source: 'catalogue',
  maker: 'JSB',
  name: 'Exact',
  kind: 'pellet',
  calibreMm: 4.5,
  weightGr: 8.44,
  ballisticCoefficient: { value: 0.027, dragModel: 'GA' },
};

export const NSA_SLUG: Projectile = {
  id: 'nsa-hp-slug-6p35mm-29gr',
  source: 'catalogue',
  maker: 'NSA',
  name: 'HP Slug',
  kind: 'slug',
  calibreMm: 6.35,
  weightGr: 29,
  ballisticCoefficient: { value: 0.093, dragModel: 'G1' },
};
