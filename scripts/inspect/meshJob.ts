import { buildMeshes } from '../../src/engine/geometry/buildMeshes';
import type { JobContext } from '../../src/engine/worker/jobContext';
import { prepareStepFile } from './modelFile';

export const MESH_PATH = 'inspect/meshes';

export async function runMeshJob(filePath: string, context: JobContext): Promise<void> {
  const file = await prepareStepFile(filePath, context);
  await buildMeshes({ file, meshPath: MESH_PATH }, context);
}
