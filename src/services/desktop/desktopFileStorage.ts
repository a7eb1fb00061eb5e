import { decodeBase64, encodeBase64 } from '../base64';
import type { FileStorage } from '../fileStorage';
import { fileWorker, getFile } from './fileWorker';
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

/** About three times as fast as `response.blob()` with `createWritable`, which copy twice. */
async function writeStream(path: string, stream: ReadableStream<Uint8Array>): Promise<void> {
  await fileWorker.writeRange(path, 0, new Uint8Array());
  const reader = stream.getReader();
  let offset = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const { length } = chunk.value;
    await fileWorker.writeRange(path, offset, chunk.value);
    offset += length;
  }
}

export const desktopFileStorage: FileStorage = {
  readRange: fileWorker.readRange,
  moveFile: fileWorker.moveFile,
  removePath: fileWorker.removePath,
  hasFreeSpace: fileWorker.hasFreeSpace,
  measureDirectory,

  async copyIn(source, path) {
    // `uri` is a blob URL, or the URL of an asset that the service worker holds.
    const response = await fetch(source.uri);
    if (!response.ok || !response.body)
      throw new Error(`Reading ${source.uri} gave status ${response.status}.`);
    await writeStream(path, response.body);
  },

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
