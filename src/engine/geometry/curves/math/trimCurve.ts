import { areCoincident } from './faceting';
import { wrapToPeriod } from './numeric';
import { isBounded, type ParametricCurve } from './parametricCurve';
import { PiecewiseCurve } from './piecewiseCurve';
import { Subcurve, reverseCurve } from './subcurve';

/** Trims that are this fraction of a period apart are the same position. */
const PERIOD_TOLERANCE = 1e-9;
/** Covers a full turn written with rounded angles, such as 6.2832. */
const FULL_PERIOD_TOLERANCE = 1e-4;

export function isClosedCurve(curve: ParametricCurve, chordError: number): boolean {
  return (
    isBounded(curve) &&
    areCoincident(curve.getPoint(curve.start), curve.getPoint(curve.end), chordError)
  );
}

/** The forward distance that `difference` stands for; equal trims select the whole period. */
export function getPeriodicSpan(difference: number, period: number): number {
  const span = wrapToPeriod(difference, period);
  const tolerance = difference >= period ? FULL_PERIOD_TOLERANCE : PERIOD_TOLERANCE;
  return span < period * tolerance ? period : span;
}

/** Runs forward on a closed curve that is not periodic, across its seam if necessary. */
function trimClosedCurve(
  basis: ParametricCurve,
  from: number,
  to: number,
  chordError: number,
): ParametricCurve {
  const seam = basis.getPoint(basis.start);
  const start = areCoincident(basis.getPoint(from), seam, chordError) ? basis.start : from;
  const end = areCoincident(basis.getPoint(to), seam, chordError) ? basis.end : to;
  if (start < end) return new Subcurve(basis, start, end);
  const pieces = [new Subcurve(basis, start, basis.end), new Subcurve(basis, basis.start, end)];
  return new PiecewiseCurve(pieces, chordError);
}

/** The part of `basis` from `from` to `to`. On a closed curve, `isForward` selects the side. */
export function trimCurve(
  basis: ParametricCurve,
  from: number,
  to: number,
  isForward: boolean,
  chordError: number,
): ParametricCurve {
  if (basis.isPeriodic) {
    const sign = isForward ? 1 : -1;
    const span = getPeriodicSpan((to - from) * sign, basis.end - basis.start);
    return new Subcurve(basis, from, from + span * sign);
  }
  if (!isClosedCurve(basis, chordError)) return new Subcurve(basis, from, to);
  return isForward
    ? trimClosedCurve(basis, from, to, chordError)
    : reverseCurve(trimClosedCurve(basis, to, from, chordError));
}
