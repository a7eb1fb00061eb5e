import { exportElements } from './exportElements';
import { exportTable } from './exportTable';
import { annotatePicture } from './picture/annotatePicture';
import { exportReport } from './report/exportReport';

export const exportJobs = { exportElements, exportTable, exportReport, annotatePicture };
