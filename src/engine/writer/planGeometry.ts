import { vec2 } from 'gl-matrix';

/** x and y on a floor plan, in metres. Plain arrays keep gl-matrix's results in doubles. */
export type PlanPoint = [number, number];

export interface PlanSegment {
  start: PlanPoint;
  end: PlanPoint;
}

/** A position relative to a segment: `along` it from its start, and `across` it to its left. */
export interface SegmentCoordinates {
  along: number;
  across: number;
}

export function getLength(segment: PlanSegment): number {
  return vec2.distance(segment.start, segment.end);
}

export function getDirection(segment: PlanSegment): PlanPoint {
  const direction: PlanPoint = [0, 0];
  vec2.normalize(direction, vec2.subtract(direction, segment.end, segment.start));
  return direction;
}

export function toPlanPoint(segment: PlanSegment, along: number, across = 0): PlanPoint {
  const [x, y] = getDirection(segment);
  return [segment.start[0] + x * along - y * across, segment.start[1] + y * along + x * across];
}

export function toSegmentCoordinates(segment: PlanSegment, point: PlanPoint): SegmentCoordinates {
  const [x, y] = getDirection(segment);
  const deltaX = point[0] - segment.start[0];
  const deltaY = point[1] - segment.start[1];
  return { along: deltaX * x + deltaY * y, across: deltaY * x - deltaX * y };
}

/** The change of direction from `from` to `to` in radians, positive to the left. */
export function getTurnAngle(from: PlanSegment, to: PlanSegment): number {
  const [fromX, fromY] = getDirection(from);
  const [toX, toY] = getDirection(to);
  return Math.atan2(fromX * toY - fromY * toX, fromX * toX + fromY * toY);
}

export function listEdges(polygon: readonly PlanPoint[]): PlanSegment[] {
  return polygon.map((start, index) => ({ start, end: polygon[(index + 1) % polygon.length] }));
}

export function getPerimeter(polygon: readonly PlanPoint[]): number {
  return listEdges(polygon).reduce((sum, edge) => sum + getLength(edge), 0);
}

/** The corners of an axis-aligned rectangle, clockwise from the top left. */
export function createRectangle([minX, minY]: PlanPoint, [maxX, maxY]: PlanPoint): PlanPoint[] {
  return [
    [minX, maxY],
    [maxX, maxY],
    [maxX, minY],
    [minX, minY],
  ];
}

export function getMidpoint(segment: PlanSegment): PlanPoint {
  return toPlanPoint(segment, getLength(segment) / 2);
}

export function getDistanceToSegment(segment: PlanSegment, point: PlanPoint): number {
  const { along, across } = toSegmentCoordinates(segment, point);
  return Math.hypot(across, Math.max(0, -along, along - getLength(segment)));
}
