import {
  getLength,
  getTurnAngle,
  listEdges,
  type PlanPoint,
  type PlanSegment,
} from './planGeometry';

/** A wall in plan. `start` and `end` lie on its inner face, and its body is to their left. */
export interface WallLayout extends PlanSegment {
  thickness: number;
  /** How far the outer face runs past each end of the inner face; negative at a reflex corner. */
  startExtension: number;
  endExtension: number;
}

export type OpeningKind = 'door' | 'window';

export interface WallOpening {
  kind: OpeningKind;
  /** From the start of the wall's inner face to the near edge of the opening. */
  offset: number;
  width: number;
  height: number;
  sillHeight: number;
}

/** Lays out mitred walls around the clockwise polygon `corners`. */
export function layOutWalls(corners: readonly PlanPoint[], thickness: number): WallLayout[] {
  const edges = listEdges(corners);
  const cornerExtensions = edges.map((edge, index) => {
    const previousEdge = edges[(index + edges.length - 1) % edges.length];
    return thickness * Math.tan(-getTurnAngle(previousEdge, edge) / 2);
  });
  return edges.map((edge, index) => ({
    ...edge,
    thickness,
    startExtension: cornerExtensions[index],
    endExtension: cornerExtensions[(index + 1) % edges.length],
  }));
}

/** The wall's outline in its own coordinates: x along the inner face, y through the wall. */
export function getWallFootprint(wall: WallLayout): PlanPoint[] {
  const length = getLength(wall);
  return [
    [0, 0],
    [length, 0],
    [length + wall.endExtension, wall.thickness],
    [-wall.startExtension, wall.thickness],
  ];
}

/** The range along the inner face where the wall has its full thickness, so an opening fits. */
export function getClearSpan(wall: WallLayout): { from: number; to: number } {
  return {
    from: Math.max(0, -wall.startExtension),
    to: getLength(wall) + Math.min(0, wall.endExtension),
  };
}
