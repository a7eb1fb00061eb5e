import type { IdArray } from './idLookup';
import type { RecordBatch } from './recordBatch';

const MAX_UINT32 = 0xffffffff;
/** Real files average 45 to 90 bytes, so the index seldom has to grow. */
const ESTIMATED_BYTES_PER_RECORD = 40;

function copyInto<Column extends IdArray | Uint16Array>(
  target: Column,
  source: ArrayLike<number>,
): Column {
  target.set(source);
  return target;
}

/** One row for each record, in file order, as columns of typed arrays. */
export class RecordIndex {
  count = 0;
  maxId = 0;
  ids: IdArray;
  classIndexes: Uint16Array;
  /** The offset of the record's `#` in the file. */
  fileOffsets: Uint32Array;
  /** The `RecordStore` address of the record's parameters. */
  addresses: Uint32Array;

  constructor(readonly fileSizeBytes: number) {
    const capacity = Math.ceil(fileSizeBytes / ESTIMATED_BYTES_PER_RECORD);
    this.ids = new Uint32Array(capacity);
    this.classIndexes = new Uint16Array(capacity);
    this.fileOffsets = new Uint32Array(capacity);
    this.addresses = new Uint32Array(capacity);
  }

  reserveRows(rowCount: number): void {
    if (this.count + rowCount > this.addresses.length) this.grow(2 * (this.count + rowCount));
  }

  /** Fills reserved rows, apart from their addresses. */
  addBatch({ recordCount, ids, classIndexes, fileOffsets }: RecordBatch, maxId: number): void {
    const firstRow = this.count;
    if (maxId > MAX_UINT32 && this.maxId <= MAX_UINT32) {
      this.ids = this.copyIds(maxId, this.ids.length);
    }
    this.ids.set(ids.subarray(0, recordCount), firstRow);
    this.classIndexes.set(classIndexes.subarray(0, recordCount), firstRow);
    this.fileOffsets.set(fileOffsets.subarray(0, recordCount), firstRow);
    this.maxId = Math.max(this.maxId, maxId);
    this.count += recordCount;
  }

  /** A file offset at or after the end of the record. */
  getEndOffset(row: number): number {
    return row + 1 < this.count ? this.fileOffsets[row + 1] : this.fileSizeBytes;
  }

  /** Shortens the columns to `count`. */
  trim(): void {
    this.ids = this.ids.subarray(0, this.count);
    this.classIndexes = this.classIndexes.subarray(0, this.count);
    this.fileOffsets = this.fileOffsets.subarray(0, this.count);
    this.addresses = this.addresses.subarray(0, this.count);
  }

  removeRows(rows: number[]): void {
    const sortedRows = Uint32Array.from(rows).sort();
    for (const column of [this.ids, this.classIndexes, this.fileOffsets, this.addresses]) {
      sortedRows.forEach((row, removedCount) => {
        column.copyWithin(row - removedCount, row + 1, sortedRows[removedCount + 1] ?? this.count);
      });
    }
    this.count -= rows.length;
    this.trim();
  }

  private copyIds(maxId: number, capacity: number): IdArray {
    const ids = maxId > MAX_UINT32 ? new Float64Array(capacity) : new Uint32Array(capacity);
    return copyInto(ids, this.ids.subarray(0, this.count));
  }

  private grow(capacity: number): void {
    this.ids = this.copyIds(this.maxId, capacity);
    this.classIndexes = copyInto(new Uint16Array(capacity), this.classIndexes);
    this.fileOffsets = copyInto(new Uint32Array(capacity), this.fileOffsets);
    this.addresses = copyInto(new Uint32Array(capacity), this.addresses);
  }
}
