import { getErrorMessage } from '../errorMessage';
import { isOutOfMemoryError } from '../outOfMemory';
import { UserFacingError } from '../userFacingError';
import type { JobContext } from './jobContext';
import type {
  HostMessage,
  HostReply,
  SerializedError,
  WorkerMessage,
  WorkerRequest,
} from './protocol';
import { createRemoteJobContext } from './remoteJobContext';

export type JobTable = Record<string, (input: never, context: JobContext) => Promise<unknown>>;

function serializeError(error: unknown): SerializedError {
  if (error instanceof UserFacingError) {
    return { kind: 'userFacing', message: error.message, detail: error.detail };
  }
  const message = getErrorMessage(error);
  const kind = isOutOfMemoryError(error) ? 'outOfMemory' : 'internal';
  return { kind, message, detail: null };
}

/** The worker's side of the protocol. Returns the handler of the host's messages. */
export function createJobRunner(
  jobTable: JobTable,
  sendMessage: (message: WorkerMessage<Uint8Array>) => void,
): (message: HostMessage<Uint8Array>) => void {
  const resolversByRequestId = new Map<number, (reply: HostReply<Uint8Array>) => void>();
  let nextRequestId = 0;

  function sendRequest(request: WorkerRequest<Uint8Array>): Promise<HostReply<Uint8Array>> {
    return new Promise((resolve) => {
      const requestId = nextRequestId++;
      resolversByRequestId.set(requestId, resolve);
      sendMessage({ ...request, requestId });
    });
  }

  async function runJob(name: string, input: unknown): Promise<void> {
    const context = createRemoteJobContext(sendRequest, (fraction) =>
      sendMessage({ type: 'progress', fraction }),
    );
    const result = await jobTable[name](input as never, context);
    await context.waitForOutput();
    sendMessage({ type: 'done', result });
  }

  return (message) => {
    if (message.type === 'start') {
      runJob(message.name, message.input).catch((error: unknown) =>
        sendMessage({ type: 'failed', error: serializeError(error) }),
      );
      return;
    }
    resolversByRequestId.get(message.requestId)?.(message);
    resolversByRequestId.delete(message.requestId);
  };
}
