// PLACEHOLDER
export function NoteDetailScreen(): null {
  return null;
}
