import { foldCase } from '../foldCase';
import { memoize } from '../memoize';

const LAST_KEY = '\uffff';
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const NUMBER = /0*(\d+)/g;

interface DistinctName {
  key: string;
  count: number;
  /** The first rank of the names with this key. */
  firstRank: number;
}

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
  const distinctNames: DistinctName[] = [];
  const getDistinctName = memoize((name: string | null) => {
    const distinctName = { key: createSortKey(name ?? '') || LAST_KEY, count: 0, firstRank: 0 };
    distinctNames.push(distinctName);
    return distinctName;
  });
  const items = names.map(getDistinctName);
  items.forEach((item) => item.count++);
  distinctNames.sort((first, second) =>
    first.key < second.key ? -1 : first.key === second.key ? 0 : 1,
  );
  let rank = 0;
  distinctNames.forEach((item, index) => {
    const hasPreviousKey = index > 0 && distinctNames[index - 1].key === item.key;
    item.firstRank = hasPreviousKey ? distinctNames[index - 1].firstRank : rank;
    rank += item.count;
  });
  const usedCounts = new Int32Array(names.length);
  return new Int32Array(items.map(({ firstRank }) => firstRank + usedCounts[firstRank]++));
}
