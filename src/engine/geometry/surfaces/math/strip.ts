import { findMinimumIndex } from '../../../findMinimum';
import type { Vector3 } from '../../forms/vector';
import { getOrientation, type Triangle } from './triangulation';

/** In square grid cells. A smaller triangle has collinear corners. */
const MIN_DOUBLE_AREA = 1e-9;

/**
 * Triangulates a loop by advancing along its two sides in the direction `axisIndex`, which is all
 * that most faces of cylinders and other ruled surfaces need. `winding` is 1 for a
 * counter-clockwise loop, and else -1. Returns null when the loop is not such a strip.
 */
export function triangulateStrip(
  loop: Vector3[],
  axisIndex: number,
  winding: number,
): Triangle[] | null {
  const { length } = loop;
  const triangles: Triangle[] = [];
  let back = findMinimumIndex(length, (index) => loop[index][axisIndex]);
  let front = back;
  for (let step = 1; step < length; step++) {
    const nextFront = (front + winding + length) % length;
    const nextBack = (back - winding + length) % length;
    const next = loop[nextFront][axisIndex] <= loop[nextBack][axisIndex] ? nextFront : nextBack;
    if (step > 1) {
      if (getOrientation(loop[back], loop[front], loop[next]) < MIN_DOUBLE_AREA) return null;
      triangles.push([back, front, next]);
    }
    if (next === nextFront) front = next;
    else back = next;
  }
  return triangles;
}
