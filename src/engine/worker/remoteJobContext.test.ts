import { expect, it, vi } from 'vitest';
import { createRemoteJobContext } from './remoteJobContext';

it('a job runs one batch of rows ahead of the host, and no further', async () => {
  const sendRequest = vi.fn(() => new Promise<never>(() => {}));
  const context = createRemoteJobContext(sendRequest, vi.fn());
  await context.sendRows('walls', '[1]');
  void context.sendRows('walls', '[2]');
  await new Promise(setImmediate);
  expect(sendRequest).toHaveBeenCalledOnce();
});
