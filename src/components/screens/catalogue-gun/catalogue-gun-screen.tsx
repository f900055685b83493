export function CatalogueGunScreen(): null {
  return null;
}
