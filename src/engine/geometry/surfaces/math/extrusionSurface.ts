import { isBounded, type ParametricCurve } from '../../curves/math/parametricCurve';
import { addScaled, getDotProduct, subtractVectors } from '../../curves/math/vector';
import type { Vector3 } from '../../forms/vector';
import { createCurveAxis, type ParametricSurface, type SurfaceAxis } from './parametricSurface';

const MAX_ITERATIONS = 20;
const CONVERGED_FRACTION = 0.01;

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
  const normalSpeed = getDotProduct(velocity, curveNormal);
  const findHeight = (point: Vector3, base: Vector3): number =>
    getDotProduct(subtractVectors(point, base), curveNormal) / normalSpeed;
  return {
    axes: [createCurveAxis(curve, chordError), STRAIGHT_AXIS],
    getPoint: (u, v) => addScaled(curve.getPoint(u), velocity, v),
    findParameters: (point) => {
      let u = 0;
      let v = findHeight(point, planePoint);
      // One pass is exact for a plane curve. Some exporters write a 3D curve, which needs more.
      for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
        u = curve.findParameter(addScaled(point, velocity, -v));
        const correction = findHeight(point, curve.getPoint(u)) - v;
        v += correction;
        if (Math.abs(correction * normalSpeed) < chordError * CONVERGED_FRACTION) break;
      }
      return [u, v];
    },
  };
}
