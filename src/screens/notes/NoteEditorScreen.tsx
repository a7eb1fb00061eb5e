// PLACEHOLDER
export function NoteEditorScreen(): null {
  return null;
}
