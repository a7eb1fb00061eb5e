import { expect, it } from 'vitest';
import { rankNaturally } from './naturalOrder';

it.each([
  ['numbers by their size', ['Wall 2', 'Wall 10', 'Wall 100']],
  ['zero-padded numbers among the others', ['D1', 'D02', 'D3', 'D010']],
  ['each number of a name in turn', ['1.2', '1.10', '2.1']],
  ['letters whatever their case or accent', ['abri', 'Étage', 'Fenêtre', 'garage']],
  ['a missing name last', ['Zone', '壁', null]],
])('natural order sorts %s', (_, expectedNames) => {
  const names = [...expectedNames].reverse();
  const sortedNames: (string | null)[] = [];
  rankNaturally(names).forEach((rank, index) => (sortedNames[rank] = names[index]));
  expect(sortedNames).toEqual(expectedNames);
});

it('natural order keeps equal names in their given order', () => {
  expect([...rankNaturally(['Wall', 'WALL', 'Wall'])]).toEqual([0, 1, 2]);
});
