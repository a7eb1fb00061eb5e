import fc from 'fast-check';
import { expect, it } from 'vitest';
import { countBits, hasPosition, listPositions, type EntityGroup } from './entityGroup';

const ANY_MASK = fc.integer({ min: 0, max: 2 ** 32 - 1 });

function createGroup(startBlock: number, masks: number[]): EntityGroup {
  const entityCount = masks.reduce((total, mask) => total + countBits(mask), 0);
  return { className: 'IfcWall', entityCount, startBlock, masks: Uint32Array.from(masks) };
}

it('counts the ones in the binary form of any mask', () => {
  fc.assert(
    fc.property(ANY_MASK, (mask) => {
      expect(countBits(mask)).toBe(mask.toString(2).replaceAll('0', '').length);
    }),
  );
});

it('lists positions in the order of the groups, then by block and bit', () => {
  const groups = [createGroup(5, [0, 2 ** 31 + 2]), createGroup(0, [1])];
  expect(listPositions(groups, 0, Infinity)).toEqual([
    { block: 6, bit: 2 },
    { block: 6, bit: 2 ** 31 },
    { block: 0, bit: 1 },
  ]);
});

it('gives as a page the same slice of the whole list', () => {
  fc.assert(
    fc.property(fc.array(ANY_MASK), fc.nat(200), fc.nat(50), (masks, startIndex, rowCount) => {
      const groups = [createGroup(0, masks), createGroup(masks.length, masks)];
      const endIndex = startIndex + rowCount;
      expect(listPositions(groups, startIndex, endIndex)).toEqual(
        listPositions(groups, 0, Infinity).slice(startIndex, endIndex),
      );
    }),
  );
});

it.each([
  { block: 3, bit: 2 ** 31, isExpected: true },
  { block: 3, bit: 1, isExpected: false },
  { block: 2, bit: 2 ** 31, isExpected: false },
])('has bit $bit of block $block: $isExpected', ({ isExpected, ...position }) => {
  expect(hasPosition([createGroup(3, [2 ** 31])], position)).toBe(isExpected);
});
