import type { PlanPoint } from '../writer/planGeometry';
import { getClearSpan, layOutWalls, type WallOpening } from '../writer/wallLayout';

export interface RoomOpening extends WallOpening {
  wallIndex: number;
}

/** A captured room, in metres. A scan and a sketch both end as one. */
export interface RoomPlan {
  /** The inner corners, clockwise seen from above, so each wall runs left to right from inside. */
  corners: PlanPoint[];
  height: number;
  wallThickness: number;
  openings: RoomOpening[];
}

export type OpeningProblem =
  | { kind: 'beforeWallStart'; excess: number }
  | { kind: 'pastWallEnd'; excess: number }
  | { kind: 'aboveCeiling'; excess: number }
  | { kind: 'overlap'; otherIndex: number };

/** Used when the thickness was not measured: a room is captured from the inside only. */
export const DEFAULT_WALL_THICKNESS = 0.15;
export const MIN_OPENING_SIZE = 0.1;

/** Absorbs floating-point error, so an opening may end exactly at a corner or at the ceiling. */
const FIT_TOLERANCE = 1e-6;

function isOverlapping(a: RoomOpening, b: RoomOpening): boolean {
  const sharedWidth =
    Math.min(a.offset + a.width, b.offset + b.width) - Math.max(a.offset, b.offset);
  const sharedHeight =
    Math.min(a.sillHeight + a.height, b.sillHeight + b.height) -
    Math.max(a.sillHeight, b.sillHeight);
  return a.wallIndex === b.wallIndex && sharedWidth > FIT_TOLERANCE && sharedHeight > FIT_TOLERANCE;
}

/** An overlap is reported on the later of the two openings. */
export function findOpeningProblem(plan: RoomPlan, openingIndex: number): OpeningProblem | null {
  const opening = plan.openings[openingIndex];
  const span = getClearSpan(layOutWalls(plan.corners, plan.wallThickness)[opening.wallIndex]);
  const limits = [
    { kind: 'beforeWallStart', excess: span.from - opening.offset },
    { kind: 'pastWallEnd', excess: opening.offset + opening.width - span.to },
    { kind: 'aboveCeiling', excess: opening.sillHeight + opening.height - plan.height },
  ] as const;
  const exceededLimit = limits.find(({ excess }) => excess > FIT_TOLERANCE);
  if (exceededLimit) return exceededLimit;

  const otherIndex = plan.openings
    .slice(0, openingIndex)
    .findIndex((other) => isOverlapping(opening, other));
  return otherIndex === -1 ? null : { kind: 'overlap', otherIndex };
}
