import { Box3, Vector3 } from 'three';
import type { Bounds } from '../engine/mesh/meshChunk';

export function createBox(bounds: Bounds): Box3 {
  return new Box3(new Vector3(...bounds.min), new Vector3(...bounds.max));
}

export function mergeBoxes(boxes: readonly Box3[]): Box3 {
  return boxes.reduce((union, box) => union.union(box), new Box3());
}

export function getDiagonal({ min, max }: Box3): number {
  return min.distanceTo(max);
}

export function listCorners({ min, max }: Box3): Vector3[] {
  return [min.x, max.x].flatMap((x) =>
    [min.y, max.y].flatMap((y) => [min.z, max.z].map((z) => new Vector3(x, y, z))),
  );
}

/** The smallest and largest dot product of `direction` with a point of `box`. */
export function getExtentAlong(box: Box3, direction: Vector3): { min: number; max: number } {
  const offsets = listCorners(box).map((corner) => corner.dot(direction));
  return { min: Math.min(...offsets), max: Math.max(...offsets) };
}

const SITE_SIZE_METRES = 200;

/** Two models of one project share a site, or lie within a few of their sizes of each other. */
export function areFarApart(a: Box3, b: Box3): boolean {
  const totalSize = getDiagonal(a) + getDiagonal(b);
  return a.min.distanceTo(b.min) > Math.max(5 * totalSize, SITE_SIZE_METRES);
}
