import type { Bounds } from '../../mesh/meshChunk';
import type { Vector3 } from '../forms/vector';
import { flipPlane, type Plane } from './plane';
import type { Polyhedron } from './polyhedron';
import { subtractConvex } from './subtractConvex';
import { subtractHalfSpace } from './subtractHalfSpace';
import { ON_PLANE, VertexSides } from './vertexSides';

/** Each cut visits every face that earlier ones made, which is cheap up to this many cutters. */
const MAX_SEQUENTIAL_CUTTER_COUNT = 48;
/** A split that leaves more than this share of the cutters on one side saves too little. */
const MAX_SIDE_FRACTION = 0.8;
/** In plane tolerances: how far a split stays from every vertex. */
const MIN_SPLIT_CLEARANCE = 4;

export interface PiecewiseCutter {
  positions: number[];
  bounds: Bounds;
  /** The outward planes of each convex piece. */
  pieces: Plane[][];
}

interface Split {
  plane: Plane;
  cuttersBehind: PiecewiseCutter[];
  cuttersInFront: PiecewiseCutter[];
}

/**
 * Takes n log n time for n cutters: it splits `host` in two, cuts each half with the cutters that
 * reach it, and joins the halves without their caps. Faces meet flat at the seam, so it is not drawn.
 */
export function subtractInHalves(host: Polyhedron, cutters: PiecewiseCutter[]): Polyhedron {
  const split = cutters.length > MAX_SEQUENTIAL_CUTTER_COUNT ? findSplit(host, cutters) : null;
  if (!split) return cutters.flatMap(({ pieces }) => pieces).reduce(subtractConvex, host);

  const { plane } = split;
  const back = subtractInHalves(subtractHalfSpace(host, flipPlane(plane)), split.cuttersBehind);
  const front = subtractInHalves(subtractHalfSpace(host, plane), split.cuttersInFront);
  const vertexSides = new VertexSides(host, plane);
  const faces = back.faces
    .concat(front.faces)
    .filter(({ edges }) => vertexSides.classifyVertices(edges) !== ON_PLANE);
  return { ...host, faces };
}

function findSplit(host: Polyhedron, cutters: PiecewiseCutter[]): Split | null {
  let bestSplit: Split | null = null;
  let bestSideCount = cutters.length * MAX_SIDE_FRACTION;
  for (let axis = 0; axis < 3; axis++) {
    const offset = findClearCoordinate(host, cutters, axis);
    if (offset === null) continue;
    const cuttersBehind = cutters.filter(({ bounds }) => bounds.min[axis] < offset);
    const cuttersInFront = cutters.filter(({ bounds }) => bounds.max[axis] > offset);
    const sideCount = Math.max(cuttersBehind.length, cuttersInFront.length);
    if (sideCount >= bestSideCount) continue;
    const normal: Vector3 = [0, 0, 0];
    normal[axis] = 1;
    bestSplit = { plane: { normal, offset }, cuttersBehind, cuttersInFront };
    bestSideCount = sideCount;
  }
  return bestSplit;
}

/** The centre of the widest gap among the middle third of all vertices along `axis`. */
function findClearCoordinate(
  host: Polyhedron,
  cutters: PiecewiseCutter[],
  axis: number,
): number | null {
  const values = host.faces.flatMap(({ edges }) =>
    edges.map((vertex) => host.positions[vertex * 3 + axis]),
  );
  for (const { positions } of cutters) {
    for (let offset = axis; offset < positions.length; offset += 3) values.push(positions[offset]);
  }
  const coordinates = new Float64Array(values).sort();
  const thirdCount = Math.floor(coordinates.length / 3);
  let clearCoordinate: number | null = null;
  let widestGap = 2 * MIN_SPLIT_CLEARANCE * host.tolerance;
  for (let index = thirdCount; index < 2 * thirdCount; index++) {
    const gap = coordinates[index + 1] - coordinates[index];
    if (gap <= widestGap) continue;
    widestGap = gap;
    clearCoordinate = coordinates[index] + gap / 2;
  }
  return clearCoordinate;
}
