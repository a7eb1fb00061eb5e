import { listClassRecords, readRawRecord } from './index-file/recordJobs';

export const stepJobs = { listClassRecords, readRawRecord };
