import type { Projectile } from '../model/projectile';
import models from './models.json';
import projectiles from './projectiles.json';

export interface CatalogueModel {
  id: string;
  maker: string;
  model: string;
  calibresMm: number[];
}

export const CATALOGUE_MODELS: readonly CatalogueModel[] = models;
// JSON imports widen string literals. catalogue.test.ts validates every row against the schema.
export const CATALOGUE_PROJECTILES = projectiles as readonly Projectile[];

export function findCatalogueModel(id: string): CatalogueModel | undefined {
  return CATALOGUE_MODELS.find((model) => model.id === id);
}

export function findCatalogueProjectile(id: string): Projectile | undefined {
  return CATALOGUE_PROJECTILES.find((projectile) => projectile.id === id);
}

export function getModelName({ maker, model }: CatalogueModel): string {
  return `${maker} ${model}`;
}
