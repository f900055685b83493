export function LiveSweepScreen(): null {
  return null;
}
