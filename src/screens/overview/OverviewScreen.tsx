// PLACEHOLDER
export function OverviewScreen(): null {
  return null;
}
