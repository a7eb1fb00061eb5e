// PLACEHOLDER
export const geometryJobs = {};
