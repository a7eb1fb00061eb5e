import type { JobInput, JobName, JobResult } from '../../engine/worker/jobs';
import type { EngineHost, JobOptions } from './engineHost';
import type { EnginePlatform } from './enginePlatform';
import { JobQueue } from './jobQueue';

export function createEngineHost<Bytes>(platform: EnginePlatform<Bytes>): EngineHost {
  const mainQueue = new JobQueue(platform);
  // Its worker starts only when an interactive job first meets a busy main queue.
  const interactiveQueue = new JobQueue(platform);
  mainQueue.ensureWorker();

  return {
    runJob<Name extends JobName>(name: Name, input: JobInput<Name>, options: JobOptions = {}) {
      const queue = options.isInteractive && mainQueue.isBusy ? interactiveQueue : mainQueue;
      return queue.enqueueJob(name, input, options) as Promise<JobResult<Name>>;
    },
  };
}
