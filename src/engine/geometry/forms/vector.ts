import { vec3 } from 'gl-matrix';

/** A plain array, because gl-matrix's own constructors make single-precision vectors. */
export type Vector3 = [x: number, y: number, z: number];

export const X_AXIS: Vector3 = [1, 0, 0];
export const Z_AXIS: Vector3 = [0, 0, 1];

const MIN_DIRECTION_LENGTH = 1e-12;

export function crossVectors(a: Vector3, b: Vector3): Vector3 {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

/** Returns null when `vector` is too short to have a direction. */
export function normalizeVector(vector: Vector3, minLength = MIN_DIRECTION_LENGTH): Vector3 | null {
  const length = Math.sqrt(vec3.squaredLength(vector));
  if (!(length > minLength)) return null;
  return [vector[0] / length, vector[1] / length, vector[2] / length];
}

/** The unit vector nearest to `hint` that is perpendicular to the unit vector `axis`. */
function projectPerpendicular(hint: Vector3, axis: Vector3): Vector3 | null {
  const projection: Vector3 = [0, 0, 0];
  vec3.scaleAndAdd(projection, hint, axis, -vec3.dot(hint, axis));
  return normalizeVector(projection);
}

/** IfcFirstProjAxis: the X axis for `zAxis`, with the default when `hint` is unset or parallel. */
export function deriveXAxis(zAxis: Vector3, hint: Vector3 | null): Vector3 {
  const projectedHint = hint && projectPerpendicular(hint, zAxis);
  return projectedHint ?? projectPerpendicular(X_AXIS, zAxis) ?? [0, 1, 0];
}

export function getVertex(positions: ArrayLike<number>, vertexIndex: number): Vector3 {
  const offset = vertexIndex * 3;
  return [positions[offset], positions[offset + 1], positions[offset + 2]];
}
