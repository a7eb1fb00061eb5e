import { clamp, findInterval, getFraction, getRange, interpolate } from '../../curves/math/numeric';
import { checkPartCount } from '../../curves/math/sizeLimit';
import { getSegmentDistance, type Vector2 } from '../../curves/math/vector';
import type { Mesh } from '../../forms/mesh';
import type { Vector3 } from '../../forms/vector';
import { getSignedArea } from '../../profiles/math/rings';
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

function isWellInside(node: Vector3, loops: Vector3[][]): boolean {
  let isInside = false;
  for (const loop of loops) {
    let from = loop[loop.length - 1];
    for (const to of loop) {
      const isNearRow =
        Math.abs(clamp(node[1], Math.min(from[1], to[1]), Math.max(from[1], to[1])) - node[1]) <
        MIN_BOUNDARY_CLEARANCE;
      if (isNearRow && getSegmentDistance(node, from, to) < MIN_BOUNDARY_CLEARANCE) return false;
      const crossesRow = from[1] > node[1] !== to[1] > node[1];
      if (crossesRow && node[0] < interpolate(from[0], to[0], getFraction(node[1], from[1], to[1])))
        isInside = !isInside;
      from = to;
    }
  }
  return isInside;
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
  for (let row = 1; row < vLines.length - 1; row++) {
    for (let column = 1; column < uLines.length - 1; column++) {
      const node: Vector3 = [column, row, 0];
      if (!isWellInside(node, gridLoops)) continue;
      gridPoints.push(node);
      vertices.push(createSurfaceVertex(surface, [uLines[column], vLines[row]]));
    }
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
