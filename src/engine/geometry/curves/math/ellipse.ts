import { transformDirection, type Transform } from '../../forms/transform';
import type { Vector3 } from '../../forms/vector';
import { countArcSegments } from './faceting';
import { toLocalPoint } from './frame';
import { FULL_TURN, RADIANS_PER_DEGREE, divideInterval, wrapToPeriod } from './numeric';
import { createSmoothVertices, type CurveVertex, type ParametricCurve } from './parametricCurve';

/** The bulge of a short arc can be much of a thin profile's area. Three chords keep 8/9 of it. */
const MIN_BULGING_SEGMENTS = 3;
const MIN_BULGING_ANGLE = 5 * RADIANS_PER_DEGREE;

/** An ellipse or a circle in the xy plane of `frame`. The parameter is an angle in any unit. */
export class Ellipse implements ParametricCurve {
  readonly start = 0;
  readonly end: number;
  readonly isPeriodic = true;

  constructor(
    private readonly frame: Transform,
    private readonly xRadius: number,
    private readonly yRadius: number,
    private readonly chordError: number,
    private readonly radiansPerUnit = 1,
  ) {
    this.end = FULL_TURN / radiansPerUnit;
  }

  getPoint(parameter: number): Vector3 {
    const angle = parameter * this.radiansPerUnit;
    const m = this.frame;
    const x = this.xRadius * Math.cos(angle);
    const y = this.yRadius * Math.sin(angle);
    return [m[0] * x + m[4] * y + m[12], m[1] * x + m[5] * y + m[13], m[2] * x + m[6] * y + m[14]];
  }

  getDerivative(parameter: number): Vector3 {
    const { frame, radiansPerUnit } = this;
    const angle = parameter * radiansPerUnit;
    const x = -this.xRadius * Math.sin(angle) * radiansPerUnit;
    const y = this.yRadius * Math.cos(angle) * radiansPerUnit;
    return transformDirection([x, y, 0], frame);
  }

  findParameter(point: Vector3): number {
    const local = toLocalPoint(this.frame, point);
    const angle = Math.atan2(local[1] * this.xRadius, local[0] * this.yRadius);
    return wrapToPeriod(angle, FULL_TURN) / this.radiansPerUnit;
  }

  facet(start: number, end: number): CurveVertex[] {
    // An ellipse is a flattened circle of its major radius, so its chord error is no larger.
    const radius = Math.max(this.xRadius, this.yRadius);
    const sweep = (end - start) * this.radiansPerUnit;
    const minCount = sweep > MIN_BULGING_ANGLE ? MIN_BULGING_SEGMENTS : 1;
    const count = Math.max(countArcSegments(radius, sweep, this.chordError), minCount);
    return createSmoothVertices(divideInterval(start, end, count), (angle) => this.getPoint(angle));
  }
}
