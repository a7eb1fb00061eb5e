import { TaskQueue } from '../taskQueue';
import { fileOperations, type FileRequest } from './fileOperations';

// One at a time, so that no operation closes a handle that another is using.
const requests = new TaskQueue();

self.addEventListener('message', ({ data, ports: [port] }: MessageEvent<FileRequest>) => {
  requests
    .enqueue<unknown>(() => Reflect.apply(fileOperations[data.name], null, data.parameters))
    .then((result) =>
      port.postMessage({ result }, result instanceof Uint8Array ? [result.buffer] : []),
    )
    .catch((error: unknown) => port.postMessage({ error }));
});
