import { Char } from './characterCodes';
import { Hash } from './classNameTable';
import type { RecordIndex } from './recordIndex';
import type { RecordStore } from './recordStore';
import { skipValue } from './stepTokens';

/** Keeps hashes small enough for every JavaScript engine to store them unboxed. */
const HASH_MASK = 0x3fffffff;

function findParametersEnd(bytes: Uint8Array, start: number): number {
  let position = start;
  while (bytes[position] !== Char.CloseParenthesis) position = skipValue(bytes, position + 1);
  return position + 1;
}

/** Recognises records that repeat an earlier one byte for byte, as most properties of a model do. */
export class IdenticalRecords {
  private readonly rowsByHash = new Map<number, number>();

  constructor(
    private readonly index: RecordIndex,
    private readonly store: RecordStore,
  ) {}

  /** Returns a row passed earlier that has the same class and parameters, or else `row`. */
  findIdenticalRow(row: number): number {
    const { addresses, classIndexes } = this.index;
    const bytes = this.store.getPage(addresses[row]);
    const start = this.store.getPosition(addresses[row]);
    const end = findParametersEnd(bytes, start);
    let hash = classIndexes[row];
    for (let position = start; position < end; position++) {
      hash = Math.imul(hash ^ bytes[position], Hash.Multiplier);
    }

    const earlierRow = this.rowsByHash.get(hash & HASH_MASK);
    if (earlierRow === undefined) {
      this.rowsByHash.set(hash & HASH_MASK, row);
      return row;
    }
    const earlierBytes = this.store.getPage(addresses[earlierRow]);
    const shift = this.store.getPosition(addresses[earlierRow]) - start;
    for (let position = start; position < end; position++) {
      if (bytes[position] !== earlierBytes[position + shift]) return row;
    }
    return classIndexes[earlierRow] === classIndexes[row] ? earlierRow : row;
  }
}
