// PLACEHOLDER
export function QuantitiesScreen(): null {
  return null;
}
