export function StringEditorScreen(): null {
  return null;
}
