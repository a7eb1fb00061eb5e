// PLACEHOLDER
export function ElementListScreen(): null {
  return null;
}
