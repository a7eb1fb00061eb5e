/**
 * Rewrites attributes of ordinary records (see parameterAutomaton.ts) as JSON. A model is opened
 * once, by cold code, and `JSON.parse` builds strings, numbers and lists at full speed from its first
 * call. The grammar is data, so the one loop that runs it is optimised early and never deoptimised.
 */
import { Char } from '../characterCodes';
import { MAX_ORDINARY_LENGTH } from '../recordIndex';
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

/** Has room for a batch and one more record, whose JSON is at most twice as long as its parameters. */
export const jsonBytes = new Uint8Array(4 * MAX_ORDINARY_LENGTH);
const jsonView = new DataView(jsonBytes.buffer);

export const REJECTING_PROGRAM = Uint16Array.of(getState('rejectAny'));

/**
 * Appends a comma and the JSON of the attributes from `start` on to the first `startLength` of
 * `jsonBytes`, and returns the new length. Each step of `program` is a byte to write, or the state in
 * which to read the next attribute. A rejected record is written as 0.
 */
export function transcodeRecord(
  bytes: Uint8Array,
  start: number,
  program: Uint16Array,
  startLength: number,
): number {
  const transitions = TRANSITIONS;
  const outputs = OUTPUTS;
  const view = jsonView;
  const stepCount = program.length;
  let position = start;
  let length = startLength;
  let isRejected = false;
  view.setUint8(length++, Char.Comma);
  for (let step = 0; step < stepCount && !isRejected; step++) {
    let state = program[step];
    if (state < State.First) {
      view.setUint8(length++, state);
      continue;
    }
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
    isRejected = state === State.Rejected;
    position -= transition & Transition.Unread ? 1 : 0;
  }
  // No branch here is rare: for an accepted record, the zero lands beyond the length.
  const valueStart = startLength + 1;
  view.setUint8(isRejected ? valueStart : length, Char.Zero);
  const rejectedLength = valueStart + 1;
  return isRejected ? rejectedLength : length;
}
