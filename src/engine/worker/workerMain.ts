import { createJobRunner } from './jobRunner';
import { jobs } from './jobs';
import { getTransferables, type HostMessage } from './protocol';

const handleMessage = createJobRunner(jobs, (message) =>
  self.postMessage(message, { transfer: getTransferables(message) }),
);

self.addEventListener('message', (event: MessageEvent<HostMessage<Uint8Array>>) =>
  handleMessage(event.data),
);
