/** How each kind of field is rewritten from STEP to JSON. The input is a valid, ordinary record. */
import { Char, DIGITS, LETTERS, WHITESPACE, WORD } from '../characterCodes';

const MAX_SKIPPED_DEPTH = 3;
const PRINTABLE_CHARACTER_COUNT = 95;
const HEX_DIGITS = `${DIGITS}ABCDEFabcdef`;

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

/** `\S\` adds 128 to the code of the next character, which is then two bytes of UTF-8. */
function createShiftRules(target: string): Rule[] {
  return Array.from({ length: PRINTABLE_CHARACTER_COUNT }, (_, index) => {
    const code = Char.Space + index;
    const output = String.fromCharCode(0xc2 + (code >> 6), 0x80 + (code & 0x3f));
    return [String.fromCharCode(code), target, output];
  });
}

/** `\X2\` holds UTF-16 code units and `\X\` one of Latin-1. Each becomes JSON's `\u`. */
// prettier-ignore
function createHexRules(string: string): Record<string, Rule[]> {
  const name = (suffix: string): string => `${string}X${suffix}`;
  return {
    [name('')]: [['2', name('2')], ['\\', name('Byte'), '\\u00']],
    [name('Byte')]: [[HEX_DIGITS, name('Byte1'), '&']],
    [name('Byte1')]: [[HEX_DIGITS, string, '&']],
    [name('2')]: [['\\', name('Unit')]],
    [name('Unit')]: [[HEX_DIGITS, name('Unit1'), '\\u&'], ['Ff', name('UnitF'), '\\u&'], ['\\', name('End')]],
    // U+FEFF is dropped from a text, which the getters do.
    [name('UnitF')]: [[HEX_DIGITS, name('Unit2'), '&'], ['Ee', 'reject']],
    [name('Unit1')]: [[HEX_DIGITS, name('Unit2'), '&']],
    [name('Unit2')]: [[HEX_DIGITS, name('Unit3'), '&']],
    [name('Unit3')]: [[HEX_DIGITS, name('Unit'), '&']],
    [name('End')]: [['X', name('End1')]],
    [name('End1')]: [['0', name('End2')]],
    [name('End2')]: [['\\', string]],
  };
}

/** Rewrites the common escapes of ISO 10303-21, 6.4.3, and rejects any other. */
// prettier-ignore
function createStringRules(prefix: string, endRules: Rule[]): Record<string, Rule[]> {
  const string = `${prefix}String`;
  return {
    [string]: [[ANY, string, '&'], ['"', string, '\\&'], ['\\', `${string}Escape`], ["'", `${string}Apostrophe`]],
    [`${string}Apostrophe`]: [["'", string, '&'], ...endRules],
    [`${string}Escape`]: [['\\', string, '\\&'], ['S', `${string}S`], ['X', `${string}X`]],
    [`${string}S`]: [['\\', `${string}Shift`]],
    [`${string}Shift`]: createShiftRules(string),
    ...createHexRules(string),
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
  absent: [[ANY, 'accept', 'null']],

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

  typedValue: [[WHITESPACE, 'typedValue'], UNSET_RULE, ['I', 'typeName', '["&']],
  typeName: [[WORD, 'typeName', '&'], [WHITESPACE, 'typeName'], ['(', 'typed', '",']],
  typed: [[WHITESPACE, 'typed'], ["'", 'typedString', '"'], ['.', 'boolean'], ...createNumberStartRules('typed')],
  ...createStringRules('typed', [[')', 'skip0', '"]']]),
  ...createNumberRules('typed', [[')', 'skip0', ']']]),
  boolean: [['T', 'booleanEnd', 'true'], ['F', 'falseEnd', 'fals']],
  booleanEnd: [['.', 'skip1', ']']],
  falseEnd: [['.', 'skip1', 'e]']],
};
