/**
 * The fast path of indexing. A model is opened once, by cold code. So one function reads a whole
 * record, and every record runs nearly all of it: it is optimised once, early, and never deoptimised.
 */
import { Char, createByteTable, KEYWORD_CODES } from './characterCodes';
import type { ClassNameTable } from './classNameTable';
import { Fnv } from './guidHash';
import { State, STATES_AFTER_REFERENCE, Transition, TRANSITIONS } from './parameterAutomaton';
import { Capacity, type RecordBatch } from './recordBatch';

const enum Scan {
  MaxIdDigits = 9,
  /** Optimised code takes over at the next call, so calls are kept short. */
  RecordsPerCall = 32,
}

type RowScanner = (
  bytes: Uint8Array,
  start: number,
  windowOffset: number,
  batch: RecordBatch,
  endRow: number,
) => number;

/** The JIT compiler takes a captured table for a constant, which a bundle's variable is not. */
function createRowScanner(
  separatorBytes: Uint8Array,
  keywordCodes: Uint8Array,
  guidBytes: Uint8Array,
  transitions: Uint16Array,
  statesAfterReference: Uint16Array,
): RowScanner {
  return (bytes, start, windowOffset, batch, endRow) => {
    const { ids, fileOffsets, nameStarts, nameHashes, parameterStarts, guidHashes, ends } = batch;
    const { referencedIds, referenceAttributeIndexes, referenceEnds } = batch;
    let { referenceCount } = batch;
    let position = start;
    for (let row = batch.recordCount; row < endRow; row++) {
      // `#id=`
      let code = bytes[position];
      while (separatorBytes[code] === 1) code = bytes[++position];
      if (code !== Char.Hash) return row;
      const recordStart = position;
      let id = 0;
      while ((code = bytes[++position]) >= Char.Zero && code <= Char.Nine) {
        id = (id * 10 + (code - Char.Zero)) | 0;
      }
      if (id === 0 || position - recordStart > 1 + Scan.MaxIdDigits) return row;
      ids[row] = id;
      fileOffsets[row] = windowOffset + recordStart;
      let signCount = 0;
      for (; code === Char.Equals || code === Char.Space; code = bytes[++position]) {
        if (code === Char.Equals) signCount++;
      }

      // `NAME(`
      nameStarts[row] = position;
      let nameHash = 0;
      for (code = keywordCodes[code]; code !== 0; code = keywordCodes[bytes[++position]]) {
        nameHash = Math.imul(nameHash ^ code, Fnv.Prime);
      }
      position += bytes[position] === Char.Space ? 1 : 0;
      if (signCount !== 1 || bytes[position] !== Char.OpenParenthesis) return row;
      nameHashes[row] = nameHash;
      parameterStarts[row] = position++;

      // `'GUID',` if the record starts with one
      let attributeIndex = 0;
      guidHashes[row] = 0;
      if (bytes[position] === Char.Apostrophe) {
        let guidEnd = position;
        let guidHash = 0;
        while (guidBytes[(code = bytes[++guidEnd])] === 1) {
          guidHash = Math.imul(guidHash ^ code, Fnv.Prime);
        }
        if (code === Char.Apostrophe && bytes[guidEnd + 1] === Char.Comma) {
          guidHashes[row] = guidHash;
          position = guidEnd + 2;
          attributeIndex = 1;
        }
      }

      // The other parameters and `)`
      let state: number = State.Start;
      for (;;) {
        let transition: number;
        // While the state repeats, the processor need not wait for one lookup to start the next.
        do transition = transitions[state | bytes[position++]];
        while (transition === state);
        state = transition & Transition.StateMask;
        attributeIndex += (transition >> Transition.NextAttributeBit) & 1;
        if (state >= State.Start) continue;
        if (state < State.Reference || referenceCount === Capacity.References) break;
        const idStart = position;
        for (id = 0; (code = bytes[position]) >= Char.Zero && code <= Char.Nine; position++) {
          id = (id * 10 + (code - Char.Zero)) | 0;
        }
        if (id === 0 || position - idStart > Scan.MaxIdDigits) return row;
        referencedIds[referenceCount] = id;
        referenceAttributeIndexes[referenceCount++] = attributeIndex;
        state = statesAfterReference[state - State.Reference];
      }
      if (state !== State.Accepted) return row;
      ends[row] = position;
      referenceEnds[row] = referenceCount;
    }
    return endRow;
  };
}

/** Fills the batch's rows up to `endRow`, and returns the first row that it did not complete. */
const scanRows = createRowScanner(
  createByteTable(/[; \t\r\n]/),
  KEYWORD_CODES,
  createByteTable(/[\w$]/),
  TRANSITIONS,
  STATES_AFTER_REFERENCE,
);

/**
 * Adds the flawless, ordinary records from `start` on to `batch` until it is full. Returns the
 * position after the last record that it added, or `start`. `bytes` must end in null bytes, and
 * `windowOffset` is their offset in the file.
 */
export function scanOrdinaryRecords(
  bytes: Uint8Array,
  start: number,
  windowOffset: number,
  classNames: ClassNameTable,
  batch: RecordBatch,
): number {
  const firstRow = batch.recordCount;
  let position = start;
  let endRow = firstRow;
  while (batch.recordCount === endRow && !batch.isFull()) {
    endRow = Math.min(endRow + Scan.RecordsPerCall, Capacity.Records);
    const recordCount = scanRows(bytes, position, windowOffset, batch, endRow);
    if (recordCount === batch.recordCount) break;
    batch.recordCount = recordCount;
    batch.referenceCount = batch.referenceEnds[recordCount - 1];
    position = batch.ends[recordCount - 1];
  }
  classNames.assignClassIndexes(batch, firstRow, bytes);
  return position;
}
