import { Char, isDigit, KEYWORD_CODES } from './characterCodes';
import { decodeUtf8 } from './stepString';
import { isDelimiter, skipTrivia } from './stepTokens';

/** 10^22 is the largest power of ten that a double holds exactly. */
const MAX_EXACT_EXPONENT = 22;
const POWERS_OF_TEN = Float64Array.from({ length: MAX_EXACT_EXPONENT + 1 }, (_, exponent) =>
  Number(`1e${exponent}`),
);
/** Below this, appending one more digit still gives an exact integer. */
const MAX_EXTENSIBLE_MANTISSA = 9e14;
const MAX_TAIL_DIGITS = 15;
const DEKKER_SPLITTER = 2 ** 27 + 1;
const ROUNDING_MARGIN = 2 ** -90;
const MAX_SCALE = 200;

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
 * Computes `(mantissa * 10^tailDigitCount + tail) / 10^scale` in double-double arithmetic. Returns
 * NaN when that cannot guarantee the correctly rounded result.
 */
function divideLongMantissa(
  mantissa: number,
  tail: number,
  tailDigitCount: number,
  scale: number,
): number {
  if (tailDigitCount > MAX_TAIL_DIGITS || scale < 0 || scale > MAX_SCALE) return NaN;
  const shifted = mantissa * POWERS_OF_TEN[tailDigitCount];
  let high = shifted + tail;
  let low = tail - (high - shifted) + getProductError(mantissa, POWERS_OF_TEN[tailDigitCount]);
  for (let remaining = scale; remaining > 0; remaining -= MAX_EXACT_EXPONENT) {
    const divisor = POWERS_OF_TEN[Math.min(remaining, MAX_EXACT_EXPONENT)];
    const quotient = high / divisor;
    low = (high - quotient * divisor - getProductError(quotient, divisor) + low) / divisor;
    high = quotient;
  }
  const margin = high * ROUNDING_MARGIN;
  return high + (low + margin) === high + (low - margin) ? high + low : NaN;
}

/**
 * Writes the number at `start` to `target[targetIndex]`, rounded exactly as `Number()` would, or NaN
 * when the value is no number. For a valid number, returns the position of the `,` or `)` after it.
 */
export function parseNumber(
  bytes: Uint8Array,
  start: number,
  target: Float64Array,
  targetIndex: number,
): number {
  const isNegative = bytes[start] === Char.Minus;
  const digitsStart = isNegative || bytes[start] === Char.Plus ? start + 1 : start;
  let position = digitsStart;
  let dotPosition = -1;
  let mantissa = 0;
  let tail = 0;
  let tailDigitCount = 0;
  for (; ; position++) {
    const code = bytes[position];
    if (code < Char.Zero || code > Char.Nine) {
      if (code !== Char.Dot || dotPosition >= 0) break;
      dotPosition = position;
    } else if (mantissa < MAX_EXTENSIBLE_MANTISSA) {
      mantissa = mantissa * 10 + (code - Char.Zero);
    } else {
      tail = tail * 10 + (code - Char.Zero);
      tailDigitCount++;
    }
  }
  let isValid = position - digitsStart > (dotPosition < 0 ? 0 : 1);
  let scale = dotPosition < 0 ? 0 : position - dotPosition - 1;

  if (KEYWORD_CODES[bytes[position]] === Char.UpperE) {
    const sign = bytes[++position];
    if (sign === Char.Minus || sign === Char.Plus) position++;
    isValid &&= isDigit(bytes[position]);
    let exponent = 0;
    while (isDigit(bytes[position])) exponent = exponent * 10 + (bytes[position++] - Char.Zero);
    scale = sign === Char.Minus ? scale + exponent : scale - exponent;
  }

  let magnitude: number;
  if (tailDigitCount === 0 && Math.abs(scale) <= MAX_EXACT_EXPONENT) {
    const power = POWERS_OF_TEN[Math.abs(scale)];
    magnitude = scale < 0 ? mantissa * power : mantissa / power;
  } else {
    magnitude = divideLongMantissa(mantissa, tail, tailDigitCount, scale);
    if (Number.isNaN(magnitude)) magnitude = Number(decodeUtf8(bytes, digitsStart, position));
    isValid &&= magnitude !== Infinity;
  }

  position = skipTrivia(bytes, position);
  isValid &&= isDelimiter(bytes[position]);
  if (isValid) target[targetIndex] = (isNegative ? -1 : 1) * magnitude;
  else target[targetIndex] = NaN;
  return position;
}
