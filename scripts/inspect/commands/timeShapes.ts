import { DiscardingJobContext } from '../discardingJobContext';
import { measureTask, type Measurement } from '../measureTask';
import { MESH_PATH, runMeshJob } from '../meshJob';

export function timeShapes(filePath: string): Promise<Measurement> {
  return measureTask(() => runMeshJob(filePath, new DiscardingJobContext(MESH_PATH)));
}
