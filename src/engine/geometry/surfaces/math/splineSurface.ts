import { areCoincident, sampleAdaptively } from '../../curves/math/faceting';
import { clampValue, divideInterval } from '../../curves/math/numeric';
import type { SplineBasis } from '../../curves/math/splineBasis';
import {
  SplineCurve,
  blendPoints,
  toCartesianDerivative,
  toCartesianPoint,
  type HomogeneousPoint,
} from '../../curves/math/splineCurve';
import { isClosedCurve } from '../../curves/math/trimCurve';
import type { Vector3 } from '../../forms/vector';
import type { ParametricSurface, SurfaceAxis } from './parametricSurface';
import { createPointInverter, type SurfaceDerivatives } from './pointInversion';
import { refineForTwist } from './twist';

/** Bounds on the number of intervals between the isoparametric curves that set the facets. */
const MIN_PROBE_INTERVALS = 2;
const MAX_PROBE_INTERVALS = 6;

/** Curves along `basis`. `rows[i]` holds the control points across it at its control point `i`. */
function listIsoCurves(
  basis: SplineBasis,
  crossBasis: SplineBasis,
  rows: HomogeneousPoint[][],
  chordError: number,
): SplineCurve[] {
  const intervalCount = clampValue(rows[0].length - 1, MIN_PROBE_INTERVALS, MAX_PROBE_INTERVALS);
  return divideInterval(crossBasis.start, crossBasis.end, intervalCount).map((parameter) => {
    const firstIndex = crossBasis.evaluate(parameter);
    const controlPoints = rows.map((row) => blendPoints(row, firstIndex, crossBasis.values));
    return new SplineCurve(basis, controlPoints, chordError);
  });
}

function sampleIsoCurves(
  basis: SplineBasis,
  isoCurves: SplineCurve[],
  chordError: number,
): number[] {
  const probes = isoCurves.map((curve) => (parameter: number) => curve.getPoint(parameter));
  return sampleAdaptively(probes, basis.listBreakpoints(basis.start, basis.end), chordError);
}

function createSplineAxis(
  isoCurves: SplineCurve[],
  lines: number[],
  chordError: number,
): SurfaceAxis {
  const { start, end } = isoCurves[0];
  const isCollapsed = (curve: SplineCurve): boolean =>
    areCoincident(curve.getPoint(start), curve.getPoint((start + end) / 2), chordError);
  return {
    start,
    end,
    isClosed: isoCurves.every((curve) => isClosedCurve(curve, chordError)),
    isPeriodic: false,
    canCollapse: isoCurves.some(isCollapsed),
    sample: (from, to) => [from, ...lines.filter((line) => line > from && line < to), to],
  };
}

/** A NURBS surface. `rows[i][j]` is control point `i` along u and `j` along v. */
export function createSplineSurface(
  uBasis: SplineBasis,
  vBasis: SplineBasis,
  rows: HomogeneousPoint[][],
  chordError: number,
): ParametricSurface {
  const getDerivative = (u: number, v: number): SurfaceDerivatives => {
    const firstRow = uBasis.evaluate(u);
    const firstColumn = vBasis.evaluate(v);
    const rowPoints: HomogeneousPoint[] = [];
    const rowDerivatives: HomogeneousPoint[] = [];
    for (let row = firstRow; row <= firstRow + uBasis.degree; row++) {
      rowPoints.push(blendPoints(rows[row], firstColumn, vBasis.values));
      rowDerivatives.push(blendPoints(rows[row], firstColumn, vBasis.derivatives));
    }
    const point = blendPoints(rowPoints, 0, uBasis.values);
    return {
      point: toCartesianPoint(point),
      alongU: toCartesianDerivative(point, blendPoints(rowPoints, 0, uBasis.derivatives)),
      alongV: toCartesianDerivative(point, blendPoints(rowDerivatives, 0, uBasis.values)),
    };
  };
  const getPoint = (u: number, v: number): Vector3 => getDerivative(u, v).point;

  const columns = rows[0].map((_, columnIndex) => rows.map((row) => row[columnIndex]));
  const uCurves = listIsoCurves(uBasis, vBasis, rows, chordError);
  const vCurves = listIsoCurves(vBasis, uBasis, columns, chordError);
  const [uLines, vLines] = refineForTwist(
    getPoint,
    sampleIsoCurves(uBasis, uCurves, chordError),
    sampleIsoCurves(vBasis, vCurves, chordError),
    chordError,
  );
  const axes: ParametricSurface['axes'] = [
    createSplineAxis(uCurves, uLines, chordError),
    createSplineAxis(vCurves, vLines, chordError),
  ];
  return { axes, getPoint, findParameters: createPointInverter(axes, getDerivative, chordError) };
}
