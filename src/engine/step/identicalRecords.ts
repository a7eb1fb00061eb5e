import { Char } from './characterCodes';
import type { RecordIndex } from './recordIndex';
import { Page, type RecordStore } from './recordStore';
import { HASH_MULTIPLIER } from './textCache';

const enum Cache {
  MaxSlotBits = 16,
  WordLength = 4,
  /** From a record's `(` to the apostrophe after a GUID of 22 characters. */
  GuidEndOffset = 24,
}

/** `length` is at least one word. The last word may overlap the one before it. */
function hashWords(view: DataView, start: number, length: number, seed: number): number {
  const multiplier = HASH_MULTIPLIER;
  const lastPosition = start + length - Cache.WordLength;
  let hash = seed ^ view.getInt32(lastPosition, true);
  for (let position = start; position <= lastPosition; position += Cache.WordLength) {
    hash = Math.imul(hash ^ (hash >>> 15) ^ view.getInt32(position, true), multiplier);
  }
  return hash;
}

function hasSameWords(
  first: DataView,
  firstStart: number,
  second: DataView,
  secondStart: number,
  length: number,
): boolean {
  let difference = first.getInt32(firstStart, true) ^ second.getInt32(secondStart, true);
  for (let offset = length - Cache.WordLength; offset > 0; offset -= Cache.WordLength) {
    difference |=
      first.getInt32(firstStart + offset, true) ^ second.getInt32(secondStart + offset, true);
  }
  return difference === 0;
}

/**
 * Recognises records that repeat a recent one byte for byte, as most properties of a model do. It is
 * a direct-mapped cache, so its size does not grow with the file.
 */
export class IdenticalRecords {
  /** By slot: a row plus 1. */
  private readonly slots: Int32Array;
  private readonly hashShift: number;

  constructor(
    private readonly index: RecordIndex,
    private readonly store: RecordStore,
    expectedRowCount: number,
  ) {
    this.hashShift = Math.max(Math.clz32(expectedRowCount) - 1, 32 - Cache.MaxSlotBits);
    this.slots = new Int32Array(2 ** (32 - this.hashShift));
  }

  /**
   * Returns a row passed earlier that has the same class and parameters, or else `row`. The first
   * `skippedLength` bytes do not count, and must be the same number for each row.
   */
  findIdenticalRow(row: number, skippedLength: number): number {
    const { index, slots } = this;
    const { addresses, classIndexes, ordinaryLengths } = index;
    const recordLength = ordinaryLengths[row];
    const length = recordLength - skippedLength;
    if (length < Cache.WordLength) return row;
    const { pageViews } = this.store;
    const address = addresses[row];
    const classIndex = classIndexes[row];
    const view = pageViews[address >>> Page.Bits];
    const start = (address & Page.PositionMask) + skippedLength;
    const slot = hashWords(view, start, length, classIndex) >>> this.hashShift;
    const earlierRow = slots[slot] - 1;
    if (
      earlierRow >= 0 &&
      ordinaryLengths[earlierRow] === recordLength &&
      classIndexes[earlierRow] === classIndex
    ) {
      const earlierAddress = addresses[earlierRow];
      const earlierView = pageViews[earlierAddress >>> Page.Bits];
      const earlierStart = (earlierAddress & Page.PositionMask) + skippedLength;
      if (hasSameWords(view, start, earlierView, earlierStart, length)) return earlierRow;
    }
    slots[slot] = row + 1;
    return row;
  }

  /** Like `findIdenticalRow`, for an IfcRoot record that may differ in its GUID. */
  findIdenticalRowAfterGuid(row: number): number {
    const address = this.index.addresses[row];
    const start = address & Page.PositionMask;
    const bytes = this.store.getPage(address);
    const startsWithGuid =
      bytes[start + 1] === Char.Apostrophe &&
      bytes.indexOf(Char.Apostrophe, start + 2) === start + Cache.GuidEndOffset;
    return startsWithGuid ? this.findIdenticalRow(row, Cache.GuidEndOffset) : row;
  }
}
