import { foldCase } from '../foldCase';
import { memoize } from '../memoize';

const LAST_KEY = '\uffff';
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const NUMBER = /0*(\d+)/g;

/** Prefixes a number with its length, so that comparing text compares magnitudes first. */
function encodeNumber(_match: string, digits: string): string {
  return `0${String.fromCharCode(digits.length)}${digits}`;
}

function createSortKey(name: string): string {
  return foldCase(name.trim())
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(NUMBER, encodeNumber);
}

/**
 * Returns each name's position in natural order: Wall 2 before Wall 10, ignoring case and accents,
 * blank names last, and equal names in their given order. Sorting precomputed keys is several times
 * faster than an `Intl.Collator` comparator, and does not depend on the device's locale.
 */
export function rankNaturally(names: (string | null)[]): Int32Array {
  const keys = names.map(memoize((name) => createSortKey(name ?? '') || LAST_KEY));
  // The sort is stable, so equal names keep their order.
  const sortedIndexes = Array.from(keys.keys()).sort((first, second) =>
    keys[first] === keys[second] ? 0 : keys[first] < keys[second] ? -1 : 1,
  );
  const ranks = new Int32Array(names.length);
  sortedIndexes.forEach((index, rank) => (ranks[index] = rank));
  return ranks;
}
