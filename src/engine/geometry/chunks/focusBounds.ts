import type { Bounds } from '../../mesh/meshChunk';
import { getDistance } from '../curves/math/vector';
import { createEmptyBounds, getCenter, getDiagonal, includeBounds } from '../forms/bounds';
import type { Vector3 } from '../forms/vector';

/** The share of elements, nearest the middle, that is never counted as outliers. */
const CORE_FRACTION = 0.8;
/** Outliers begin where the distance from the middle jumps by both this factor and this margin. */
const OUTLIER_JUMP_FACTOR = 3;
const OUTLIER_JUMP_METRES = 10;
/**
 * Markers, such as one at the origin, begin at a jump by this smaller factor. Their sizes add up to
 * at most these shares of the jump and of all sizes.
 */
const MARKER_JUMP_FACTOR = 1.25;
const MAX_MARKER_JUMP_FRACTION = 0.3;
const MAX_MARKER_SIZE_FRACTION = 0.05;

/** The bounds of the elements, without the few that lie or reach far beyond the rest. */
export function findFocusBounds(elementBounds: readonly Bounds[]): Bounds {
  const centers = elementBounds.map(getCenter);
  const middle: Vector3 = [0, 0, 0];
  for (let axis = 0; axis < 3; axis++) {
    const coordinates = new Float64Array(centers.map((center) => center[axis]));
    middle[axis] = coordinates.sort()[centers.length >> 1];
  }
  const sizes = elementBounds.map(getDiagonal);
  // An element's reach is the distance from `middle` to the far side of its bounding sphere.
  const reaches = centers.map((center, index) => getDistance(center, middle) + sizes[index] / 2);
  const maxReach = findMaxReach(reaches, sizes);
  return elementBounds
    .filter((_, index) => reaches[index] <= maxReach)
    .reduce(includeBounds, createEmptyBounds());
}

/** The last of the sorted `reaches` before outliers or markers begin. */
function findMaxReach(reaches: readonly number[], sizes: readonly number[]): number {
  const sumSizesBeyond = (reach: number): number =>
    sizes.reduce((sum, size, index) => (reaches[index] > reach ? sum + size : sum), 0);
  const sortedReaches = new Float64Array(reaches).sort();
  const lastIndex = reaches.length - 1;
  for (let index = Math.floor(lastIndex * CORE_FRACTION); index < lastIndex; index++) {
    const reach = sortedReaches[index];
    const nextReach = sortedReaches[index + 1];
    if (nextReach > reach * OUTLIER_JUMP_FACTOR + OUTLIER_JUMP_METRES) return reach;
    if (nextReach <= reach * MARKER_JUMP_FACTOR) continue;
    const maxMarkerSize = Math.min(
      (nextReach - reach) * MAX_MARKER_JUMP_FRACTION,
      sumSizesBeyond(-Infinity) * MAX_MARKER_SIZE_FRACTION,
    );
    if (sumSizesBeyond(reach) <= maxMarkerSize) return reach;
  }
  return sortedReaches[lastIndex];
}
