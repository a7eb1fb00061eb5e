import { measureDatabase } from '../../database/cacheDatabase';
import type { AppServices } from '../../services/appServices';
import { CACHE_DIRECTORY, EXPORTS_DIRECTORY, MODELS_DIRECTORY } from '../../services/storagePaths';
import { useLibraryStore } from '../libraryStore';
import { findRunningImport } from './importPipeline';
import { findEntry, updateEntry } from './libraryEntries';
import { deleteModelCache } from './modelCache';
import { abortModelTasks } from './modelTasks';

export interface StorageUsage {
  modelBytes: number;
  cacheBytes: number;
}

/** Deletes all that can be rebuilt. Ready models become pending, and parse when next opened. */
export async function clearCache(services: AppServices): Promise<void> {
  await services.files.removePath(EXPORTS_DIRECTORY);
  const clearedIds: string[] = [];
  for (const { id } of useLibraryStore.getState().models) {
    if (findEntry(id)?.parseStatus !== 'ready') continue;
    await abortModelTasks(id);
    await updateEntry(services, id, { parseStatus: 'pending' });
    clearedIds.push(id);
  }
  // Once no model is ready, whole tables are emptied, which is several times faster.
  for (const id of clearedIds) {
    // A model that has been opened since then replaces its own cache.
    const isReopened =
      findRunningImport(id) !== undefined || findEntry(id)?.parseStatus === 'ready';
    if (!isReopened) await deleteModelCache(services, id);
  }
}

export async function measureStorage({ files, databases }: AppServices): Promise<StorageUsage> {
  const [modelBytes, cacheFileBytes, cacheRowBytes] = await Promise.all([
    files.measureDirectory(MODELS_DIRECTORY),
    files.measureDirectory(CACHE_DIRECTORY),
    measureDatabase(databases.cache),
  ]);
  return { modelBytes, cacheBytes: cacheFileBytes + cacheRowBytes };
}
