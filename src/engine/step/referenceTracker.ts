import type { IdLookup } from './idLookup';
import type { RecordBatch } from './recordBatch';

/** The operating system commits only the pages of a bit set that are written. */
const MAX_BIT_COUNT = 1 << 27;

/** Sets the bit of each id that `bits` has room for. Returns the largest id. */
function setBits(bits: Int32Array, ids: Float64Array, count: number): number {
  const bitCount = bits.length * 32;
  let maxId = 0;
  for (let index = 0; index < count; index++) {
    const id = ids[index];
    if (id < bitCount) bits[id >> 5] |= 1 << id;
    if (id > maxId) maxId = id;
  }
  return maxId;
}

/** Finds the ids that a file refers to and never defines, without keeping the records. */
export class ReferenceTracker {
  private readonly referencedBits: Int32Array;
  private readonly definedBits: Int32Array;
  private readonly largeIdBatches: Float64Array[] = [];

  constructor(fileSizeBytes: number) {
    const wordCount = Math.ceil(Math.min(fileSizeBytes / 4, MAX_BIT_COUNT) / 32);
    this.referencedBits = new Int32Array(wordCount);
    this.definedBits = new Int32Array(wordCount);
  }

  addBatch({ ids, recordCount, referencedIds, referenceCount }: RecordBatch): void {
    const bitCount = this.referencedBits.length * 32;
    if (setBits(this.referencedBits, referencedIds, referenceCount) >= bitCount) {
      const largeIds = referencedIds.subarray(0, referenceCount).filter((id) => id >= bitCount);
      this.largeIdBatches.push(largeIds);
    }
    setBits(this.definedBits, ids, recordCount);
  }

  /** In ascending order. */
  listMissingIds(lookup: IdLookup): number[] {
    const { referencedBits, definedBits } = this;
    const missingIds: number[] = [];
    for (let wordIndex = 0; wordIndex < referencedBits.length; wordIndex++) {
      let word = referencedBits[wordIndex] & ~definedBits[wordIndex];
      for (let id = wordIndex * 32; word !== 0; word >>>= 1, id++) {
        if (word & 1) missingIds.push(id);
      }
    }
    const largeIds = this.largeIdBatches.flatMap((ids) => [
      ...ids.filter((id) => lookup.findIndex(id) < 0),
    ]);
    for (const id of Float64Array.from(largeIds).sort()) {
      if (id !== missingIds[missingIds.length - 1]) missingIds.push(id);
    }
    return missingIds;
  }
}
