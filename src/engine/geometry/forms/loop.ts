import { vec3 } from 'gl-matrix';
import { createDoubleArray } from './doubleArray';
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

/** Drops the axis nearest to `normal`. A loop that winds about `normal` comes out counter-clockwise. */
export function projectVertices(
  positions: readonly number[],
  vertices: readonly number[],
  normal: Vector3,
): number[] {
  let axis = Math.abs(normal[0]) > Math.abs(normal[1]) ? 0 : 1;
  if (Math.abs(normal[2]) > Math.abs(normal[axis])) axis = 2;
  const uAxis = (axis + (normal[axis] > 0 ? 1 : 2)) % 3;
  const vAxis = 3 - axis - uAxis;
  const points = createDoubleArray();
  for (let index = 0; index < vertices.length; index++) {
    const offset = vertices[index] * 3;
    points.push(positions[offset + uAxis], positions[offset + vAxis]);
  }
  return points;
}

export function listLoopEdges(loop: readonly number[]): number[] {
  return loop.flatMap((vertex, index) => [vertex, loop[(index + 1) % loop.length]]);
}

/**
 * Chains directed edges, given as pairs of vertex indices, into loops that pass no vertex twice.
 * Edges that close no loop are left out.
 */
export function chainLoops(edges: readonly number[]): number[][] {
  const endsByStart = new Map<number, number[]>();
  for (let offset = 0; offset < edges.length; offset += 2) {
    const ends = endsByStart.get(edges[offset]);
    if (ends) ends.push(edges[offset + 1]);
    else endsByStart.set(edges[offset], [edges[offset + 1]]);
  }

  const loops: number[][] = [];
  const pathIndices = new Map<number, number>();
  for (let offset = 0; offset < edges.length; offset += 2) {
    let vertex: number | undefined = edges[offset];
    if (!endsByStart.get(vertex)?.length) continue;
    const path: number[] = [];
    for (; vertex !== undefined; vertex = endsByStart.get(vertex)?.pop()) {
      const pathIndex: number = pathIndices.get(vertex) ?? path.length;
      if (pathIndex < path.length && path[pathIndex] === vertex) loops.push(path.splice(pathIndex));
      pathIndices.set(vertex, path.push(vertex) - 1);
    }
  }
  return loops;
}

/** Tests the middle of the first edge of `inner`, whose vertices may lie on `outer`. */
export function containsLoop(
  positions: readonly number[],
  outer: readonly number[],
  inner: readonly number[],
  normal: Vector3,
): boolean {
  const edge = projectVertices(positions, inner.slice(0, 2), normal);
  const x = (edge[0] + edge[2]) / 2;
  const y = (edge[1] + edge[3]) / 2;
  return containsPoint(projectVertices(positions, outer, normal), x, y);
}

/** The even-odd test for a polygon given as a flat list of x and y. */
export function containsPoint(points: readonly number[], x: number, y: number): boolean {
  let isInside = false;
  for (let b = 0, a = points.length - 2; b < points.length; a = b, b += 2) {
    if (points[a + 1] > y === points[b + 1] > y) continue;
    const fraction = (y - points[a + 1]) / (points[b + 1] - points[a + 1]);
    if (x < points[a] + fraction * (points[b] - points[a])) isInside = !isInside;
  }
  return isInside;
}
