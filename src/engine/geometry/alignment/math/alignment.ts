import { MappedCurve } from '../../curves/math/mappedCurve';
import { findInterval } from '../../curves/math/numeric';
import type { ParametricCurve } from '../../curves/math/parametricCurve';
import { addScaled, rotateVector } from '../../curves/math/vector';
import {
  createTransform,
  createTranslation,
  multiplyTransforms,
  type Transform,
} from '../../forms/transform';
import {
  X_AXIS,
  Z_AXIS,
  crossVectors,
  deriveXAxis,
  normalizeVector,
  type Vector3,
} from '../../forms/vector';

/** Long enough that map coordinates lose no precision in a finite difference. */
const DIFFERENCE_STEP_IN_CHORD_ERRORS = 5;

/** A linear reference system. */
export interface Alignment {
  /** Parameterised by distance along; measured in plan for a curve with a vertical profile. */
  curve: ParametricCurve;
  /** Converts a parameter of the source curve. */
  toDistance(parameter: number): number;
  /** The rotation about the tangent in radians; positive when the left side is raised. */
  getCantAngle(distance: number): number;
}

export interface LinearPosition {
  distance: number;
  /** Longitudinal, lateral (to the left) and vertical, as in the alignment's frame. */
  offset: Vector3;
}

/** One law of a function of distance. It holds until the next span starts. */
export interface DistanceSpan {
  start: number;
  getValue(distance: number): number;
}

/** The function of one or more ascending `spans`. The first and the last are extrapolated. */
export function joinSpans(spans: DistanceSpan[]): (distance: number) => number {
  const bounds = [...spans.map((span) => span.start), Infinity];
  return (distance) => spans[findInterval(bounds, distance)].getValue(distance);
}

/** A curve with the distances of `basis` and its own points. */
export function deriveAlignmentCurve(
  basis: ParametricCurve,
  getPoint: (distance: number) => Vector3,
  breakpoints: number[],
  chordError: number,
): ParametricCurve {
  return new MappedCurve(
    basis,
    getPoint,
    chordError,
    breakpoints,
    chordError * DIFFERENCE_STEP_IN_CHORD_ERRORS,
  );
}

export function elevateCurve(
  basis: ParametricCurve,
  heights: DistanceSpan[],
  chordError: number,
): ParametricCurve {
  if (heights.length === 0) return basis;
  const getHeight = joinSpans(heights);
  const getPoint = (distance: number): Vector3 =>
    addScaled(basis.getPoint(distance), Z_AXIS, getHeight(distance));
  return deriveAlignmentCurve(
    basis,
    getPoint,
    heights.map((span) => span.start),
    chordError,
  );
}

/** X is the unit vector `tangent`, Y points to the left, and Z points up. */
export function createTangentFrame(
  origin: Vector3,
  tangent: Vector3,
  cantAngle: number,
): Transform {
  const up = rotateVector(deriveXAxis(tangent, Z_AXIS), tangent, cantAngle);
  return createTransform(tangent, crossVectors(up, tangent), up, origin);
}

export function getAlignmentFrame(alignment: Alignment, distance: number): Transform {
  const { curve } = alignment;
  const tangent = normalizeVector(curve.getDerivative(distance)) ?? X_AXIS;
  return createTangentFrame(curve.getPoint(distance), tangent, alignment.getCantAngle(distance));
}

export function getLinearPositionFrame(alignment: Alignment, position: LinearPosition): Transform {
  return multiplyTransforms(
    getAlignmentFrame(alignment, position.distance),
    createTranslation(position.offset),
  );
}
