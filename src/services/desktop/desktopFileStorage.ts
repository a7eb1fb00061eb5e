import { decodeBase64, encodeBase64 } from '../../engine/base64';
import type { FileStorage } from '../fileStorage';
import { fileWorker, getFile, writeBlob } from './fileWorker';
import { allowMissing, getDirectoryHandle } from './opfsHandles';

async function listHandles(path: string): Promise<FileSystemHandle[]> {
  const directory = await allowMissing(getDirectoryHandle(path));
  return directory ? Array.fromAsync(directory.values()) : [];
}

async function measureDirectory(path: string): Promise<number> {
  let sizeBytes = 0;
  for (const { kind, name } of await listHandles(path)) {
    const childPath = `${path}/${name}`;
    if (kind === 'directory') sizeBytes += await measureDirectory(childPath);
    else sizeBytes += (await fileWorker.findFile(childPath))?.size ?? 0;
  }
  return sizeBytes;
}

/** Reads one of the app's own assets, which the service worker holds. */
async function fetchAsset(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Reading ${url} gave status ${response.status}.`);
  return response.blob();
}

export const desktopFileStorage: FileStorage = {
  readRange: fileWorker.readRange,
  moveFile: fileWorker.moveFile,
  removePath: fileWorker.removePath,
  hasFreeSpace: fileWorker.hasFreeSpace,
  measureDirectory,

  copyIn: async ({ blob, uri }, path) => writeBlob(path, blob ?? (await fetchAsset(uri))),

  async readBase64(path) {
    return encodeBase64(new Uint8Array(await (await getFile(path)).arrayBuffer()));
  },

  writeBase64: (path, base64) => fileWorker.writeRange(path, 0, decodeBase64(base64)),

  async getInfo(path) {
    const file = await fileWorker.findFile(path);
    return file && { sizeBytes: file.size, modifiedAt: file.lastModified };
  },

  async listDirectory(path) {
    return (await listHandles(path)).map((handle) => handle.name);
  },
};
