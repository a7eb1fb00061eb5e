import { MAX_CLASS_COUNT } from './classNameTable';
import type { RecordIndex } from './recordIndex';

/** Give or take one batch. */
const BLOCK_ROW_COUNT = 32_768;

/** Adds the rows to `classCounts`, and returns the range of their ids. */
function countRows(
  { ids, classIndexes }: RecordIndex,
  firstRow: number,
  endRow: number,
  classCounts: Int32Array,
): { minId: number; maxId: number } {
  let minId = ids[firstRow];
  let maxId = minId;
  for (let row = firstRow; row < endRow; row++) {
    classCounts[classIndexes[row]]++;
    const id = ids[row];
    if (id < minId) minId = id;
    if (id > maxId) maxId = id;
  }
  return { minId, maxId };
}

/**
 * Describes blocks of rows while a file is read, so that no later pass visits every row, and a reader
 * of the cached index can skip a block. The arrays are indexed by block.
 */
export class BlockStatistics {
  readonly firstRows: number[] = [];
  readonly minIds: number[] = [];
  readonly maxIds: number[] = [];
  /** Each is indexed by class index. */
  readonly classCounts: Int32Array[] = [];

  addRows(index: RecordIndex, firstRow: number, endRow: number): void {
    if (firstRow >= this.firstRows.length * BLOCK_ROW_COUNT) {
      this.firstRows.push(firstRow);
      this.minIds.push(Infinity);
      this.maxIds.push(0);
      this.classCounts.push(new Int32Array(MAX_CLASS_COUNT));
    }
    const block = this.firstRows.length - 1;
    const { minId, maxId } = countRows(index, firstRow, endRow, this.classCounts[block]);
    this.minIds[block] = Math.min(this.minIds[block], minId);
    this.maxIds[block] = Math.max(this.maxIds[block], maxId);
  }

  countClass(classIndex: number): number {
    return this.classCounts.reduce((total, counts) => total + counts[classIndex], 0);
  }
}
