import type { AppServices } from '../../services/appServices';
import type { ExternalFile } from '../../services/fileExchange';
import { getModelDirectory, SNAPSHOTS_DIRECTORY } from '../../services/storagePaths';
import type { WriteCopy } from './copyModel';
import { findRunningImport, runImport } from './importPipeline';
import { addEntry, deleteEntry, findEntry, updateEntry } from './libraryEntries';
import { deleteModelCache, hasCurrentCache } from './modelCache';
import { abortModelTasks } from './modelTasks';
import type { ModelFile } from '../../database/library/modelFile';

/**
 * Adds each file to the Library and parses it. Resolves to the model to show, or to null when
 * there are several or none is ready. A failure is recorded on the entry, and does not reject.
 */
export async function importModels(
  services: AppServices,
  files: ExternalFile[],
): Promise<string | null> {
  const models: ModelFile[] = [];
  for (const { name, sizeBytes } of files) {
    models.push(await addEntry(services, { name, sizeBytes: sizeBytes ?? 0, source: 'opened' }));
  }
  const [isFirstReady] = await Promise.all(
    files.map((file, index) =>
      runImport(services, models[index], (path) => services.files.copyIn(file, path)),
    ),
  );
  return isFirstReady && models.length === 1 ? models[0].id : null;
}

/** Adds a scanned or sketched room, whose IFC file `writeFile` writes. */
export async function addGeneratedModel(
  services: AppServices,
  name: string,
  writeFile: WriteCopy,
): Promise<string | null> {
  const model = await addEntry(services, { name, sizeBytes: 0, source: 'scanned' });
  return (await runImport(services, model, writeFile)) ? model.id : null;
}

/** Parses the model unless its cache is current. Resolves to whether it is ready. */
export async function openModel(services: AppServices, modelId: string): Promise<boolean> {
  const model = findEntry(modelId);
  // Without a copy, the entry is still being copied or keeps the cause of its failed copy.
  if (!model?.localPath) return false;
  if (!(await hasCurrentCache(services, model))) {
    await (findRunningImport(modelId) ?? runImport(services, model));
  }
  if (findEntry(modelId)?.parseStatus !== 'ready') return false;
  await updateEntry(services, modelId, { openedAt: new Date().toISOString() });
  return true;
}

/** Returns the model to `pending`. */
export function cancelImport(modelId: string): Promise<void> {
  return abortModelTasks(modelId);
}

/** The entry goes first. If the app is killed after that, the next launch deletes the rest. */
export async function removeModel(services: AppServices, modelId: string): Promise<void> {
  await deleteEntry(services, modelId);
  await abortModelTasks(modelId);
  await services.files.removePath(getModelDirectory(modelId));
  await services.files.removePath(`${SNAPSHOTS_DIRECTORY}/${modelId}`);
  await deleteModelCache(services, modelId);
}
