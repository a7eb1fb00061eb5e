import type { Vector3 } from '../../forms/vector';
import { FreeFormCurve } from './freeFormCurve';
import { isBounded, type ParametricCurve } from './parametricCurve';
import { scaleVector, subtractVectors } from './vector';

const RELATIVE_DIFFERENCE_STEP = 1e-6;

/** A curve that shares the parameter of `basis` and has its own points, such as an offset. */
export class MappedCurve extends FreeFormCurve {
  constructor(
    private readonly basis: ParametricCurve,
    readonly getPoint: (parameter: number) => Vector3,
    chordError: number,
    /** Parameters at which the mapping itself changes its law. */
    private readonly breakpoints: number[] = [],
    private readonly differenceStep = RELATIVE_DIFFERENCE_STEP *
      (isBounded(basis) ? basis.end - basis.start : 1),
  ) {
    super(basis.start, basis.end, chordError);
  }

  getDerivative(parameter: number): Vector3 {
    const step = this.differenceStep;
    const before = Math.max(parameter - step, Math.min(parameter, this.start));
    const after = Math.min(parameter + step, Math.max(parameter, this.end));
    return scaleVector(
      subtractVectors(this.getPoint(after), this.getPoint(before)),
      1 / (after - before),
    );
  }

  protected override listBreakpoints(start: number, end: number): number[] {
    const basisParameters = this.basis.facet(start, end).map((vertex) => vertex.parameter);
    const ownParameters = this.breakpoints.filter(
      (parameter) => parameter > start && parameter < end,
    );
    return [...new Set([...basisParameters, ...ownParameters])].sort((a, b) => a - b);
  }
}
