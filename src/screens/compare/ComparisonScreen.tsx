// PLACEHOLDER
export function ComparisonScreen(): null {
  return null;
}
