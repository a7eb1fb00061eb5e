import type { IdLookup } from './idLookup';

/** The operating system commits only the pages of a bit set that are written. */
const BIT_SET_ID_LIMIT = 1 << 27;

/** Finds the ids that a file refers to and never defines, without keeping the records. */
export class ReferenceTracker {
  private readonly referencedBits: Int32Array;
  private readonly definedBits: Int32Array;
  private readonly idLimit: number;
  private readonly largeReferencedIds: number[] = [];
  /** Every referenced id below `idLimit` is at most this. */
  private referencedIdBound = 0;

  constructor(fileSizeBytes: number) {
    this.idLimit = Math.min(fileSizeBytes, BIT_SET_ID_LIMIT);
    this.referencedBits = new Int32Array((this.idLimit >> 5) + 1);
    this.definedBits = new Int32Array(this.referencedBits.length);
  }

  addReference(id: number): void {
    if (id < this.idLimit) {
      this.referencedBits[id >> 5] |= 1 << id;
      this.referencedIdBound |= id;
    } else {
      this.largeReferencedIds.push(id);
    }
  }

  addDefinition(id: number): void {
    if (id < this.idLimit) this.definedBits[id >> 5] |= 1 << id;
  }

  /** In ascending order. */
  listMissingIds(lookup: IdLookup): number[] {
    const { referencedBits, definedBits } = this;
    const missingIds: number[] = [];
    const wordCount = Math.min((this.referencedIdBound >> 5) + 1, referencedBits.length);
    for (let wordIndex = 0; wordIndex < wordCount; wordIndex++) {
      let word = referencedBits[wordIndex] & ~definedBits[wordIndex];
      for (let id = wordIndex * 32; word !== 0; word >>>= 1, id++) {
        if (word & 1) missingIds.push(id);
      }
    }
    const largeIds = this.largeReferencedIds.filter((id) => lookup.findIndex(id) < 0);
    for (const id of Float64Array.from(largeIds).sort()) {
      if (id !== missingIds[missingIds.length - 1]) missingIds.push(id);
    }
    return missingIds;
  }
}
