/**
 * The operations of the file worker. Only a worker can write an OPFS file in place: on the main
 * thread, each append would copy the whole file.
 */
import { getTemporaryPath } from '../storagePaths';
import { allowMissing, getDirectoryHandle, getFileHandle, splitPath } from './opfsHandles';

const SPACE_PROBE_PATH = getTemporaryPath('space-probe');

// Opening a handle costs more than reading a megabyte, so handles stay open between ranges.
const openHandlesByPath = new Map<string, FileSystemSyncAccessHandle>();

async function openHandle(path: string, create: boolean): Promise<FileSystemSyncAccessHandle> {
  const handle =
    openHandlesByPath.get(path) ??
    (await (await getFileHandle(path, { create })).createSyncAccessHandle());
  openHandlesByPath.set(path, handle);
  return handle;
}

/** An open handle locks its file, and every directory above it, against other operations. */
function closeHandles(): void {
  openHandlesByPath.forEach((handle) => handle.close());
  openHandlesByPath.clear();
}

export const fileOperations = {
  async readRange(path: string, offset: number, length: number): Promise<Uint8Array> {
    const handle = await openHandle(path, false);
    const bytes = new Uint8Array(length);
    return bytes.subarray(0, handle.read(bytes, { at: offset }));
  },

  /** Offset 0 creates or truncates the file. */
  async writeRange(path: string, offset: number, bytes: Uint8Array): Promise<void> {
    const handle = await openHandle(path, true);
    if (offset === 0) handle.truncate(0);
    if (handle.write(bytes, { at: offset }) !== bytes.length) {
      throw new DOMException(`Incomplete write to ${path}.`, 'QuotaExceededError');
    }
  },

  async writeBlobRange(path: string, offset: number, blob: Blob): Promise<void> {
    await fileOperations.writeRange(path, offset, new Uint8Array(await blob.arrayBuffer()));
  },

  async findFile(path: string): Promise<File | null> {
    closeHandles();
    return (await allowMissing(getFileHandle(path)))?.getFile() ?? null;
  },

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    closeHandles();
    const { directoryPath, name } = splitPath(targetPath);
    const directory = await getDirectoryHandle(directoryPath, { create: true });
    await (await getFileHandle(sourcePath)).move(directory, name);
  },

  async removePath(path: string): Promise<void> {
    closeHandles();
    const { directoryPath, name } = splitPath(path);
    const directory = await allowMissing(getDirectoryHandle(directoryPath));
    if (directory) await allowMissing(directory.removeEntry(name, { recursive: true }));
  },

  /** Reserves the space briefly, since `navigator.storage.estimate` reports a nominal quota. */
  async hasFreeSpace(sizeBytes: number): Promise<boolean> {
    try {
      const handle = await openHandle(SPACE_PROBE_PATH, true);
      handle.truncate(sizeBytes);
      // In a private window, Chromium leaves the size unchanged instead of throwing.
      return handle.getSize() === sizeBytes;
    } catch (error) {
      if (error instanceof DOMException && error.name === 'QuotaExceededError') return false;
      throw error;
    } finally {
      await fileOperations.removePath(SPACE_PROBE_PATH);
    }
  },
};

export type FileOperations = typeof fileOperations;

export interface FileRequest {
  name: keyof FileOperations;
  parameters: unknown[];
}

export type FileReply = { result: unknown } | { error: unknown };
