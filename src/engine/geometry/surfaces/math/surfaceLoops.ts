import { getFraction, interpolateValue } from '../../curves/math/numeric';
import { isBounded } from '../../curves/math/parametricCurve';
import type { Vector2 } from '../../curves/math/vector';
import { ShapeError } from '../../shapeError';
import { listDirectedGridLines, type ParametricSurface } from './parametricSurface';
import { createSurfaceVertex, type SurfaceVertex } from './surfacePatch';

/** The inner vertices of the straight path between two parameter pairs, one for each facet. */
export function listPathVertices(
  surface: ParametricSurface,
  from: Vector2,
  to: Vector2,
): SurfaceVertex[] {
  const [uFractions, vFractions] = surface.axes.map((axis, index) =>
    listDirectedGridLines(axis, from[index], to[index])
      .slice(1, -1)
      .map((line) => getFraction(line, from[index], to[index])),
  );
  return (uFractions.length > vFractions.length ? uFractions : vFractions).map((fraction) =>
    createSurfaceVertex(surface, [
      interpolateValue(from[0], to[0], fraction),
      interpolateValue(from[1], to[1], fraction),
    ]),
  );
}

/** The boundary of the parameter rectangle with the opposite corners `from` and `to`. */
export function createRectangularLoop(
  surface: ParametricSurface,
  from: Vector2,
  to: Vector2,
): SurfaceVertex[] {
  const corners: Vector2[] = [from, [to[0], from[1]], to, [from[0], to[1]]];
  return corners.flatMap((corner, index) => [
    createSurfaceVertex(surface, corner),
    ...listPathVertices(surface, corner, corners[(index + 1) % corners.length]),
  ]);
}

/** The boundary of the whole of a surface. */
export function createNaturalLoop(surface: ParametricSurface): SurfaceVertex[] {
  const [uAxis, vAxis] = surface.axes;
  if (!surface.axes.every(isBounded))
    throw new ShapeError('A curved face of this shape has no outline.');
  return createRectangularLoop(surface, [uAxis.start, vAxis.start], [uAxis.end, vAxis.end]);
}

/** Parameters with `along` on the axis `axisIndex` and `across` on the other. */
export function composeParameters(axisIndex: number, along: number, across: number): Vector2 {
  return axisIndex === 0 ? [along, across] : [across, along];
}

export function shiftVertex(
  { parameters, point }: SurfaceVertex,
  axisIndex: number,
  shift: number,
): SurfaceVertex {
  return {
    parameters: composeParameters(
      axisIndex,
      parameters[axisIndex] + shift,
      parameters[1 - axisIndex],
    ),
    point,
  };
}

/** 1 if the other parameter grows to the left of a path that runs up the axis, and else -1. */
export function getLeftSign(axisIndex: number): number {
  return axisIndex === 0 ? 1 : -1;
}
