/** A const enum, so that the bundler inlines each code into the scanning loops. */
export const enum Char {
  Null = 0x00,
  LineFeed = 0x0a,
  CarriageReturn = 0x0d,
  Space = 0x20,
  ExclamationMark = 0x21,
  DoubleQuote = 0x22,
  Hash = 0x23,
  Apostrophe = 0x27,
  OpenParenthesis = 0x28,
  CloseParenthesis = 0x29,
  Asterisk = 0x2a,
  Plus = 0x2b,
  Comma = 0x2c,
  Minus = 0x2d,
  Dot = 0x2e,
  Slash = 0x2f,
  Zero = 0x30,
  Nine = 0x39,
  Semicolon = 0x3b,
  LessThan = 0x3c,
  Equals = 0x3d,
  GreaterThan = 0x3e,
  QuestionMark = 0x3f,
  UpperE = 0x45,
  UpperF = 0x46,
  UpperI = 0x49,
  UpperS = 0x53,
  UpperT = 0x54,
  UpperZ = 0x5a,
  OpenBracket = 0x5b,
  Backslash = 0x5c,
  CloseBracket = 0x5d,
}

export const DIGITS = '0123456789';
export const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
export const WORD = `${LETTERS}${DIGITS}_`;
export const WHITESPACE = ' \t\r\n';

/** Returns a lookup table that holds 1 for each byte whose character matches `pattern`. */
export function createByteTable(pattern: RegExp): Uint8Array {
  return new Uint8Array(256).map((_, code) => Number(pattern.test(String.fromCharCode(code))));
}

/** The upper-case code of each letter, digit and underscore; 0 for any other byte. */
export const KEYWORD_CODES = createByteTable(/\w/).map((isKeywordByte, code) =>
  isKeywordByte ? String.fromCharCode(code).toUpperCase().charCodeAt(0) : 0,
);

export function isDigit(code: number): boolean {
  return code >= Char.Zero && code <= Char.Nine;
}
