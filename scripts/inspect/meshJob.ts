import { buildMeshes } from '../../src/engine/geometry/buildMeshes';
import type { JobContext } from '../../src/engine/worker/jobContext';
import { prepareStepFile } from './modelFile';

/** Returns the path of the mesh file. */
export async function runMeshJob(filePath: string, context: JobContext): Promise<string> {
  const meshPath = `${filePath}/meshes`;
  await buildMeshes({ file: await prepareStepFile(filePath, context), meshPath }, context);
  return meshPath;
}
