import type { FileStorage } from '../../services/fileStorage';
import { getMeshPath } from '../../services/storagePaths';
import { classifyGeometryError } from '../../store/viewer/classifyGeometryError';
import { useMeshBuildStore } from '../../store/viewer/meshBuildStore';
import type { MeshSource, ModelScene } from '../../viewer/modelScene';

function findMeshSource(files: FileStorage, modelId: string): MeshSource | null {
  const build = useMeshBuildStore.getState()[modelId];
  if (build?.status !== 'building' && build?.status !== 'ready') return null;
  return {
    modelId,
    byteLength: build.status === 'ready' ? build.summary.byteLength : build.byteLength,
    focusBounds: build.status === 'ready' ? build.summary.focusBounds : null,
    readRange: (offset, length) => files.readRange(getMeshPath(modelId), offset, length),
  };
}

/** Loads into `scene` as much of each model's mesh file as has been built. */
export async function loadMeshes(
  files: FileStorage,
  scene: Pick<ModelScene, 'loadModels'>,
  modelIds: readonly string[],
): Promise<void> {
  try {
    await scene.loadModels(modelIds.flatMap((modelId) => findMeshSource(files, modelId) ?? []));
  } catch (error) {
    throw classifyGeometryError(error);
  }
}
