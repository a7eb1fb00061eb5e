import { NO_ENTRY } from './referenceStore';
import type { IdArray } from './idLookup';
import type { RecordBatch } from './recordBatch';

export const MAX_ORDINARY_LENGTH = 0xffff;
const MAX_UINT32 = 0xffffffff;
/** Real files average 45 to 90 bytes, so the index seldom has to grow. */
const ESTIMATED_BYTES_PER_RECORD = 40;

function copyInto<Column extends IdArray | Int32Array | Uint16Array>(
  target: Column,
  source: ArrayLike<number>,
): Column {
  target.set(source);
  return target;
}

/** One row for each record, in file order, as columns of typed arrays. */
export class RecordIndex {
  count = 0;
  ids: IdArray;
  classIndexes: Uint16Array;
  /** The offset of the record's `#` in the file. */
  fileOffsets: Uint32Array;
  /** The `RecordStore` address of the record's parameters. */
  addresses: Uint32Array;
  /**
   * The byte length of the parameters of a record in memory. 0 for a long record, and for one that is
   * not ordinary (see parameterAutomaton.ts).
   */
  ordinaryLengths: Uint16Array;
  /** The record's entry in the `ReferenceStore`. */
  referenceEntries: Uint32Array;
  /** The first `storedCount` items are the rows that have an address. */
  storedRows: Int32Array;
  /** In the order of `storedRows`: the batch's `guidHashes`. */
  storedGuidHashes: Int32Array;
  storedCount = 0;

  constructor(
    readonly fileSizeBytes: number,
    capacity = Math.ceil(fileSizeBytes / ESTIMATED_BYTES_PER_RECORD),
  ) {
    this.ids = new Uint32Array(capacity);
    this.classIndexes = new Uint16Array(capacity);
    this.fileOffsets = new Uint32Array(capacity);
    this.addresses = new Uint32Array(capacity);
    this.ordinaryLengths = new Uint16Array(capacity);
    this.referenceEntries = new Uint32Array(capacity);
    this.storedRows = new Int32Array(capacity);
    this.storedGuidHashes = new Int32Array(capacity);
  }

  reserveRows(rowCount: number): void {
    if (this.count + rowCount > this.addresses.length) this.grow(2 * (this.count + rowCount));
  }

  /** Completes reserved rows whose addresses and lengths are set. */
  addBatch(batch: RecordBatch): void {
    const { recordCount } = batch;
    const firstRow = this.count;
    this.ids.set(batch.ids.subarray(0, recordCount), firstRow);
    this.classIndexes.set(batch.classIndexes.subarray(0, recordCount), firstRow);
    this.fileOffsets.set(batch.fileOffsets.subarray(0, recordCount), firstRow);
    for (const { row, id } of batch.irregularRecords) {
      if (id > MAX_UINT32 && this.ids instanceof Uint32Array) this.ids = new Float64Array(this.ids);
      this.ids[firstRow + row] = id;
      this.ordinaryLengths[firstRow + row] = 0;
      this.referenceEntries[firstRow + row] = NO_ENTRY;
    }
    this.count += recordCount;
  }

  /** A file offset at or after the end of the record. */
  getEndOffset(row: number): number {
    return row + 1 < this.count ? this.fileOffsets[row + 1] : this.fileSizeBytes;
  }

  /** Shortens `ids` to `count`. */
  trimIds(): void {
    this.ids = this.ids.subarray(0, this.count);
  }

  /** Returns the stored rows of each class index, given how many it has. */
  groupStoredRows(rowCounts: number[]): Int32Array[] {
    const { classIndexes, storedRows, storedCount } = this;
    const groupedRows = new Int32Array(storedCount);
    const nextPositions = new Int32Array(rowCounts.length);
    let end = 0;
    const groups = rowCounts.map((rowCount, classIndex) => {
      nextPositions[classIndex] = end;
      end += rowCount;
      return groupedRows.subarray(end - rowCount, end);
    });
    storedRows.subarray(0, storedCount).forEach((row) => {
      groupedRows[nextPositions[classIndexes[row]]++] = row;
    });
    return groups;
  }

  /** Copies the stored rows, without their file offsets, into an index of their own. */
  selectStoredRows(): RecordIndex {
    const { storedRows, storedCount } = this;
    const index = new RecordIndex(this.fileSizeBytes, storedCount);
    if (this.ids instanceof Float64Array) index.ids = new Float64Array(storedCount);
    for (let row = 0; row < storedCount; row++) {
      const oldRow = storedRows[row];
      index.ids[row] = this.ids[oldRow];
      index.classIndexes[row] = this.classIndexes[oldRow];
      index.addresses[row] = this.addresses[oldRow];
      index.ordinaryLengths[row] = this.ordinaryLengths[oldRow];
      index.referenceEntries[row] = this.referenceEntries[oldRow];
      index.storedRows[row] = row;
    }
    index.storedGuidHashes.set(this.storedGuidHashes.subarray(0, storedCount));
    index.count = index.storedCount = storedCount;
    return index;
  }

  removeRows(rows: number[]): void {
    const sortedRows = Uint32Array.from(rows).sort();
    const { ids, classIndexes, fileOffsets, addresses, ordinaryLengths, referenceEntries } = this;
    for (const column of [
      ids,
      classIndexes,
      fileOffsets,
      addresses,
      ordinaryLengths,
      referenceEntries,
    ]) {
      sortedRows.forEach((row, removedCount) => {
        column.copyWithin(row - removedCount, row + 1, sortedRows[removedCount + 1] ?? this.count);
      });
    }
    this.count -= rows.length;
    this.removeStoredRows(sortedRows);
  }

  private removeStoredRows(sortedRows: Uint32Array): void {
    const { storedRows, storedGuidHashes, storedCount } = this;
    let removedCount = 0;
    this.storedCount = 0;
    for (let index = 0; index < storedCount; index++) {
      const row = storedRows[index];
      while (sortedRows[removedCount] < row) removedCount++;
      if (sortedRows[removedCount] === row) continue;
      storedGuidHashes[this.storedCount] = storedGuidHashes[index];
      storedRows[this.storedCount++] = row - removedCount;
    }
  }

  private grow(capacity: number): void {
    const IdColumn = this.ids instanceof Uint32Array ? Uint32Array : Float64Array;
    this.ids = copyInto(new IdColumn(capacity), this.ids);
    this.classIndexes = copyInto(new Uint16Array(capacity), this.classIndexes);
    this.fileOffsets = copyInto(new Uint32Array(capacity), this.fileOffsets);
    this.addresses = copyInto(new Uint32Array(capacity), this.addresses);
    this.ordinaryLengths = copyInto(new Uint16Array(capacity), this.ordinaryLengths);
    this.referenceEntries = copyInto(new Uint32Array(capacity), this.referenceEntries);
    this.storedRows = copyInto(new Int32Array(capacity), this.storedRows);
    this.storedGuidHashes = copyInto(new Int32Array(capacity), this.storedGuidHashes);
  }
}
