import type { Vector3 } from '../../forms/vector';
import type { CurveVertex, ParametricCurve } from './parametricCurve';

/** A curve from 0 to `end` that is built when more than its start point is first needed. */
export class LazyCurve implements ParametricCurve {
  readonly start = 0;
  readonly isPeriodic = false;
  private curve: ParametricCurve | null = null;

  constructor(
    readonly end: number,
    private readonly getStartPoint: () => Vector3,
    private readonly buildCurve: () => ParametricCurve,
  ) {}

  getPoint(parameter: number): Vector3 {
    return parameter === 0 && !this.curve
      ? this.getStartPoint()
      : this.getCurve().getPoint(parameter);
  }

  getDerivative(parameter: number): Vector3 {
    return this.getCurve().getDerivative(parameter);
  }

  findParameter(point: Vector3): number {
    return this.getCurve().findParameter(point);
  }

  facet(start: number, end: number): CurveVertex[] {
    return this.getCurve().facet(start, end);
  }

  private getCurve(): ParametricCurve {
    return (this.curve ??= this.buildCurve());
  }
}
