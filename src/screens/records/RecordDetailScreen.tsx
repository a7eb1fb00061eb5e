// PLACEHOLDER
export function RecordDetailScreen(): null {
  return null;
}
