import { Inflate } from 'fflate';
import { createUnreadableModelError } from '../step/unreadableModel';
import type { JobContext, StoredFile } from '../worker/jobContext';
import { createDamagedArchiveError } from './archiveEntries';
import { updateCrc32 } from './crc32';
import { findDataOffset, type ZipEntry } from './zipDirectory';

const STORED = 0;
const DEFLATED = 8;
// Deflate expands at most 1,032 times, so one block's output stays under 300 MB.
const BLOCK_BYTES = 256 * 1024;

type DecompressBlock = (block: Uint8Array, isLast: boolean) => Uint8Array[];

function createDecompressor(compressionMethod: number): DecompressBlock {
  if (compressionMethod === STORED) return (block) => [block];
  if (compressionMethod !== DEFLATED) {
    throw createUnreadableModelError(
      'The zip uses an unusual kind of compression. Unpack it first.',
    );
  }
  const output: Uint8Array[] = [];
  const inflater = new Inflate((bytes) => output.push(bytes));
  return (block, isLast) => {
    try {
      inflater.push(block, isLast);
    } catch (error) {
      throw createDamagedArchiveError(error);
    }
    return output.splice(0);
  };
}

/** Yields an entry's unpacked bytes, and never more than its declared size. */
export async function* readZipEntryBlocks(
  archive: StoredFile,
  entry: ZipEntry,
  context: JobContext,
  onProgress?: (fraction: number) => void,
): AsyncGenerator<Uint8Array> {
  const decompressBlock = createDecompressor(entry.compressionMethod);
  const dataOffset = await findDataOffset(archive, entry, context);
  let sizeBytes = 0;
  let checksum = 0;
  // An empty entry has no block, and its file must still be created.
  yield new Uint8Array();
  for (let start = 0; start < entry.compressedBytes; start += BLOCK_BYTES) {
    const end = Math.min(start + BLOCK_BYTES, entry.compressedBytes);
    const block = await context.readRange(archive.path, dataOffset + start, end - start);
    for (const bytes of decompressBlock(block, end === entry.compressedBytes)) {
      sizeBytes += bytes.length;
      if (sizeBytes > entry.sizeBytes) throw createDamagedArchiveError();
      checksum = updateCrc32(checksum, bytes);
      yield bytes;
    }
    onProgress?.(end / entry.compressedBytes);
  }
  if (sizeBytes !== entry.sizeBytes || checksum !== entry.checksum)
    throw createDamagedArchiveError();
}

export async function extractZipEntry(
  archive: StoredFile,
  entry: ZipEntry,
  targetPath: string,
  context: JobContext,
): Promise<StoredFile> {
  const blocks = readZipEntryBlocks(archive, entry, context, (fraction) =>
    context.reportProgress(fraction),
  );
  for await (const bytes of blocks) await context.appendToFile(targetPath, bytes);
  return { path: targetPath, sizeBytes: entry.sizeBytes };
}
