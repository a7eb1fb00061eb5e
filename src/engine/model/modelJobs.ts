// PLACEHOLDER
export const modelJobs = {};
