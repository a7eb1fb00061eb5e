import type { IdsFile } from '../../database/ids/idsFileDao';
import {
  deleteIdsRun,
  finishIdsRun,
  insertIdsRows,
  startIdsRun,
} from '../../database/ids/idsRunDao';
import type { AppServices } from '../../services/appServices';
import { JobCancelledError, type JobOptions } from '../../services/engine/engineHost';
import { classifyWriteError } from '../../services/storageErrors';
import { getModelInputFiles } from '../library/modelInputFiles';
import { runModelTask } from '../library/modelTasks';
import { getIdsCopy } from './idsFileActions';
import { useIdsProgressStore } from './idsProgressStore';

async function storeRun(
  services: AppServices,
  modelId: string,
  file: IdsFile,
  options: JobOptions,
): Promise<string> {
  const { user } = services.databases;
  const idsFile = await getIdsCopy(services.files, file.localPath);
  const { stepFile } = await getModelInputFiles(services, modelId);
  const runId = await startIdsRun(user, modelId, file);
  try {
    const specifications = await services.engine.runJob(
      'runIds',
      { idsFile, stepFile },
      {
        ...options,
        onRows: (tableName, rowsJson) => insertIdsRows(user, runId, tableName, rowsJson),
      },
    );
    await finishIdsRun(user, runId, specifications);
    return runId;
  } catch (error) {
    await deleteIdsRun(user, runId);
    throw error;
  }
}

/** Checks a model against a kept file. Resolves to the stored run's id, or null when cancelled. */
export async function runIdsFile(
  services: AppServices,
  modelId: string,
  file: IdsFile,
): Promise<string | null> {
  const controller = new AbortController();
  const cancelRun = (): void => controller.abort();
  const onProgress = (fraction: number): void =>
    useIdsProgressStore.setState({ [modelId]: { idsFileId: file.id, fraction, cancelRun } });
  onProgress(0);
  try {
    return await runModelTask(
      modelId,
      (signal) => storeRun(services, modelId, file, { signal, onProgress }),
      controller,
    );
  } catch (error) {
    if (error instanceof JobCancelledError) return null;
    throw await classifyWriteError(services.files, error);
  } finally {
    useIdsProgressStore.setState({ [modelId]: undefined });
  }
}
