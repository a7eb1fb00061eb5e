import { getColumn, type Transform } from '../../forms/transform';
import type { Vector3 } from '../../forms/vector';
import { getDotProduct, subtractVectors } from './vector';

/** The inverse of `transformDirection` for an orthonormal `frame`. */
export function toLocalVector(frame: Transform, vector: Vector3): Vector3 {
  return [
    getDotProduct(vector, getColumn(frame, 0)),
    getDotProduct(vector, getColumn(frame, 1)),
    getDotProduct(vector, getColumn(frame, 2)),
  ];
}

/** The inverse of `transformPoint` for an orthonormal `frame`. */
export function toLocalPoint(frame: Transform, point: Vector3): Vector3 {
  return toLocalVector(frame, subtractVectors(point, getColumn(frame, 3)));
}
