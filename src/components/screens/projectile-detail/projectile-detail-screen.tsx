export function ProjectileDetailScreen(): null {
  return null;
}
