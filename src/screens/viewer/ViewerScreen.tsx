// PLACEHOLDER
export function ViewerScreen(): null {
  return null;
}
