// PLACEHOLDER
export const exportJobs = {};
