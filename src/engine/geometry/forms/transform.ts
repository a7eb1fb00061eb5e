import { mat4 } from 'gl-matrix';
import { createDoubleArray } from '../../doubleArray';
import type { Vector3 } from './vector';

/** An affine 4×4 matrix of doubles, in gl-matrix's column-major order. Never mutated. */
export type Transform = number[];

export const IDENTITY: Transform = createDoubleArray();
IDENTITY.push(1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1);

export function createTransform(x: Vector3, y: Vector3, z: Vector3, origin: Vector3): Transform {
  const transform = IDENTITY.slice();
  for (let axis = 0; axis < 3; axis++) {
    transform[axis] = x[axis];
    transform[4 + axis] = y[axis];
    transform[8 + axis] = z[axis];
    transform[12 + axis] = origin[axis];
  }
  return transform;
}

export function createScaling(x: number, y: number, z: number): Transform {
  return createTransform([x, 0, 0], [0, y, 0], [0, 0, z], [0, 0, 0]);
}

export function createTranslation(offset: Vector3): Transform {
  const transform = IDENTITY.slice();
  transform[12] = offset[0];
  transform[13] = offset[1];
  transform[14] = offset[2];
  return transform;
}

/** The transform that applies `inner` first and `outer` second. */
export function multiplyTransforms(outer: Transform, inner: Transform): Transform {
  if (inner === IDENTITY) return outer;
  if (outer === IDENTITY) return inner;
  const product = inner.slice();
  for (let row = 0; row < 3; row++) {
    const x = outer[row];
    const y = outer[row + 4];
    const z = outer[row + 8];
    for (let offset = 0; offset < 16; offset += 4) {
      product[offset + row] = x * inner[offset] + y * inner[offset + 1] + z * inner[offset + 2];
    }
    product[row + 12] += outer[row + 12];
  }
  return product;
}

/** Returns null when `transform` is singular. */
export function invertTransform(transform: Transform): Transform | null {
  const inverse = transform.slice();
  return mat4.invert(inverse, transform) ? inverse : null;
}

/** The factor by which `m` scales volumes; negative for a mirror. */
export function getDeterminant(m: Transform): number {
  return (
    m[0] * (m[5] * m[10] - m[6] * m[9]) -
    m[4] * (m[1] * m[10] - m[2] * m[9]) +
    m[8] * (m[1] * m[6] - m[2] * m[5])
  );
}

const cofactors = new Float64Array(9);

/**
 * The column-major 3×3 matrix that maps a loop's Newell normal to that of the transformed loop,
 * times `sign`. Valid until the next call.
 */
export function computeCofactors(m: Transform, sign: number): Float64Array {
  for (let column = 0; column < 3; column++) {
    const a = ((column + 1) % 3) * 4;
    const b = ((column + 2) % 3) * 4;
    cofactors[column * 3] = sign * (m[a + 1] * m[b + 2] - m[a + 2] * m[b + 1]);
    cofactors[column * 3 + 1] = sign * (m[a + 2] * m[b] - m[a] * m[b + 2]);
    cofactors[column * 3 + 2] = sign * (m[a] * m[b + 1] - m[a + 1] * m[b]);
  }
  return cofactors;
}

export function isMirroring(transform: Transform): boolean {
  return getDeterminant(transform) < 0;
}

/** True when `m` keeps angles: it only moves, turns, mirrors and scales evenly. */
export function isSimilarity(m: Transform, determinant = getDeterminant(m)): boolean {
  const xScale = m[0] * m[0] + m[1] * m[1] + m[2] * m[2];
  const yScale = m[4] * m[4] + m[5] * m[5] + m[6] * m[6];
  const zScale = m[8] * m[8] + m[9] * m[9] + m[10] * m[10];
  // Axes of a given total length span the most volume when they are equal and perpendicular.
  const mean = (xScale + yScale + zScale) / 3;
  return determinant * determinant > mean * mean * mean * (1 - 1e-12);
}

/** Columns 0 to 2 are the X, Y and Z axes, and column 3 is the origin. */
export function getColumn(transform: Transform, columnIndex: 0 | 1 | 2 | 3): Vector3 {
  const offset = columnIndex * 4;
  return [transform[offset], transform[offset + 1], transform[offset + 2]];
}

export function transformPoint(point: Vector3, m: Transform): Vector3 {
  const result = transformDirection(point, m);
  result[0] += m[12];
  result[1] += m[13];
  result[2] += m[14];
  return result;
}

export function transformDirection(direction: Vector3, m: Transform): Vector3 {
  const x = direction[0];
  const y = direction[1];
  const z = direction[2];
  return [
    m[0] * x + m[4] * y + m[8] * z,
    m[1] * x + m[5] * y + m[9] * z,
    m[2] * x + m[6] * y + m[10] * z,
  ];
}

/** Transforms a flat list of x, y and z in place. */
export function transformPositions(positions: number[], m: Transform): void {
  if (m === IDENTITY) return;
  for (let offset = 0; offset < positions.length; offset += 3) {
    const x = positions[offset];
    const y = positions[offset + 1];
    const z = positions[offset + 2];
    positions[offset] = m[0] * x + m[4] * y + m[8] * z + m[12];
    positions[offset + 1] = m[1] * x + m[5] * y + m[9] * z + m[13];
    positions[offset + 2] = m[2] * x + m[6] * y + m[10] * z + m[14];
  }
}
