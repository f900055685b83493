export function SweepSetupScreen(): null {
  return null;
}
