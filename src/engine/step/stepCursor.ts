import { createDoubleArray } from '../doubleArray';
import { Char, createByteTable, isDigit, KEYWORD_CODES } from './characterCodes';
import { parseExactNumber, parseNumber } from './stepNumber';
import { decodeUtf8, unescapeStepString } from './stepString';
import {
  findPlainStringEnd,
  isDelimiter,
  skipKeyword,
  skipString,
  skipTrivia,
  skipValue,
} from './stepTokens';
import { StepEnum, StepReference, StepTypedValue, type StepValue } from './stepValue';
import { decodeAscii } from './textCache';

const NON_NUMBER_START_BYTES = createByteTable(/['"#$*(),]/);
const USUAL_NUMBER_START_BYTES = createByteTable(/[-\d]/);
const PUNCTUATION_BYTES = createByteTable(/[(), ]/);

/** Decodes values from the parameters of a record that the scanner accepted. */
export class StepCursor {
  constructor(
    public bytes: Uint8Array,
    /** The first byte of a value. Reading moves it to an unspecified token boundary in that value. */
    public position: number,
  ) {}

  readValue(): StepValue {
    const { bytes, position } = this;
    switch (bytes[position]) {
      case Char.Apostrophe:
        return this.readString();
      case Char.OpenParenthesis:
        return this.readList();
      case Char.DoubleQuote:
        return decodeUtf8(bytes, position + 1, skipKeyword(bytes, position + 1));
      case Char.Hash: {
        const id = this.readReferenceId();
        return id === null ? null : new StepReference(id);
      }
    }
    if (this.isAtEnum()) return this.readBoolean() ?? new StepEnum(this.readKeyword(position + 1));
    if (!this.enterTypedValue()) return this.readNumber();
    const value = this.readValue();
    this.position = position;
    return new StepTypedValue(this.readKeyword(position), value);
  }

  /** Moves into a value such as `IFCLABEL('a')`. Returns false, and stays, at any other value. */
  enterTypedValue(): boolean {
    const { bytes, position } = this;
    if (KEYWORD_CODES[bytes[position]] !== Char.UpperI) return false;
    const keywordEnd = skipTrivia(bytes, skipKeyword(bytes, position));
    if (bytes[keywordEnd] !== Char.OpenParenthesis) return false;
    this.position = skipTrivia(bytes, keywordEnd + 1);
    return true;
  }

  readString(): string | null {
    const { bytes, position } = this;
    if (bytes[position] !== Char.Apostrophe) return null;
    const plainEnd = findPlainStringEnd(bytes, position);
    if (plainEnd >= 0) {
      this.position = plainEnd + 1;
      return unescapeStepString(decodeAscii(bytes, position + 1, plainEnd));
    }
    this.position = skipString(bytes, position);
    return unescapeStepString(decodeUtf8(bytes, position + 1, this.position - 1));
  }

  readNumber(): number | null {
    return this.isAtNumber() ? parseExactNumber(this.bytes, this.position) : null;
  }

  readBoolean(): boolean | null {
    const { bytes, position } = this;
    if (bytes[position] !== Char.Dot || bytes[position + 2] !== Char.Dot) return null;
    const letter = KEYWORD_CODES[bytes[position + 1]];
    return letter === Char.UpperT || letter === Char.UpperF ? letter === Char.UpperT : null;
  }

  readEnum(): string | null {
    if (!this.isAtEnum() || this.readBoolean() !== null) return null;
    return this.readKeyword(this.position + 1);
  }

  readReferenceId(): number | null {
    const { bytes } = this;
    let position = this.position + 1;
    if (bytes[position - 1] !== Char.Hash || !isDigit(bytes[position])) return null;
    let id = 0;
    for (
      let code = bytes[position];
      code >= Char.Zero && code <= Char.Nine;
      code = bytes[++position]
    ) {
      id = id * 10 + (code - Char.Zero);
    }
    this.position = position;
    return id;
  }

  readReferenceIds(): number[] {
    const ids: number[] = [];
    let depth = 0;
    do {
      depth += this.enterLists();
      const id = this.readReferenceId();
      if (id !== null) ids.push(id);
      depth = this.advanceToNextItem(depth);
    } while (depth > 0);
    return ids;
  }

  /** As precise as `parseNumber`. An invalid number is NaN, so that the others keep their indexes. */
  readNumbers(): number[] {
    const { bytes } = this;
    const numbers = createDoubleArray();
    this.enterTypedValue();
    let { position } = this;
    let depth = 0;
    do {
      const code = bytes[position];
      if (PUNCTUATION_BYTES[code] === 1) {
        depth += (code === Char.OpenParenthesis ? 1 : 0) - (code === Char.CloseParenthesis ? 1 : 0);
        position++;
      } else if (USUAL_NUMBER_START_BYTES[code] === 0 && this.skipNonNumber(position)) {
        position = this.position;
      } else {
        const end = parseNumber(bytes, position, numbers, numbers.push(0) - 1);
        position = end < 0 ? skipValue(bytes, position) : end;
      }
    } while (depth > 0);
    return numbers;
  }

  readList(): StepValue[] {
    const { bytes } = this;
    const items: StepValue[] = [];
    this.position = skipTrivia(bytes, this.position + 1);
    while (bytes[this.position] !== Char.CloseParenthesis) {
      items.push(this.readValue());
      const itemEnd = skipValue(bytes, this.position);
      this.position = bytes[itemEnd] === Char.Comma ? skipTrivia(bytes, itemEnd + 1) : itemEnd;
    }
    this.position++;
    return items;
  }

  /** Moves past the comment, type name or value at `start`. Returns false when that is a number. */
  private skipNonNumber(start: number): boolean {
    const { bytes } = this;
    this.position = skipTrivia(bytes, start);
    if (this.position > start) return true;
    if (this.enterTypedValue()) this.position = skipKeyword(bytes, start);
    else if (!this.isAtNumber()) this.position = skipValue(bytes, start);
    return this.position > start;
  }

  private readKeyword(start: number): string {
    return decodeAscii(this.bytes, start, skipKeyword(this.bytes, start)).toUpperCase();
  }

  private isAtEnum(): boolean {
    return this.bytes[this.position] === Char.Dot && !isDigit(this.bytes[this.position + 1]);
  }

  private isAtNumber(): boolean {
    return NON_NUMBER_START_BYTES[this.bytes[this.position]] === 0 && !this.isAtEnum();
  }

  /** Moves to the first simple value inside lists and typed values. Returns how many it entered. */
  private enterLists(): number {
    const { bytes } = this;
    for (let count = 0; ; count++) {
      if (bytes[this.position] === Char.OpenParenthesis) {
        this.position = skipTrivia(bytes, this.position + 1);
      } else if (!this.enterTypedValue()) {
        return count;
      }
    }
  }

  /** Moves past the next comma, leaving the lists that end before it. Returns the new depth. */
  private advanceToNextItem(startDepth: number): number {
    const { bytes } = this;
    let { position } = this;
    for (let depth = startDepth; depth > 0; depth--) {
      if (!isDelimiter(bytes[position])) position = skipValue(bytes, position);
      if (bytes[position++] === Char.Comma) {
        this.position = skipTrivia(bytes, position);
        return depth;
      }
    }
    return 0;
  }
}
