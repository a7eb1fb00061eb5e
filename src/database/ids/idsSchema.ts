// PLACEHOLDER
export const IDS_SCHEMA = '';
