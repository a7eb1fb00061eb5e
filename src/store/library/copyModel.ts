import { STORAGE_TEXT } from '../../constants/text/storageText';
import type { ModelFile } from '../../database/library/modelFile';
import { assertModelSize } from '../../engine/archive/modelSize';
import { createUnreadableModelError } from '../../engine/step/unreadableModel';
import type { AppServices } from '../../services/appServices';
import { classifyWriteError, StorageFullError } from '../../services/storageErrors';
import { getModelCopyPath, getModelDirectory } from '../../services/storagePaths';
import { setImportProgress } from '../progressStore';
import { updateEntry } from './libraryEntries';

export type WriteCopy = (path: string) => Promise<unknown>;

/** Makes the app's copy. The entry gets its `localPath` only when the copy is complete. */
export async function copyModel(
  services: AppServices,
  model: ModelFile,
  writeCopy: WriteCopy,
): Promise<void> {
  const { files } = services;
  const localPath = getModelCopyPath(model.id, model.name);
  setImportProgress(model.id, { phase: 'copying', fraction: 0 });
  assertModelSize(model.sizeBytes);
  try {
    await writeCopy(localPath);
  } catch (error) {
    await files.removePath(getModelDirectory(model.id));
    const isFull =
      (await classifyWriteError(files, error, model.sizeBytes)) instanceof StorageFullError;
    const detail = isFull ? STORAGE_TEXT.copyStorageFull : STORAGE_TEXT.copyFailed;
    throw Object.assign(createUnreadableModelError(detail), { cause: error });
  }
  const sizeBytes = (await files.getInfo(localPath))?.sizeBytes ?? 0;
  await updateEntry(services, model.id, { localPath, sizeBytes });
}
