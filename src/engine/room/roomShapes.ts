import { createRectangle, type PlanPoint } from '../writer/planGeometry';

export type RoomShape = 'rectangular' | 'lShaped';

/** The lengths of the other two walls follow from these. */
export const MEASURED_WALL_COUNTS: Record<RoomShape, number> = { rectangular: 2, lShaped: 4 };

/**
 * Returns corners clockwise from the top left, for the lengths of the first walls. The L has its
 * notch at the bottom right; every L-shaped room is a rotation of one such outline.
 */
export function createRoomCorners(shape: RoomShape, wallLengths: readonly number[]): PlanPoint[] {
  const [top, right, notchWidth, notchDepth] = wallLengths;
  if (shape === 'rectangular') return createRectangle([0, 0], [top, right]);
  return [
    [0, notchDepth + right],
    [top, notchDepth + right],
    [top, notchDepth],
    [top - notchWidth, notchDepth],
    [top - notchWidth, 0],
    [0, 0],
  ];
}
