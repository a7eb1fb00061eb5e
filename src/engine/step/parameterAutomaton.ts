/**
 * A finite automaton for the parameters of an ordinary record: valid tokens, ASCII strings, no
 * comments and shallow lists. The grammar is data, so the loop that runs it has no rare branch that
 * would make a JIT compiler discard its code.
 */

/** A state is the offset of its row in the table. The states below `Start` stop the automaton. */
export const enum State {
  Rejected = 0,
  Accepted = 1,
  /** Plus the list depth. The caller reads the id, and resumes at `STATES_AFTER_REFERENCE`. */
  Reference = 2,
  Start = 256,
}

const ROW_LENGTH = 256;
const DEPTH_COUNT = 4;

function listCharacters(first: string, last: string): string {
  const length = last.charCodeAt(0) - first.charCodeAt(0) + 1;
  return String.fromCharCode(...Array.from({ length }, (_, index) => first.charCodeAt(0) + index));
}

const DIGITS = listCharacters('0', '9');
const LETTERS = listCharacters('A', 'Z');
const WORD = `${LETTERS}${DIGITS}_`;
const PRINTABLE = listCharacters(' ', '~');
const WHITESPACE = ' \t\r\n';

/** `[characters, target]`. A target is a token or an action; a later rule overrides an earlier one. */
type Rule = [string, string];

const END_RULES: Rule[] = [
  [',', 'beforeValue'],
  [')', 'closeList'],
  [WHITESPACE, 'afterValue'],
];
const STRING_RULES: Rule[] = [
  [PRINTABLE, 'string'],
  ['S', 'stringAfterS'],
  ["'", 'apostrophe'],
];

// prettier-ignore
const RULES_BY_TOKEN: Record<string, Rule[]> = {
  beforeValue: [
    [WHITESPACE, 'beforeValue'], ['(', 'openList'], [')', 'closeList'], ['#', 'reference'],
    ['$*', 'afterValue'], ["'", 'string'], ['.', 'enumStart'], ['I', 'typeName'],
    ['+-', 'sign'], [DIGITS, 'integer'],
  ],
  afterValue: END_RULES,
  sign: [[DIGITS, 'integer']],
  integer: [[DIGITS, 'integer'], ['.', 'fraction'], ['Ee', 'exponentStart'], ...END_RULES],
  fraction: [[DIGITS, 'fraction'], ['Ee', 'exponentStart'], ...END_RULES],
  exponentStart: [['+-', 'exponentSign'], [DIGITS, 'exponent'], ['0', 'exponentZero']],
  exponentSign: [[DIGITS, 'exponent'], ['0', 'exponentZero']],
  exponentZero: [[DIGITS, 'exponent'], ['0', 'exponentZero'], ...END_RULES],
  // Three significant digits in an exponent may overflow.
  exponent: [[DIGITS, 'afterValue'], ...END_RULES],
  enumStart: [[LETTERS, 'enum']],
  enum: [[WORD, 'enum'], ['.', 'afterValue']],
  typeName: [[WORD, 'typeName'], [WHITESPACE, 'afterTypeName'], ['(', 'openList']],
  afterTypeName: [[WHITESPACE, 'afterTypeName'], ['(', 'openList']],
  string: STRING_RULES,
  stringAfterS: [...STRING_RULES, ['\\', 'stringAfterShift']],
  // After `\S\`, an apostrophe may be a character of the text.
  stringAfterShift: [...STRING_RULES, ["'", 'reject']],
  apostrophe: [["'", 'string'], ...END_RULES],
};
const TOKENS = Object.keys(RULES_BY_TOKEN);

function getState(target: string, depth: number): number {
  switch (target) {
    case 'reject':
      return State.Rejected;
    case 'reference':
      return State.Reference + depth;
    case 'openList':
      return depth + 1 < DEPTH_COUNT ? getState('beforeValue', depth + 1) : State.Rejected;
    case 'closeList':
      return depth > 0 ? getState('afterValue', depth - 1) : State.Accepted;
    default:
      return State.Start + (depth * TOKENS.length + TOKENS.indexOf(target)) * ROW_LENGTH;
  }
}

function createTransitions(): Uint16Array {
  const transitions = new Uint16Array(getState('beforeValue', DEPTH_COUNT));
  for (let depth = 0; depth < DEPTH_COUNT; depth++) {
    for (const token of TOKENS) {
      const state = getState(token, depth);
      for (const [characters, target] of RULES_BY_TOKEN[token]) {
        const nextState = getState(target, depth);
        for (const character of characters)
          transitions[state + character.charCodeAt(0)] = nextState;
      }
    }
  }
  return transitions;
}

/** The next state is `TRANSITIONS[state + byte]`. */
export const TRANSITIONS = createTransitions();

/** By list depth. */
export const STATES_AFTER_REFERENCE = new Uint16Array(DEPTH_COUNT).map((_, depth) =>
  getState('afterValue', depth),
);
