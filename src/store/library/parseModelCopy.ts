import { storeModel } from '../../database/model/modelDao';
import { assertModelSize } from '../../engine/archive/modelSize';
import { LARGE_MODEL_BYTES } from '../../engine/limits';
import type { AppServices } from '../../services/appServices';
import { JobCancelledError } from '../../services/engine/engineHost';
import { getConvertedStepPath, getRecordIndexPath } from '../../services/storagePaths';
import { setImportProgress } from '../progressStore';
import { confirmLargeModel } from '../sizeWarningStore';
import { notifyCacheReset } from './cacheEvents';
import { findEntry, updateEntry } from './libraryEntries';
import { deleteModelCache, saveCacheStamp } from './modelCache';
import { getModelCopy } from './modelInputFiles';

/** The part of the progress bar for the engine's rows. The rest is for their index. */
const ROWS_FRACTION = 0.75;

/** Rebuilds a model's cache from the app's copy. It is ready only once every row is committed. */
export async function parseModelCopy(
  services: AppServices,
  modelId: string,
  signal: AbortSignal,
): Promise<void> {
  const { cache } = services.databases;
  const copy = await getModelCopy(services, modelId);
  assertModelSize(copy.sizeBytes);
  if (copy.sizeBytes > LARGE_MODEL_BYTES) {
    const name = findEntry(modelId)?.name ?? '';
    if (!(await confirmLargeModel(name, copy.sizeBytes, signal))) throw new JobCancelledError();
  }

  const onProgress = (fraction: number): void =>
    setImportProgress(modelId, { phase: 'parsing', fraction });
  onProgress(0);
  await updateEntry(services, modelId, { parseStatus: 'parsing', sizeBytes: copy.sizeBytes });
  await deleteModelCache(services, modelId);
  const input = {
    file: copy,
    convertedPath: getConvertedStepPath(modelId),
    indexPath: getRecordIndexPath(modelId),
  };
  const onIndexProgress = (fraction: number): void => {
    if (signal.aborted) throw new JobCancelledError();
    onProgress(ROWS_FRACTION + fraction * (1 - ROWS_FRACTION));
  };
  const { schema, entityCount } = await storeModel(
    cache,
    modelId,
    (onRows) =>
      services.engine.runJob('openModel', input, {
        signal,
        needsFreshWorker: true,
        onProgress: (fraction) => onProgress(fraction * ROWS_FRACTION),
        onRows,
      }),
    onIndexProgress,
  );
  saveCacheStamp(modelId, copy);
  await updateEntry(services, modelId, { parseStatus: 'ready', schema, entityCount });
  notifyCacheReset(modelId);
}
