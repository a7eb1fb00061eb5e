/**
 * The grammar of an ordinary record: valid tokens, valid text, no comments, shallow lists and nothing
 * like a decimal comma.
 */
import { DIGITS, LETTERS, WHITESPACE, WORD } from './characterCodes';

/** What the scanner does after a byte. The state that follows an id or a name starts after it. */
export const enum Action {
  Reject,
  None,
  ReadRecordId,
  ReadReference,
  ReadName,
  StartParameters,
  EndRecord,
}

/** What may enclose a value, outermost first: `L` is a list, and `T` a type such as `IFCREAL()`. */
export const NESTINGS = ['', 'L', 'LL', 'T', 'TL', 'LT', 'LTL'];

/**
 * `[characters or a range of bytes, target, action]`. A target is a token or a change of nesting. A
 * later rule overrides an earlier one, and a byte with no rule is rejected.
 */
export type Rule = [string | [first: number, last: number], string, Action?];

/** The tokens of `#12=IFCWALL(`. A scan starts at the first. */
// prettier-ignore
export const HEADING_RULES: Record<string, Rule[]> = {
  beforeRecord: [[`;${WHITESPACE}`, 'beforeRecord'], ['#', 'afterRecordId', Action.ReadRecordId]],
  afterRecordId: [[' ', 'afterRecordId'], ['=', 'beforeName']],
  beforeName: [[' ', 'beforeName'], ['Ii', 'afterName', Action.ReadName]],
  afterName: [[' ', 'afterName'], ['(', 'beforeValue', Action.StartParameters]],
};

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
  [WHITESPACE, 'beforeValue'], ['(', 'openList'], [')', 'close'], ['#', 'afterValue', Action.ReadReference],
  ['$*', 'afterValue'], ["'", 'string'], ['.', 'enumStart'], ['I', 'typeName'],
  ['+-', 'sign'], [DIGITS, 'integer'],
];

/** The tokens that occur in each of `NESTINGS`. */
// prettier-ignore
export const PARAMETER_RULES: Record<string, Rule[]> = {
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
