// PLACEHOLDER
export function IdsRunScreen(): null {
  return null;
}
