import { MAX_MODEL_BYTES } from '../limits';
import type { JobContext, StoredFile } from '../worker/jobContext';
import { createUnreadableModelError, UNREADABLE_CAUSES } from './unreadableModel';

const CHUNK_LENGTH = 1024 * 1024;
/** Work starts on a short chunk, while the host reads the long ones. */
const FIRST_CHUNK_LENGTH = 12 * 1024;
/** A read crosses two threads and back, which can take longer than consuming a chunk. */
const READ_AHEAD_COUNT = 4;

function getChunkEnd(offset: number, sizeBytes: number): number {
  return Math.min(offset === 0 ? FIRST_CHUNK_LENGTH : offset + CHUNK_LENGTH, sizeBytes);
}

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
  const pendingReads: Promise<Uint8Array>[] = [];
  let requestedLength = 0;
  for (let offset = 0; offset < sizeBytes; offset = getChunkEnd(offset, sizeBytes)) {
    while (requestedLength < sizeBytes && pendingReads.length <= READ_AHEAD_COUNT) {
      const chunkEnd = getChunkEnd(requestedLength, sizeBytes);
      pendingReads.push(context.readRange(path, requestedLength, chunkEnd - requestedLength));
      requestedLength = chunkEnd;
    }
    // A read that fails is thrown in its turn, and is no unhandled rejection until then.
    void Promise.allSettled(pendingReads);
    const [nextRead] = pendingReads.splice(0, 1);
    await consumeChunk(await nextRead, getChunkEnd(offset, sizeBytes) / sizeBytes);
  }
}
