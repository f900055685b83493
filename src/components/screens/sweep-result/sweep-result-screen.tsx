export function SweepResultScreen(): null {
  return null;
}
