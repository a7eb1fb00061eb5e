// PLACEHOLDER
export const MODEL_SCHEMA = '';
