// PLACEHOLDER
export const VIEWER_SCHEMA = '';
