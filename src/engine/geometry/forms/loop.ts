import { vec3 } from 'gl-matrix';
import { createDoubleArray } from '../../doubleArray';
import { createScratchArray } from './scratchArray';
import type { Vector3 } from './vector';

const NO_EDGE = -1;

const normalBuffer = new Float64Array(3);
const borrowLastEdges = createScratchArray(Int32Array);
const borrowEarlierEdges = createScratchArray(Int32Array);
const borrowPathIndices = createScratchArray(Int32Array);

/**
 * Adds to `target`, at `targetOffset`, Newell's normal of the loop of `vertices` from `start` to
 * `end`. Its length is twice the loop's area.
 */
export function addLoopNormal(
  positions: readonly number[],
  vertices: readonly number[],
  start: number,
  end: number,
  target: Float64Array,
  targetOffset: number,
): void {
  if (end - start < 3) return;
  let offset = vertices[start] * 3;
  const originX = positions[offset];
  const originY = positions[offset + 1];
  const originZ = positions[offset + 2];
  offset = vertices[start + 1] * 3;
  let ax = positions[offset] - originX;
  let ay = positions[offset + 1] - originY;
  let az = positions[offset + 2] - originZ;
  let x = target[targetOffset];
  let y = target[targetOffset + 1];
  let z = target[targetOffset + 2];
  for (let index = start + 2; index < end; index++) {
    offset = vertices[index] * 3;
    const bx = positions[offset] - originX;
    const by = positions[offset + 1] - originY;
    const bz = positions[offset + 2] - originZ;
    x += ay * bz - az * by;
    y += az * bx - ax * bz;
    z += ax * by - ay * bx;
    ax = bx;
    ay = by;
    az = bz;
  }
  target[targetOffset] = x;
  target[targetOffset + 1] = y;
  target[targetOffset + 2] = z;
}

/** The normal of `addLoopNormal` for a loop of vertex indices. */
export function computeLoopNormal(positions: readonly number[], loop: readonly number[]): Vector3 {
  normalBuffer[0] = normalBuffer[1] = normalBuffer[2] = 0;
  addLoopNormal(positions, loop, 0, loop.length, normalBuffer, 0);
  return [normalBuffer[0], normalBuffer[1], normalBuffer[2]];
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

interface ProjectionAxes {
  uAxis: number;
  vAxis: number;
}

/** For the normals +X, +Y, +Z, -X, -Y and -Z. */
const PROJECTION_AXES: ProjectionAxes[] = [
  { uAxis: 1, vAxis: 2 },
  { uAxis: 2, vAxis: 0 },
  { uAxis: 0, vAxis: 1 },
  { uAxis: 2, vAxis: 1 },
  { uAxis: 0, vAxis: 2 },
  { uAxis: 1, vAxis: 0 },
];

/** Drops the axis nearest to a normal. A loop that winds about it comes out counter-clockwise. */
export function findProjectionAxes(x: number, y: number, z: number): ProjectionAxes {
  let axis = 1;
  let component = y;
  if (x * x > y * y) {
    axis = 0;
    component = x;
  }
  if (z * z > component * component) {
    axis = 2;
    component = z;
  }
  return PROJECTION_AXES[axis + (component > 0 ? 0 : 3)];
}

/** A flat list of the coordinates of `vertices` on the axes of `findProjectionAxes`. */
export function projectVertices(
  positions: readonly number[],
  vertices: readonly number[],
  normal: Vector3,
): number[] {
  const { uAxis, vAxis } = findProjectionAxes(normal[0], normal[1], normal[2]);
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
export function chainLoops(edges: readonly number[], vertexCount: number): number[][] {
  // For each vertex, a linked list of the offsets of the unused edges that start there.
  const lastEdges = borrowLastEdges(vertexCount);
  const earlierEdges = borrowEarlierEdges(edges.length);
  for (let offset = 0; offset < edges.length; offset++) lastEdges[edges[offset]] = NO_EDGE;
  for (let offset = 0; offset < edges.length; offset += 2) {
    earlierEdges[offset] = lastEdges[edges[offset]];
    lastEdges[edges[offset]] = offset;
  }

  const loops: number[][] = [];
  const pathIndices = borrowPathIndices(vertexCount);
  for (let offset = 0; offset < edges.length; offset += 2) {
    let vertex = edges[offset];
    if (lastEdges[vertex] === NO_EDGE) continue;
    const path = [vertex];
    pathIndices[vertex] = 0;
    for (let edge = lastEdges[vertex]; edge !== NO_EDGE; edge = lastEdges[vertex]) {
      lastEdges[vertex] = earlierEdges[edge];
      vertex = edges[edge + 1];
      const pathIndex = pathIndices[vertex];
      if (pathIndex < path.length && path[pathIndex] === vertex) loops.push(path.splice(pathIndex));
      pathIndices[vertex] = path.push(vertex) - 1;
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
