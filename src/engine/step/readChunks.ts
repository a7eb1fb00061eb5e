import { MAX_MODEL_BYTES } from '../limits';
import type { JobContext, StoredFile } from '../worker/jobContext';
import { createUnreadableModelError, UNREADABLE_CAUSES } from './unreadableModel';

const CHUNK_LENGTH = 1024 * 1024;

/**
 * Passes a model file to `consumeChunk` in order, with the fraction read so far. The host reads the
 * next range while the current one is consumed.
 */
export async function readChunks(
  file: StoredFile,
  context: JobContext,
  consumeChunk: (chunk: Uint8Array, fraction: number) => void | Promise<void>,
): Promise<void> {
  const { path, sizeBytes } = file;
  if (sizeBytes > MAX_MODEL_BYTES) throw createUnreadableModelError(UNREADABLE_CAUSES.tooLarge);
  const readChunk = (offset: number): Promise<Uint8Array> | null =>
    offset < sizeBytes
      ? context.readRange(path, offset, Math.min(CHUNK_LENGTH, sizeBytes - offset))
      : null;
  // Async, so that Promise.all still handles the pending read when `consumeChunk` throws.
  const consume = async (chunk: Uint8Array, endOffset: number): Promise<void> =>
    consumeChunk(chunk, Math.min(endOffset / sizeBytes, 1));

  let chunk = await readChunk(0);
  for (let endOffset = CHUNK_LENGTH; chunk; endOffset += CHUNK_LENGTH) {
    [chunk] = await Promise.all([readChunk(endOffset), consume(chunk, endOffset)]);
  }
}
