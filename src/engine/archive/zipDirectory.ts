/**
 * Reads a zip's central directory by ranges. fflate can list entries only with the whole archive in
 * memory. Section numbers are those of PKWARE's APPNOTE.TXT.
 */
import type { JobContext, StoredFile } from '../worker/jobContext';
import { createDamagedArchiveError, type ArchiveEntry } from './archiveEntries';

export interface ZipEntry extends ArchiveEntry {
  compressionMethod: number;
  compressedBytes: number;
  checksum: number;
  headerOffset: number;
}

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 }; // 4.3.7
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 }; // 4.3.12
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 }; // 4.3.14
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 }; // 4.3.15
const END_RECORD = { signature: 0x06054b50, length: 22 }; // 4.3.16
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_EXTRA_ID = 1;
const ZIP64_MARKER = 0xffffffff;

async function readView(
  archive: StoredFile,
  offset: number,
  length: number,
  context: JobContext,
): Promise<DataView> {
  if (offset + length > archive.sizeBytes) throw createDamagedArchiveError();
  const bytes = await context.readRange(archive.path, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function hasRecord(view: DataView, offset: number, record: typeof END_RECORD): boolean {
  const isInView = offset >= 0 && offset + record.length <= view.byteLength;
  return isInView && view.getUint32(offset, true) === record.signature;
}

function getUint64(view: DataView, offset: number): number {
  if (offset + 8 > view.byteLength) throw createDamagedArchiveError();
  return Number(view.getBigUint64(offset, true));
}

async function readDirectoryView(archive: StoredFile, context: JobContext): Promise<DataView> {
  const maxTailLength = ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_BYTES;
  const tailLength = Math.min(archive.sizeBytes, maxTailLength);
  const tail = await readView(archive, archive.sizeBytes - tailLength, tailLength, context);
  let end = tailLength - END_RECORD.length;
  while (end >= 0 && !hasRecord(tail, end, END_RECORD)) end--;
  if (end < 0) throw createDamagedArchiveError();

  const locator = end - ZIP64_LOCATOR.length;
  if (!hasRecord(tail, locator, ZIP64_LOCATOR)) {
    return readView(
      archive,
      tail.getUint32(end + 16, true),
      tail.getUint32(end + 12, true),
      context,
    );
  }
  const end64 = await readView(
    archive,
    getUint64(tail, locator + 8),
    ZIP64_END_RECORD.length,
    context,
  );
  if (!hasRecord(end64, 0, ZIP64_END_RECORD)) throw createDamagedArchiveError();
  return readView(archive, getUint64(end64, 48), getUint64(end64, 40), context);
}

/** 4.5.3: the Zip64 extra field holds, in this order, each value that overflows its 32 bits. */
function applyZip64Extra(entry: ZipEntry, view: DataView, start: number, end: number): void {
  for (let offset = start; offset + 4 <= end; offset += 4 + view.getUint16(offset + 2, true)) {
    if (view.getUint16(offset, true) !== ZIP64_EXTRA_ID) continue;
    (['sizeBytes', 'compressedBytes', 'headerOffset'] as const)
      .filter((field) => entry[field] === ZIP64_MARKER)
      .forEach((field, index) => (entry[field] = getUint64(view, offset + 4 + index * 8)));
  }
}

export async function readZipDirectory(
  archive: StoredFile,
  context: JobContext,
): Promise<ZipEntry[]> {
  const view = await readDirectoryView(archive, context);
  const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < view.byteLength;) {
    if (!hasRecord(view, offset, DIRECTORY_HEADER)) throw createDamagedArchiveError();
    const nameStart = offset + DIRECTORY_HEADER.length;
    const extraStart = nameStart + view.getUint16(offset + 28, true);
    const extraEnd = extraStart + view.getUint16(offset + 30, true);
    if (extraEnd > view.byteLength) throw createDamagedArchiveError();
    const entry = {
      name: decoder.decode(bytes.subarray(nameStart, extraStart)),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      compressionMethod: view.getUint16(offset + 10, true),
      checksum: view.getUint32(offset + 16, true),
      compressedBytes: view.getUint32(offset + 20, true),
      sizeBytes: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Extra(entry, view, extraStart, extraEnd);
    entries.push(entry);
    offset = extraEnd + view.getUint16(offset + 32, true);
  }
  return entries;
}

/** The offset of an entry's compressed data, which follows a local header of variable length. */
export async function findDataOffset(
  archive: StoredFile,
  entry: ZipEntry,
  context: JobContext,
): Promise<number> {
  const header = await readView(archive, entry.headerOffset, LOCAL_HEADER.length, context);
  if (!hasRecord(header, 0, LOCAL_HEADER)) throw createDamagedArchiveError();
  const variableLength = header.getUint16(26, true) + header.getUint16(28, true);
  const dataOffset = entry.headerOffset + LOCAL_HEADER.length + variableLength;
  if (dataOffset + entry.compressedBytes > archive.sizeBytes) throw createDamagedArchiveError();
  return dataOffset;
}
