// PLACEHOLDER
export const bcfJobs = {};
