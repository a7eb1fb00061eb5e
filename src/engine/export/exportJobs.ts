import { exportElements } from './exportElements';
import { exportTable } from './exportTable';
import { exportReport } from './report/exportReport';

export const exportJobs = { exportElements, exportTable, exportReport };
