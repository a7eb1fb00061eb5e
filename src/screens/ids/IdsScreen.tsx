// PLACEHOLDER
export function IdsScreen(): null {
  return null;
}
