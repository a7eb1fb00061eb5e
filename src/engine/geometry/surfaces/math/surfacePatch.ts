import { getSignedArea } from '../../../signedArea';
import { findInterval, getFraction, getRange } from '../../curves/math/numeric';
import { checkPartCount } from '../../curves/math/sizeLimit';
import { getSegmentDistance, type Vector2 } from '../../curves/math/vector';
import { containsPoint } from '../../forms/loop';
import type { Mesh } from '../../forms/mesh';
import type { Vector3 } from '../../forms/vector';
import { addPoint } from '../../sweeps/math/skewQuad';
import { getSurfacePoint, listGridLines, type ParametricSurface } from './parametricSurface';
import { triangulateStrip } from './strip';
import { Triangulation } from './triangulation';

/** Shrinks a straight direction, so that triangles run along it and not across the curvature. */
const STRAIGHT_AXIS_SCALE = 0.2;
/** In grid cells. A grid node nearer to the boundary would make slivers. */
const MIN_BOUNDARY_CLEARANCE = 0.3;
/** In grid cells. Ear clipping drops collinear vertices, which are not collinear in space. */
const PERTURBATION = 1e-6;
const EDGES_PER_NODE = 6;

/** A position on a surface. A boundary vertex keeps the point that it shares with its neighbour. */
export interface SurfaceVertex {
  parameters: Vector2;
  point: Vector3;
}

export function createSurfaceVertex(
  surface: ParametricSurface,
  parameters: Vector2,
): SurfaceVertex {
  return { parameters, point: getSurfacePoint(surface, parameters[0], parameters[1]) };
}

export function getParameterRange(loop: SurfaceVertex[], axisIndex: number): [number, number] {
  return getRange(loop.map((vertex) => vertex.parameters[axisIndex]));
}

/** Positive when the loop winds about the surface normal. */
export function getParameterArea(loop: SurfaceVertex[]): number {
  const points: number[] = [];
  for (const { parameters } of loop) points.push(parameters[0], parameters[1]);
  return getSignedArea(points);
}

/** The position of `parameter` among the grid lines, on a scale where each facet is 1 wide. */
function toGridCoordinate(lines: number[], parameter: number): number {
  const index = findInterval(lines, parameter);
  const coordinate = index + getFraction(parameter, lines[index], lines[index + 1]);
  return lines.length > 2 ? coordinate : coordinate * STRAIGHT_AXIS_SCALE;
}

function isNearLoop(node: Vector3, loop: Vector3[]): boolean {
  return loop.some((from, index) => {
    const to = loop[(index + 1) % loop.length];
    const rowDistance = Math.max(
      Math.min(from[1], to[1]) - node[1],
      node[1] - Math.max(from[1], to[1]),
    );
    return (
      rowDistance < MIN_BOUNDARY_CLEARANCE &&
      getSegmentDistance(node, from, to) < MIN_BOUNDARY_CLEARANCE
    );
  });
}

/** The grid nodes that lie well inside the first of `loops` and outside the others. */
function listInnerNodes(loops: Vector3[][], columnCount: number, rowCount: number): Vector3[] {
  const nodes: Vector3[] = [];
  if (columnCount <= 2 || rowCount <= 2) return nodes;
  const polygons = loops.map((loop) => loop.flatMap((point) => point.slice(0, 2)));
  for (let row = 1; row < rowCount - 1; row++) {
    for (let column = 1; column < columnCount - 1; column++) {
      const node: Vector3 = [column, row, 0];
      const isInside = polygons.every(
        (polygon, index) => containsPoint(polygon, column, row) === (index === 0),
      );
      if (isInside && !loops.some((loop) => isNearLoop(node, loop))) nodes.push(node);
    }
  }
  return nodes;
}

function perturbPoint(point: Vector3, index: number): Vector2 {
  return [
    point[0] + PERTURBATION * Math.sin(index * index),
    point[1] + PERTURBATION * Math.cos(index * index),
  ];
}

/**
 * Adds the part of `surface` inside the first of `loops` and outside the others. Triangles wind
 * as the first loop does. Boundary edges are never split, so neighbouring faces stay joined.
 */
export function addSurfacePatch(
  mesh: Mesh,
  surface: ParametricSurface,
  loops: SurfaceVertex[][],
): void {
  const [uLines, vLines] = surface.axes.map((axis, index) =>
    listGridLines(axis, ...getParameterRange(loops[0], index)),
  );
  checkPartCount(uLines.length * vLines.length * EDGES_PER_NODE);
  const gridLoops = loops.map((loop) =>
    loop.map(({ parameters }): Vector3 => [
      toGridCoordinate(uLines, parameters[0]),
      toGridCoordinate(vLines, parameters[1]),
      0,
    ]),
  );
  const vertices: SurfaceVertex[] = [];
  const loopStarts = loops.map((loop) => vertices.push(...loop) - loop.length);
  const boundaryCount = vertices.length;
  const gridPoints = gridLoops.flat();
  for (const node of listInnerNodes(gridLoops, uLines.length, vLines.length)) {
    gridPoints.push(node);
    vertices.push(createSurfaceVertex(surface, [uLines[node[0]], vLines[node[1]]]));
  }

  const isReversed = getParameterArea(loops[0]) < 0;
  const isRuled = loops.length === 1 && Math.min(uLines.length, vLines.length) === 2;
  const curvedAxisIndex = vLines.length > 2 ? 1 : 0;
  const triangles =
    (isRuled ? triangulateStrip(gridPoints, curvedAxisIndex, isReversed ? -1 : 1) : null) ??
    new Triangulation(
      gridPoints.map(perturbPoint),
      loopStarts.slice(1),
      boundaryCount,
    ).listTriangles();
  const indices = vertices.map((vertex) => addPoint(mesh, vertex.point));
  for (const triangle of triangles) {
    if (isReversed) triangle.reverse();
    mesh.addTriangle(indices[triangle[0]], indices[triangle[1]], indices[triangle[2]]);
  }
  mesh.isSmooth ||= uLines.length > 2 || vLines.length > 2;
}
