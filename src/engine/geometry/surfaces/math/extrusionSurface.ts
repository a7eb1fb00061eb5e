import { isBounded, type ParametricCurve } from '../../curves/math/parametricCurve';
import { addScaled, dot, subtract } from '../../curves/math/vector';
import type { Vector3 } from '../../forms/vector';
import { createCurveAxis, type ParametricSurface, type SurfaceAxis } from './parametricSurface';

const STRAIGHT_AXIS: SurfaceAxis = {
  start: -Infinity,
  end: Infinity,
  isClosed: false,
  isPeriodic: false,
  canCollapse: false,
  sample: (start, end) => [start, end],
};

/** `curve(u) + v · velocity`, for a curve in a plane with the normal `curveNormal`. */
export function createExtrusionSurface(
  curve: ParametricCurve,
  curveNormal: Vector3,
  velocity: Vector3,
  chordError: number,
): ParametricSurface {
  const planePoint = curve.getPoint(isBounded(curve) ? curve.start : 0);
  const normalSpeed = dot(velocity, curveNormal);
  return {
    axes: [createCurveAxis(curve, chordError), STRAIGHT_AXIS],
    getPoint: (u, v) => addScaled(curve.getPoint(u), velocity, v),
    findParameters: (point) => {
      const v = dot(subtract(point, planePoint), curveNormal) / normalSpeed;
      return [curve.findParameter(addScaled(point, velocity, -v)), v];
    },
  };
}
