import { readIdsSummary } from './readIds';
import { runIds } from './runIds';

export const idsJobs = { readIdsSummary, runIds };
