import { measureTask, type Measurement } from '../measureTask';
import { runMeshJob } from '../meshJob';
import { NodeJobContext } from '../nodeJobContext';

export function timeShapes(filePath: string): Promise<Measurement> {
  return measureTask(() => runMeshJob(filePath, new NodeJobContext()));
}
