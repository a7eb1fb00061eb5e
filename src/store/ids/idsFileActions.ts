import { IDS_TEXT } from '../../constants/text/idsText';
import { deleteIdsFile, saveIdsFile, type IdsFile } from '../../database/ids/idsFileDao';
import { assertIdsSize } from '../../engine/ids/document/idsErrors';
import { UserFacingError } from '../../engine/userFacingError';
import type { StoredFile } from '../../engine/worker/jobContext';
import type { AppServices } from '../../services/appServices';
import type { ExternalFile } from '../../services/fileExchange';
import type { FileStorage } from '../../services/fileStorage';
import { classifyWriteError } from '../../services/storageErrors';
import { getIdsFilePath, getTemporaryPath } from '../../services/storagePaths';

let importCount = 0;

export async function getIdsCopy(files: FileStorage, path: string): Promise<StoredFile> {
  const info = await files.getInfo(path);
  if (!info) throw new UserFacingError(IDS_TEXT.copyMissing, IDS_TEXT.copyMissingAdvice);
  return { path, sizeBytes: info.sizeBytes };
}

/** Validates and keeps an IDS file. A file that is refused leaves nothing behind. */
export async function importIdsFile(
  { files, engine, databases }: AppServices,
  source: ExternalFile,
): Promise<IdsFile> {
  assertIdsSize(source.sizeBytes ?? 0);
  const temporaryPath = getTemporaryPath(`import-${importCount++}.ids`);
  try {
    await files.copyIn(source, temporaryPath);
    const idsFile = await getIdsCopy(files, temporaryPath);
    const { contentKey, title, ...summary } = await engine.runJob(
      'readIdsSummary',
      { idsFile },
      { isInteractive: true },
    );
    const localPath = getIdsFilePath(`${contentKey}.ids`);
    await files.moveFile(temporaryPath, localPath);
    const fileName = source.name;
    return await saveIdsFile(databases.user, {
      ...summary,
      localPath,
      fileName,
      title: title ?? fileName,
    });
  } catch (error) {
    const classifiedError = await classifyWriteError(files, error);
    await files.removePath(temporaryPath);
    throw classifiedError;
  }
}

/** The file's runs stay. */
export async function removeIdsFile(
  { files, databases }: AppServices,
  idsFile: IdsFile,
): Promise<void> {
  await files.removePath(idsFile.localPath);
  await deleteIdsFile(databases.user, idsFile.id);
}
