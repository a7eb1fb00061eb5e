import { SHAPE_PROBLEMS, ShapeError } from '../../shapeError';

const MAX_FACET_COUNT = 2_000_000;

/** Stops a few records, such as a sphere the size of a planet, from using all memory. */
export function checkPartCount(count: number, maxCount = MAX_FACET_COUNT): void {
  if (count > maxCount) throw new ShapeError(SHAPE_PROBLEMS.tooManyParts);
}
