import { transformDirection, transformPoint, type Transform } from '../../forms/transform';
import type { Vector3 } from '../../forms/vector';
import { toLocalPoint, toLocalVector } from './frame';
import type { CurveVertex, ParametricCurve } from './parametricCurve';

/** `basis` under the rigid motion that takes the frame `source` to the frame `target`. */
export class MovedCurve implements ParametricCurve {
  readonly start: number;
  readonly end: number;
  readonly isPeriodic: boolean;

  constructor(
    private readonly basis: ParametricCurve,
    private readonly source: Transform,
    private readonly target: Transform,
  ) {
    this.start = basis.start;
    this.end = basis.end;
    this.isPeriodic = basis.isPeriodic;
  }

  getPoint(parameter: number): Vector3 {
    return this.movePoint(this.basis.getPoint(parameter));
  }

  getDerivative(parameter: number): Vector3 {
    return transformDirection(
      toLocalVector(this.source, this.basis.getDerivative(parameter)),
      this.target,
    );
  }

  findParameter(point: Vector3): number {
    return this.basis.findParameter(transformPoint(toLocalPoint(this.target, point), this.source));
  }

  facet(start: number, end: number): CurveVertex[] {
    const vertices = this.basis.facet(start, end);
    for (const vertex of vertices) vertex.point = this.movePoint(vertex.point);
    return vertices;
  }

  private movePoint(point: Vector3): Vector3 {
    return transformPoint(toLocalPoint(this.source, point), this.target);
  }
}
