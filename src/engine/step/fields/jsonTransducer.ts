/**
 * Rewrites attributes of ordinary records (see parameterAutomaton.ts) as JSON. A model is opened
 * once, by cold code, and `JSON.parse` builds strings, numbers and lists at full speed from its first
 * call. The grammar is data, so the one loop that runs it is optimised early and never deoptimised.
 */
import { Char } from '../characterCodes';
import { MAX_ORDINARY_LENGTH } from '../recordIndex';
import { Page } from '../recordStore';
import { decodeUtf8 } from '../stepString';
import { ANY, RULES_BY_STATE, type Rule } from './jsonGrammar';

/** A transition is the next state, `Unread` if it applies, and the number of bytes to write. */
const enum Transition {
  OutputLengthMask = 0x07,
  /** The byte is read again in the next state. */
  Unread = 0x08,
  StateMask = 0xfff0,
}

/** A state is the offset of its row in the tables. The states below `First` stop the transducer. */
const enum State {
  Rejected = 0,
  Accepted = 0x10,
  First = 0x100,
}

const ROW_LENGTH = 256;
const STATE_NAMES = Object.keys(RULES_BY_STATE);

export function getState(name: string): number {
  if (name === 'reject') return State.Rejected;
  if (name === 'accept') return State.Accepted;
  if (name === 'acceptUnread') return State.Accepted | Transition.Unread;
  return State.First + STATE_NAMES.indexOf(name) * ROW_LENGTH;
}

/** Both are indexed by `state + byte`. An output holds its first byte in the lowest bits. */
const TRANSITIONS = new Uint16Array(State.First + STATE_NAMES.length * ROW_LENGTH);
const OUTPUTS = new Int32Array(TRANSITIONS.length);

function addRule(state: number, [characters, target, output = '']: Rule): void {
  const transition = getState(target) | output.length;
  const copyFactor = output.endsWith('&') ? 1 << (8 * (output.length - 1)) : 0;
  const literal = output.replace('&', '');
  let word = 0;
  for (let index = 0; index < literal.length; index++)
    word |= literal.charCodeAt(index) << (8 * index);
  for (let index = 0; index < (characters.length || ROW_LENGTH); index++) {
    const code = characters === ANY ? index : characters.charCodeAt(index);
    TRANSITIONS[state + code] = transition;
    OUTPUTS[state + code] = word | (code * copyFactor);
  }
}

for (const name of STATE_NAMES) {
  for (const rule of RULES_BY_STATE[name]) addRule(getState(name), rule);
}

/** Where a model's records are, and how to read one attribute of each. */
export class ColumnPlan {
  constructor(
    readonly pages: Uint8Array[],
    readonly addresses: Uint32Array,
    readonly classIndexes: Uint16Array,
    readonly ordinaryLengths: Uint16Array,
    /** By class index: the state that reads the attribute. */
    readonly valueStates: Uint16Array,
    /** By class index: the number of attributes before it. */
    readonly skipCounts: Uint8Array,
  ) {}
}

const MAX_BATCH_ROW_COUNT = 1024;
const MAX_BATCH_JSON_LENGTH = 64 * 1024;
const SKIP_STATE = getState('skip0');
const REJECT_STATE = getState('rejectAny');

/** Has room for a batch and one more value, whose JSON is at most twice as long as its record. */
const jsonBytes = new Uint8Array(MAX_BATCH_JSON_LENGTH + 3 * MAX_ORDINARY_LENGTH);
const jsonView = new DataView(jsonBytes.buffer);
const rejectedIndexBuffer = new Int32Array(MAX_BATCH_ROW_COUNT);

/** Writes a comma and a value to `jsonBytes` for each of the first `rows`. A rejected value is 0. */
function writeValues(
  plan: ColumnPlan,
  rows: Int32Array,
): { length: number; rejectedCount: number } {
  const { pages, addresses, classIndexes, ordinaryLengths, valueStates, skipCounts } = plan;
  const transitions = TRANSITIONS;
  const outputs = OUTPUTS;
  const view = jsonView;
  let length = 0;
  let rejectedCount = 0;
  for (let index = 0; index < rows.length && length < MAX_BATCH_JSON_LENGTH; index++) {
    const row = rows[index];
    const address = addresses[row];
    const bytes = pages[address >>> Page.Bits];
    const classIndex = classIndexes[row];
    const isOrdinary = ordinaryLengths[row] > 0;
    let position = (address & Page.PositionMask) + 1;
    let state: number = State.Accepted;
    view.setUint8(length++, Char.Comma);
    const valueStart = length;
    for (
      let skipCount = skipCounts[classIndex];
      skipCount >= 0 && state === State.Accepted;
      skipCount--
    ) {
      state = skipCount > 0 ? SKIP_STATE : valueStates[classIndex];
      if (!isOrdinary) state = REJECT_STATE;
      let transition: number;
      do {
        let entry: number;
        // While bytes are skipped, the processor need not wait for one lookup to start the next.
        do transition = transitions[(entry = state | bytes[position++])];
        while (transition === state);
        view.setInt32(length, outputs[entry], true);
        length += transition & Transition.OutputLengthMask;
        state = transition & Transition.StateMask;
      } while (state >= State.First);
      position -= transition & Transition.Unread ? 1 : 0;
    }
    // No branch here is rare: for an accepted value, the zero and the index are overwritten later.
    const isRejected = state === State.Rejected;
    const rejectedLength = valueStart + 1;
    view.setUint8(isRejected ? valueStart : length, Char.Zero);
    length = isRejected ? rejectedLength : length;
    rejectedIndexBuffer[rejectedCount] = index;
    rejectedCount += isRejected ? 1 : 0;
  }
  return { length, rejectedCount };
}

/**
 * Returns a JSON array of the values of one or more of the first `rows`, and the indexes of those that
 * it could not read. The indexes are valid until the next call.
 */
export function transcodeRows(
  plan: ColumnPlan,
  rows: Int32Array,
): { json: string; rejectedIndexes: Int32Array } {
  const { length, rejectedCount } = writeValues(plan, rows.subarray(0, MAX_BATCH_ROW_COUNT));
  // The bracket replaces the comma before the first value.
  jsonBytes[0] = Char.OpenBracket;
  jsonBytes[length] = Char.CloseBracket;
  return {
    json: decodeUtf8(jsonBytes, 0, length + 1),
    rejectedIndexes: rejectedIndexBuffer.subarray(0, rejectedCount),
  };
}
