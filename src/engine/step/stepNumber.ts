import { Char, isDigit, KEYWORD_CODES } from './characterCodes';
import { decodeUtf8 } from './stepString';
import { isDelimiter, skipTrivia } from './stepTokens';

/** 10^22 is the largest power of ten that a double holds exactly. */
const MAX_EXACT_EXPONENT = 22;
const POWERS_OF_TEN = Float64Array.from({ length: MAX_EXACT_EXPONENT + 1 }, (_, exponent) =>
  Number(`1e${exponent}`),
);

const enum Mantissa {
  /** Below this, appending a digit gives an integer that the JavaScript engine need not box. */
  MaxExtensibleHead = 1e8,
  /** After a head of nine digits, a double holds this many more exactly. */
  MaxExactTailDigits = 6,
  MaxTailDigits = 15,
}

const DEKKER_SPLITTER = 2 ** 27 + 1;
const ROUNDING_MARGIN = 2 ** -90;
const MAX_SCALE = 200;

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
    if (head < Mantissa.MaxExtensibleHead) {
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

/** Returns the rounding error of `left * right` (Dekker, 1971). */
function getProductError(left: number, right: number): number {
  const leftHigh = left * DEKKER_SPLITTER - (left * DEKKER_SPLITTER - left);
  const rightHigh = right * DEKKER_SPLITTER - (right * DEKKER_SPLITTER - right);
  const leftLow = left - leftHigh;
  const rightLow = right - rightHigh;
  return (
    leftHigh * rightHigh -
    left * right +
    leftHigh * rightLow +
    leftLow * rightHigh +
    leftLow * rightLow
  );
}

/**
 * Computes `(head * 10^tailDigitCount + tail) / 10^scale` in double-double arithmetic. Returns
 * null when that cannot guarantee the correctly rounded result.
 */
function scaleMantissa(
  head: number,
  tail: number,
  tailDigitCount: number,
  scale: number,
): number | null {
  if (tailDigitCount === 0 && scale < 0 && scale >= -MAX_EXACT_EXPONENT) {
    return head * POWERS_OF_TEN[-scale];
  }
  if (tailDigitCount > Mantissa.MaxTailDigits || scale < 0 || scale > MAX_SCALE) return null;
  const shifted = head * POWERS_OF_TEN[tailDigitCount];
  let high = shifted + tail;
  let low = tail - (high - shifted) + getProductError(head, POWERS_OF_TEN[tailDigitCount]);
  for (let remaining = scale; remaining > 0; remaining -= MAX_EXACT_EXPONENT) {
    const divisor = POWERS_OF_TEN[Math.min(remaining, MAX_EXACT_EXPONENT)];
    const quotient = high / divisor;
    low = (high - quotient * divisor - getProductError(quotient, divisor) + low) / divisor;
    high = quotient;
  }
  const margin = high * ROUNDING_MARGIN;
  return high + (low + margin) === high + (low - margin) ? high + low : null;
}

/**
 * Writes the number at `start` to `target[targetIndex]`, rounded exactly as `Number()` would, and
 * returns the position of the `,` or `)` after it. When the value is no number, writes NaN and
 * returns the complement (`~`) of the position where reading stopped.
 */
export function parseNumber(
  bytes: Uint8Array,
  start: number,
  target: number[],
  targetIndex: number,
): number {
  const sign = bytes[start];
  const digitsStart = start + (sign === Char.Minus || sign === Char.Plus ? 1 : 0);
  digits.head = digits.tail = digits.tailDigitCount = 0;
  const wholeEnd = appendDigits(bytes, digitsStart);
  const fractionStart = wholeEnd + (bytes[wholeEnd] === Char.Dot ? 1 : 0);
  let position = appendDigits(bytes, fractionStart);
  let scale = position - fractionStart;
  let isValid = wholeEnd - digitsStart + scale > 0;
  const { head, tail, tailDigitCount } = digits;

  if (KEYWORD_CODES[bytes[position]] === Char.UpperE) {
    const exponentSign = bytes[++position];
    position += exponentSign === Char.Minus || exponentSign === Char.Plus ? 1 : 0;
    isValid &&= isDigit(bytes[position]);
    digits.head = 0;
    position = appendDigits(bytes, position);
    scale += Math.imul(digits.head, exponentSign === Char.Minus ? 1 : -1);
  }

  const magnitude =
    tailDigitCount <= Mantissa.MaxExactTailDigits && scale >= 0 && scale <= MAX_EXACT_EXPONENT
      ? (head * POWERS_OF_TEN[tailDigitCount] + tail) / POWERS_OF_TEN[scale]
      : (scaleMantissa(head, tail, tailDigitCount, scale) ??
        Number(decodeUtf8(bytes, digitsStart, position)));
  position = skipTrivia(bytes, position);
  if (isValid && magnitude < Infinity && isDelimiter(bytes[position])) {
    target[targetIndex] = magnitude * (sign === Char.Minus ? -1 : 1);
    return position;
  }
  target[targetIndex] = NaN;
  return ~position;
}
