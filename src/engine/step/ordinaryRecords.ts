import { Char, KEYWORD_CODES } from './characterCodes';
import { Hash, type ClassNameTable } from './classNameTable';
import { State, STATES_AFTER_REFERENCE, TRANSITIONS } from './parameterAutomaton';
import type { RecordBatch } from './recordBatch';

/** Any id of this many digits is an exact double. */
const MAX_ID_DIGITS = 15;

/**
 * The fast path of indexing. Adds the flawless, ordinary records from `start` on to `batch`, and
 * returns the position of the first statement that it leaves to `RecordScanner`. `bytes` must end in
 * null bytes.
 *
 * A model is opened once, by cold code. This function is therefore one loop in which every record
 * runs nearly every line, so it is optimised after a few hundred records and never deoptimised.
 */
export function scanOrdinaryRecords(
  bytes: Uint8Array,
  start: number,
  classNames: ClassNameTable,
  batch: RecordBatch,
): number {
  const { referencedIds } = batch;
  const transitions = TRANSITIONS;
  const keywordCodes = KEYWORD_CODES;
  let position = start;
  for (;;) {
    let code = bytes[position];
    while (code !== Char.Null && (code <= Char.Space || code === Char.Semicolon))
      code = bytes[++position];
    const recordStart = position;
    if (code !== Char.Hash || batch.recordCount === batch.ids.length) return recordStart;

    let id = 0;
    for (
      code = bytes[++position];
      code >= Char.Zero && code <= Char.Nine;
      code = bytes[++position]
    ) {
      id = id * 10 + (code - Char.Zero);
    }
    const digitCount = position - recordStart - 1;
    position--;
    do code = bytes[++position];
    while (code === Char.Space);
    if (code !== Char.Equals || digitCount === 0 || digitCount > MAX_ID_DIGITS) return recordStart;
    do code = bytes[++position];
    while (code === Char.Space);

    let hash = 0;
    for (code = keywordCodes[code]; code !== 0; code = keywordCodes[bytes[++position]]) {
      hash = Math.imul(hash ^ code, Hash.Multiplier);
    }
    const classIndex = classNames.findClassIndex(hash);
    const parametersStart = position++;
    if (classIndex < 0 || bytes[parametersStart] !== Char.OpenParenthesis) return recordStart;

    let { referenceCount } = batch;
    let state: number = State.Start;
    for (;;) {
      do state = transitions[state | bytes[position++]];
      while (state >= State.Start);
      if (state < State.Reference) break;
      code = bytes[position];
      if (code < Char.Zero || referenceCount === referencedIds.length) return recordStart;
      let referencedId = 0;
      for (; code >= Char.Zero && code <= Char.Nine; code = bytes[++position]) {
        referencedId = referencedId * 10 + (code - Char.Zero);
      }
      referencedIds[referenceCount++] = referencedId;
      state = STATES_AFTER_REFERENCE[state - State.Reference];
    }
    if (state === State.Rejected) return recordStart;
    batch.referenceCount = referenceCount;
    batch.addRecord(id, classIndex, recordStart, parametersStart, position);
  }
}
