import { deleteAllCachedRows, deleteCachedRows } from '../../database/cacheDatabase';
import type { ModelFile } from '../../database/library/modelFile';
import type { AppServices } from '../../services/appServices';
import type { FileInfo } from '../../services/fileStorage';
import { getModelCacheDirectory } from '../../services/storagePaths';
import { keyValueStorage } from '../keyValueStorage';
import { useLibraryStore } from '../libraryStore';
import { notifyCacheReset } from './cacheEvents';

function getStampKey(modelId: string): string {
  return `cacheStamp.${modelId}`;
}

function formatStamp({ sizeBytes, modifiedAt }: FileInfo): string {
  return `${sizeBytes}:${modifiedAt}`;
}

/** Records which state of the app's copy the cache was built from. */
export function saveCacheStamp(modelId: string, copyInfo: FileInfo): void {
  keyValueStorage.set(getStampKey(modelId), formatStamp(copyInfo));
}

export async function hasCurrentCache({ files }: AppServices, model: ModelFile): Promise<boolean> {
  if (model.parseStatus !== 'ready' || model.localPath === null) return false;
  const copyInfo = await files.getInfo(model.localPath);
  return (
    copyInfo !== null && formatStamp(copyInfo) === keyValueStorage.getString(getStampKey(model.id))
  );
}

function isOtherModelCached(modelId: string): boolean {
  return useLibraryStore
    .getState()
    .models.some(
      ({ id, parseStatus }) =>
        id !== modelId && (parseStatus === 'parsing' || parseStatus === 'ready'),
    );
}

export async function deleteModelCache(services: AppServices, modelId: string): Promise<void> {
  keyValueStorage.remove(getStampKey(modelId));
  // Files go first: deleting rows needs space for a journal, which a full disk lacks.
  await services.files.removePath(getModelCacheDirectory(modelId));
  const { cache } = services.databases;
  await (isOtherModelCached(modelId)
    ? deleteCachedRows(cache, modelId)
    : deleteAllCachedRows(cache));
  notifyCacheReset(modelId);
}
