import {
  deleteShapes,
  getGeometryCache,
  insertShapeRows,
  saveGeometryCache,
} from '../../database/viewer/shapeDao';
import type { MeshFileSummary } from '../../engine/mesh/meshChunk';
import type { AppServices } from '../../services/appServices';
import { JobCancelledError } from '../../services/engine/engineHost';
import { getMeshPath } from '../../services/storagePaths';
import { getModelInputFiles } from '../library/modelInputFiles';
import { runModelTask } from '../library/modelTasks';
import { classifyGeometryError } from './classifyGeometryError';
import { setMeshBuild, useMeshBuildStore } from './meshBuildStore';

interface RunningBuild {
  controller: AbortController;
  completion: Promise<MeshFileSummary>;
}

const runningBuilds = new Map<string, RunningBuild>();

async function readCachedSummary(
  { databases, files }: AppServices,
  modelId: string,
): Promise<MeshFileSummary | null> {
  const geometryCache = await getGeometryCache(databases.cache, modelId);
  if (!geometryCache) return null;
  const fileInfo = await files.getInfo(geometryCache.meshPath);
  const isComplete = (fileInfo?.sizeBytes ?? 0) === geometryCache.summary.byteLength;
  return isComplete ? geometryCache.summary : null;
}

async function buildMeshes(
  services: AppServices,
  modelId: string,
  signal: AbortSignal,
): Promise<MeshFileSummary> {
  const { cache } = services.databases;
  const meshPath = getMeshPath(modelId);
  let progress = { fraction: 0, byteLength: 0 };
  const updateProgress = (change: Partial<typeof progress>): void => {
    progress = { ...progress, ...change };
    setMeshBuild(modelId, { status: 'building', ...progress });
  };

  updateProgress({});
  await deleteShapes(cache, modelId);
  const { stepFile } = await getModelInputFiles(services, modelId);
  try {
    const summary = await services.engine.runJob(
      'buildMeshes',
      { file: stepFile, meshPath },
      {
        signal,
        onProgress: (fraction) => updateProgress({ fraction }),
        onAppend: ({ offset, length }) => updateProgress({ byteLength: offset + length }),
        onRows: (_tableName, rowsJson) => insertShapeRows(cache, modelId, rowsJson),
      },
    );
    await saveGeometryCache(cache, modelId, { meshPath, summary });
    return summary;
  } catch (error) {
    await services.files.removePath(meshPath);
    await deleteShapes(cache, modelId);
    throw classifyGeometryError(error);
  }
}

async function loadOrBuildMeshes(
  services: AppServices,
  modelId: string,
  signal: AbortSignal,
): Promise<MeshFileSummary> {
  try {
    const summary =
      (await readCachedSummary(services, modelId)) ??
      (await buildMeshes(services, modelId, signal));
    setMeshBuild(modelId, { status: 'ready', summary });
    return summary;
  } catch (error) {
    setMeshBuild(
      modelId,
      error instanceof JobCancelledError
        ? { status: 'cancelled' }
        : { status: 'failed', error: error as Error },
    );
    throw error;
  } finally {
    runningBuilds.delete(modelId);
  }
}

/**
 * Resolves once the model's mesh file and `shapes` rows are complete, and builds them if they are
 * not. Concurrent callers share one build. Rejects with `JobCancelledError` after a cancel.
 */
export function ensureShapes(services: AppServices, modelId: string): Promise<MeshFileSummary> {
  const build = useMeshBuildStore.getState()[modelId];
  if (build?.status === 'ready') return Promise.resolve(build.summary);
  const runningBuild = runningBuilds.get(modelId);
  if (runningBuild) return runningBuild.completion;

  const controller = new AbortController();
  const completion = runModelTask(
    modelId,
    (signal) => loadOrBuildMeshes(services, modelId, signal),
    controller,
  );
  runningBuilds.set(modelId, { controller, completion });
  setMeshBuild(modelId, undefined);
  return completion;
}

/** As `ensureShapes`, for a caller that reads the outcome from `useMeshBuildStore`. */
export function startMeshBuilds(services: AppServices, modelIds: readonly string[]): void {
  void Promise.allSettled(modelIds.map((modelId) => ensureShapes(services, modelId)));
}

export function cancelMeshBuild(modelId: string): void {
  runningBuilds.get(modelId)?.controller.abort();
}
