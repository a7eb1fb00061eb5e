import type { Vector3 } from '../../forms/vector';
import { FreeFormCurve } from './freeFormCurve';
import type { SplineBasis } from './splineBasis';

/** A weighted sum of control points in homogeneous coordinates: x, y, z and weight. */
export type HomogeneousPoint = [number, number, number, number];

export function toHomogeneous(point: Vector3, weight: number): HomogeneousPoint {
  return [point[0] * weight, point[1] * weight, point[2] * weight, weight];
}

/** The sum of `points` from `firstIndex` on, each multiplied by its factor. */
export function blendPoints(
  points: HomogeneousPoint[],
  firstIndex: number,
  factors: Float64Array,
): HomogeneousPoint {
  let x = 0;
  let y = 0;
  let z = 0;
  let weight = 0;
  for (let index = 0; index < factors.length; index++) {
    const point = points[firstIndex + index];
    const factor = factors[index];
    x += point[0] * factor;
    y += point[1] * factor;
    z += point[2] * factor;
    weight += point[3] * factor;
  }
  return [x, y, z, weight];
}

export function toCartesianPoint(point: HomogeneousPoint): Vector3 {
  return [point[0] / point[3], point[1] / point[3], point[2] / point[3]];
}

/** The quotient rule. */
export function toCartesianDerivative(
  point: HomogeneousPoint,
  derivative: HomogeneousPoint,
): Vector3 {
  const weightRate = derivative[3] / point[3];
  return [
    (derivative[0] - point[0] * weightRate) / point[3],
    (derivative[1] - point[1] * weightRate) / point[3],
    (derivative[2] - point[2] * weightRate) / point[3],
  ];
}

/** A NURBS curve. */
export class SplineCurve extends FreeFormCurve {
  constructor(
    private readonly basis: SplineBasis,
    private readonly controlPoints: HomogeneousPoint[],
    chordError: number,
  ) {
    super(basis.start, basis.end, chordError);
  }

  getPoint(parameter: number): Vector3 {
    const { basis, controlPoints } = this;
    return toCartesianPoint(blendPoints(controlPoints, basis.evaluate(parameter), basis.values));
  }

  getDerivative(parameter: number): Vector3 {
    const { basis, controlPoints } = this;
    const firstIndex = basis.evaluate(parameter);
    return toCartesianDerivative(
      blendPoints(controlPoints, firstIndex, basis.values),
      blendPoints(controlPoints, firstIndex, basis.derivatives),
    );
  }

  protected override listBreakpoints(start: number, end: number): number[] {
    return this.basis.listBreakpoints(start, end);
  }
}
