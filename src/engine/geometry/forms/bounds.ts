import { vec3 } from 'gl-matrix';
import type { Bounds } from '../../mesh/meshChunk';
import { IDENTITY, type Transform } from './transform';
import type { Vector3 } from './vector';

export function createEmptyBounds(): Bounds {
  const min: Vector3 = [Infinity, Infinity, Infinity];
  const max: Vector3 = [-Infinity, -Infinity, -Infinity];
  return { min, max };
}

/** Grows `bounds` to hold each of `positions` after the transform `m`. */
export function includePositions(
  bounds: Bounds,
  positions: readonly number[],
  m: Transform,
): Bounds {
  const { min, max } = bounds;
  for (let offset = 0; offset < positions.length; offset += 3) {
    const localX = positions[offset];
    const localY = positions[offset + 1];
    const localZ = positions[offset + 2];
    const x = m[0] * localX + m[4] * localY + m[8] * localZ + m[12];
    const y = m[1] * localX + m[5] * localY + m[9] * localZ + m[13];
    const z = m[2] * localX + m[6] * localY + m[10] * localZ + m[14];
    if (x < min[0]) min[0] = x;
    if (x > max[0]) max[0] = x;
    if (y < min[1]) min[1] = y;
    if (y > max[1]) max[1] = y;
    if (z < min[2]) min[2] = z;
    if (z > max[2]) max[2] = z;
  }
  return bounds;
}

export function includeBounds(bounds: Bounds, other: Bounds): Bounds {
  for (let axis = 0; axis < 3; axis++) {
    bounds.min[axis] = Math.min(bounds.min[axis], other.min[axis]);
    bounds.max[axis] = Math.max(bounds.max[axis], other.max[axis]);
  }
  return bounds;
}

export function getCenter({ min, max }: Bounds): Vector3 {
  return [(min[0] + max[0]) / 2, (min[1] + max[1]) / 2, (min[2] + max[2]) / 2];
}

export function getDiagonal({ min, max }: Bounds): number {
  return Math.sqrt(vec3.squaredDistance(min, max));
}

export function measureBounds(positions: readonly number[], transform = IDENTITY): Bounds {
  return includePositions(createEmptyBounds(), positions, transform);
}

export function areOverlapping(a: Bounds, b: Bounds, margin = 0): boolean {
  for (let axis = 0; axis < 3; axis++) {
    if (a.min[axis] > b.max[axis] + margin || b.min[axis] > a.max[axis] + margin) return false;
  }
  return true;
}
