// PLACEHOLDER
export function EntitiesScreen(): null {
  return null;
}
