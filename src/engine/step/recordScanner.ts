import { MAX_NESTING_DEPTH } from '../limits';
import { Char, createByteTable, isDigit, KEYWORD_CODES } from './characterCodes';
import { ClassNameTable } from './classNameTable';
import { decodeUtf8, isValidStringContent } from './stepString';
import {
  findPlainStringEnd,
  findStringEnd,
  isRecordStart,
  skipKeyword,
  skipTrivia,
} from './stepTokens';
import { createUnreadableModelError, UNREADABLE_CAUSES } from './unreadableModel';

export const enum RecordFlaw {
  None = 0,
  Malformed = 1,
  InvalidNumber = 2,
  InvalidText = 4,
}

/** Bytes that need no check: those of plain numbers, unset values and separators. */
const UNCHECKED_BYTES = createByteTable(/[-+.,$*\d \t\r\n]/);
const FNV_PRIME = 0x01000193;

/**
 * Finds the extent, references and flaws of one record without decoding it. `bytes` must hold null
 * bytes from `end` on, which stop every inner loop.
 */
export class RecordScanner {
  readonly classNames = new ClassNameTable();
  id = 0;
  /** False when the text did not get as far as `#id=`. */
  hasAssignment = false;
  classIndex = 0;
  parametersStart = 0;
  /** A bit mask of `RecordFlaw`. */
  flaws: number = RecordFlaw.None;

  constructor(private readonly references: { addReference(id: number): void }) {}

  /** Scans from the `#` at `start`. Returns the position after the record, or where it broke off. */
  scanRecord(bytes: Uint8Array, start: number, end: number): number {
    this.flaws = RecordFlaw.Malformed;
    this.hasAssignment = false;
    let position = start + 1;
    let id = 0;
    for (
      let code = bytes[position];
      code >= Char.Zero && code <= Char.Nine;
      code = bytes[++position]
    ) {
      id = id * 10 + (code - Char.Zero);
    }
    this.id = id;
    if (position === start + 1 || id > Number.MAX_SAFE_INTEGER) return position;
    if (bytes[position] !== Char.Equals) {
      position = skipTrivia(bytes, position);
      if (bytes[position] !== Char.Equals) return position;
    }
    this.hasAssignment = true;
    if (bytes[++position] === Char.Space) position++;
    if (KEYWORD_CODES[bytes[position]] === 0) position = skipTrivia(bytes, position);

    const nameStart = position;
    let hash = 0;
    for (
      let code = KEYWORD_CODES[bytes[position]];
      code !== 0;
      code = KEYWORD_CODES[bytes[++position]]
    ) {
      hash = Math.imul(hash ^ code, FNV_PRIME);
    }
    const nameEnd = position;
    if (bytes[position] !== Char.OpenParenthesis) {
      position = skipTrivia(bytes, position);
      if (bytes[position] !== Char.OpenParenthesis) return position;
    }
    this.classIndex = this.classNames.getClassIndex(hash, bytes, nameStart, nameEnd);
    this.parametersStart = position;
    return this.scanParameters(bytes, position, end);
  }

  /** Scans from the `(` at `start`. Returns the position after its `)`, or where it broke off. */
  scanParameters(bytes: Uint8Array, start: number, end: number): number {
    this.flaws = RecordFlaw.None;
    let position = start + 1;
    let depth = 1;
    for (;;) {
      let code = bytes[position];
      while (UNCHECKED_BYTES[code] === 1) code = bytes[++position];
      if (code === Char.Hash) {
        const referenceStart = position;
        let id = 0;
        for (
          code = bytes[++position];
          code >= Char.Zero && code <= Char.Nine;
          code = bytes[++position]
        ) {
          id = id * 10 + (code - Char.Zero);
        }
        if (code !== Char.Comma && code !== Char.CloseParenthesis) {
          if (skipTrivia(bytes, position) >= end) return this.rejectRecord(end);
          if (isRecordStart(bytes, referenceStart)) return this.rejectRecord(referenceStart);
        }
        if (position > referenceStart + 1) this.references.addReference(id);
      } else if (code === Char.CloseParenthesis) {
        position++;
        if (--depth === 0) return position;
      } else if (code === Char.OpenParenthesis) {
        position++;
        if (depth++ > MAX_NESTING_DEPTH) {
          throw createUnreadableModelError(UNREADABLE_CAUSES.tooDeep('lists'));
        }
      } else {
        position = this.scanToken(bytes, position, end);
        if (this.flaws === RecordFlaw.Malformed) return position;
      }
    }
  }

  private rejectRecord(position: number): number {
    this.flaws = RecordFlaw.Malformed;
    return position;
  }

  private scanToken(bytes: Uint8Array, start: number, end: number): number {
    const code = bytes[start];
    if (code === Char.Apostrophe) {
      const plainEnd = findPlainStringEnd(bytes, start);
      return plainEnd >= 0 ? plainEnd + 1 : this.scanSpecialString(bytes, start, end);
    }
    if (KEYWORD_CODES[code] !== 0) return this.scanWord(bytes, start);
    if (code === Char.Semicolon || code === Char.Null) return this.rejectRecord(start);
    if (code === Char.DoubleQuote) return skipKeyword(bytes, start + 1);
    const triviaEnd = skipTrivia(bytes, start);
    if (triviaEnd > start) return triviaEnd;
    this.flaws |= RecordFlaw.InvalidNumber;
    return start + 1;
  }

  private scanSpecialString(bytes: Uint8Array, start: number, end: number): number {
    const stringEnd = findStringEnd(bytes, start, end);
    if (bytes[stringEnd] !== Char.Apostrophe) return this.rejectRecord(stringEnd);
    if (!isValidStringContent(decodeUtf8(bytes, start + 1, stringEnd))) {
      this.flaws |= RecordFlaw.InvalidText;
    }
    return stringEnd + 1;
  }

  /** A word is an enumeration item, a type name or an exponent. Any other is `NaN` or its like. */
  private scanWord(bytes: Uint8Array, start: number): number {
    const wordEnd = skipKeyword(bytes, start);
    const isAfterDot = bytes[start - 1] === Char.Dot;
    let isValid: boolean;
    if (isDigit(bytes[isAfterDot ? start - 2 : start - 1])) {
      const hasSign = bytes[start + 1] === Char.Minus || bytes[start + 1] === Char.Plus;
      isValid =
        KEYWORD_CODES[bytes[start]] === Char.UpperE && isDigit(bytes[start + (hasSign ? 2 : 1)]);
    } else {
      isValid = isAfterDot || bytes[skipTrivia(bytes, wordEnd)] === Char.OpenParenthesis;
    }
    if (!isValid) this.flaws |= RecordFlaw.InvalidNumber;
    return wordEnd;
  }
}
