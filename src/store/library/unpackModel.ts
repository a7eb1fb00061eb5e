import {
  getEntryFileName,
  hasZipSignature,
  selectModelEntries,
  ZIP_SIGNATURE_LENGTH,
  type ArchiveEntry,
} from '../../engine/archive/archiveEntries';
import type { AppServices } from '../../services/appServices';
import { assertFreeSpace } from '../../services/storageErrors';
import { getModelCopyPath, getTemporaryPath } from '../../services/storagePaths';
import { setImportProgress } from '../progressStore';
import { addEntry, updateEntry } from './libraryEntries';
import { getModelCopy } from './modelInputFiles';

/** Moves an extracted file into place as the app's copy of `modelId`, and returns its path. */
async function adoptExtractedFile(
  services: AppServices,
  modelId: string,
  entry: ArchiveEntry,
  extractedPath: string,
): Promise<string> {
  const localPath = getModelCopyPath(modelId, getEntryFileName(entry));
  await services.files.moveFile(extractedPath, localPath);
  await updateEntry(services, modelId, { localPath, sizeBytes: entry.sizeBytes });
  return localPath;
}

/**
 * If the app's copy is a zip, replaces it with its first model, and adds a Library entry for each
 * further one. Returns the ids of the added entries.
 */
export async function unpackModel(
  services: AppServices,
  modelId: string,
  signal: AbortSignal,
): Promise<string[]> {
  const { files, archives } = services;
  const archive = await getModelCopy(services, modelId);
  if (!hasZipSignature(await files.readRange(archive.path, 0, ZIP_SIGNATURE_LENGTH))) {
    return [];
  }

  setImportProgress(modelId, { phase: 'unpacking', fraction: 0 });
  const entries = selectModelEntries(await archives.listEntries(archive, signal));
  await assertFreeSpace(
    files,
    entries.reduce((sum, entry) => sum + entry.sizeBytes, 0),
  );
  const directory = getTemporaryPath(`unpacked-${modelId}`);
  try {
    for (const [index, entry] of entries.entries()) {
      const onProgress = (fraction: number): void =>
        setImportProgress(modelId, {
          phase: 'unpacking',
          fraction: (index + fraction) / entries.length,
        });
      await archives.extractEntry(archive, entry, `${directory}/${index}`, { signal, onProgress });
    }

    const addedModelIds: string[] = [];
    for (let index = 1; index < entries.length; index++) {
      const entry = entries[index];
      const file = { name: getEntryFileName(entry), sizeBytes: entry.sizeBytes };
      const { id } = await addEntry(services, { ...file, source: 'opened' });
      await adoptExtractedFile(services, id, entry, `${directory}/${index}`);
      addedModelIds.push(id);
    }
    // The zip is replaced last, so an interruption loses none of its models.
    const localPath = await adoptExtractedFile(services, modelId, entries[0], `${directory}/0`);
    if (localPath !== archive.path) await files.removePath(archive.path);
    if (entries.length > 1)
      await updateEntry(services, modelId, { name: getEntryFileName(entries[0]) });
    return addedModelIds;
  } finally {
    await files.removePath(directory);
  }
}
