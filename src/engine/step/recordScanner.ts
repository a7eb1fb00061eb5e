import { MAX_NESTING_DEPTH } from '../limits';
import { Char, createByteTable, isDigit } from './characterCodes';
import { StepCursor } from './stepCursor';
import { parseNumber } from './stepNumber';
import { decodeUtf8, isValidStringContent } from './stepString';
import {
  findPlainStringEnd,
  findStringEnd,
  isDelimiter,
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

const SINGLE_BYTE_TOKENS = createByteTable(/[,$*]/);
const numberBuffer = [NaN];

/**
 * Finds the extent, references and flaws of any one record. `bytes` must hold null bytes from `end`
 * on, which stop every inner loop.
 */
export class RecordScanner {
  /** Null when the text did not get as far as `#id=`. */
  id: number | null = null;
  nameStart = 0;
  parametersStart = 0;
  /** A bit mask of `RecordFlaw`. */
  flaws: number = RecordFlaw.None;

  constructor(private readonly onReference?: (id: number) => void) {}

  /** Scans from the `#` at `start`. Returns the position after the record, or where it broke off. */
  scanRecord(bytes: Uint8Array, start: number, end: number): number {
    const cursor = new StepCursor(bytes, start);
    const id = cursor.readReferenceId();
    this.id = null;
    if (id === null || id > Number.MAX_SAFE_INTEGER) return this.rejectRecord(start + 1);
    const equalsPosition = skipTrivia(bytes, cursor.position);
    if (bytes[equalsPosition] !== Char.Equals) return this.rejectRecord(equalsPosition);
    this.id = id;
    this.nameStart = skipTrivia(bytes, equalsPosition + 1);
    this.parametersStart = skipTrivia(bytes, skipKeyword(bytes, this.nameStart));
    return this.scanParameters(bytes, this.parametersStart, end);
  }

  /** Scans from the `(` at `start`. Returns the position after its `)`, or where it broke off. */
  scanParameters(bytes: Uint8Array, start: number, end: number): number {
    if (bytes[start] !== Char.OpenParenthesis) return this.rejectRecord(start);
    this.flaws = RecordFlaw.None;
    let position = start + 1;
    for (let depth = 1; depth > 0 && this.flaws !== RecordFlaw.Malformed;) {
      position = skipTrivia(bytes, position);
      if (bytes[position] === Char.CloseParenthesis) {
        depth--;
        position++;
      } else if (bytes[position] !== Char.OpenParenthesis) {
        position = this.scanToken(bytes, position, end);
      } else if (depth++ <= MAX_NESTING_DEPTH) {
        position++;
      } else {
        throw createUnreadableModelError(UNREADABLE_CAUSES.tooDeep('lists'));
      }
    }
    return position;
  }

  private rejectRecord(position: number): number {
    this.flaws = RecordFlaw.Malformed;
    return position;
  }

  private scanToken(bytes: Uint8Array, start: number, end: number): number {
    const code = bytes[start];
    if (SINGLE_BYTE_TOKENS[code] === 1) return start + 1;
    if (code === Char.Semicolon || code === Char.Null) return this.rejectRecord(start);
    if (code === Char.Hash) return this.scanReference(bytes, start);
    if (code === Char.Apostrophe) return this.scanString(bytes, start, end);
    if (code === Char.DoubleQuote || (code === Char.Dot && !isDigit(bytes[start + 1]))) {
      const contentEnd = skipKeyword(bytes, start + 1);
      return bytes[contentEnd] === code ? contentEnd + 1 : contentEnd;
    }
    const wordEnd = skipKeyword(bytes, start);
    const isTypeName =
      wordEnd > start && bytes[skipTrivia(bytes, wordEnd)] === Char.OpenParenthesis;
    if (isTypeName) return wordEnd;
    const numberEnd = parseNumber(bytes, start, numberBuffer, 0);
    if (numberEnd >= 0) return numberEnd;
    this.flaws |= RecordFlaw.InvalidNumber;
    return Math.max(~numberEnd, wordEnd, start + 1);
  }

  private scanReference(bytes: Uint8Array, start: number): number {
    const cursor = new StepCursor(bytes, start);
    const id = cursor.readReferenceId();
    if (id !== null && isDelimiter(bytes[skipTrivia(bytes, cursor.position)]))
      this.onReference?.(id);
    else if (isRecordStart(bytes, start)) return this.rejectRecord(start);
    else this.flaws |= RecordFlaw.InvalidNumber;
    return Math.max(cursor.position, start + 1);
  }

  private scanString(bytes: Uint8Array, start: number, end: number): number {
    const plainEnd = findPlainStringEnd(bytes, start);
    if (plainEnd >= 0) return plainEnd + 1;
    const stringEnd = findStringEnd(bytes, start, end);
    if (bytes[stringEnd] !== Char.Apostrophe) return this.rejectRecord(stringEnd);
    if (!isValidStringContent(decodeUtf8(bytes, start + 1, stringEnd))) {
      this.flaws |= RecordFlaw.InvalidText;
    }
    return stringEnd + 1;
  }
}
