// PLACEHOLDER
export const AUDIT_SCHEMA = '';
