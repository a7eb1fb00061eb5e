import { listContents, unzip } from 'react-native-zip-archive';
import { createDamagedArchiveError, type ArchiveEntry } from '../../engine/archive/archiveEntries';
import type { ArchiveExtractor, ExtractOptions } from '../fileStorage';
import { classifyWriteError, StorageFullError } from '../storageErrors';
import { TaskQueue } from '../taskQueue';
import { phoneFileStorage as files } from './phoneFileStorage';
import { toAbsolutePath } from './phonePaths';

const SIZE_CHECK_INTERVAL_MS = 200;

// The library has one cancel flag for all of its operations, so they must not overlap.
const operations = new TaskQueue();

async function rejectAsArchiveError(error: unknown): Promise<never> {
  const classifiedError = await classifyWriteError(files, error);
  throw classifiedError instanceof StorageFullError
    ? classifiedError
    : createDamagedArchiveError(error);
}

/** The library has no size limit, so this measures the output and cancels past the declared size. */
async function unzipWithinDeclaredSize(
  archivePath: string,
  entry: ArchiveEntry,
  directory: string,
  { signal, onProgress }: ExtractOptions,
): Promise<void> {
  const controller = new AbortController();
  async function checkOutputSize(): Promise<void> {
    const sizeBytes = await files.measureDirectory(directory);
    if (signal.aborted || sizeBytes > entry.sizeBytes) controller.abort();
    else if (sizeBytes > 0) onProgress(sizeBytes / entry.sizeBytes);
  }
  const timer = setInterval(() => checkOutputSize().catch(console.error), SIZE_CHECK_INTERVAL_MS);
  try {
    const options = { entries: [entry.name], signal: controller.signal };
    await unzip(toAbsolutePath(archivePath), toAbsolutePath(directory), options);
  } finally {
    clearInterval(timer);
  }
}

export const phoneArchiveExtractor: ArchiveExtractor = {
  async listEntries(archive, signal) {
    const entries = await operations.enqueue(
      () => listContents(toAbsolutePath(archive.path)).catch(rejectAsArchiveError),
      signal,
    );
    return entries
      .filter((entry) => !entry.isDirectory)
      .map(({ path, size, isEncrypted }) => ({ name: path, sizeBytes: size, isEncrypted }));
  },

  async extractEntry(archive, entry, targetPath, options) {
    // The name becomes part of a path, which must stay inside `directory`.
    if (entry.name.split(/[\\/]/).includes('..')) throw createDamagedArchiveError();
    const directory = `${targetPath}.contents`;
    await operations.enqueue(
      () =>
        unzipWithinDeclaredSize(archive.path, entry, directory, options).catch(
          rejectAsArchiveError,
        ),
      options.signal,
    );
    const extractedPath = `${directory}/${entry.name}`;
    const info = await files.getInfo(extractedPath);
    if (info?.sizeBytes !== entry.sizeBytes) throw createDamagedArchiveError();
    await files.moveFile(extractedPath, targetPath);
    await files.removePath(directory);
  },
};
