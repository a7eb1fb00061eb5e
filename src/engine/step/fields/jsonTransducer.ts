/**
 * Rewrites attributes of ordinary records (see parameterAutomaton.ts) as JSON. A model is opened
 * once, by cold code, and `JSON.parse` builds strings, numbers and lists at full speed from its first
 * call. The grammar is data, so the one loop that runs it is optimised early and never deoptimised.
 */
import { Char, DIGITS, LETTERS, WHITESPACE, WORD } from '../characterCodes';
import { MAX_ORDINARY_LENGTH } from '../recordIndex';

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
const MAX_SKIPPED_DEPTH = 3;

/**
 * `[characters, target, output]`. An output has at most four characters, and a final `&` stands for
 * the byte read. A later rule overrides an earlier one, and a byte with no rule is rejected.
 */
type Rule = [string, string, string?];
const ANY = '';

/** The `)` that ends a record stays unread, so that any further attribute meets it too. */
function createEndRules(output = ''): Rule[] {
  return [
    [',', 'accept', output],
    [')', 'acceptUnread', output],
    [WHITESPACE, 'skip0', output],
  ];
}

/** STEP's own escapes stay in the text. */
// prettier-ignore
function createStringRules(prefix: string, endRules: Rule[]): Record<string, Rule[]> {
  const [string, apostrophe] = [`${prefix}String`, `${prefix}Apostrophe`];
  return {
    [string]: [[ANY, string, '&'], ['"\\', string, '\\&'], ["'", apostrophe]],
    [apostrophe]: [["'", string, "''"], ...endRules],
  };
}

/** JSON has no leading zeros, and no point without a digit after it. */
// prettier-ignore
function createNumberRules(prefix: string, endRules: Rule[]): Record<string, Rule[]> {
  const fractionRules: Rule[] = [['Ee', `${prefix}Tail`, '&'], ...endRules];
  const integerRules: Rule[] = [['.', `${prefix}Point`], ...fractionRules];
  return {
    [`${prefix}Sign`]: createNumberStartRules(prefix),
    [`${prefix}Zero`]: integerRules,
    [`${prefix}Integer`]: [[DIGITS, `${prefix}Integer`, '&'], ...integerRules],
    [`${prefix}Point`]: [[DIGITS, `${prefix}Tail`, '.&'], ...fractionRules],
    [`${prefix}Tail`]: [[`${DIGITS}+-`, `${prefix}Tail`, '&'], ...fractionRules],
  };
}

// prettier-ignore
function createNumberStartRules(prefix: string): Rule[] {
  return [['-', `${prefix}Sign`, '&'], [DIGITS, `${prefix}Integer`, '&'], ['0', `${prefix}Zero`, '&']];
}

// prettier-ignore
function createSkipRules(depth: number): Record<string, Rule[]> {
  if (depth > MAX_SKIPPED_DEPTH) return {};
  const [skip, string] = [`skip${depth}`, `skip${depth}String`];
  const endRules: Rule[] = depth === 0 ? createEndRules() : [[')', `skip${depth - 1}`]];
  const innerSkip = depth < MAX_SKIPPED_DEPTH ? `skip${depth + 1}` : 'reject';
  return {
    [skip]: [[ANY, skip], ["'", string], ['(', innerSkip], ...endRules],
    [string]: [[ANY, string], ["'", skip]],
    ...createSkipRules(depth + 1),
  };
}

const UNSET_RULE: Rule = ['$*', 'skip0', 'null'];

// prettier-ignore
const RULES_BY_STATE: Record<string, Rule[]> = {
  ...createSkipRules(0),
  rejectAny: [],

  text: [[WHITESPACE, 'text'], UNSET_RULE, ["'", 'textString', '"']],
  ...createStringRules('text', createEndRules('"')),

  number: [[WHITESPACE, 'number'], UNSET_RULE, ...createNumberStartRules('number')],
  ...createNumberRules('number', createEndRules()),

  // An item of one letter may be a boolean.
  enum: [[WHITESPACE, 'enum'], UNSET_RULE, ['.', 'enumFirstLetter', '"']],
  enumFirstLetter: [[LETTERS, 'enumSecondLetter', '&']],
  enumSecondLetter: [[WORD, 'enumTail', '&']],
  enumTail: [[WORD, 'enumTail', '&'], ['.', 'skip0', '"']],

  referenceId: [[WHITESPACE, 'referenceId'], UNSET_RULE, ['#', 'numberSign']],

  referenceIds: [
    [WHITESPACE, 'referenceIds'], ['$*', 'skip0', '[]'], ['#', 'loneIdStart', '['], ['(', 'idList', '['],
  ],
  loneIdStart: [[DIGITS, 'loneId', '&'], ['0', 'reject']],
  loneId: [[DIGITS, 'loneId', '&'], ...createEndRules(']')],
  idList: [[WHITESPACE, 'idList'], ['#', 'listedIdStart'], [')', 'skip0', ']']],
  nextListedId: [[WHITESPACE, 'nextListedId'], ['#', 'listedIdStart']],
  listedIdStart: [[DIGITS, 'listedId', '&'], ['0', 'reject']],
  listedId: [[DIGITS, 'listedId', '&'], [WHITESPACE, 'listedId'], [',', 'nextListedId', ','], [')', 'skip0', ']']],

  typedValue: [[WHITESPACE, 'typedValue'], UNSET_RULE, ['I', 'typeName', '["&']],
  typeName: [[WORD, 'typeName', '&'], [WHITESPACE, 'typeName'], ['(', 'typed', '",']],
  typed: [[WHITESPACE, 'typed'], ["'", 'typedString', '"'], ['.', 'boolean'], ...createNumberStartRules('typed')],
  ...createStringRules('typed', [[')', 'skip0', '"]']]),
  ...createNumberRules('typed', [[')', 'skip0', ']']]),
  boolean: [['T', 'booleanEnd', 'true'], ['F', 'falseEnd', 'fals']],
  booleanEnd: [['.', 'skip1', ']']],
  falseEnd: [['.', 'skip1', 'e]']],
};
const STATE_NAMES = Object.keys(RULES_BY_STATE);

/** The state that reads an attribute as a `FieldKind`, or that skips it for `skip0`. */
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
