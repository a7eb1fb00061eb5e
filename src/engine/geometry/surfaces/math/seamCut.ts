import { findMinimumIndex } from '../../../findMinimum';
import { findRoot, unwrapNear } from '../../curves/math/numeric';
import { getPeriodicSpan } from '../../curves/math/trimCurve';
import { getDotProduct, subtractVectors, type Vector2 } from '../../curves/math/vector';
import type { Vector3 } from '../../forms/vector';
import { ShapeError } from '../../shapeError';
import type { ProjectedLoop } from './loopProjection';
import { getPeriod, type ParametricSurface } from './parametricSurface';
import { composeParameters, getLeftSign, listPathVertices, shiftVertex } from './surfaceLoops';
import { createSurfaceVertex, getParameterRange, type SurfaceVertex } from './surfacePatch';

function getMeanParameter(vertices: SurfaceVertex[], axisIndex: number): number {
  return vertices.reduce((sum, vertex) => sum + vertex.parameters[axisIndex], 0) / vertices.length;
}

/** The path once round a winding loop, from vertex `startIndex` to its copy at `shift`. */
function openLoop(
  vertices: SurfaceVertex[],
  startIndex: number,
  axisIndex: number,
  shift: number,
): SurfaceVertex[] {
  const wrapped = vertices
    .slice(0, startIndex + 1)
    .map((vertex) => shiftVertex(vertex, axisIndex, shift));
  return [...vertices.slice(startIndex), ...wrapped];
}

/** The vertex from which a cut across the surface stays farthest from every hole. */
function findCutIndex(
  vertices: SurfaceVertex[],
  holes: SurfaceVertex[][],
  axisIndex: number,
  period: number,
): number {
  const ranges = holes.map((hole) => getParameterRange(hole, axisIndex));
  return findMinimumIndex(vertices.length, (index) => {
    const clearances = ranges.map(([min, max]) => {
      const cut = unwrapNear(vertices[index].parameters[axisIndex], (min + max) / 2, period);
      return Math.max(min - cut, cut - max);
    });
    return -Math.min(...clearances);
  });
}

/** The other rim as a path against the direction of `shift`, starting opposite `from`. */
function openSecondRim(
  rim: ProjectedLoop,
  from: Vector2,
  axisIndex: number,
  shift: number,
): SurfaceVertex[] {
  const vertices = rim.windings[axisIndex] * shift > 0 ? [...rim.vertices].reverse() : rim.vertices;
  const unwrapVertex = (index: number): number =>
    unwrapNear(vertices[index].parameters[axisIndex], from[axisIndex], shift);
  const startIndex = findMinimumIndex(vertices.length, (index) =>
    Math.abs(unwrapVertex(index) - from[axisIndex]),
  );
  const offset = unwrapVertex(startIndex) - vertices[startIndex].parameters[axisIndex];
  return openLoop(vertices, startIndex, axisIndex, -shift).map((vertex) =>
    shiftVertex(vertex, axisIndex, offset),
  );
}

/** The parameter at which the unbounded straight generator of a cone meets its axis. */
function findApex(surface: ParametricSurface, axisIndex: number, across: number): number {
  const { start, end } = surface.axes[axisIndex];
  const getDiameter = (parameter: number): Vector3 =>
    subtractVectors(
      createSurfaceVertex(surface, composeParameters(axisIndex, start, parameter)).point,
      createSurfaceVertex(surface, composeParameters(axisIndex, (start + end) / 2, parameter))
        .point,
    );
  if (!surface.axes[axisIndex].canCollapse)
    throw new ShapeError('A curved face of this shape has no end.');
  return findRoot(
    (parameter) => getDotProduct(getDiameter(parameter), getDiameter(across)),
    across,
    across + 1,
  );
}

/**
 * Cuts open a face that goes round a closed surface: the band between two `rims`, or the cap from
 * one rim to a pole. Returns one outline that is closed in the parameter plane.
 */
export function cutAlongSeam(
  surface: ParametricSurface,
  rims: ProjectedLoop[],
  holes: SurfaceVertex[][],
  faceSide: number,
): SurfaceVertex[] {
  const { vertices, windings } = rims[0];
  const axisIndex = windings[0] !== 0 ? 0 : 1;
  const crossIndex = 1 - axisIndex;
  const crossAxis = surface.axes[crossIndex];
  const period = getPeriod(surface.axes[axisIndex]);
  const shift = windings[axisIndex] * period;
  const firstPath = openLoop(
    vertices,
    findCutIndex(vertices, holes, axisIndex, period),
    axisIndex,
    shift,
  );
  const start = firstPath[0].parameters;
  const end = firstPath[firstPath.length - 1].parameters;
  const inward = Math.sign(shift) * getLeftSign(axisIndex) * faceSide;

  let secondPath: SurfaceVertex[];
  if (rims.length === 1) {
    const limit = inward > 0 ? crossAxis.end : crossAxis.start;
    const pole = Number.isFinite(limit) ? limit : findApex(surface, axisIndex, start[crossIndex]);
    secondPath = [end, start].map((corner) =>
      createSurfaceVertex(surface, composeParameters(axisIndex, corner[axisIndex], pole)),
    );
  } else {
    secondPath = openSecondRim(rims[1], end, axisIndex, shift);
  }
  if (crossAxis.isClosed) {
    // Two rims split a torus into two bands, and only the loop's direction tells them apart.
    const gap = getMeanParameter(secondPath, crossIndex) - getMeanParameter(firstPath, crossIndex);
    const crossShift = inward * getPeriodicSpan(gap * inward, getPeriod(crossAxis)) - gap;
    secondPath = secondPath.map((vertex) => shiftVertex(vertex, crossIndex, crossShift));
  }
  const seam = listPathVertices(surface, end, secondPath[0].parameters);
  const returnSeam = seam.map((vertex) => shiftVertex(vertex, axisIndex, -shift)).reverse();
  return [...firstPath, ...seam, ...secondPath, ...returnSeam];
}
