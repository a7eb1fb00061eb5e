import { areCoincident, sampleAdaptively } from '../../curves/math/faceting';
import { clamp, divideInterval } from '../../curves/math/numeric';
import type { SplineBasis } from '../../curves/math/splineBasis';
import {
  SplineCurve,
  blendPoints,
  toCartesianDerivative,
  toCartesianPoint,
  type HomogeneousPoint,
} from '../../curves/math/splineCurve';
import { isClosedCurve } from '../../curves/math/trimCurve';
import type { ParametricSurface, SurfaceAxis } from './parametricSurface';
import { createPointInverter, type SurfaceDerivatives } from './pointInversion';

/** Bounds on the number of intervals between the isoparametric curves that set the facets. */
const MIN_PROBE_INTERVALS = 2;
const MAX_PROBE_INTERVALS = 8;

/** `rows[i]` holds the control points across the axis at its control point `i`. */
function createSplineAxis(
  basis: SplineBasis,
  crossBasis: SplineBasis,
  rows: HomogeneousPoint[][],
  chordError: number,
): SurfaceAxis {
  const intervalCount = clamp(rows[0].length - 1, MIN_PROBE_INTERVALS, MAX_PROBE_INTERVALS);
  const isoCurves = divideInterval(crossBasis.start, crossBasis.end, intervalCount).map(
    (parameter) => {
      const firstIndex = crossBasis.evaluate(parameter);
      const controlPoints = rows.map((row) => blendPoints(row, firstIndex, crossBasis.values));
      return new SplineCurve(basis, controlPoints, chordError);
    },
  );
  const probes = isoCurves.map((curve) => (parameter: number) => curve.getPoint(parameter));
  return {
    start: basis.start,
    end: basis.end,
    isClosed: isoCurves.every((curve) => isClosedCurve(curve, chordError)),
    isPeriodic: false,
    canCollapse: isoCurves.some((curve) =>
      areCoincident(
        curve.getPoint(basis.start),
        curve.getPoint((basis.start + basis.end) / 2),
        chordError,
      ),
    ),
    sample: (start, end) => sampleAdaptively(probes, basis.listBreakpoints(start, end), chordError),
  };
}

/** A NURBS surface. `rows[i][j]` is control point `i` along u and `j` along v. */
export function createSplineSurface(
  uBasis: SplineBasis,
  vBasis: SplineBasis,
  rows: HomogeneousPoint[][],
  chordError: number,
): ParametricSurface {
  const columns = rows[0].map((_, columnIndex) => rows.map((row) => row[columnIndex]));
  const axes: ParametricSurface['axes'] = [
    createSplineAxis(uBasis, vBasis, rows, chordError),
    createSplineAxis(vBasis, uBasis, columns, chordError),
  ];
  const differentiate = (u: number, v: number): SurfaceDerivatives => {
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
  return {
    axes,
    getPoint: (u, v) => differentiate(u, v).point,
    findParameters: createPointInverter(axes, differentiate, chordError),
  };
}
