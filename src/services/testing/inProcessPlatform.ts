import { createJobRunner, type JobTable } from '../../engine/worker/jobRunner';
import type { EnginePlatform, WorkerConnection, WorkerListener } from '../engine/enginePlatform';
import type { MemoryFileStorage } from './memoryFileStorage';

/** Runs the worker's side of the protocol in the test's own thread. */
export class InProcessPlatform implements EnginePlatform<Uint8Array> {
  readonly workers: { listener: WorkerListener<Uint8Array>; isTerminated: boolean }[] = [];

  constructor(
    private readonly jobTable: JobTable,
    private readonly files: MemoryFileStorage,
  ) {}

  startWorker(listener: WorkerListener<Uint8Array>): WorkerConnection<Uint8Array> {
    const worker = { listener, isTerminated: false };
    this.workers.push(worker);
    const handleMessage = createJobRunner(this.jobTable, (message) =>
      setImmediate(() => listener.onMessage(message)),
    );
    return {
      sendMessage: (message) => setImmediate(() => worker.isTerminated || handleMessage(message)),
      terminate: () => (worker.isTerminated = true),
    };
  }

  crashWorker(error: Error) {
    this.workers.at(-1)?.listener.onCrash(error);
  }

  readRange(path: string, offset: number, length: number) {
    return this.files.readRange(path, offset, length);
  }

  writeRange(path: string, offset: number, bytes: Uint8Array) {
    return this.files.writeRange(path, offset, bytes);
  }

  hasFreeSpace(sizeBytes: number) {
    return this.files.hasFreeSpace(sizeBytes);
  }
}
