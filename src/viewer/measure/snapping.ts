import { Line3, Vector3, type Plane, type Triangle } from 'three';
import { getDepth, getViewHeight, projectPoint, type ScreenPoint } from '../camera/cameraState';
import type { ElementGeometry } from '../model/elementGeometry';
import type { Frame } from '../render/frame';
import { createKeptHalfSpace } from '../section/sectionPlanes';
import type { ClippingPlane } from '../viewpoint';

export interface SnappedPoint {
  kind: 'corner' | 'edge' | 'face';
  point: Vector3;
}

interface SnapTargets {
  corners: Vector3[];
  edges: Line3[];
  triangles: Triangle[];
  cutPlanes: Plane[];
}

const CORNER_RADIUS_PIXELS = 18;
const EDGE_RADIUS_PIXELS = 12;
const FACE_RADIUS_PIXELS = 1;
/** A target more than this many radii from the picked point in space is on a hidden side. */
const MAX_RADII_IN_SPACE = 3;

/** The part of `edge` that `plane` keeps, as a list of zero or one. */
function clipEdge(edge: Line3, plane: Plane): Line3[] {
  const startDistance = plane.distanceToPoint(edge.start);
  const endDistance = plane.distanceToPoint(edge.end);
  if (startDistance >= 0 === endDistance >= 0) return startDistance >= 0 ? [edge] : [];
  const crossing = edge.at(startDistance / (startDistance - endDistance), new Vector3());
  return [new Line3(startDistance >= 0 ? edge.start : edge.end, crossing)];
}

function clipEdges(edges: Line3[], planes: Plane[]): Line3[] {
  return planes.reduce((kept, plane) => kept.flatMap((edge) => clipEdge(edge, plane)), edges);
}

/** The line along which `plane` cuts the triangle, as a list of zero or one. */
function cutTriangle({ a, b, c }: Triangle, plane: Plane): Line3[] {
  const crossings = [new Line3(a, b), new Line3(b, c), new Line3(c, a)].flatMap((side) =>
    clipEdge(side, plane).flatMap((kept) => (kept === side ? [] : [kept.end])),
  );
  return crossings.length === 2 ? [new Line3(crossings[0], crossings[1])] : [];
}

/** The corners and edges of an element as it is drawn, including the outline of its cut faces. */
export function listSnapTargets(
  geometry: ElementGeometry,
  clippingPlanes: readonly ClippingPlane[],
): SnapTargets {
  const planes = clippingPlanes.map(createKeptHalfSpace);
  const edges = clipEdges(geometry.edges, planes);
  const cutEdges = planes.flatMap((plane) =>
    clipEdges(
      geometry.triangles.flatMap((triangle) => cutTriangle(triangle, plane)),
      planes.filter((other) => other !== plane),
    ),
  );
  return {
    corners: edges.flatMap(({ start, end }) => [start, end]),
    edges: [...edges, ...cutEdges].filter((edge) => edge.distanceSq() > 0),
    triangles: geometry.triangles,
    cutPlanes: planes,
  };
}

/** Moves `pickedPoint` to the corner, or else to the edge, that is nearest to the pointer. */
export function snapPoint(
  { camera, size }: Pick<Frame, 'camera' | 'size'>,
  targets: SnapTargets,
  pointer: ScreenPoint,
  pickedPoint: Vector3,
): SnappedPoint {
  const pixelsPerMetre = size.height / getViewHeight(camera, getDepth(camera, pickedPoint));

  function findNearest(candidates: Vector3[], radius: number): Vector3 | null {
    let nearest: Vector3 | null = null;
    let minScore = Infinity;
    for (const candidate of candidates) {
      const pixelsInSpace = candidate.distanceTo(pickedPoint) * pixelsPerMetre;
      if (pixelsInSpace > radius * MAX_RADII_IN_SPACE) continue;
      const projected = projectPoint(camera, size, candidate);
      if (!projected) continue;
      const pixelsOnScreen = Math.hypot(projected.x - pointer.x, projected.y - pointer.y);
      // Of two targets that overlap on screen, the one on the picked face scores lower.
      const score = pixelsOnScreen + 2 * pixelsInSpace;
      if (pixelsOnScreen <= radius && score < minScore) {
        nearest = candidate;
        minScore = score;
      }
    }
    return nearest;
  }

  const corner = findNearest(targets.corners, CORNER_RADIUS_PIXELS);
  if (corner) return { kind: 'corner', point: corner };
  const edgePoints = targets.edges.map((edge) =>
    edge.closestPointToPoint(pickedPoint, true, new Vector3()),
  );
  const edgePoint = findNearest(edgePoints, EDGE_RADIUS_PIXELS);
  if (edgePoint) return { kind: 'edge', point: edgePoint };
  // A picked point is off its face by a fraction of a pixel, which a length would show.
  const facePoints = [
    ...targets.triangles.map((triangle) =>
      triangle.closestPointToPoint(pickedPoint, new Vector3()),
    ),
    ...targets.cutPlanes.map((plane) => plane.projectPoint(pickedPoint, new Vector3())),
  ];
  return { kind: 'face', point: findNearest(facePoints, FACE_RADIUS_PIXELS) ?? pickedPoint };
}
