import type { Projectile, UserProjectile } from '../model/projectile';
import { isSameCalibre } from '../units/calibre';
import { CATALOGUE_MODELS, CATALOGUE_PROJECTILES, type CatalogueModel } from './catalogue';
import { rankMatches } from './rank-matches';
import { createSearchDocument, type SearchDocument, type SearchFields } from './search-document';

export interface SearchOptions {
  query: string;
  /** Null includes every calibre. */
  calibreMm: number | null;
}

export interface ProjectileSearchOptions extends SearchOptions {
  userProjectiles: readonly UserProjectile[];
}

/** Indexes each entry on first use. Entries are immutable, so an edited one is a new key. */
function createDocumentCache<Entry extends object>(
  getFields: (entry: Entry) => SearchFields,
): (entry: Entry) => SearchDocument {
  const searchDocuments = new WeakMap<Entry, SearchDocument>();
  return (entry) => {
    let searchDocument = searchDocuments.get(entry);
    if (!searchDocument) {
      searchDocument = createSearchDocument(getFields(entry));
      searchDocuments.set(entry, searchDocument);
    }
    return searchDocument;
  };
}

const getModelDocument = createDocumentCache<CatalogueModel>(({ maker, model, calibresMm }) => ({
  maker,
  name: model,
  keywords: [],
  calibresMm,
  weightGr: null,
}));

const getProjectileDocument = createDocumentCache<Projectile>((projectile) => ({
  maker: projectile.maker ?? '',
  name: projectile.name,
  keywords: [projectile.kind, `${projectile.kind}s`],
  calibresMm: [projectile.calibreMm],
  weightGr: projectile.weightGr,
}));

function createCalibreFilter(filterMm: number | null): (calibreMm: number) => boolean {
  // Hundreds of entries share a few calibres, so each calibre is compared once.
  const results = new Map<number, boolean>();
  return (calibreMm) => {
    const isIncluded =
      results.get(calibreMm) ?? (filterMm === null || isSameCalibre(calibreMm, filterMm));
    results.set(calibreMm, isIncluded);
    return isIncluded;
  };
}

export function searchModels({ query, calibreMm }: SearchOptions): CatalogueModel[] {
  const includesCalibre = createCalibreFilter(calibreMm);
  const models = CATALOGUE_MODELS.filter((model) => model.calibresMm.some(includesCalibre));
  return rankMatches(models, query, getModelDocument);
}

/** Omits deleted user projectiles. Among equal matches, user projectiles come first. */
export function searchProjectiles(options: ProjectileSearchOptions): Projectile[] {
  const includesCalibre = createCalibreFilter(options.calibreMm);
  const projectiles = [
    ...options.userProjectiles.filter((projectile) => projectile.deletedAt === null),
    ...CATALOGUE_PROJECTILES,
  ].filter((projectile) => includesCalibre(projectile.calibreMm));
  return rankMatches(projectiles, options.query, getProjectileDocument);
}
