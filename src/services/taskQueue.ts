import { JobCancelledError } from './engine/engineHost';

/** Runs asynchronous tasks one at a time, in the order of `enqueue` calls. */
export class TaskQueue {
  private readonly waitingTasks = new Set<() => void>();
  private hasRunningTask = false;

  get isBusy(): boolean {
    return this.hasRunningTask;
  }

  /** Aborting `signal` while the task waits rejects at once. A running task handles it itself. */
  async enqueue<Result>(runTask: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    if (signal?.aborted) throw new JobCancelledError();
    if (this.hasRunningTask) await this.waitForPredecessors(signal);
    this.hasRunningTask = true;
    try {
      if (signal?.aborted) throw new JobCancelledError();
      return await runTask();
    } finally {
      this.startNextTask();
    }
  }

  private waitForPredecessors(signal: AbortSignal | undefined): Promise<void> {
    return new Promise((resolve, reject) => {
      const startTask = (): void => {
        signal?.removeEventListener('abort', cancelTask);
        resolve();
      };
      const cancelTask = (): void => {
        this.waitingTasks.delete(startTask);
        reject(new JobCancelledError());
      };
      signal?.addEventListener('abort', cancelTask);
      this.waitingTasks.add(startTask);
    });
  }

  private startNextTask(): void {
    const [startTask] = this.waitingTasks;
    this.hasRunningTask = this.waitingTasks.delete(startTask);
    if (this.hasRunningTask) startTask();
  }
}
