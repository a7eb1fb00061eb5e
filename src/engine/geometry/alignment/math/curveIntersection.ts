import { clampValue, interpolateValue } from '../../curves/math/numeric';
import { getOffsetPoint, isBounded, type ParametricCurve } from '../../curves/math/parametricCurve';
import { getDistance, subtractVectors, type Vector2 } from '../../curves/math/vector';
import { Z_AXIS, crossVectors, type Vector3 } from '../../forms/vector';

const MAX_ITERATIONS = 30;
/** Starting points along each bounded curve, as fractions of its range. */
const SEED_FRACTIONS = [0.5, 0.1, 0.9, 0.3, 0.7];

interface OffsetCurve {
  curve: ParametricCurve;
  /** To the left of the curve's direction. */
  offset: number;
}

export interface CurveIntersection {
  point: Vector3;
  /** The direction of the first curve. */
  tangent: Vector3;
}

function getSeed({ curve }: OffsetCurve, fraction: number): number {
  return isBounded(curve) ? interpolateValue(curve.start, curve.end, fraction) : 0;
}

/** How far the position at `parameter` lies past an end of the curve. */
function measureOvershoot({ curve }: OffsetCurve, parameter: number): number {
  if (curve.isPeriodic) return 0;
  const point = curve.getPoint(parameter);
  return getDistance(
    point,
    curve.getPoint(clampValue(curve.findParameter(point), curve.start, curve.end)),
  );
}

/** Newton's method on the tangent lines. Returns both parameters, or null without convergence. */
function refineIntersection(
  first: OffsetCurve,
  second: OffsetCurve,
  seed: Vector2,
  tolerance: number,
): Vector2 | null {
  let [firstParameter, secondParameter] = seed;
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const gap = subtractVectors(
      getOffsetPoint(second.curve, secondParameter, Z_AXIS, second.offset),
      getOffsetPoint(first.curve, firstParameter, Z_AXIS, first.offset),
    );
    if (Math.hypot(gap[0], gap[1]) < tolerance) return [firstParameter, secondParameter];
    const firstDerivative = first.curve.getDerivative(firstParameter);
    const secondDerivative = second.curve.getDerivative(secondParameter);
    const determinant = crossVectors(firstDerivative, secondDerivative)[2];
    if (!determinant) return null;
    firstParameter += crossVectors(gap, secondDerivative)[2] / determinant;
    secondParameter += crossVectors(gap, firstDerivative)[2] / determinant;
  }
  return null;
}

/** Where two curves in the XY plane cross; on their extensions if they do not cross themselves. */
export function intersectCurves(
  first: OffsetCurve,
  second: OffsetCurve,
  tolerance: number,
): CurveIntersection | null {
  let best: CurveIntersection | null = null;
  let leastOvershoot = Infinity;
  for (const fraction of SEED_FRACTIONS) {
    const parameters = refineIntersection(
      first,
      second,
      [getSeed(first, fraction), getSeed(second, fraction)],
      tolerance,
    );
    if (!parameters) continue;
    const overshoot =
      measureOvershoot(first, parameters[0]) + measureOvershoot(second, parameters[1]);
    if (overshoot < leastOvershoot - tolerance) {
      leastOvershoot = overshoot;
      best = {
        point: getOffsetPoint(first.curve, parameters[0], Z_AXIS, first.offset),
        tangent: first.curve.getDerivative(parameters[0]),
      };
    }
  }
  return best;
}
