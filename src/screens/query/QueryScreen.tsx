// PLACEHOLDER
export function QueryScreen(): null {
  return null;
}
