import { expect, test } from 'vitest';
import type { Grouping, ShapeGroup } from '../../../database/viewer/shapeGroupDao';
import { buildElementGroups } from './elementGroups';

function createGroup(value: ShapeGroup['value'], fields: Partial<ShapeGroup> = {}): ShapeGroup {
  return { modelId: '1', value, unit: null, magnitude: null, measure: null, ids: [1], ...fields };
}

function createWidth(millimetres: number) {
  return createGroup(millimetres, { unit: 'mm', magnitude: millimetres / 1000, measure: 'length' });
}

function listLabels(groups: ShapeGroup[], kind: Grouping['kind'], isMetric = false) {
  return buildElementGroups(groups, kind, isMetric).map(({ label }) => label);
}

test('the walls of two models are one row', () => {
  const groups = [createGroup('IfcWall'), createGroup('IfcWall', { modelId: '2', ids: [1, 2] })];
  expect(buildElementGroups(groups, 'type', false)).toMatchObject([{ label: 'Walls', count: 3 }]);
});

test('ratings with equal counts are in alphabetical order', () => {
  const groups = [createGroup('EI60'), createGroup('EI30')];
  expect(listLabels(groups, 'property')).toEqual(['EI30', 'EI60']);
});

test('storeys run from the top down, and elements outside them come last', () => {
  const groups = [
    createGroup(null),
    createGroup('Ground', { magnitude: 0 }),
    createGroup('Roof', { magnitude: 6 }),
  ];
  expect(listLabels(groups, 'storey')).toEqual(['Roof', 'Ground', 'No storey']);
});

test("widths that differ by an exporter's rounding share a colour", () => {
  expect(listLabels([300, 139.99999999982, 140].map(createWidth), 'property')).toEqual([
    '140 mm',
    '300 mm',
  ]);
});

test('many different widths form seven ranges', () => {
  const widths = Array.from({ length: 70 }, (_, index) => createWidth(index + 1));
  const labels = listLabels(widths, 'property');
  expect([labels.length, labels[0], labels[6]]).toEqual([7, '1 mm to 10 mm', '61 mm to 70 mm']);
});

test('the metric setting converts the legend', () => {
  expect(listLabels([createWidth(300)], 'property', true)).toEqual(['0.3 m']);
});
