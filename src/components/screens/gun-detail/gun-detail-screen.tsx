export function GunDetailScreen(): null {
  return null;
}
