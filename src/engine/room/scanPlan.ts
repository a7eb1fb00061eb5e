import { findMinimum } from '../findMinimum';
import {
  getDistanceToSegment,
  getLength,
  getMidpoint,
  toSegmentCoordinates,
  type PlanPoint,
  type PlanSegment,
} from '../writer/planGeometry';
import { getClearSpan, layOutWalls, type OpeningKind, type WallLayout } from '../writer/wallLayout';
import {
  DEFAULT_WALL_THICKNESS,
  findOpeningProblem,
  MIN_OPENING_SIZE,
  type RoomOpening,
  type RoomPlan,
} from './roomPlan';
import { buildScanOutline } from './scanOutline';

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

/** In metres. An opening farther from every wall is in another room, or in a mirror. */
const MAX_OPENING_DISTANCE = 0.75;

/** Thins the walls when the default would make their mitres cross, as around a narrow pier. */
function chooseWallThickness(corners: readonly PlanPoint[]): number {
  const thicknessLimits = layOutWalls(corners, 1).map((wall) => {
    const shrinkagePerMetre = Math.max(0, -wall.startExtension - wall.endExtension);
    return (0.9 * getLength(wall)) / shrinkagePerMetre;
  });
  return Math.min(DEFAULT_WALL_THICKNESS, ...thicknessLimits);
}

/** Projects `detected` onto the nearest wall and trims what sensor noise put outside it. */
function fitOpening(
  detected: DetectedOpening,
  walls: WallLayout[],
  roomHeight: number,
): RoomOpening | null {
  const getDistance = (wall: PlanSegment): number =>
    getDistanceToSegment(wall, getMidpoint(detected));
  const wall = findMinimum(walls, getDistance);
  if (getDistance(wall) > MAX_OPENING_DISTANCE) return null;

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
  const outline = buildScanOutline(detection.walls);
  if (outline.state !== 'closed') return null;

  const { corners } = outline;
  const plan: RoomPlan = {
    corners,
    height: Math.max(...detection.walls.map((wall) => wall.height)),
    wallThickness: chooseWallThickness(corners),
    openings: [],
  };
  const walls = layOutWalls(corners, plan.wallThickness);
  for (const detected of detection.openings) {
    const opening = fitOpening(detected, walls, plan.height);
    if (!opening || Math.min(opening.width, opening.height) < MIN_OPENING_SIZE) continue;
    const openings = [...plan.openings, opening];
    // After fitting, the only possible problem is an overlap: one opening detected twice.
    const isRepeated = findOpeningProblem({ ...plan, openings }, openings.length - 1) !== null;
    if (!isRepeated) plan.openings = openings;
  }
  return plan;
}
