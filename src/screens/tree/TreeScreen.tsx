// PLACEHOLDER
export function TreeScreen(): null {
  return null;
}
