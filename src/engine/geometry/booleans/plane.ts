import { vec3 } from 'gl-matrix';
import { computeLoopNormal } from '../forms/loop';
import { getVertex, normalizeVector, type Vector3 } from '../forms/vector';

/** The points where `normal · point = offset`. As a half-space, it is all that lies behind it. */
export interface Plane {
  normal: Vector3;
  offset: number;
}

export function createPlane(point: Vector3, normal: Vector3): Plane {
  return { normal, offset: vec3.dot(normal, point) };
}

export function flipPlane({ normal, offset }: Plane): Plane {
  return { normal: [-normal[0], -normal[1], -normal[2]], offset: -offset };
}

/** The signed distance of a vertex: positive in front of `plane`. */
export function measureDistance(
  plane: Plane,
  positions: readonly number[],
  vertex: number,
): number {
  const { normal } = plane;
  const offset = vertex * 3;
  return (
    normal[0] * positions[offset] +
    normal[1] * positions[offset + 1] +
    normal[2] * positions[offset + 2] -
    plane.offset
  );
}

/** Returns null for a face too small to give a direction. */
export function findFacePlane(
  positions: readonly number[],
  edges: readonly number[],
  tolerance: number,
): Plane | null {
  // Returning to one vertex after each edge makes a single loop of edges in any order.
  const fan: number[] = [];
  for (let offset = 2; offset < edges.length; offset += 2) {
    fan.push(edges[0], edges[offset], edges[offset + 1]);
  }
  const normal = normalizeVector(computeLoopNormal(positions, fan), tolerance * tolerance);
  return normal && createPlane(getVertex(positions, edges[0]), normal);
}
