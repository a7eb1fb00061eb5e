import { Char, isDigit } from './characterCodes';
import { isDelimiter, skipKeyword, skipTrivia, skipValue } from './stepTokens';

function isInteger(bytes: Uint8Array, start: number, end: number): boolean {
  const digitsStart = bytes[start] === Char.Minus || bytes[start] === Char.Plus ? start + 1 : start;
  let position = digitsStart;
  while (isDigit(bytes[position])) position++;
  return position === end && end > digitsStart;
}

/**
 * Finds numbers such as `0,24` and `1,`, which an exporter wrote in its user's locale and which would
 * read as two values. Overwrites each such comma, so that the number reads as one invalid number.
 * `start` is the `(` of an accepted record, list or type that has room for `maxItemCount` values.
 * Returns whether there was any.
 */
export function invalidateDecimalCommas(
  bytes: Uint8Array,
  start: number,
  maxItemCount: number,
): boolean {
  const commasAfterIntegers: number[] = [];
  let hasDecimalComma = false;
  let itemCount = 0;
  for (let itemEnd = start; bytes[itemEnd] !== Char.CloseParenthesis; itemCount++) {
    const itemStart = skipTrivia(bytes, itemEnd + 1);
    const innerStart = skipTrivia(bytes, skipKeyword(bytes, itemStart));
    itemEnd = skipValue(bytes, itemStart);
    if (bytes[innerStart] === Char.OpenParenthesis) {
      const isList = innerStart === itemStart;
      if (invalidateDecimalCommas(bytes, innerStart, isList ? Infinity : 1)) hasDecimalComma = true;
    } else if (bytes[itemEnd] === Char.Comma && isInteger(bytes, itemStart, itemEnd)) {
      commasAfterIntegers.push(itemEnd);
    }
  }
  for (const position of commasAfterIntegers) {
    const nextCode = bytes[position + 1];
    const continuesNumber = isDigit(nextCode) || nextCode === Char.UpperE;
    if (isDelimiter(nextCode) || (itemCount > maxItemCount && continuesNumber)) {
      bytes[position] = Char.QuestionMark;
      hasDecimalComma = true;
    }
  }
  return hasDecimalComma;
}
