import { measureTask, type Measurement } from '../measureTask';
import { runOpenModelJob } from '../modelFile';
import { NodeJobContext } from '../nodeJobContext';

export function timeOpen(filePath: string): Promise<Measurement> {
  return measureTask(() => runOpenModelJob(filePath, new NodeJobContext()));
}
