// PLACEHOLDER
export const idsJobs = {};
