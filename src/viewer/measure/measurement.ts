import type { Vector3 } from 'three';

/** In metres. */
interface Measurement {
  distance: number;
  horizontal: number;
  vertical: number;
}

export function measureBetween(start: Vector3, end: Vector3): Measurement {
  return {
    distance: start.distanceTo(end),
    horizontal: Math.hypot(end.x - start.x, end.y - start.y),
    vertical: Math.abs(end.z - start.z),
  };
}

/** Under the higher point, at the level of the lower. Null for a level or a plumb line. */
export function findRightAngleCorner(start: Vector3, end: Vector3): Vector3 | null {
  const { horizontal, vertical } = measureBetween(start, end);
  const [lower, higher] = start.z < end.z ? [start, end] : [end, start];
  return Math.min(horizontal, vertical) < 0.001 ? null : higher.clone().setZ(lower.z);
}
