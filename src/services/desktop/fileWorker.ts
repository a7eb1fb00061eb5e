import fileWorkerBundle from '../../../generated/fileWorker.json';
import { createScriptUrl } from '../engine/browserWorker';
import type { FileOperations, FileReply } from './fileOperations';

/** Bounds the worker's memory, and the time for which a copy delays other operations. */
const BLOB_SLICE_BYTES = 8 * 1024 * 1024;

const worker = new Worker(createScriptUrl(fileWorkerBundle.script), { name: 'files' });

function createRemoteOperation<Name extends keyof FileOperations>(
  name: Name,
): FileOperations[Name] {
  const sendRequest = (...parameters: unknown[]): Promise<unknown> =>
    new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data: reply }: MessageEvent<FileReply>) => {
        port1.close();
        if ('error' in reply) reject(reply.error);
        else resolve(reply.result);
      };
      const byteArrays = parameters.filter((parameter) => parameter instanceof Uint8Array);
      worker.postMessage({ name, parameters }, [port2, ...byteArrays.map((bytes) => bytes.buffer)]);
    });
  return sendRequest as FileOperations[Name];
}

/** Runs `fileOperations` in the file worker, which takes ownership of the bytes passed to it. */
export const fileWorker: FileOperations = {
  readRange: createRemoteOperation('readRange'),
  writeRange: createRemoteOperation('writeRange'),
  writeBlobRange: createRemoteOperation('writeBlobRange'),
  findFile: createRemoteOperation('findFile'),
  moveFile: createRemoteOperation('moveFile'),
  removePath: createRemoteOperation('removePath'),
  hasFreeSpace: createRemoteOperation('hasFreeSpace'),
};

export async function getFile(path: string): Promise<File> {
  const file = await fileWorker.findFile(path);
  if (!file) throw new Error(`No file exists at ${path}.`);
  return file;
}

/** The worker reads `blob` itself, so none of its bytes pass through the main thread. */
export async function writeBlob(path: string, blob: Blob): Promise<void> {
  let offset = 0;
  do {
    await fileWorker.writeBlobRange(path, offset, blob.slice(offset, offset + BLOB_SLICE_BYTES));
    offset += BLOB_SLICE_BYTES;
  } while (offset < blob.size);
}
