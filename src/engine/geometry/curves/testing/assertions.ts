import { expect } from 'vitest';

export function expectPoint(actual: readonly number[], expected: number[], digitCount = 4): void {
  expect(actual).toEqual(expected.map((coordinate) => expect.closeTo(coordinate, digitCount)));
}

/** The default tolerance covers the faceting of a curve with a radius of a metre. */
export function expectMeasure(actual: number, expected: number, relativeTolerance = 0.01): void {
  expect(Math.abs(actual / expected - 1), `${actual} against ${expected}`).toBeLessThan(
    relativeTolerance,
  );
}

/** Checks that the mesh is closed, faces outward and encloses `volume`. */
export function expectSolid(
  measures: { volume: number; isClosed: boolean },
  volume: number,
  relativeTolerance?: number,
): void {
  expectMeasure(measures.volume, volume, relativeTolerance);
  expect(measures.isClosed).toBe(true);
}
