import { listAttachmentPaths } from '../../database/notes/notesDao';
import type { AppServices } from '../../services/appServices';
import { SNAPSHOTS_DIRECTORY } from '../../services/storagePaths';
import { classifyWriteError } from '../../services/storageErrors';
import { TaskQueue } from '../../services/taskQueue';

const writeQueue = new TaskQueue();

/** Writes run one at a time, since each reads a note, changes it and saves it whole. */
export function enqueueNoteWrite<Result>(
  { files }: AppServices,
  write: () => Promise<Result>,
): Promise<Result> {
  return writeQueue.enqueue(write).catch(async (error: unknown) => {
    throw await classifyWriteError(files, error);
  });
}

/** Removes the files of deleted notes, of failed imports and of replaced topics. */
export async function removeUnreferencedAttachments(
  { files, databases }: AppServices,
  modelId: string,
): Promise<void> {
  const directory = `${SNAPSHOTS_DIRECTORY}/${modelId}`;
  const referencedPaths = new Set(await listAttachmentPaths(databases.user, modelId));
  for (const fileName of await files.listDirectory(directory)) {
    const path = `${directory}/${fileName}`;
    if (!referencedPaths.has(path)) await files.removePath(path);
  }
}
