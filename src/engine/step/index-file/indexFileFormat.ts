/**
 * The cached index: a 32-bit directory length, the directory as JSON, and then blocks of records in
 * file order. A block holds three columns: ids, file offsets and class indexes. It is a cache that
 * never leaves the device, so numbers are in the platform's byte order.
 */
import type { IdArray } from '../idLookup';

export const DIRECTORY_OFFSET = Uint32Array.BYTES_PER_ELEMENT;

export interface BlockEntry {
  /** Counted from the end of the directory. */
  byteOffset: number;
  recordCount: number;
  minId: number;
  maxId: number;
  /** The number of records by class index. */
  classCounts: number[];
}

export interface IndexDirectory {
  schemaIdentifier: string;
  /** By class index. The supertype restores the attributes of a class that the schema lacks. */
  classes: { name: string; supertypeName: string; attributeCount: number }[];
  bytesPerId: number;
  blocks: BlockEntry[];
}

export interface BlockColumns {
  ids: IdArray;
  /** One more than there are records: a record ends before the next offset. */
  fileOffsets: Uint32Array;
  classIndexes: Uint16Array;
}

export function getBlockByteLength(recordCount: number, bytesPerId: number): number {
  return (
    recordCount * (bytesPerId + Uint16Array.BYTES_PER_ELEMENT) +
    (recordCount + 1) * Uint32Array.BYTES_PER_ELEMENT
  );
}

export function getBlockColumns(
  buffer: ArrayBuffer,
  recordCount: number,
  bytesPerId: number,
): BlockColumns {
  const ids =
    bytesPerId === Uint32Array.BYTES_PER_ELEMENT
      ? new Uint32Array(buffer, 0, recordCount)
      : new Float64Array(buffer, 0, recordCount);
  const fileOffsets = new Uint32Array(buffer, ids.byteLength, recordCount + 1);
  const classIndexes = new Uint16Array(
    buffer,
    ids.byteLength + fileOffsets.byteLength,
    recordCount,
  );
  return { ids, fileOffsets, classIndexes };
}
