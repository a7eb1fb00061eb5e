// PLACEHOLDER
export function RecordListScreen(): null {
  return null;
}
