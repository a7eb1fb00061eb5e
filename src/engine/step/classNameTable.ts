import { KEYWORD_CODES } from './characterCodes';
import { decodeUtf8 } from './stepString';
import { createUnreadableModelError, UNREADABLE_CAUSES } from './unreadableModel';

/** The largest IFC schema has under 900 classes. */
export const MAX_CLASS_COUNT = 4096;

const enum Hash {
  /** The 32-bit FNV prime. */
  Multiplier = 0x01000193,
  SlotMask = 0x1fff,
}

/** Captures its table for the reason that `createParameterReader` gives. */
function createNameHasher(
  codes: Uint8Array,
): (bytes: Uint8Array, start: number, target: Int32Array) => number {
  return (bytes, start, target) => {
    let position = start;
    let hash = 0;
    for (let code = codes[bytes[position]]; code !== 0; code = codes[bytes[++position]]) {
      hash = Math.imul(hash ^ code, Hash.Multiplier);
    }
    target[0] = hash;
    return position;
  };
}

/** Writes the hash of the name at `start` to `target[0]`, and returns the position after the name. */
export const hashName = createNameHasher(KEYWORD_CODES);

/**
 * Numbers the class names of a file without creating a string for each record. A name is identified
 * by the 32-bit hash of its upper-case bytes; a test proves that no two IFC classes share one.
 */
export class ClassNameTable {
  /** The first spelling of each name, by class index. */
  readonly names: string[] = [];
  private readonly slotHashes = new Int32Array(Hash.SlotMask + 1);
  private readonly slotClassIndexes = new Int16Array(Hash.SlotMask + 1).fill(-1);

  /** Returns -1 for a name that `addName` has not yet seen. */
  findClassIndex(hash: number): number {
    return this.slotClassIndexes[this.findSlot(hash)];
  }

  /** Returns the class index of the name at `start`, new or not. */
  addName(bytes: Uint8Array, start: number): number {
    const nameHash = new Int32Array(1);
    const end = hashName(bytes, start, nameHash);
    const hash = nameHash[0];
    const slot = this.findSlot(hash);
    if (this.slotClassIndexes[slot] >= 0) return this.slotClassIndexes[slot];
    if (this.names.length === MAX_CLASS_COUNT) {
      throw createUnreadableModelError(UNREADABLE_CAUSES.tooManyClasses);
    }
    this.slotHashes[slot] = hash;
    this.slotClassIndexes[slot] = this.names.length;
    // An instance of several classes at once, `#1=(A()B());`, has no leading name.
    return this.names.push(decodeUtf8(bytes, start, end) || 'COMPLEX_INSTANCE') - 1;
  }

  private findSlot(hash: number): number {
    let slot = hash & Hash.SlotMask;
    do slot = (slot + 1) & Hash.SlotMask;
    while (this.slotClassIndexes[slot] >= 0 && this.slotHashes[slot] !== hash);
    return slot;
  }
}
