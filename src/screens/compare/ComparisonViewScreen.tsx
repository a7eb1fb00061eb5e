// PLACEHOLDER
export function ComparisonViewScreen(): null {
  return null;
}
