/** Token boundaries of ISO 10303-21. The scanner and the decoders share them, so they always agree. */
import { Char, createByteTable, isDigit, KEYWORD_CODES } from './characterCodes';

const PLAIN_STRING_BYTES = createByteTable(/[ -&(-~]/);
const STRUCTURE_BYTES = createByteTable(/[(),'/]/);

export function isDelimiter(code: number): boolean {
  return code === Char.Comma || code === Char.CloseParenthesis;
}

export function skipKeyword(bytes: Uint8Array, start: number): number {
  let position = start;
  while (KEYWORD_CODES[bytes[position]] !== 0) position++;
  return position;
}

function skipWhitespace(bytes: Uint8Array, start: number): number {
  let position = start;
  while (bytes[position] <= Char.Space && bytes[position] !== Char.Null) position++;
  return position;
}

function isCommentStart(bytes: Uint8Array, position: number): boolean {
  return bytes[position] === Char.Slash && bytes[position + 1] === Char.Asterisk;
}

/** Skips white space and comments. A null byte ends both. */
export function skipTrivia(bytes: Uint8Array, start: number): number {
  const code = bytes[start];
  return code > Char.Space && code !== Char.Slash ? start : skipTriviaRun(bytes, start);
}

function skipTriviaRun(bytes: Uint8Array, start: number): number {
  let position = skipWhitespace(bytes, start);
  while (isCommentStart(bytes, position)) {
    position += 2;
    while (bytes[position] !== Char.Asterisk || bytes[position + 1] !== Char.Slash) {
      if (bytes[position] === Char.Null) return position;
      position++;
    }
    position = skipWhitespace(bytes, position + 2);
  }
  return position;
}

/** True at `#12=`. */
export function isRecordStart(bytes: Uint8Array, start: number): boolean {
  if (bytes[start] !== Char.Hash || !isDigit(bytes[start + 1])) return false;
  return bytes[skipWhitespace(bytes, skipKeyword(bytes, start + 1))] === Char.Equals;
}

function canFollowString(bytes: Uint8Array, start: number): boolean {
  const position = skipWhitespace(bytes, start);
  return isDelimiter(bytes[position]) || isCommentStart(bytes, position);
}

/**
 * Returns the position of the closing apostrophe when the string at `start` is printable ASCII with
 * no apostrophe inside, and -1 otherwise.
 */
export function findPlainStringEnd(bytes: Uint8Array, start: number): number {
  let position = start + 1;
  while (PLAIN_STRING_BYTES[bytes[position]] === 1) position++;
  const isClosed =
    bytes[position] === Char.Apostrophe &&
    isDelimiter(bytes[position + 1]) &&
    bytes[position - 1] !== Char.Backslash;
  return isClosed ? position : -1;
}

/**
 * Returns the position of the closing apostrophe of the string at `start`. For a string that is
 * never closed, returns `end` or the position of the line break before the next record.
 */
export function findStringEnd(bytes: Uint8Array, start: number, end: number): number {
  for (let position = start + 1; position < end; position++) {
    const code = bytes[position];
    if (code === Char.Apostrophe) {
      if (bytes[position + 1] === Char.Apostrophe) position++;
      // Some exporters do not double apostrophes, so one only closes a string before a delimiter.
      else if (canFollowString(bytes, position + 1)) return position;
    } else if (code === Char.Backslash) {
      position = findEscapeEnd(bytes, position);
    } else if (code === Char.LineFeed || code === Char.CarriageReturn) {
      const isAfterRecord =
        bytes[position - 1] === Char.Semicolon && bytes[position - 2] === Char.CloseParenthesis;
      if (isAfterRecord && isRecordStart(bytes, skipWhitespace(bytes, position))) return position;
    }
  }
  return end;
}

/** Returns the position of the last byte of `\\` or `\S\c`, and `start` for any other escape. */
function findEscapeEnd(bytes: Uint8Array, start: number): number {
  if (bytes[start + 1] === Char.Backslash) return start + 1;
  if (bytes[start + 1] !== Char.UpperS) {
    // The backslash that ends a directive such as `\X0\` or `\PA\` starts no escape.
    const directiveEnd = skipKeyword(bytes, start + 1);
    const isDirective = directiveEnd === start + 3 && bytes[directiveEnd] === Char.Backslash;
    return isDirective ? directiveEnd : start;
  }
  if (bytes[start + 2] !== Char.Backslash) return start;
  const isDoubledApostrophe =
    bytes[start + 3] === Char.Apostrophe &&
    bytes[start + 4] === Char.Apostrophe &&
    !canFollowString(bytes, start + 5);
  return isDoubledApostrophe ? start + 4 : start + 3;
}

/** Returns the position after the string at `start`, in a record that the scanner accepted. */
export function skipString(bytes: Uint8Array, start: number): number {
  const plainEnd = findPlainStringEnd(bytes, start);
  return (plainEnd >= 0 ? plainEnd : findStringEnd(bytes, start, bytes.length)) + 1;
}

/** Returns the position of the `,` or `)` that ends the value at `start`, in an accepted record. */
export function skipValue(bytes: Uint8Array, start: number): number {
  let position = start;
  let depth = 0;
  for (;;) {
    while (STRUCTURE_BYTES[bytes[position]] === 0) position++;
    const code = bytes[position];
    if (code === Char.Apostrophe) {
      position = skipString(bytes, position);
    } else if (code === Char.Slash) {
      position = Math.max(skipTrivia(bytes, position), position + 1);
    } else {
      if (code === Char.OpenParenthesis) depth++;
      else if (depth === 0) return position;
      else if (code !== Char.Comma) depth--;
      position++;
    }
  }
}
