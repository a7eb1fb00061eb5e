import { JobCancelledError } from './engine/engineHost';

/** Runs asynchronous tasks one at a time, in the order of `enqueue` calls. */
export class TaskQueue {
  private readonly waitingTasks = new Set<() => void>();
  private hasRunningTask = false;

  get isBusy(): boolean {
    return this.hasRunningTask;
  }

  /** Aborting `signal` while the task waits rejects at once. A running task handles it itself. */
  async enqueue<Result>(run: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    if (signal?.aborted) throw new JobCancelledError();
    if (this.hasRunningTask) await this.waitForPredecessors(signal);
    this.hasRunningTask = true;
    try {
      if (signal?.aborted) throw new JobCancelledError();
      return await run();
    } finally {
      this.startNextTask();
    }
  }

  private waitForPredecessors(signal: AbortSignal | undefined): Promise<void> {
    return new Promise((resolve, reject) => {
      const start = (): void => {
        signal?.removeEventListener('abort', cancel);
        resolve();
      };
      const cancel = (): void => {
        this.waitingTasks.delete(start);
        reject(new JobCancelledError());
      };
      signal?.addEventListener('abort', cancel);
      this.waitingTasks.add(start);
    });
  }

  private startNextTask(): void {
    const [start] = this.waitingTasks;
    this.hasRunningTask = this.waitingTasks.delete(start);
    if (this.hasRunningTask) start();
  }
}
