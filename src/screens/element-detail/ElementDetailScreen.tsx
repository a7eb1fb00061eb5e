// PLACEHOLDER
export function ElementDetailScreen(): null {
  return null;
}
