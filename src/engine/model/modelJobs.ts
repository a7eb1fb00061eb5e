import { openModel } from './openModel';

export const modelJobs = { openModel };
