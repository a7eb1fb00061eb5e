import { foldCase } from '../foldCase';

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
  const indexesByKey = new Map<string, number[]>();
  const indexesByName = new Map<string | null, number[]>();
  names.forEach((name, index) => {
    let indexes = indexesByName.get(name);
    if (!indexes) {
      const key = createSortKey(name ?? '') || '\uffff';
      indexes = indexesByKey.get(key) ?? [];
      indexesByKey.set(key, indexes);
      indexesByName.set(name, indexes);
    }
    indexes.push(index);
  });

  const ranks = new Int32Array(names.length);
  let nextRank = 0;
  for (const key of [...indexesByKey.keys()].sort()) {
    indexesByKey.get(key)?.forEach((index) => (ranks[index] = nextRank++));
  }
  return ranks;
}
