import { decodeUtf8 } from './stepString';
import { createUnreadableModelError, UNREADABLE_CAUSES } from './unreadableModel';

/** The largest IFC schema has under 900 classes. */
export const MAX_CLASS_COUNT = 4096;
const SLOT_MASK = 2 * MAX_CLASS_COUNT - 1;

/**
 * Numbers the class names of a file without creating a string for each record. Names are identified
 * by their 32-bit hash and length; a test proves that no two IFC classes share them.
 */
export class ClassNameTable {
  /** The first spelling of each name, by class index. */
  readonly names: string[] = [];
  private readonly hashes = new Int32Array(MAX_CLASS_COUNT);
  /** Class index + 1, or 0 for an empty slot. */
  private readonly slots = new Uint16Array(SLOT_MASK + 1);

  getClassIndex(nameHash: number, bytes: Uint8Array, start: number, end: number): number {
    const hash = nameHash ^ (end - start);
    let slot = hash & SLOT_MASK;
    for (; this.slots[slot] !== 0; slot = (slot + 1) & SLOT_MASK) {
      const classIndex = this.slots[slot] - 1;
      if (this.hashes[classIndex] === hash) return classIndex;
    }
    return this.addName(decodeUtf8(bytes, start, end), hash, slot);
  }

  private addName(name: string, hash: number, slot: number): number {
    const classIndex = this.names.length;
    if (classIndex === MAX_CLASS_COUNT) {
      throw createUnreadableModelError(UNREADABLE_CAUSES.tooManyClasses);
    }
    // An instance of several classes at once (ISO 10303-21, 12.2.5.3) has no leading name.
    this.names.push(name === '' ? 'COMPLEX_INSTANCE' : name);
    this.hashes[classIndex] = hash;
    this.slots[slot] = classIndex + 1;
    return classIndex;
  }
}
