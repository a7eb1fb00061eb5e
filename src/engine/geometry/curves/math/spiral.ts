import { transformDirection, transformPoint, type Transform } from '../../forms/transform';
import type { Vector3 } from '../../forms/vector';
import { FreeFormCurve } from './freeFormCurve';
import { integrateFunction } from './numeric';

const MIN_PANEL_COUNT = 2;
const MAX_PANEL_COUNT = 64;

/** An unbounded plane curve given by its heading, in radians, at each arc length from its origin. */
export class Spiral extends FreeFormCurve {
  constructor(
    private readonly frame: Transform,
    private readonly getHeading: (length: number) => number,
    chordError: number,
  ) {
    super(-Infinity, Infinity, chordError);
  }

  getPoint(length: number): Vector3 {
    const { getHeading } = this;
    const turn = Math.abs(getHeading(length));
    const panelCount = Math.min(MIN_PANEL_COUNT + Math.floor(2 * turn), MAX_PANEL_COUNT);
    const x = integrateFunction(
      (distance) => Math.cos(getHeading(distance)),
      0,
      length,
      panelCount,
    );
    const y = integrateFunction(
      (distance) => Math.sin(getHeading(distance)),
      0,
      length,
      panelCount,
    );
    return transformPoint([x, y, 0], this.frame);
  }

  getDerivative(length: number): Vector3 {
    const heading = this.getHeading(length);
    return transformDirection([Math.cos(heading), Math.sin(heading), 0], this.frame);
  }
}
