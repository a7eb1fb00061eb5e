// PLACEHOLDER
export const roomJobs = {};
