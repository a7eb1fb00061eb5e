import { crossVectors, normalizeVector, type Vector3 } from '../../forms/vector';

export type Vector2 = [number, number];

export const Y_AXIS: Vector3 = [0, 1, 0];

export function subtractVectors(a: Vector3, b: Vector3): Vector3 {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

/** `a + b * factor`. */
export function addScaled(a: Vector3, b: Vector3, factor: number): Vector3 {
  return [a[0] + b[0] * factor, a[1] + b[1] * factor, a[2] + b[2] * factor];
}

export function getDotProduct(a: Vector3, b: Vector3): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getLength(vector: Vector3): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

export function getDistance(a: Vector3, b: Vector3): number {
  const x = a[0] - b[0];
  const y = a[1] - b[1];
  const z = a[2] - b[2];
  return Math.sqrt(x * x + y * y + z * z);
}

/** The zero vector stays zero. */
export function getUnitVector(vector: Vector3): Vector3 {
  return normalizeVector(vector) ?? vector;
}

export function getDirection(from: Vector3, to: Vector3): Vector3 {
  return getUnitVector(subtractVectors(to, from));
}

export function interpolatePoints(a: Vector3, b: Vector3, fraction: number): Vector3 {
  return addScaled(a, subtractVectors(b, a), fraction);
}

/** The component of `vector` that is perpendicular to `unitNormal`. */
export function projectOntoPlane(vector: Vector3, unitNormal: Vector3): Vector3 {
  return addScaled(vector, unitNormal, -getDotProduct(vector, unitNormal));
}

/** Rodrigues' rotation by `angle` radians, counter-clockwise about `unitAxis`. */
export function rotateVector(vector: Vector3, unitAxis: Vector3, angle: number): Vector3 {
  const turned = addScaled(vector, projectOntoPlane(vector, unitAxis), Math.cos(angle) - 1);
  return addScaled(turned, crossVectors(unitAxis, vector), Math.sin(angle));
}

/** The fraction, from 0 to 1, of the position on a line segment that is nearest to `point`. */
export function projectOntoSegment(point: Vector3, start: Vector3, end: Vector3): number {
  const chord = subtractVectors(end, start);
  const fraction =
    getDotProduct(subtractVectors(point, start), chord) / getDotProduct(chord, chord);
  return fraction > 0 ? Math.min(fraction, 1) : 0;
}

export function getSegmentDistance(point: Vector3, start: Vector3, end: Vector3): number {
  return getDistance(point, interpolatePoints(start, end, projectOntoSegment(point, start, end)));
}

/** The angle from `from` to `to`, counter-clockwise about `unitAxis`, which is normal to both. */
export function getSignedAngle(from: Vector3, to: Vector3, unitAxis: Vector3): number {
  return Math.atan2(getDotProduct(crossVectors(from, to), unitAxis), getDotProduct(from, to));
}

/** A closed loop without the points that the next one repeats. */
export function removeRepeatedPoints(loop: Vector3[], tolerance: number): Vector3[] {
  return loop.filter(
    (point, index) => getDistance(point, loop[(index + 1) % loop.length]) > tolerance,
  );
}
