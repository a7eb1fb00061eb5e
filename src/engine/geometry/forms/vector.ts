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
  const x = vector[0];
  const y = vector[1];
  const z = vector[2];
  const length = Math.sqrt(x * x + y * y + z * z);
  return length > minLength ? [x / length, y / length, z / length] : null;
}

/** The unit vector nearest to `hint` that is perpendicular to the unit vector `axis`. */
function projectPerpendicular(hint: Vector3, axis: Vector3): Vector3 | null {
  const height = hint[0] * axis[0] + hint[1] * axis[1] + hint[2] * axis[2];
  return normalizeVector(
    height === 0
      ? hint
      : [hint[0] - axis[0] * height, hint[1] - axis[1] * height, hint[2] - axis[2] * height],
  );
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
