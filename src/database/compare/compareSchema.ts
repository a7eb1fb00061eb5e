// PLACEHOLDER
export const COMPARE_SCHEMA = '';
