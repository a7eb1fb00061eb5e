// PLACEHOLDER
export const LIBRARY_SCHEMA = '';
