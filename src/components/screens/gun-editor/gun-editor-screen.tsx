export function GunEditorScreen(): null {
  return null;
}
