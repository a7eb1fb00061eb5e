import { archiveJobs } from '../archive/archiveJobs';
import { bcfJobs } from '../bcf/bcfJobs';
import { exportJobs } from '../export/exportJobs';
import { geometryJobs } from '../geometry/geometryJobs';
import { idsJobs } from '../ids/idsJobs';
import { modelJobs } from '../model/modelJobs';
import { roomJobs } from '../room/roomJobs';
import { stepJobs } from '../step/stepJobs';

/** Each job is `(input, context: JobContext) => Promise<result>`, with JSON input and result. */
export const jobs = {
  ...archiveJobs,
  ...stepJobs,
  ...modelJobs,
  ...geometryJobs,
  ...exportJobs,
  ...idsJobs,
  ...bcfJobs,
  ...roomJobs,
};

export type JobName = keyof typeof jobs;
export type JobInput<Name extends JobName> = Parameters<(typeof jobs)[Name]>[0];
export type JobResult<Name extends JobName> = Awaited<ReturnType<(typeof jobs)[Name]>>;
