import { STORAGE_TEXT } from '../../constants/text/storageText';
import type { ModelInputFiles } from '../../database/library/modelFile';
import { createUnreadableModelError } from '../../engine/step/unreadableModel';
import type { StoredFile } from '../../engine/worker/jobContext';
import type { AppServices } from '../../services/appServices';
import type { FileInfo, FileStorage } from '../../services/fileStorage';
import { getConvertedStepPath, getRecordIndexPath } from '../../services/storagePaths';
import { findEntry } from './libraryEntries';

type ExistingFile = StoredFile & FileInfo;

async function findFile(files: FileStorage, path: string): Promise<ExistingFile | null> {
  const info = await files.getInfo(path);
  return info && { path, ...info };
}

export async function getModelCopy({ files }: AppServices, modelId: string): Promise<ExistingFile> {
  const path = findEntry(modelId)?.localPath;
  const copy = path ? await findFile(files, path) : null;
  if (!copy) throw createUnreadableModelError(STORAGE_TEXT.copyMissing);
  return copy;
}

export async function getModelInputFiles(
  services: AppServices,
  modelId: string,
): Promise<ModelInputFiles> {
  const [convertedFile, indexFile] = await Promise.all([
    findFile(services.files, getConvertedStepPath(modelId)),
    findFile(services.files, getRecordIndexPath(modelId)),
  ]);
  if (!indexFile) throw new Error(`Model ${modelId} has no record index, so it is not ready.`);
  return { stepFile: convertedFile ?? (await getModelCopy(services, modelId)), indexFile };
}
