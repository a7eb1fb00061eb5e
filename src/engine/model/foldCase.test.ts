import { expect, it } from 'vitest';
import { foldCase } from './foldCase';

it.each([
  ['tür', 'INNENTÜR'],
  ['tür', 'Innentu\u0308r'],
  ['стена', 'СТЕНА 1'],
  ['aussen', 'Außenwand'],
  ['ΚΑΣ', 'κασα'],
  ['kiriş', 'KİRİŞ'],
  ['kapı', 'KAPI'],
])('a search for %s finds %s', (searchText, name) => {
  expect(foldCase(name)).toContain(foldCase(searchText));
});
