import { findMinimumIndex } from '../../../findMinimum';
import { crossVectors, type Vector3 } from '../../forms/vector';
import { interpolateValue } from './numeric';
import { addScaled, getSegmentDistance, getUnitVector, projectOntoSegment } from './vector';

export interface CurveVertex {
  parameter: number;
  point: Vector3;
  /** True inside a curved run, false at a corner or an end. */
  isSmooth: boolean;
}

/** An exact curve, parameterised as ISO 10303-42 defines for its kind. */
export interface ParametricCurve {
  /** The parameter range; infinite for an unbounded curve. */
  readonly start: number;
  readonly end: number;
  /** True when parameters outside the range wrap around. */
  readonly isPeriodic: boolean;
  getPoint(parameter: number): Vector3;
  getDerivative(parameter: number): Vector3;
  /** The parameter of the position that is nearest to `point`. */
  findParameter(point: Vector3): number;
  /** New vertices from `start` to `end` inclusive, where `start <= end`. */
  facet(start: number, end: number): CurveVertex[];
}

export function isBounded(curve: Pick<ParametricCurve, 'start' | 'end'>): boolean {
  return Number.isFinite(curve.end - curve.start);
}

/** Vertices of one curved run: smooth but for the two ends. */
export function createSmoothVertices(
  parameters: number[],
  getPoint: (parameter: number) => Vector3,
): CurveVertex[] {
  return parameters.map((parameter, index) => ({
    parameter,
    point: getPoint(parameter),
    isSmooth: index > 0 && index < parameters.length - 1,
  }));
}

/** The parameter of the position on the chords between `vertices` that is nearest to `point`. */
export function projectOntoChords(vertices: CurveVertex[], point: Vector3): number {
  const nearestIndex = findMinimumIndex(vertices.length - 1, (index) =>
    getSegmentDistance(point, vertices[index].point, vertices[index + 1].point),
  );
  const from = vertices[nearestIndex];
  const to = vertices[nearestIndex + 1];
  return interpolateValue(
    from.parameter,
    to.parameter,
    projectOntoSegment(point, from.point, to.point),
  );
}

/** The vertices of the whole of a bounded `curve`. */
export function facetCurve(curve: ParametricCurve): CurveVertex[] {
  return curve.facet(curve.start, curve.end);
}

/** The point at `distance` from the curve, along `normal` × tangent. */
export function getOffsetPoint(
  curve: ParametricCurve,
  parameter: number,
  normal: Vector3,
  distance: number,
): Vector3 {
  const side = getUnitVector(crossVectors(normal, curve.getDerivative(parameter)));
  return addScaled(curve.getPoint(parameter), side, distance);
}
