import { MAX_MODEL_BYTES } from '../limits';
import type { JobContext, StoredFile } from '../worker/jobContext';
import { createUnreadableModelError, UNREADABLE_CAUSES } from './unreadableModel';

const CHUNK_LENGTH = 1024 * 1024;
/** Enough to send the scanning loop to the JIT compiler, which then works during the next reads. */
const FIRST_CHUNK_LENGTH = 12 * 1024;
/** A read crosses two threads and back, which can take longer than consuming a chunk. */
const READ_AHEAD_COUNT = 4;

/**
 * Passes a model file to `consumeChunk` in order, with the fraction read so far. The host reads the
 * next ranges while the current one is consumed.
 */
export async function readChunks(
  file: StoredFile,
  context: JobContext,
  consumeChunk: (chunk: Uint8Array, fraction: number) => void | Promise<void>,
): Promise<void> {
  const { path, sizeBytes } = file;
  if (sizeBytes > MAX_MODEL_BYTES) throw createUnreadableModelError(UNREADABLE_CAUSES.tooLarge);
  const pendingReads: { bytes: Promise<Uint8Array>; endOffset: number }[] = [];
  let requestedLength = 0;
  function requestChunk(maxLength: number): void {
    const length = Math.min(maxLength, sizeBytes - requestedLength);
    const bytes = context.readRange(path, requestedLength, length);
    // A read that fails is thrown in its turn, and is no unhandled rejection until then.
    void Promise.allSettled([bytes]);
    requestedLength += length;
    pendingReads.push({ bytes, endOffset: requestedLength });
  }

  if (sizeBytes > 0) requestChunk(FIRST_CHUNK_LENGTH);
  for (let read = pendingReads.shift(); read; read = pendingReads.shift()) {
    await consumeChunk(await read.bytes, read.endOffset / sizeBytes);
    while (requestedLength < sizeBytes && pendingReads.length <= READ_AHEAD_COUNT) {
      requestChunk(CHUNK_LENGTH);
    }
  }
}
