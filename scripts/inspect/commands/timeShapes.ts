import { measureTask, type Measurement } from '../measureTask';
import { MESH_PATH, runMeshJob } from '../meshJob';
import { NodeJobContext } from '../nodeJobContext';

/** The timing ends when a mesh is ready to send, so it leaves out the host's write to disk. */
class MeshDiscardingContext extends NodeJobContext {
  override async appendToFile(path: string, bytes: Uint8Array): Promise<void> {
    if (path !== MESH_PATH) await super.appendToFile(path, bytes);
  }
}

export function timeShapes(filePath: string): Promise<Measurement> {
  return measureTask(() => runMeshJob(filePath, new MeshDiscardingContext()));
}
