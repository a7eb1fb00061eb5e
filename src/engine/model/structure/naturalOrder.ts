import { foldCase } from '../foldCase';
import { memoize } from '../memoize';

const LAST_KEY = '\uffff';
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const NUMBER = /0*(\d+)/g;

/** The names that have one sort key. */
interface NameGroup {
  key: string;
  count: number;
  nextRank: number;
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
  const groups: NameGroup[] = [];
  const getGroupOfKey = memoize((key: string) => {
    const group = { key, count: 0, nextRank: 0 };
    groups.push(group);
    return group;
  });
  const getGroup = memoize((name: string | null) =>
    getGroupOfKey(createSortKey(name ?? '') || LAST_KEY),
  );
  const groupsOfNames = names.map(getGroup);
  groupsOfNames.forEach((group) => group.count++);
  groups.sort((first, second) => (first.key < second.key ? -1 : 1));
  for (let index = 1; index < groups.length; index++) {
    groups[index].nextRank = groups[index - 1].nextRank + groups[index - 1].count;
  }
  return new Int32Array(groupsOfNames.map((group) => group.nextRank++));
}
