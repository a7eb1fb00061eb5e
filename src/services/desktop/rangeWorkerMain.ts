/**
 * Reads and writes ranges of OPFS files. Only a worker can write in place: on the main thread,
 * each append would copy the whole file.
 */
import { TaskQueue } from '../taskQueue';
import { getFileHandle } from './opfsHandles';

export type RangeRequest =
  | { type: 'read'; path: string; offset: number; length: number }
  | { type: 'write'; path: string; offset: number; bytes: Uint8Array };

export type RangeReply = { bytes: Uint8Array } | { error: unknown };

async function executeRequest(request: RangeRequest): Promise<Uint8Array<ArrayBuffer>> {
  const fileHandle = await getFileHandle(request.path, { create: request.type === 'write' });
  const accessHandle = await fileHandle.createSyncAccessHandle();
  try {
    if (request.type === 'read') {
      const bytes = new Uint8Array(request.length);
      return bytes.subarray(0, accessHandle.read(bytes, { at: request.offset }));
    }
    if (request.offset === 0) accessHandle.truncate(0);
    if (accessHandle.write(request.bytes, { at: request.offset }) !== request.bytes.length) {
      throw new DOMException(`Incomplete write to ${request.path}.`, 'QuotaExceededError');
    }
    return new Uint8Array();
  } finally {
    accessHandle.close();
  }
}

// An access handle locks its file, so requests cannot overlap.
const requests = new TaskQueue();

self.addEventListener('message', ({ data, ports: [port] }: MessageEvent<RangeRequest>) => {
  requests
    .enqueue(() => executeRequest(data))
    .then((bytes) => port.postMessage({ bytes }, [bytes.buffer]))
    .catch((error: unknown) => port.postMessage({ error }));
});
