import { exportBcf } from './exportBcf';
import { importBcf } from './importBcf';

export const bcfJobs = { importBcf, exportBcf };
