import { getTransferables, type WorkerMessage } from '../../engine/worker/protocol';
import type { WorkerConnection, WorkerListener } from './enginePlatform';

/** A worker started from a blob URL inherits the page's content security policy. */
export function createScriptUrl(script: string): string {
  return URL.createObjectURL(new Blob([script], { type: 'text/javascript' }));
}

/** Starts the engine as a Web Worker: in the desktop app, and in the phone's host page. */
export function startBrowserWorker(
  scriptUrl: string,
  listener: WorkerListener<Uint8Array>,
): WorkerConnection<Uint8Array> {
  const worker = new Worker(scriptUrl, { name: 'engine' });
  worker.addEventListener('message', (event: MessageEvent<WorkerMessage<Uint8Array>>) =>
    listener.onMessage(event.data),
  );
  worker.addEventListener('error', (event) =>
    listener.onCrash(new Error(`The engine worker failed: ${event.message}`)),
  );
  return {
    sendMessage: (message) => worker.postMessage(message, getTransferables(message)),
    terminate: () => worker.terminate(),
  };
}
