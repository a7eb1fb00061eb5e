import { Char } from './characterCodes';
import type { RecordIndex } from './recordIndex';
import type { RecordStore } from './recordStore';
import { skipValue } from './stepTokens';
import { HASH_MULTIPLIER } from './textCache';

const SLOT_BITS = 16;
const MAX_HASHED_LENGTH = 512;

/** A lone parenthesis inside a string only costs a cache miss: a match compares every byte. */
function hashParameters(bytes: Uint8Array, start: number, seed: number): number {
  const limit = Math.min(start + MAX_HASHED_LENGTH, bytes.length);
  let hash = seed;
  let depth = 1;
  for (let position = start + 1; depth > 0 && position < limit; position++) {
    const code = bytes[position];
    hash = Math.imul(hash ^ code, HASH_MULTIPLIER);
    if (code === Char.OpenParenthesis) depth++;
    else if (code === Char.CloseParenthesis) depth--;
  }
  return hash;
}

function findParametersEnd(bytes: Uint8Array, start: number): number {
  let position = start;
  while (bytes[position] !== Char.CloseParenthesis) position = skipValue(bytes, position + 1);
  return position + 1;
}

/**
 * Recognises records that repeat a recent one byte for byte, as most properties of a model do. It is
 * a direct-mapped cache, so its size does not grow with the file.
 */
export class IdenticalRecords {
  private readonly rows = new Int32Array(1 << SLOT_BITS);
  /** The length of the parameters of the row in each slot; 0 for an empty slot. */
  private readonly lengths = new Int32Array(1 << SLOT_BITS);

  constructor(
    private readonly index: RecordIndex,
    private readonly store: RecordStore,
  ) {}

  /** Returns a row passed earlier that has the same class and parameters, or else `row`. */
  findIdenticalRow(row: number): number {
    const { addresses, classIndexes } = this.index;
    const bytes = this.store.getPage(addresses[row]);
    const start = this.store.getPosition(addresses[row]);
    const hash = hashParameters(bytes, start, classIndexes[row]);
    const slot = hash >>> (32 - SLOT_BITS);
    const earlierRow = this.rows[slot];
    const hasSameClass = this.lengths[slot] > 0 && classIndexes[earlierRow] === classIndexes[row];
    if (hasSameClass && this.matchesSlot(slot, bytes, start)) return earlierRow;
    this.rows[slot] = row;
    this.lengths[slot] = findParametersEnd(bytes, start) - start;
    return row;
  }

  private matchesSlot(slot: number, bytes: Uint8Array, start: number): boolean {
    const address = this.index.addresses[this.rows[slot]];
    const earlierBytes = this.store.getPage(address);
    const earlierStart = this.store.getPosition(address);
    const length = this.lengths[slot];
    for (let offset = 0; offset < length; offset++) {
      if (bytes[start + offset] !== earlierBytes[earlierStart + offset]) return false;
    }
    return true;
  }
}
