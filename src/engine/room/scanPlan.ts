import { vec2 } from 'gl-matrix';
import {
  getLength,
  getSignedArea,
  getTurnAngle,
  toPlanPoint,
  toSegmentCoordinates,
  type PlanPoint,
  type PlanSegment,
} from '../writer/planGeometry';
import { getClearSpan, layOutWalls, type OpeningKind, type WallLayout } from '../writer/wallLayout';
import {
  DEFAULT_WALL_THICKNESS,
  findOpeningProblem,
  type RoomOpening,
  type RoomPlan,
} from './roomPlan';

export interface DetectedWall extends PlanSegment {
  height: number;
}

export interface DetectedOpening extends PlanSegment {
  kind: OpeningKind;
  height: number;
  sillHeight: number;
}

/** All that a scanner has detected so far, in metres, in any order and direction. */
export interface RoomDetection {
  walls: DetectedWall[];
  openings: DetectedOpening[];
}

/** Furniture often hides a corner, so two wall ends up to this far apart still meet. */
const MAX_CORNER_GAP = 0.75;
/** Below this sine of the angle between two walls, their intersection is too unstable to use. */
const MIN_CORNER_SINE = 0.15;
const MIN_ROOM_AREA = 0.25;

function findMinimum<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  return items.reduce((best, item) => (getCost(item) < getCost(best) ? item : best));
}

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

function getMidpoint(segment: PlanSegment): PlanPoint {
  return toPlanPoint(segment, getLength(segment) / 2);
}

/** Thins the walls when the default would make their mitres cross, as around a narrow pier. */
function chooseWallThickness(corners: readonly PlanPoint[]): number {
  const thicknessLimits = layOutWalls(corners, 1).map((wall) => {
    const shrinkagePerMetre = Math.max(0, -wall.startExtension - wall.endExtension);
    return (0.9 * getLength(wall)) / shrinkagePerMetre;
  });
  return Math.min(DEFAULT_WALL_THICKNESS, ...thicknessLimits);
}

function getDistanceToWall(wall: PlanSegment, point: PlanPoint): number {
  const { along, across } = toSegmentCoordinates(wall, point);
  return Math.hypot(across, Math.max(0, -along, along - getLength(wall)));
}

/** Projects `detected` onto the nearest wall and trims what sensor noise put outside it. */
function fitOpening(
  detected: DetectedOpening,
  walls: WallLayout[],
  roomHeight: number,
): RoomOpening {
  const wall = findMinimum(walls, (other) => getDistanceToWall(other, getMidpoint(detected)));
  const span = getClearSpan(wall);
  const edges = [detected.start, detected.end].map((end) => toSegmentCoordinates(wall, end).along);
  const offset = Math.max(span.from, Math.min(...edges));
  const sillHeight = Math.max(0, detected.sillHeight);
  return {
    kind: detected.kind,
    wallIndex: walls.indexOf(wall),
    offset,
    width: Math.min(span.to, Math.max(...edges)) - offset,
    height: Math.min(roomHeight, detected.sillHeight + detected.height) - sillHeight,
    sillHeight,
  };
}

/** Null until the detected walls close a room. */
export function buildPlanFromScan(detection: RoomDetection): RoomPlan | null {
  const chain = chainWalls(detection.walls);
  if (!chain) return null;
  const corners = chain.map((wall, index) =>
    findCorner(chain[(index + chain.length - 1) % chain.length], wall),
  );
  const signedArea = getSignedArea(corners);
  if (Math.abs(signedArea) < MIN_ROOM_AREA) return null;
  if (signedArea > 0) corners.reverse();

  const plan: RoomPlan = {
    corners,
    height: Math.max(...detection.walls.map((wall) => wall.height)),
    wallThickness: chooseWallThickness(corners),
    openings: [],
  };
  const walls = layOutWalls(corners, plan.wallThickness);
  for (const detected of detection.openings) {
    const opening = fitOpening(detected, walls, plan.height);
    const openings = [...plan.openings, opening];
    // After fitting, the only possible problem is an overlap: one opening detected twice.
    const isRepeated = findOpeningProblem({ ...plan, openings }, openings.length - 1) !== null;
    if (opening.width > 0 && opening.height > 0 && !isRepeated) plan.openings = openings;
  }
  return plan;
}
