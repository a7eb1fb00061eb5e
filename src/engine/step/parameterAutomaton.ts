/**
 * A finite automaton for the parameters of an ordinary record: valid tokens, valid text, no comments,
 * shallow lists and nothing like a decimal comma. The grammar is data, so the loop that runs it has no
 * rare branch that would make a JIT compiler discard its code.
 */
import { DIGITS, LETTERS, WHITESPACE, WORD } from './characterCodes';

/** A state is the offset of its row in the table. The states below `Start` stop the automaton. */
export const enum State {
  Rejected = 0,
  Accepted = 1,
  /** Plus the nesting's index. The caller reads the id, and resumes at `STATES_AFTER_REFERENCE`. */
  Reference = 2,
  Start = 256,
}

/** A transition is the next state, and one more bit. */
export const enum Transition {
  /** Set for the comma between two attributes. */
  NextAttributeBit = 7,
  StateMask = 0xff7f,
}

const ROW_LENGTH = 256;
/** What may enclose a value, outermost first: `L` is a list, and `T` a type such as `IFCREAL()`. */
const NESTINGS = ['', 'L', 'LL', 'T', 'TL', 'LT', 'LTL'];

/**
 * `[characters or a range of bytes, target]`. A target is a token or an action; a later rule
 * overrides an earlier one.
 */
type Rule = [string | [first: number, last: number], string];

const END_RULES: Rule[] = [
  [',', 'nextValue'],
  [')', 'close'],
  [WHITESPACE, 'afterValue'],
];
const STRING_RULES: Rule[] = [
  [[0x20, 0x7e], 'string'],
  // The UTF-8 lead bytes after which any continuation bytes are valid.
  [[0xc2, 0xdf], 'lastContinuation'],
  [[0xe1, 0xec], 'continuation'],
  ['S', 'stringAfterS'],
  ["'", 'apostrophe'],
];
// prettier-ignore
const VALUE_RULES: Rule[] = [
  [WHITESPACE, 'beforeValue'], ['(', 'openList'], [')', 'close'], ['#', 'reference'],
  ['$*', 'afterValue'], ["'", 'string'], ['.', 'enumStart'], ['I', 'typeName'],
  ['+-', 'sign'], [DIGITS, 'integer'],
];

// prettier-ignore
const RULES_BY_TOKEN: Record<string, Rule[]> = {
  beforeValue: VALUE_RULES,
  afterValue: END_RULES,
  sign: [[DIGITS, 'integer']],
  integer: [[DIGITS, 'integer'], ['.', 'fraction'], ['Ee', 'exponentStart'], ...END_RULES, [',', 'nextAfterInteger']],
  afterIntegerAttribute: [...VALUE_RULES, [`${DIGITS})`, 'reject']],
  afterIntegerItem: [...VALUE_RULES, [')', 'reject']],
  fraction: [[DIGITS, 'fraction'], ['Ee', 'exponentStart'], ...END_RULES],
  exponentStart: [['+-', 'exponentSign'], [DIGITS, 'exponent'], ['0', 'exponentZero']],
  exponentSign: [[DIGITS, 'exponent'], ['0', 'exponentZero']],
  exponentZero: [[DIGITS, 'exponent'], ['0', 'exponentZero'], ...END_RULES],
  // Three significant digits in an exponent may overflow.
  exponent: [[DIGITS, 'afterValue'], ...END_RULES],
  enumStart: [[LETTERS, 'enum']],
  enum: [[WORD, 'enum'], ['.', 'afterValue']],
  typeName: [[WORD, 'typeName'], [WHITESPACE, 'afterTypeName'], ['(', 'openType']],
  afterTypeName: [[WHITESPACE, 'afterTypeName'], ['(', 'openType']],
  string: STRING_RULES,
  stringAfterS: [...STRING_RULES, ['\\', 'stringAfterShift']],
  // After `\S\`, an apostrophe may be a character of the text.
  stringAfterShift: [...STRING_RULES, ["'", 'reject']],
  continuation: [[[0x80, 0xbf], 'lastContinuation']],
  lastContinuation: [[[0x80, 0xbf], 'string']],
  apostrophe: [["'", 'string'], ...END_RULES],
};
const TOKENS = Object.keys(RULES_BY_TOKEN);

function getState(target: string, nesting: string): number {
  const nestingIndex = NESTINGS.indexOf(nesting);
  if (nestingIndex < 0) return State.Rejected;
  const isInType = nesting.endsWith('T');
  const commaFlag = nesting ? 0 : 1 << Transition.NextAttributeBit;
  switch (target) {
    case 'reject':
      return State.Rejected;
    case 'reference':
      return State.Reference + nestingIndex;
    case 'openList':
      return getState('beforeValue', `${nesting}L`);
    case 'openType':
      return getState('beforeValue', `${nesting}T`);
    case 'close':
      return nesting ? getState('afterValue', nesting.slice(0, -1)) : State.Accepted;
    case 'nextValue':
      return isInType ? State.Rejected : getState('beforeValue', nesting) | commaFlag;
    case 'nextAfterInteger':
      if (isInType) return State.Rejected;
      return getState(nesting ? 'afterIntegerItem' : 'afterIntegerAttribute', nesting) | commaFlag;
    default:
      return State.Start + (nestingIndex * TOKENS.length + TOKENS.indexOf(target)) * ROW_LENGTH;
  }
}

function createTransitions(): Uint16Array {
  const transitions = new Uint16Array(State.Start + NESTINGS.length * TOKENS.length * ROW_LENGTH);
  for (const nesting of NESTINGS) {
    for (const token of TOKENS) {
      const row = transitions.subarray(getState(token, nesting));
      for (const [bytes, target] of RULES_BY_TOKEN[token]) {
        const nextState = getState(target, nesting);
        if (typeof bytes !== 'string') row.fill(nextState, bytes[0], bytes[1] + 1);
        else
          for (let index = 0; index < bytes.length; index++)
            row[bytes.charCodeAt(index)] = nextState;
      }
    }
  }
  return transitions;
}

/** Indexed by `state + byte`. */
export const TRANSITIONS = createTransitions();

/** By the index of the nesting. */
export const STATES_AFTER_REFERENCE = Uint16Array.from(NESTINGS, (nesting) =>
  getState('afterValue', nesting),
);
