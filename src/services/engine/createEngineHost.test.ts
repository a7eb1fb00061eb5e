import { describe, expect, it, vi } from 'vitest';
import { UserFacingError } from '../../engine/userFacingError';
import type { JobTable } from '../../engine/worker/jobRunner';
import { MAX_TRANSFER_BYTES } from '../../engine/worker/remoteJobContext';
import { StorageFullError } from '../storageErrors';
import { InProcessPlatform } from '../testing/inProcessPlatform';
import { MemoryFileStorage } from '../testing/memoryFileStorage';
import { createEngineHost } from './createEngineHost';
import { EngineOutOfMemoryError, JobCancelledError, type JobOptions } from './engineHost';

/** Creates a host whose jobs are `tested`, `echo`, and `endless`, which never finishes. */
function createHost(tested: JobTable[string] = async () => null) {
  const files = new MemoryFileStorage();
  const jobTable: JobTable = {
    tested,
    echo: async (input) => input,
    endless: () => new Promise(() => {}),
  };
  const platform = new InProcessPlatform(jobTable, files);
  const runJob = createEngineHost(platform).runJob as (
    name: string,
    input: unknown,
    options?: JobOptions,
  ) => Promise<unknown>;
  return { files, platform, runJob };
}

describe('the job queue', () => {
  it('runs one job at a time, in order', async () => {
    const events: string[] = [];
    const { runJob } = createHost(async (label: string, context) => {
      events.push(`start ${label}`);
      await context.sendRows('walls', '[]');
      events.push(`end ${label}`);
    });
    await Promise.all([runJob('tested', 'A'), runJob('tested', 'B')]);
    expect(events).toEqual(['start A', 'end A', 'start B', 'end B']);
  });

  it('cancels the running job alone, by restarting the worker', async () => {
    const { runJob, platform } = createHost();
    const controller = new AbortController();
    const cancelledJob = runJob('endless', null, { signal: controller.signal });
    const nextJob = runJob('echo', 'next');
    controller.abort();
    await expect(cancelledJob).rejects.toThrow(JobCancelledError);
    expect(await nextJob).toBe('next');
    expect(platform.workers.map((worker) => worker.isTerminated)).toEqual([true, false]);
  });

  it('cancels a waiting job without disturbing the running one', async () => {
    const { runJob, platform } = createHost();
    const controller = new AbortController();
    void runJob('endless', null);
    const waitingJob = runJob('echo', null, { signal: controller.signal });
    controller.abort();
    await expect(waitingJob).rejects.toThrow(JobCancelledError);
    expect(platform.workers[0].isTerminated).toBe(false);
  });

  it('rejects a cancelled job only after its insert in flight has finished', async () => {
    const { runJob } = createHost((_input, context) => context.sendRows('walls', '[]'));
    const controller = new AbortController();
    let isInserted = false;
    const onRows = async () => {
      controller.abort();
      await new Promise(setImmediate);
      isInserted = true;
    };
    const job = runJob('tested', null, { signal: controller.signal, onRows });
    await expect(job).rejects.toThrow(JobCancelledError);
    expect(isInserted).toBe(true);
  });

  it('answers an interactive job while a long job runs', async () => {
    const { runJob } = createHost();
    void runJob('endless', null);
    expect(await runJob('echo', '#42', { isInteractive: true })).toBe('#42');
  });

  it('replaces a used worker, but not an unused one, for a job that needs a fresh one', async () => {
    const { runJob, platform } = createHost();
    await runJob('echo', null, { needsFreshWorker: true });
    await runJob('echo', null, { needsFreshWorker: true });
    expect(platform.workers.map((worker) => worker.isTerminated)).toEqual([true, false]);
  });

  it('fails the job whose worker dies, and runs the next on a new worker', async () => {
    const { runJob, platform } = createHost();
    const job = runJob('endless', null);
    platform.crashWorker(new EngineOutOfMemoryError());
    await expect(job).rejects.toThrow(EngineOutOfMemoryError);
    expect(await runJob('echo', 'next')).toBe('next');
  });
});

describe('the errors of a job', () => {
  it('keeps both lines of a user-facing error', async () => {
    const { runJob } = createHost(() => Promise.reject(new UserFacingError('First', 'Second')));
    await expect(runJob('tested', null)).rejects.toStrictEqual(
      new UserFacingError('First', 'Second'),
    );
  });

  it('reports a failed allocation as out of memory', async () => {
    const { runJob } = createHost(async () => new ArrayBuffer(2 ** 52));
    await expect(runJob('tested', null)).rejects.toThrow(EngineOutOfMemoryError);
  });

  it('says that the disk is full when a write does not fit', async () => {
    const { runJob, files } = createHost((_input, context) =>
      context.appendToFile('export.csv', new Uint8Array(100)),
    );
    files.capacityBytes = 10;
    await expect(runJob('tested', null)).rejects.toThrow(StorageFullError);
  });
});

describe('the input and output of a job', () => {
  it('copies a file larger than one message, and reports it as one append', async () => {
    const length = MAX_TRANSFER_BYTES * 2 + 5;
    const { runJob, files } = createHost(async (_input, context) =>
      context.appendToFile('copy', await context.readRange('source', 0, length + 100)),
    );
    const content = Buffer.alloc(length, 'abcdefg');
    await files.writeRange('source', 0, content);
    const onAppend = vi.fn();
    await runJob('tested', null, { onAppend });
    expect(content.equals(files.getBytes('copy'))).toBe(true);
    expect(onAppend.mock.calls).toEqual([[{ path: 'copy', offset: 0, length }]]);
  });

  it('truncates a file at the first append of each job', async () => {
    const { runJob, files } = createHost(async (byte: number, context) => {
      await context.appendToFile('mesh', Uint8Array.of(byte));
      await context.appendToFile('mesh', Uint8Array.of(byte + 1));
    });
    await runJob('tested', 1);
    await runJob('tested', 5);
    expect([...files.getBytes('mesh')]).toEqual([5, 6]);
  });

  it('passes batches of rows to the job until the source ends', async () => {
    const { runJob } = createHost(async (_input, context) => [
      await context.requestRows('walls'),
      await context.requestRows('walls'),
    ]);
    const batches = ['[[1]]'];
    const provideRows = async () => batches.shift() ?? null;
    expect(await runJob('tested', null, { provideRows })).toEqual(['[[1]]', null]);
  });

  it('reports progress once for each whole percent', async () => {
    const { runJob } = createHost(async (_input, context) =>
      [0.5, 0.501, 0.502, 1].forEach(context.reportProgress),
    );
    const onProgress = vi.fn();
    await runJob('tested', null, { onProgress });
    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });
});
