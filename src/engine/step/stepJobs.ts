// PLACEHOLDER
export const stepJobs = {};
