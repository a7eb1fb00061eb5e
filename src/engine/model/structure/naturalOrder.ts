import { foldCase, isAscii } from '../foldCase';
import { memoizeByKey, SMALL_CACHE_SIZE } from '../../memoize';

const LAST_KEY = '\uffff';
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const NUMBER = /\d+/g;

/** Some occurrences of one name. */
interface NameGroup {
  key: string;
  count: number;
  /** The first rank of the names with this key. */
  firstRank: number;
}

/** Prefixes a number with its length, so that comparing text compares magnitudes first. */
function encodeNumber(digits: string): string {
  let start = 0;
  while (digits.startsWith('0', start)) start++;
  return `0${String.fromCharCode(digits.length - start)}${digits.slice(start)}`;
}

function foldCaseAndAccents(text: string): string {
  if (isAscii(text)) return text.toLowerCase();
  return foldCase(text).normalize('NFD').replace(COMBINING_ACCENTS, '');
}

function createSortKey(name: string): string {
  return foldCaseAndAccents(name.trim()).replace(NUMBER, encodeNumber);
}

/**
 * Returns each name's position in natural order: Wall 2 before Wall 10, ignoring case and accents,
 * blank names last, and equal names in their given order. Sorting precomputed keys is several times
 * faster than an `Intl.Collator` comparator, and does not depend on the device's locale.
 */
export function rankNaturally(names: (string | null)[]): Int32Array {
  const groups: NameGroup[] = [];
  const getNameGroup = memoizeByKey((name: string | null) => {
    const group = { key: createSortKey(name ?? '') || LAST_KEY, count: 0, firstRank: 0 };
    groups.push(group);
    return group;
  }, SMALL_CACHE_SIZE);
  const groupsByIndex = names.map(getNameGroup);
  groupsByIndex.forEach((group) => group.count++);
  groups.sort((first, second) => (first.key < second.key ? -1 : first.key === second.key ? 0 : 1));
  let rank = 0;
  groups.forEach((group, index) => {
    const hasPreviousKey = index > 0 && groups[index - 1].key === group.key;
    group.firstRank = hasPreviousKey ? groups[index - 1].firstRank : rank;
    rank += group.count;
  });
  const usedCounts = new Int32Array(names.length);
  return new Int32Array(groupsByIndex.map(({ firstRank }) => firstRank + usedCounts[firstRank]++));
}
