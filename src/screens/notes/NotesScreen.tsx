// PLACEHOLDER
export function NotesScreen(): null {
  return null;
}
