// PLACEHOLDER
export function AuditFaultsScreen(): null {
  return null;
}
