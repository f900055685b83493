export function SweepEditorScreen(): null {
  return null;
}
