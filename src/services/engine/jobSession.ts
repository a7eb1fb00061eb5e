import { UserFacingError } from '../../engine/userFacingError';
import type {
  HostReply,
  SerializedError,
  WorkerMessage,
  WorkerRequest,
} from '../../engine/worker/protocol';
import { classifyWriteError } from '../storageErrors';
import { TaskQueue } from '../taskQueue';
import { EngineOutOfMemoryError, type JobOptions } from './engineHost';
import type { EnginePlatform, WorkerConnection } from './enginePlatform';

function deserializeError({ kind, message, detail }: SerializedError): Error {
  if (kind === 'userFacing') return new UserFacingError(message, detail);
  return kind === 'outOfMemory' ? new EngineOutOfMemoryError(message) : new Error(message);
}

/** The host's side of one running job: it answers the job's requests and settles its result. */
export class JobSession<Bytes> {
  /** Settles only when no request is in flight, so the caller can then delete the job's output. */
  readonly completion: Promise<unknown>;
  private readonly pendingRequests: Promise<void>[] = [];
  private readonly rowQueue = new TaskQueue();
  private failure: { error: unknown } | null = null;
  private finish!: (result: unknown) => void;

  constructor(
    private readonly platform: EnginePlatform<Bytes>,
    private readonly worker: WorkerConnection<Bytes>,
    private readonly options: JobOptions,
  ) {
    const finished = new Promise((resolve) => (this.finish = resolve));
    this.completion = finished.then(async (result) => {
      await Promise.all(this.pendingRequests);
      if (this.failure) throw this.failure.error;
      return result;
    });
  }

  handleMessage(message: WorkerMessage<Bytes>): void {
    if (message.type === 'progress') this.options.onProgress?.(message.fraction);
    else if (message.type === 'done') this.finish(message.result);
    else if (message.type === 'failed') this.fail(deserializeError(message.error));
    else this.pendingRequests.push(this.sendReply(message).catch((error) => this.fail(error)));
  }

  /** Terminating the worker is the only way to stop a job, and it releases the job's memory. */
  fail(error: unknown): void {
    if (this.failure) return;
    this.failure = { error };
    this.worker.terminate();
    this.finish(null);
  }

  private async sendReply(request: WorkerRequest<Bytes> & { requestId: number }): Promise<void> {
    try {
      const reply = await this.executeRequest(request);
      if (!this.failure) this.worker.sendMessage({ ...reply, requestId: request.requestId });
    } catch (error) {
      throw await classifyWriteError(this.platform, error);
    }
  }

  private async executeRequest(request: WorkerRequest<Bytes>): Promise<HostReply<Bytes>> {
    const { platform, options, rowQueue } = this;
    switch (request.type) {
      case 'read': {
        const payload = await platform.readRange(request.path, request.offset, request.length);
        return { type: 'bytes', payload };
      }
      case 'write':
        await platform.writeRange(request.path, request.offset, request.payload);
        if (request.completedAppend) await options.onAppend?.(request.completedAppend);
        return { type: 'empty' };
      case 'sendRows':
        await rowQueue.enqueue(async () => options.onRows?.(request.tableName, request.payload));
        return { type: 'empty' };
      case 'requestRows': {
        const rows = await rowQueue.enqueue(async () => options.provideRows?.(request.sourceName));
        return rows ? { type: 'rows', payload: rows } : { type: 'empty' };
      }
    }
  }
}
