import type { JobContext, StoredFile } from '../worker/jobContext';
import { hasZipSignature, selectModelEntries, ZIP_SIGNATURE_LENGTH } from './archiveEntries';
import { extractZipEntry } from './extractZipEntry';
import { readZipDirectory } from './zipDirectory';

/** Extracts the first model of a zip to `targetPath`. Any other file is returned as it is. */
export async function unpackFirstModel(
  file: StoredFile,
  targetPath: string,
  context: JobContext,
): Promise<StoredFile> {
  if (!hasZipSignature(await context.readRange(file.path, 0, ZIP_SIGNATURE_LENGTH))) return file;
  const [entry] = selectModelEntries(await readZipDirectory(file, context));
  return extractZipEntry(file, entry, targetPath, context);
}
