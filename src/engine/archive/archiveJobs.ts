import type { JobContext, StoredFile } from '../worker/jobContext';
import { extractZipEntry } from './extractZipEntry';
import { readZipDirectory, type ZipEntry } from './zipDirectory';

interface ExtractInput {
  archive: StoredFile;
  entry: ZipEntry;
  targetPath: string;
}

export const archiveJobs = {
  readZipDirectory,
  extractZipEntry: ({ archive, entry, targetPath }: ExtractInput, context: JobContext) =>
    extractZipEntry(archive, entry, targetPath, context),
};
