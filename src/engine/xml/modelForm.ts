import { Char } from '../step/characterCodes';

const BYTE_ORDER_MARK_BYTES = [0xef, 0xbb, 0xbf];

/**
 * Tells the forms of an unzipped model apart by their first visible character. Returns null when
 * `bytes` has none. What is neither form counts as STEP, whose reader refuses it with a cause.
 */
export function detectModelForm(bytes: Uint8Array): 'step' | 'xml' | null {
  const firstByte = bytes.find(
    (byte) => byte > Char.Space && !BYTE_ORDER_MARK_BYTES.includes(byte),
  );
  if (firstByte === undefined) return null;
  return firstByte === Char.LessThan ? 'xml' : 'step';
}
