import type { JobContext } from './jobContext';
import type { HostReply, WorkerRequest } from './protocol';

/** Bounds the size of one message, which the phone relays as a base64 string. */
export const MAX_TRANSFER_BYTES = 4 * 1024 * 1024;
/** Each report renders on the thread that also relays the job's reads. */
const MIN_PROGRESS_INTERVAL_MS = 100;

type SendRequest = (request: WorkerRequest<Uint8Array>) => Promise<HostReply<Uint8Array>>;

interface RemoteJobContext extends JobContext {
  /** Resolves once the host has stored the last write and the last batch of rows. */
  waitForOutput(): Promise<unknown>;
}

/**
 * Creates the context of one job, which performs all input and output through the host. The job
 * runs one write and one batch of rows ahead of the host, so that neither waits for the other.
 */
export function createRemoteJobContext(
  sendRequest: SendRequest,
  sendProgress: (fraction: number) => void,
): RemoteJobContext {
  const fileSizesByPath = new Map<string, number>();
  let previousAppend = Promise.resolve();
  let previousWrite: Promise<unknown> = Promise.resolve();
  let previousBatch: Promise<unknown> = Promise.resolve();
  let reportedPercent = -1;
  let reportTime = -Infinity;

  async function readPiece(path: string, offset: number, length: number): Promise<Uint8Array> {
    if (fileSizesByPath.has(path)) await previousWrite;
    const reply = await sendRequest({ type: 'read', path, offset, length });
    if (reply.type !== 'bytes') throw new Error(`A read received a "${reply.type}" reply.`);
    return reply.payload;
  }

  async function readRange(path: string, offset: number, length: number): Promise<Uint8Array> {
    if (length <= MAX_TRANSFER_BYTES) return readPiece(path, offset, length);
    const bytes = new Uint8Array(length);
    let byteCount = 0;
    while (byteCount < length) {
      const pieceLength = Math.min(MAX_TRANSFER_BYTES, length - byteCount);
      const piece = await readPiece(path, offset + byteCount, pieceLength);
      bytes.set(piece, byteCount);
      byteCount += piece.length;
      if (piece.length < pieceLength) break;
    }
    return bytes.subarray(0, byteCount);
  }

  async function appendPieces(path: string, bytes: Uint8Array): Promise<void> {
    const offset = fileSizesByPath.get(path) ?? 0;
    fileSizesByPath.set(path, offset + bytes.length);
    const pieceCount = Math.max(1, Math.ceil(bytes.length / MAX_TRANSFER_BYTES));
    for (let index = 0; index < pieceCount; index++) {
      const start = index * MAX_TRANSFER_BYTES;
      // A copy, because `bytes` can be a view of a buffer that the job still uses.
      const payload = bytes.slice(start, start + MAX_TRANSFER_BYTES);
      const isLast = index === pieceCount - 1;
      const completedAppend = isLast ? { path, offset, length: bytes.length } : null;
      await previousWrite;
      previousWrite = sendRequest({
        type: 'write',
        path,
        offset: offset + start,
        payload,
        completedAppend,
      });
    }
  }

  return {
    readRange,
    appendToFile(path, bytes) {
      previousAppend = previousAppend.then(() => appendPieces(path, bytes));
      return previousAppend;
    },
    async sendRows(tableName, rowsJson) {
      await previousBatch;
      previousBatch = sendRequest({ type: 'sendRows', tableName, payload: rowsJson });
    },
    waitForOutput: () => Promise.all([previousWrite, previousBatch]),
    async requestRows(sourceName) {
      const reply = await sendRequest({ type: 'requestRows', sourceName });
      return reply.type === 'rows' ? reply.payload : null;
    },
    reportProgress(fraction) {
      const percent = Math.floor(fraction * 100);
      const isDue = percent === 100 || performance.now() - reportTime >= MIN_PROGRESS_INTERVAL_MS;
      if (percent === reportedPercent || !isDue) return;
      reportTime = performance.now();
      reportedPercent = percent;
      sendProgress(fraction);
    },
  };
}
