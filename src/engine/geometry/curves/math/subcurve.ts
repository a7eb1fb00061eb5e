import type { Vector3 } from '../../forms/vector';
import { unwrapNear } from './numeric';
import type { CurveVertex, ParametricCurve } from './parametricCurve';
import { scaleVector } from './vector';

/** The part of `basis` between two parameters in either order, reparameterised from 0 to `end`. */
export class Subcurve implements ParametricCurve {
  readonly start = 0;
  readonly isPeriodic = false;
  /** The change in the parameter of `basis` for each unit of this curve's. */
  private readonly rate: number;

  constructor(
    private readonly basis: ParametricCurve,
    private readonly from: number,
    private readonly to: number,
    readonly end = Math.abs(to - from),
  ) {
    this.rate = to === from ? 1 : (to - from) / end;
  }

  getPoint(parameter: number): Vector3 {
    return this.basis.getPoint(this.toBasisParameter(parameter));
  }

  getDerivative(parameter: number): Vector3 {
    return scaleVector(this.basis.getDerivative(this.toBasisParameter(parameter)), this.rate);
  }

  findParameter(point: Vector3): number {
    const { basis } = this;
    const parameter = (basis.findParameter(point) - this.from) / this.rate;
    if (!basis.isPeriodic) return parameter;
    return unwrapNear(parameter, this.end / 2, (basis.end - basis.start) / Math.abs(this.rate));
  }

  facet(start: number, end: number): CurveVertex[] {
    const from = this.toBasisParameter(start);
    const to = this.toBasisParameter(end);
    const vertices =
      this.rate > 0 ? this.basis.facet(from, to) : this.basis.facet(to, from).reverse();
    for (const vertex of vertices) vertex.parameter = (vertex.parameter - this.from) / this.rate;
    return vertices;
  }

  private toBasisParameter(parameter: number): number {
    return parameter === this.end ? this.to : this.from + parameter * this.rate;
  }
}

export function reverseCurve(curve: ParametricCurve): ParametricCurve {
  return new Subcurve(curve, curve.end, curve.start);
}
