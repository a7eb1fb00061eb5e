/**
 * The fast path of indexing. A model is opened once, by cold code. So these functions are small, and
 * every record runs nearly every line: they are optimised early and never deoptimised.
 */
import { Char, createByteTable } from './characterCodes';
import { hashName, type ClassNameTable } from './classNameTable';
import { State, STATES_AFTER_REFERENCE, TRANSITIONS } from './parameterAutomaton';
import { Capacity, type RecordBatch } from './recordBatch';

const enum Scan {
  NotOrdinary = -1,
  MaxIdDigits = 9,
}

const SEPARATOR_BYTES = createByteTable(/[; \t\r\n]/);
const nameHash = new Int32Array(1);

/** Writes the digits at `start` to `target[targetIndex]`, and returns the position after them. */
function readId(
  bytes: Uint8Array,
  start: number,
  target: Uint32Array,
  targetIndex: number,
): number {
  let position = start;
  let id = 0;
  for (let code = bytes[position]; code >= Char.Zero && code <= Char.Nine; code = bytes[position]) {
    id = (id * 10 + (code - Char.Zero)) | 0;
    position++;
  }
  target[targetIndex] = id;
  return position > start && position - start <= Scan.MaxIdDigits ? position : Scan.NotOrdinary;
}

function skipSeparators(bytes: Uint8Array, start: number): number {
  let position = start;
  while (SEPARATOR_BYTES[bytes[position]] === 1) position++;
  return position;
}

/** Skips one `=` and the spaces around it. */
function skipEqualsSign(bytes: Uint8Array, start: number): number {
  let position = start;
  let signCount = 0;
  for (
    let code = bytes[position];
    code === Char.Equals || code === Char.Space;
    code = bytes[++position]
  ) {
    if (code === Char.Equals) signCount++;
  }
  return signCount === 1 ? position : Scan.NotOrdinary;
}

/** Reads `#id=NAME` into the batch's next row, and returns the position of the `(` after it. */
function readHeading(
  bytes: Uint8Array,
  start: number,
  classNames: ClassNameTable,
  batch: RecordBatch,
): number {
  if (bytes[start] !== Char.Hash) return Scan.NotOrdinary;
  const idEnd = readId(bytes, start + 1, batch.ids, batch.recordCount);
  if (idEnd === Scan.NotOrdinary) return Scan.NotOrdinary;
  const nameStart = skipEqualsSign(bytes, idEnd);
  if (nameStart === Scan.NotOrdinary) return Scan.NotOrdinary;
  const nameEnd = hashName(bytes, nameStart, nameHash);
  const parametersStart = nameEnd + (bytes[nameEnd] === Char.Space ? 1 : 0);
  if (bytes[parametersStart] !== Char.OpenParenthesis) return Scan.NotOrdinary;

  const classIndex = classNames.findClassIndex(nameHash[0]);
  batch.classIndexes[batch.recordCount] =
    classIndex < 0 ? classNames.addName(bytes, nameStart) : classIndex;
  return parametersStart;
}

/** The JIT compiler takes a captured table for a constant, which a bundle's variable is not. */
function createParameterReader(
  transitions: Uint16Array,
): (bytes: Uint8Array, start: number, batch: RecordBatch) => number {
  return (bytes, start, batch) => {
    const { referencedIds } = batch;
    let { referenceCount } = batch;
    let position = start + 1;
    let state: number = State.Start;
    for (;;) {
      let nextState: number;
      // While the state repeats, the processor need not wait for one lookup to start the next.
      do nextState = transitions[state | bytes[position++]];
      while (nextState === state);
      state = nextState;
      if (state >= State.Start) continue;
      if (state < State.Reference || referenceCount === referencedIds.length) break;
      position = readId(bytes, position, referencedIds, referenceCount++);
      if (position === Scan.NotOrdinary) break;
      state = STATES_AFTER_REFERENCE[state - State.Reference];
    }
    if (state !== State.Accepted) return Scan.NotOrdinary;
    batch.referenceCount = referenceCount;
    return position;
  };
}

/** Adds the references after the `(` at `start` to `batch`, and returns the position after its `)`. */
const readParameters = createParameterReader(TRANSITIONS);

/**
 * Adds the flawless, ordinary records from `start` on to `batch` until it is full. Returns the
 * position of the first statement that it did not add. `bytes` must end in null bytes, and
 * `windowOffset` is their offset in the file.
 */
export function scanOrdinaryRecords(
  bytes: Uint8Array,
  start: number,
  windowOffset: number,
  classNames: ClassNameTable,
  batch: RecordBatch,
): number {
  let position = start;
  for (let row = batch.recordCount; row < Capacity.Records; row++) {
    const parametersStart = readHeading(bytes, position, classNames, batch);
    if (parametersStart === Scan.NotOrdinary) break;
    const end = readParameters(bytes, parametersStart, batch);
    if (end === Scan.NotOrdinary) break;
    batch.finishRecord(windowOffset + position, parametersStart, end);
    position = skipSeparators(bytes, end);
  }
  return position;
}
