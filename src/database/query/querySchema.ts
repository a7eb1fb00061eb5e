// PLACEHOLDER
export const QUERY_SCHEMA = '';
