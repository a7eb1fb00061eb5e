import { vec3 } from 'gl-matrix';
import type { Bounds } from '../../mesh/meshChunk';
import { createEmptyBounds, getCenter, getDiagonal, includeBounds } from '../forms/bounds';
import type { Vector3 } from '../forms/vector';

/** The share of elements, nearest the middle, that is never counted as outliers. */
const CORE_FRACTION = 0.8;
/** Outliers begin where the distance from the middle jumps by both this factor and this margin. */
const OUTLIER_JUMP_FACTOR = 3;
const OUTLIER_JUMP_METRES = 10;

/** The bounds of the elements, without the few that lie or reach far beyond the rest. */
export function findFocusBounds(elementBounds: readonly Bounds[]): Bounds {
  const centers = elementBounds.map(getCenter);
  const middle: Vector3 = [0, 0, 0];
  for (let axis = 0; axis < 3; axis++) {
    const coordinates = new Float64Array(centers.map((center) => center[axis]));
    middle[axis] = coordinates.sort()[centers.length >> 1];
  }
  const reaches = elementBounds.map(
    (bounds, index) =>
      Math.sqrt(vec3.squaredDistance(centers[index], middle)) + getDiagonal(bounds) / 2,
  );

  const sortedReaches = new Float64Array(reaches).sort();
  let lastIndex = Math.floor((reaches.length - 1) * CORE_FRACTION);
  while (
    sortedReaches[lastIndex + 1] <=
    sortedReaches[lastIndex] * OUTLIER_JUMP_FACTOR + OUTLIER_JUMP_METRES
  ) {
    lastIndex++;
  }
  return elementBounds
    .filter((_, index) => reaches[index] <= sortedReaches[lastIndex])
    .reduce(includeBounds, createEmptyBounds());
}
