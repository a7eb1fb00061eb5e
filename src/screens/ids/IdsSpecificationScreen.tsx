// PLACEHOLDER
export function IdsSpecificationScreen(): null {
  return null;
}
