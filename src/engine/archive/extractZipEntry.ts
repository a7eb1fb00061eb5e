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

/** Streams an entry to `targetPath`. It never writes more than the entry's declared size. */
export async function extractZipEntry(
  archive: StoredFile,
  entry: ZipEntry,
  targetPath: string,
  context: JobContext,
): Promise<StoredFile> {
  const decompressBlock = createDecompressor(entry.compressionMethod);
  const dataOffset = await findDataOffset(archive, entry, context);
  let sizeBytes = 0;
  let checksum = 0;
  // An empty entry has no block, and still gets a file.
  await context.appendToFile(targetPath, new Uint8Array());
  for (let start = 0; start < entry.compressedBytes; start += BLOCK_BYTES) {
    const end = Math.min(start + BLOCK_BYTES, entry.compressedBytes);
    const block = await context.readRange(archive.path, dataOffset + start, end - start);
    for (const bytes of decompressBlock(block, end === entry.compressedBytes)) {
      sizeBytes += bytes.length;
      if (sizeBytes > entry.sizeBytes) throw createDamagedArchiveError();
      checksum = updateCrc32(checksum, bytes);
      await context.appendToFile(targetPath, bytes);
    }
    context.reportProgress(end / entry.compressedBytes);
  }
  if (sizeBytes !== entry.sizeBytes || checksum !== entry.checksum)
    throw createDamagedArchiveError();
  return { path: targetPath, sizeBytes };
}
