import rangeWorkerBundle from '../../../generated/rangeWorker.json';
import { createScriptUrl } from '../engine/browserWorker';
import type { RangeReply, RangeRequest } from './rangeWorkerMain';

const worker = new Worker(createScriptUrl(rangeWorkerBundle.script), { name: 'file ranges' });

function sendRequest(request: RangeRequest, transferables: Transferable[]): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data: reply }: MessageEvent<RangeReply>) => {
      port1.close();
      if ('error' in reply) reject(reply.error);
      else resolve(reply.bytes);
    };
    worker.postMessage(request, [port2, ...transferables]);
  });
}

export function readRange(path: string, offset: number, length: number): Promise<Uint8Array> {
  return sendRequest({ type: 'read', path, offset, length }, []);
}

/** Takes ownership of `bytes`. Offset 0 creates or truncates the file. */
export async function writeRange(path: string, offset: number, bytes: Uint8Array): Promise<void> {
  await sendRequest({ type: 'write', path, offset, bytes }, [bytes.buffer as ArrayBuffer]);
}
