/**
 * The fast path of indexing. A model is opened once, by cold code. So one small function reads every
 * byte, and every record runs nearly all of it: it is optimised early and never deoptimised.
 */
import { Char, KEYWORD_CODES } from './characterCodes';
import type { ClassNameTable } from './classNameTable';
import { Transition, TRANSITIONS } from './recordAutomaton';
import { Capacity, type RecordBatch } from './recordBatch';
import { Action } from './recordGrammar';

const enum Scan {
  MaxIdDigits = 9,
  /** The 32-bit FNV prime. */
  NameHashMultiplier = 0x01000193,
  /** Optimised code takes over at the next call, so calls are kept short. */
  RecordsPerCall = 32,
}

type RunAutomaton = (
  bytes: Uint8Array,
  start: number,
  windowOffset: number,
  batch: RecordBatch,
  endRow: number,
) => number;

/** The JIT compiler takes a captured table for a constant, which a bundle's variable is not. */
function createAutomatonRunner(transitions: Uint16Array, keywordCodes: Uint8Array): RunAutomaton {
  return (bytes, start, windowOffset, batch, endRow) => {
    let { recordCount: row, referenceCount } = batch;
    let position = start;
    let attributeIndex = 0;
    let transition: number = Action.None;
    for (;;) {
      const state = transition & Transition.StateMask;
      // While the state repeats, the processor need not wait for one lookup to start the next.
      const repetition = state | Action.None;
      do transition = transitions[state | bytes[position++]];
      while (transition === repetition);
      attributeIndex += (transition >> Transition.NextAttributeBit) & 1;

      const action = transition & Transition.ActionMask;
      if (action === Action.None) continue;
      const tokenStart = position - 1;
      if (action === Action.ReadReference || action === Action.ReadRecordId) {
        let id = 0;
        for (
          let code = bytes[position];
          code >= Char.Zero && code <= Char.Nine;
          code = bytes[++position]
        ) {
          id = (id * 10 + (code - Char.Zero)) | 0;
        }
        if (id === 0 || position - tokenStart > 1 + Scan.MaxIdDigits) return row;
        if (action === Action.ReadRecordId) {
          batch.ids[row] = id;
          batch.fileOffsets[row] = windowOffset + tokenStart;
        } else {
          if (referenceCount === Capacity.References) return row;
          batch.referencedIds[referenceCount] = id;
          batch.referenceAttributeIndexes[referenceCount++] = attributeIndex;
        }
      } else if (action === Action.ReadName) {
        let hash = 0;
        for (
          let code = keywordCodes[bytes[position]];
          code !== 0;
          code = keywordCodes[bytes[++position]]
        ) {
          hash = Math.imul(hash ^ code, Scan.NameHashMultiplier);
        }
        batch.nameStarts[row] = tokenStart;
        batch.nameHashes[row] = hash;
      } else if (action === Action.StartParameters) {
        batch.parameterStarts[row] = tokenStart;
        attributeIndex = 0;
      } else if (action === Action.EndRecord) {
        batch.ends[row] = position;
        batch.referenceEnds[row] = referenceCount;
        if (++row === endRow) return row;
      } else {
        return row;
      }
    }
  };
}

/** Fills the batch's rows up to `endRow`, and returns the first row that it did not complete. */
const runAutomaton = createAutomatonRunner(TRANSITIONS, KEYWORD_CODES);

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
    const recordCount = runAutomaton(bytes, position, windowOffset, batch, endRow);
    if (recordCount === batch.recordCount) break;
    batch.recordCount = recordCount;
    batch.referenceCount = batch.referenceEnds[recordCount - 1];
    position = batch.ends[recordCount - 1];
  }
  classNames.assignClassIndexes(batch, firstRow, bytes);
  return position;
}
