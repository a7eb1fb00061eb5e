import { findMinimum } from '../../../findMinimum';
import { countArcSegments } from '../../curves/math/faceting';
import { FULL_TURN, divideInterval, wrapToPeriod } from '../../curves/math/numeric';
import { facetCurve, isBounded, type ParametricCurve } from '../../curves/math/parametricCurve';
import {
  addScaled,
  getDistance,
  getLength,
  getSignedAngle,
  projectOntoPlane,
  rotateVector,
  subtractVectors,
  type Vector2,
} from '../../curves/math/vector';
import { getColumn, type Transform } from '../../forms/transform';
import type { Vector3 } from '../../forms/vector';
import { createCurveAxis, type ParametricSurface, type SurfaceAxis } from './parametricSurface';

export interface RotationAxis {
  origin: Vector3;
  /** A unit vector. */
  direction: Vector3;
}

/** The Z axis of `frame`. */
export function getRotationAxis(frame: Transform): RotationAxis {
  return { origin: getColumn(frame, 3), direction: getColumn(frame, 2) };
}

export function rotatePoint(point: Vector3, axis: RotationAxis, angle: number): Vector3 {
  return addScaled(
    axis.origin,
    rotateVector(subtractVectors(point, axis.origin), axis.direction, angle),
    1,
  );
}

function getRadial(point: Vector3, axis: RotationAxis): Vector3 {
  return projectOntoPlane(subtractVectors(point, axis.origin), axis.direction);
}

/** The perpendicular from `axis` to the farthest of `points`. */
export function findLongestRadial(points: Vector3[], axis: RotationAxis): Vector3 {
  const radials = points.map((point) => getRadial(point, axis));
  return findMinimum(radials, (radial) => -getLength(radial));
}

/** `curve(v)` turned by the angle `u` about `axis`, which lies in the curve's plane. */
export function createRevolutionSurface(
  curve: ParametricCurve,
  axis: RotationAxis,
  chordError: number,
  radiansPerUnit: number,
): ParametricSurface {
  const vertices = isBounded(curve) ? facetCurve(curve) : curve.facet(0, 1);
  const meridian = findLongestRadial(
    vertices.map((vertex) => vertex.point),
    axis,
  );

  const angularAxis: SurfaceAxis = {
    start: 0,
    end: FULL_TURN / radiansPerUnit,
    isClosed: true,
    isPeriodic: true,
    canCollapse: true,
    sample: (start, end) =>
      divideInterval(
        start,
        end,
        countArcSegments(getLength(meridian), (end - start) * radiansPerUnit, chordError),
      ),
  };
  const projectAtAngle = (
    point: Vector3,
    angle: number,
  ): { parameters: Vector2; error: number } => {
    const meridianPoint = rotatePoint(point, axis, -angle);
    const v = curve.findParameter(meridianPoint);
    return {
      parameters: [wrapToPeriod(angle, FULL_TURN) / radiansPerUnit, v],
      error: getDistance(meridianPoint, curve.getPoint(v)),
    };
  };
  return {
    axes: [angularAxis, createCurveAxis(curve, chordError)],
    getPoint: (u, v) => rotatePoint(curve.getPoint(v), axis, u * radiansPerUnit),
    findParameters: (point) => {
      const angle = getSignedAngle(meridian, getRadial(point, axis), axis.direction);
      const nearSide = projectAtAngle(point, angle);
      if (nearSide.error < chordError) return nearSide.parameters;
      // A curve that crosses the axis also sweeps from the opposite side.
      const farSide = projectAtAngle(point, angle + Math.PI);
      return (farSide.error < nearSide.error ? farSide : nearSide).parameters;
    },
  };
}
