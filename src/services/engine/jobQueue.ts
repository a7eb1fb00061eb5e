import { TaskQueue } from '../taskQueue';
import { JobCancelledError, type JobOptions } from './engineHost';
import type { EnginePlatform, WorkerConnection } from './enginePlatform';
import { JobSession } from './jobSession';

/** Runs jobs one at a time on one worker, which it starts again after a failure or a cancel. */
export class JobQueue<Bytes> {
  private readonly tasks = new TaskQueue();
  private worker: WorkerConnection<Bytes> | null = null;
  private isWorkerUsed = false;
  private session: JobSession<Bytes> | null = null;

  constructor(private readonly platform: EnginePlatform<Bytes>) {}

  get isBusy(): boolean {
    return this.tasks.isBusy;
  }

  enqueueJob(name: string, input: unknown, options: JobOptions): Promise<unknown> {
    return this.tasks.enqueue(() => this.executeJob(name, input, options), options.signal);
  }

  ensureWorker(): WorkerConnection<Bytes> {
    this.worker ??= this.startWorker();
    return this.worker;
  }

  private async executeJob(name: string, input: unknown, options: JobOptions): Promise<unknown> {
    if (options.needsFreshWorker && this.isWorkerUsed) this.worker?.terminate();
    const worker = this.ensureWorker();
    const session = new JobSession(this.platform, worker, options);
    const cancelJob = (): void => session.fail(new JobCancelledError());
    this.session = session;
    // Interactive jobs are too small to leave memory behind.
    this.isWorkerUsed ||= !options.isInteractive;
    options.signal?.addEventListener('abort', cancelJob);
    try {
      worker.sendMessage({ type: 'start', name, input });
      return await session.completion;
    } finally {
      options.signal?.removeEventListener('abort', cancelJob);
      this.session = null;
    }
  }

  private startWorker(): WorkerConnection<Bytes> {
    // Messages that were already on their way can still arrive after termination.
    let isTerminated = false;
    const terminateWorker = (): void => {
      if (isTerminated) return;
      isTerminated = true;
      this.worker = null;
      this.isWorkerUsed = false;
      connection.terminate();
    };
    const connection = this.platform.startWorker({
      onMessage: (message) => {
        if (!isTerminated) this.session?.handleMessage(message);
      },
      onCrash: (error) => {
        if (!isTerminated) this.session?.fail(error);
        terminateWorker();
      },
    });
    return {
      sendMessage: (message) => connection.sendMessage(message),
      terminate: terminateWorker,
    };
  }
}
