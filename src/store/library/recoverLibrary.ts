import { STORAGE_TEXT } from '../../constants/text/storageText';
import { listCachedModelIds } from '../../database/cacheDatabase';
import { deleteUnfinishedIdsRuns } from '../../database/ids/idsRunDao';
import type { ModelFile } from '../../database/library/modelFile';
import { deleteShapes, getGeometryCache } from '../../database/viewer/shapeDao';
import { UNREADABLE_MODEL_MESSAGE } from '../../engine/step/unreadableModel';
import type { AppServices } from '../../services/appServices';
import type { FileStorage } from '../../services/fileStorage';
import {
  getMeshPath,
  getModelDirectory,
  MODEL_CACHES_DIRECTORY,
  MODELS_DIRECTORY,
  SNAPSHOTS_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from '../../services/storagePaths';
import { findEntry, loadEntries, updateEntry } from './libraryEntries';
import { deleteModelCache } from './modelCache';

async function removeChildrenUnless(
  files: FileStorage,
  directory: string,
  shouldKeep: (name: string) => boolean,
): Promise<void> {
  for (const name of await files.listDirectory(directory)) {
    if (!shouldKeep(name)) await files.removePath(`${directory}/${name}`);
  }
}

async function deleteUnfinishedMeshes(services: AppServices, modelId: string): Promise<void> {
  if (await getGeometryCache(services.databases.cache, modelId)) return;
  await services.files.removePath(getMeshPath(modelId));
  await deleteShapes(services.databases.cache, modelId);
}

async function recoverUnreadyEntry(services: AppServices, model: ModelFile): Promise<void> {
  const directory = getModelDirectory(model.id);
  // iOS lists names in decomposed Unicode, whichever form created them.
  const isCopy = (name: string): boolean =>
    `${directory}/${name}`.normalize() === model.localPath?.normalize();
  await removeChildrenUnless(services.files, directory, isCopy);

  if (model.parseStatus === 'failed') return;
  if (model.localPath === null) {
    await updateEntry(services, model.id, {
      parseStatus: 'failed',
      parseError: UNREADABLE_MODEL_MESSAGE,
      parseErrorDetail: STORAGE_TEXT.copyInterrupted,
    });
  } else if (model.parseStatus !== 'pending') {
    await updateEntry(services, model.id, { parseStatus: 'pending' });
  }
}

/**
 * Loads the Library at launch, and undoes the work that was unfinished when the app last stopped.
 * It resumes nothing, so a model that ends the app cannot end it again on the next launch.
 */
export async function recoverLibrary(services: AppServices): Promise<void> {
  const { files } = services;
  await files.removePath(TEMPORARY_DIRECTORY);
  await deleteUnfinishedIdsRuns(services.databases.user);
  const cachedModelIds = await listCachedModelIds(services.databases.cache);
  const models = await loadEntries(services);
  await Promise.all(
    models.map((model) =>
      model.parseStatus === 'ready' && cachedModelIds.has(model.id)
        ? deleteUnfinishedMeshes(services, model.id)
        : recoverUnreadyEntry(services, model),
    ),
  );

  const isInLibrary = (modelId: string): boolean => findEntry(modelId) !== undefined;
  const isReady = (modelId: string): boolean => findEntry(modelId)?.parseStatus === 'ready';
  await removeChildrenUnless(files, MODELS_DIRECTORY, isInLibrary);
  await removeChildrenUnless(files, SNAPSHOTS_DIRECTORY, isInLibrary);
  await removeChildrenUnless(files, MODEL_CACHES_DIRECTORY, isReady);
  for (const modelId of cachedModelIds) {
    if (!isReady(modelId)) await deleteModelCache(services, modelId);
  }
}
