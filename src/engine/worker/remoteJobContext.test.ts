import { afterEach, expect, it, vi } from 'vitest';
import { createRemoteJobContext } from './remoteJobContext';

afterEach(() => {
  vi.useRealTimers();
});

function listSentFractions(fractions: number[], intervalMs: number) {
  vi.useFakeTimers();
  const sentFractions: number[] = [];
  const context = createRemoteJobContext(vi.fn(), (fraction) => sentFractions.push(fraction));
  for (const fraction of fractions) {
    context.reportProgress(fraction);
    vi.advanceTimersByTime(intervalMs);
  }
  return sentFractions;
}

it('a slow job reports its progress once for each whole percent', () => {
  expect(listSentFractions([0.011, 0.019, 0.021], 1000)).toEqual([0.011, 0.021]);
});

it('a fast job reports its progress ten times a second, and at its end', () => {
  expect(listSentFractions([0.1, 0.4, 0.7, 1], 50)).toEqual([0.1, 0.7, 1]);
});

it('a job runs one batch of rows ahead of the host, and no further', async () => {
  const sendRequest = vi.fn(() => new Promise<never>(() => {}));
  const context = createRemoteJobContext(sendRequest, vi.fn());
  await context.sendRows('walls', '[1]');
  void context.sendRows('walls', '[2]');
  await new Promise(setImmediate);
  expect(sendRequest).toHaveBeenCalledOnce();
});
