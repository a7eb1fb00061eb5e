import { expect, it } from 'vitest';
import { weldVertices } from './weldVertices';

const TOLERANCE = 1e-6;

function weldPair(distance: number): number[] {
  return [...weldVertices([1, 2, 3, 1 + distance, 2, 3], TOLERANCE).subarray(0, 2)];
}

it('welds two vertices that differ by rounding', () => {
  expect(weldPair(1e-9)).toEqual([0, 0]);
});

it('keeps the ends of a rail apart when it is 2³² cells long', () => {
  expect(weldPair(2 ** 32 * TOLERANCE)).toEqual([0, 1]);
});
