import { expect, test } from 'vitest';
import { createPrismGeometry } from '../testing/prismGeometry';
import { findLabelAnchor, measureFloorArea } from './roomShape';

const OFFICE = createPrismGeometry([0, 0, 5, 0, 5, 4, 0, 4], 3).triangles;
const L_SHAPED_HALL = createPrismGeometry([0, 0, 10, 0, 10, 2, 3, 2, 3, 10, 0, 10], 3).triangles;

test('a rectangular room is labelled at its centre', () => {
  expect(findLabelAnchor(OFFICE)).toMatchObject({ point: { x: 2.5, y: 2 }, width: 5, depth: 4 });
});

test('an L-shaped room is labelled in its larger wing, and not in the room next door', () => {
  expect(findLabelAnchor(L_SHAPED_HALL)?.point).toMatchObject({ x: 1.5, y: 5 });
});

test('the floor area of an L-shaped room is that of its two wings', () => {
  expect(measureFloorArea(L_SHAPED_HALL)).toBeCloseTo(10 * 2 + 3 * 8);
});
