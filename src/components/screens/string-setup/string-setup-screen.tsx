export function StringSetupScreen(): null {
  return null;
}
