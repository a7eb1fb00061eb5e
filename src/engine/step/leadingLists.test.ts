import { expect, it } from 'vitest';
import { createModel } from '../testing/stepFixtures';
import { LeadingListReader, MISSING_ITEM, type LeadingLists } from './leadingLists';

function readLists(className: string, lines: string[], ids = [1]): LeadingLists {
  const hasReferences = className !== 'IfcIndexedPolygonalFace';
  return new LeadingListReader(createModel(lines), [className], hasReferences).readLists(ids);
}

it('joins the points of several loops', () => {
  const lines = ['#1=IFCPOLYLOOP((#7,#8,#9));', '#2=IFCPOLYLOOP((#9, #8));'];
  expect(readLists('IfcPolyLoop', lines, [1, 2])).toEqual({
    items: [7, 8, 9, 9, 8],
    starts: [0, 3, 5],
    extendedIndexes: [],
  });
});

it("reads a loop's points past spaces and comments", () => {
  const line = '#1=IFCPOLYLOOP( ( #2 , /* #9) */ #3,\n#5000000000 ) );';
  expect(readLists('IfcPolyLoop', [line]).items).toEqual([2, 3, 5_000_000_000]);
});

it.each(['(7,8,90)', '(7.,+8,9E1)', '(7,8,9.E1)'])(
  'reads the indices of a face written %j',
  (list) => {
    const line = `#1=IFCINDEXEDPOLYGONALFACE(${list});`;
    expect(readLists('IfcIndexedPolygonalFace', [line]).items).toEqual([7, 8, 90]);
  },
);

it.each([
  ['.T.', []],
  ['.F.', [0]],
])('marks a bound with orientation %s as extended at %j', (flag, extendedIndexes) => {
  expect(readLists('IfcFaceBound', [`#1=IFCFACEBOUND(#2,${flag});`])).toMatchObject({
    items: [2],
    extendedIndexes,
  });
});

it.each([
  ['is missing', '#2=IFCPOLYLOOP((#7));'],
  ['is empty', '#1=IFCPOLYLOOP(());'],
  ['has another class', '#1=IFCEDGELOOP((#7));'],
])('gives a placeholder for a loop that %s', (_, line) => {
  expect(readLists('IfcPolyLoop', [line]).items).toEqual([MISSING_ITEM]);
});
