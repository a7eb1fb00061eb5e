import { DiscardingJobContext } from '../discardingJobContext';
import { measureTask, type Measurement } from '../measureTask';
import { getIndexPath, runOpenModelJob } from '../modelFile';

export function timeOpen(filePath: string): Promise<Measurement> {
  return measureTask(() =>
    runOpenModelJob(filePath, new DiscardingJobContext(getIndexPath(filePath))),
  );
}
