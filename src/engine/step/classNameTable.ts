import type { RecordBatch } from './recordBatch';
import { decodeUtf8 } from './stepString';
import { skipKeyword } from './stepTokens';
import { createUnreadableModelError, UNREADABLE_CAUSES } from './unreadableModel';

/** The largest IFC schema has under 900 classes. */
export const MAX_CLASS_COUNT = 4096;

const enum Hash {
  SlotMask = 0x1fff,
}

/**
 * Numbers the class names of a file without creating a string for each record. The name of an
 * ordinary record is identified by its 32-bit hash; a test proves that no two IFC classes share one.
 */
export class ClassNameTable {
  /** The first spelling of each name, by class index. */
  readonly names: string[] = [];
  private readonly indexesByUpperCaseName = new Map<string, number>();
  private readonly slotHashes = new Int32Array(Hash.SlotMask + 1);
  private readonly slotClassIndexes = new Int16Array(Hash.SlotMask + 1).fill(-1);

  /** Returns the class index of the name at `start`, new or not. */
  addName(bytes: Uint8Array, start: number): number {
    // An instance of several classes at once, `#1=(A()B());`, has no leading name.
    const name = decodeUtf8(bytes, start, skipKeyword(bytes, start)) || 'COMPLEX_INSTANCE';
    const upperCaseName = name.toUpperCase();
    const knownIndex = this.indexesByUpperCaseName.get(upperCaseName);
    if (knownIndex !== undefined) return knownIndex;
    if (this.names.length === MAX_CLASS_COUNT) {
      throw createUnreadableModelError(UNREADABLE_CAUSES.tooManyClasses);
    }
    this.indexesByUpperCaseName.set(upperCaseName, this.names.length);
    return this.names.push(name) - 1;
  }

  /** Sets the class indexes of the ordinary records from `firstRow` on. */
  assignClassIndexes(batch: RecordBatch, firstRow: number, bytes: Uint8Array): void {
    let row = this.assignKnownHashes(batch, firstRow);
    while (row < batch.recordCount) {
      const slot = this.findEmptySlot(batch.nameHashes[row]);
      this.slotClassIndexes[slot] = this.addName(bytes, batch.nameStarts[row]);
      this.slotHashes[slot] = batch.nameHashes[row];
      row = this.assignKnownHashes(batch, row);
    }
  }

  /** Returns the first row whose hash is new, or the batch's record count. */
  private assignKnownHashes(batch: RecordBatch, firstRow: number): number {
    const { nameHashes, classIndexes, recordCount } = batch;
    const { slotHashes, slotClassIndexes } = this;
    for (let row = firstRow; row < recordCount; row++) {
      const hash = nameHashes[row];
      let slot = hash & Hash.SlotMask;
      let classIndex: number;
      do {
        slot = (slot + 1) & Hash.SlotMask;
        classIndex = slotClassIndexes[slot];
        if (classIndex < 0) return row;
      } while (slotHashes[slot] !== hash);
      classIndexes[row] = classIndex;
    }
    return recordCount;
  }

  private findEmptySlot(hash: number): number {
    let slot = hash & Hash.SlotMask;
    do slot = (slot + 1) & Hash.SlotMask;
    while (this.slotClassIndexes[slot] >= 0);
    return slot;
  }
}
