import { Char } from './characterCodes';

/**
 * Appends the run of values such as `#1,#2` or `1, 2` at `start` to `items`, and returns the
 * position of the first byte that is no part of it. It makes no calls, so it is fast in unoptimised
 * code too.
 */
export function appendPlainItems(
  bytes: Uint8Array,
  start: number,
  hasReferences: boolean,
  items: number[],
): number {
  const prefixLength = hasReferences ? 1 : 0;
  let position = start;
  let code = bytes[position];
  for (;;) {
    while (code === Char.Comma || code <= Char.Space) code = bytes[++position];
    if ((code === Char.Hash) !== hasReferences) return position;
    code = bytes[(position += prefixLength)];
    if (code < Char.Zero || code > Char.Nine) return position;
    let item = 0;
    do {
      item = item * 10 + (code - Char.Zero);
      code = bytes[++position];
    } while (code >= Char.Zero && code <= Char.Nine);
    items.push(item);
    while (code <= Char.Space) code = bytes[++position];
    if (code !== Char.Comma) return position;
  }
}

/**
 * Reads a list such as `(#1,#2)` or `((1,2),(3,4))`, flattened. Returns null for any other value,
 * which needs `StepCursor`.
 */
export function readPlainList(
  bytes: Uint8Array,
  start: number,
  hasReferences: boolean,
): number[] | null {
  if (bytes[start] !== Char.OpenParenthesis) return null;
  const items: number[] = [];
  for (let position = start, depth = 1; depth > 0;) {
    position = appendPlainItems(bytes, position + 1, hasReferences, items);
    const isOpening = bytes[position] === Char.OpenParenthesis;
    if (!isOpening && bytes[position] !== Char.CloseParenthesis) return null;
    depth += isOpening ? 1 : -1;
  }
  return items;
}
