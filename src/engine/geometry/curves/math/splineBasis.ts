import { clampValue, divideInterval, findInterval } from './numeric';

/** Knots nearer than this fraction of the range to an end of a span do not split it. */
const KNOT_TOLERANCE = 1e-6;

/** The B-spline basis functions of one degree over one knot vector. */
export class SplineBasis {
  readonly start: number;
  readonly end: number;
  /** The `degree + 1` functions that are not zero at the last evaluated parameter. */
  readonly values: Float64Array;
  readonly derivatives: Float64Array;

  constructor(
    readonly degree: number,
    private readonly knots: number[],
  ) {
    this.start = knots[degree];
    this.end = knots[knots.length - degree - 1];
    this.values = new Float64Array(degree + 1);
    this.derivatives = new Float64Array(degree + 1);
  }

  /** Cox-de Boor recursion into `values` and `derivatives`. Returns the first control point index. */
  evaluate(unclampedParameter: number): number {
    const { degree, knots, values, derivatives } = this;
    const parameter = clampValue(unclampedParameter, this.start, this.end);
    const span =
      parameter > this.start ? findInterval(knots, parameter) : knots.lastIndexOf(this.start);
    values[0] = 1;
    for (let order = 1; order <= degree; order++) {
      let carriedValue = 0;
      let previousRatio = 0;
      for (let index = 0; index < order; index++) {
        const lower = knots[span + index + 1 - order];
        const upper = knots[span + index + 1];
        const ratio = values[index] / (upper - lower);
        values[index] = carriedValue + (upper - parameter) * ratio;
        derivatives[index] = order * (previousRatio - ratio);
        carriedValue = (parameter - lower) * ratio;
        previousRatio = ratio;
      }
      values[order] = carriedValue;
      derivatives[order] = order * previousRatio;
    }
    return span - degree;
  }

  /** `start`, the distinct knots after it, and `end`. */
  listBreakpoints(start: number, end: number): number[] {
    const margin = (this.end - this.start) * KNOT_TOLERANCE;
    const innerKnots = this.knots.filter((knot) => knot > start + margin && knot < end - margin);
    return [start, ...new Set(innerKnots), end];
  }
}

/** The clamped, uniform knot vector; that of a Bézier curve when `pointCount` is `degree + 1`. */
export function createDefaultKnots(
  degree: number,
  pointCount: number,
  isPiecewiseBezier: boolean,
): number[] {
  const multiplicity = isPiecewiseBezier && (pointCount - 1) % degree === 0 ? degree : 1;
  const spanCount = (pointCount - degree - 1) / multiplicity + 1;
  return divideInterval(0, spanCount, spanCount).flatMap((knot, index) =>
    Array<number>(index === 0 || index === spanCount ? degree + 1 : multiplicity).fill(knot),
  );
}
