import { Char } from './characterCodes';

/**
 * Reads a list such as `(#1,#2)` or `(1, 2)` in one loop with no calls, which is fast even before
 * the JIT compiler has seen it. Returns null for any other value, which needs `StepCursor`.
 */
export function readPlainList(
  bytes: Uint8Array,
  start: number,
  hasReferences: boolean,
): number[] | null {
  if (bytes[start] !== Char.OpenParenthesis) return null;
  const items: number[] = [];
  let position = start;
  let code: number;
  do {
    do code = bytes[++position];
    while (code <= Char.Space);
    if ((code === Char.Hash) !== hasReferences) return null;
    position += hasReferences ? 1 : 0;
    const digitsStart = position;
    let item = 0;
    for (code = bytes[position]; code >= Char.Zero && code <= Char.Nine; code = bytes[++position]) {
      item = item * 10 + (code - Char.Zero);
    }
    if (position === digitsStart) return null;
    items.push(item);
  } while (code === Char.Comma);
  return code === Char.CloseParenthesis ? items : null;
}
