import { expect, it } from 'vitest';
import { ListLayout } from './listLayout';

const HEIGHTS = { header: 50, row: 70 };
const DOORS = { className: 'IfcDoor', entityCount: 2 };
const WALLS = { className: 'IfcWall', entityCount: 3 };

const expandedLayout = new ListLayout([DOORS, WALLS], new Set(), HEIGHTS);
const collapsedLayout = new ListLayout([DOORS, WALLS], new Set(['IfcDoor']), HEIGHTS);

function listElementIndices(layout: ListLayout) {
  return Array.from({ length: layout.itemCount }, (_, index) => layout.getItem(index).elementIndex);
}

it('each group has a header before its elements', () => {
  expect(listElementIndices(expandedLayout)).toEqual([null, 0, 1, null, 2, 3, 4]);
});

it('a collapsed group keeps only its header', () => {
  expect(listElementIndices(collapsedLayout)).toEqual([null, null, 2, 3, 4]);
});

it('a row starts below all the headers and rows before it', () => {
  expect(expandedLayout.getItemLayout(5)).toEqual({
    index: 5,
    offset: 2 * 50 + 3 * 70,
    length: 70,
  });
});

it('the rows of a collapsed group take no height', () => {
  expect(collapsedLayout.getItemLayout(1)).toEqual({ index: 1, offset: 50, length: 50 });
});
