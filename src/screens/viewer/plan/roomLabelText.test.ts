import { expect, test } from 'vitest';
import { formatRoomArea, formatRoomName } from './roomLabelText';

const KITCHEN = {
  id: 1,
  name: '101',
  longName: 'Kitchen',
  area: 100,
  areaUnit: 'ft²',
  siArea: 9.2903,
};

test('a room without a long name is labelled with its number', () => {
  expect(formatRoomName({ ...KITCHEN, longName: ' ' })).toBe('101');
});

test("an area keeps the model's unit", () => {
  expect(formatRoomArea(KITCHEN, 9.5, false)).toBe('100.00 ft²');
});

test('the metric setting converts an area', () => {
  expect(formatRoomArea(KITCHEN, 9.5, true)).toBe('9.29 m²');
});

test('an area that is measured from the shape is marked as approximate', () => {
  expect(formatRoomArea({ ...KITCHEN, area: null }, 9.5, false)).toBe('≈ 9.50 m²');
});
