import { vec3 } from 'gl-matrix';
import type { Vector3 } from './vector';

/** Newell's normal of a loop of vertex indices. Its length is twice the loop's area. */
export function computeLoopNormal(positions: readonly number[], loop: readonly number[]): Vector3 {
  let x = 0;
  let y = 0;
  let z = 0;
  const origin = loop[0] * 3;
  for (let index = 2; index < loop.length; index++) {
    const a = loop[index - 1] * 3;
    const b = loop[index] * 3;
    const ax = positions[a] - positions[origin];
    const ay = positions[a + 1] - positions[origin + 1];
    const az = positions[a + 2] - positions[origin + 2];
    const bx = positions[b] - positions[origin];
    const by = positions[b + 1] - positions[origin + 1];
    const bz = positions[b + 2] - positions[origin + 2];
    x += ay * bz - az * by;
    y += az * bx - ax * bz;
    z += ax * by - ay * bx;
  }
  return [x, y, z];
}

/** Reverses, in place, each of `holes` that winds the same way as `outer`. Returns `holes`. */
export function orientHoles(
  positions: readonly number[],
  outer: readonly number[],
  holes: number[][],
): number[][] {
  const outerNormal = computeLoopNormal(positions, outer);
  for (const hole of holes) {
    if (vec3.dot(computeLoopNormal(positions, hole), outerNormal) > 0) hole.reverse();
  }
  return holes;
}
