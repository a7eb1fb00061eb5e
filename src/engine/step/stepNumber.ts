import { Char, KEYWORD_CODES } from './characterCodes';
import { decodeUtf8 } from './stepString';
import { skipTrivia } from './stepTokens';

const enum Limit {
  /** Below this, appending a digit gives an integer that the JavaScript engine need not box. */
  ExtensibleHead = 1e8,
  /** After a head of nine digits, a double holds this many more exactly. */
  ExactTailDigits = 6,
  /** 10^22 is the largest power of ten that a double holds exactly. */
  ExactExponent = 22,
  TabulatedExponent = 80,
}

const POWERS_OF_TEN = Float64Array.from({ length: Limit.TabulatedExponent + 1 }, (_, exponent) =>
  Number(`1e${exponent}`),
);
const numberBuffer = [NaN];

/** True when the last result of `parseNumber` took one rounding only. */
let isCorrectlyRounded = true;
/** The digits read so far, which stand for `head * 10^tailDigitCount + tail`. */
const digits = { head: 0, tail: 0, tailDigitCount: 0 };

/** Appends the digits at `start` to `digits`, and returns the position after them. */
function appendDigits(bytes: Uint8Array, start: number): number {
  let { head, tail, tailDigitCount } = digits;
  let position = start;
  for (
    let code = bytes[position];
    code >= Char.Zero && code <= Char.Nine;
    code = bytes[++position]
  ) {
    if (head < Limit.ExtensibleHead) {
      head = head * 10 + (code - Char.Zero);
    } else {
      tail = tail * 10 + (code - Char.Zero);
      tailDigitCount++;
    }
  }
  digits.head = head;
  digits.tail = tail;
  digits.tailDigitCount = tailDigitCount;
  return position;
}

/**
 * Writes the number at `start` to `target[targetIndex]`, and returns the position of the `,` or `)`
 * after it. Beyond 15 significant digits or 22 decimals, the last two bits may differ from those of
 * `Number()`. When the value is no number, it writes NaN and returns the complement (`~`) of the
 * position where reading stopped.
 *
 * Every valid number runs the same operations, so a rare form does not discard the compiled code.
 */
export function parseNumber(
  bytes: Uint8Array,
  start: number,
  target: number[],
  targetIndex: number,
): number {
  const sign = bytes[start];
  const wholeStart = start + (sign === Char.Minus || sign === Char.Plus ? 1 : 0);
  digits.head = digits.tail = digits.tailDigitCount = 0;
  const wholeEnd = appendDigits(bytes, wholeStart);
  const fractionStart = wholeEnd + (bytes[wholeEnd] === Char.Dot ? 1 : 0);
  const fractionEnd = appendDigits(bytes, fractionStart);
  const { head, tail, tailDigitCount } = digits;

  const hasExponent = KEYWORD_CODES[bytes[fractionEnd]] === Char.UpperE;
  const signPosition = fractionEnd + (hasExponent ? 1 : 0);
  const exponentSign = bytes[signPosition];
  const hasSign = (exponentSign === Char.Minus || exponentSign === Char.Plus) && hasExponent;
  const exponentStart = signPosition + (hasSign ? 1 : 0);
  digits.head = 0;
  const numberEnd = appendDigits(bytes, exponentStart);
  const exponent = (digits.head * (exponentSign === Char.Minus ? -1 : 1)) | 0;
  const scale = fractionEnd - fractionStart - exponent;
  const divisorExponent = scale > 0 ? scale : 0;
  const factorExponent = divisorExponent - scale;

  const mantissa = head * POWERS_OF_TEN[tailDigitCount] + tail;
  let magnitude = (mantissa / POWERS_OF_TEN[divisorExponent]) * POWERS_OF_TEN[factorExponent];
  // A power beyond the table gives NaN.
  if (!(magnitude < Infinity)) magnitude = Number(decodeUtf8(bytes, wholeStart, numberEnd));
  isCorrectlyRounded =
    divisorExponent + factorExponent <= Limit.ExactExponent &&
    tailDigitCount <= Limit.ExactTailDigits;

  const end = skipTrivia(bytes, numberEnd);
  const hasDigits = fractionEnd - fractionStart + wholeEnd > wholeStart;
  const hasExponentDigits = numberEnd > exponentStart;
  const isDelimited = bytes[end] === Char.Comma || bytes[end] === Char.CloseParenthesis;
  if (hasDigits && hasExponentDigits === hasExponent && isDelimited && magnitude < Infinity) {
    target[targetIndex] = magnitude * (sign === Char.Minus ? -1 : 1);
    return end;
  }
  target[targetIndex] = NaN;
  return ~end;
}

/** The number at `start`, rounded exactly as `Number()` would. Null when the value is no number. */
export function parseExactNumber(bytes: Uint8Array, start: number): number | null {
  const end = parseNumber(bytes, start, numberBuffer, 0);
  if (end < 0) return null;
  return isCorrectlyRounded ? numberBuffer[0] : parseFloat(decodeUtf8(bytes, start, end));
}
