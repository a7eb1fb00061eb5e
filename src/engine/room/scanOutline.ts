import { vec2 } from 'gl-matrix';
import { findMinimum } from '../findMinimum';
import { getSignedArea } from '../signedArea';
import {
  getDistanceToSegment,
  getLength,
  getMidpoint,
  getTurnAngle,
  listEdges,
  toPlanPoint,
  toSegmentCoordinates,
  type PlanPoint,
  type PlanSegment,
} from '../writer/planGeometry';

/** The corners of a closed outline are a simple polygon, clockwise seen from above. */
export type ScanOutline =
  { state: 'closed'; corners: PlanPoint[] } | { state: 'open' | 'selfIntersecting' };

/** Furniture often hides a corner, so two wall ends up to this far apart still meet. */
const MAX_CORNER_GAP = 0.75;
/** Below this sine of the angle between two walls, their intersection is too unstable to use. */
const MIN_CORNER_SINE = 0.15;
const MIN_ROOM_AREA = 0.25;
/** In metres. Points that are closer together than this coincide. */
const POINT_TOLERANCE = 0.01;

/** Orders and orients `walls` end to start. Null when they do not form one closed loop. */
function chainWalls(walls: readonly PlanSegment[]): PlanSegment[] | null {
  if (walls.length < 3) return null;
  const [firstWall, ...remainingWalls] = walls;
  const chain = [firstWall];
  const getGap = (wall: PlanSegment): number =>
    vec2.distance(chain[chain.length - 1].end, wall.start);

  while (remainingWalls.length > 0) {
    const candidates = remainingWalls.flatMap(({ start, end }, index) => [
      { start, end, index },
      { start: end, end: start, index },
    ]);
    const nextWall = findMinimum(candidates, getGap);
    if (getGap(nextWall) > MAX_CORNER_GAP) return null;
    remainingWalls.splice(nextWall.index, 1);
    chain.push(nextWall);
  }
  return getGap(firstWall) > MAX_CORNER_GAP ? null : chain;
}

function findCorner(previous: PlanSegment, next: PlanSegment): PlanPoint {
  const sine = Math.sin(getTurnAngle(previous, next));
  if (Math.abs(sine) < MIN_CORNER_SINE)
    return getMidpoint({ start: previous.end, end: next.start });
  return toPlanPoint(next, -toSegmentCoordinates(previous, next.start).across / sine);
}

/** Omits a wall that the extension of its neighbours reduces to a point. */
function listCorners(chain: readonly PlanSegment[]): PlanPoint[] {
  const corners = chain.map((wall, index) =>
    findCorner(chain[(index + chain.length - 1) % chain.length], wall),
  );
  return listEdges(corners)
    .filter((edge) => getLength(edge) >= POINT_TOLERANCE)
    .map((edge) => edge.start);
}

function crossesLine(segment: PlanSegment, line: PlanSegment): boolean {
  const startOffset = toSegmentCoordinates(line, segment.start).across;
  const endOffset = toSegmentCoordinates(line, segment.end).across;
  return startOffset * endOffset < 0;
}

/** Adjacent edges hold the same corner object, which is no intersection. */
function intersectsEdge(edge: PlanSegment, other: PlanSegment): boolean {
  if (other.start === edge.start || other.start === edge.end) return false;
  if (getDistanceToSegment(edge, other.start) < POINT_TOLERANCE) return true;
  return other.end !== edge.start && crossesLine(edge, other) && crossesLine(other, edge);
}

function isSelfIntersecting(corners: readonly PlanPoint[]): boolean {
  const edges = listEdges(corners);
  return edges.some((edge) => edges.some((other) => intersectsEdge(edge, other)));
}

export function buildScanOutline(walls: readonly PlanSegment[]): ScanOutline {
  const chain = chainWalls(walls);
  if (!chain) return { state: 'open' };
  const corners = listCorners(chain);
  if (isSelfIntersecting(corners)) return { state: 'selfIntersecting' };
  const signedArea = getSignedArea(corners.flat());
  if (Math.abs(signedArea) < MIN_ROOM_AREA) return { state: 'open' };
  return { state: 'closed', corners: signedArea > 0 ? corners.reverse() : corners };
}
