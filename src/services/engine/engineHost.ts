import type { JobInput, JobName, JobResult } from '../../engine/worker/jobs';
import type { FileAppend } from '../../engine/worker/protocol';

/** The job waits for each promise that a callback returns, and fails if that promise rejects. */
export interface JobOptions {
  /** Aborting rejects with `JobCancelledError`, once no callback or write is in flight. */
  signal?: AbortSignal;
  /** A short job that the user is waiting for. It runs on a second worker if the first is busy. */
  isInteractive?: boolean;
  /** Restarts a worker that has run other jobs, which releases their memory. */
  needsFreshWorker?: boolean;
  onProgress?(fraction: number): void;
  /** Receives `JobContext.sendRows`. */
  onRows?(tableName: string, rowsJson: string): Promise<unknown>;
  /** Answers `JobContext.requestRows`. */
  provideRows?(sourceName: string): Promise<string | null>;
  /** Called after each `JobContext.appendToFile`, when the range can be read. */
  onAppend?(append: FileAppend): void | Promise<void>;
}

export interface EngineHost {
  /** Queues a job. A `UserFacingError` that the job throws arrives as one. */
  runJob<Name extends JobName>(
    name: Name,
    input: JobInput<Name>,
    options?: JobOptions,
  ): Promise<JobResult<Name>>;
}

export class JobCancelledError extends Error {
  override readonly name = 'JobCancelledError';

  constructor() {
    super('The job was cancelled through its AbortSignal.');
  }
}

/** An allocation failed in the worker, or the system ended the worker's process. */
export class EngineOutOfMemoryError extends Error {
  override readonly name = 'EngineOutOfMemoryError';
}
