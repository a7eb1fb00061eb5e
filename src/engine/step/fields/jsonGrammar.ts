/** How each kind of field is rewritten from STEP to JSON. The input is a valid, ordinary record. */
import { DIGITS, LETTERS, WHITESPACE, WORD } from '../characterCodes';

const MAX_SKIPPED_DEPTH = 3;

/**
 * `[characters, target, output]`. A target is a state, `accept`, `acceptUnread` or `reject`. An output
 * has at most four characters, and a final `&` stands for the byte read. A later rule overrides an
 * earlier one, and a byte with no rule is rejected.
 */
export type Rule = [string, string, string?];
export const ANY = '';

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

/** A state named after a `FieldKind` reads an attribute of that kind, and `skip0` skips one. */
// prettier-ignore
export const RULES_BY_STATE: Record<string, Rule[]> = {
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
