// PLACEHOLDER
export const NOTES_SCHEMA = '';
