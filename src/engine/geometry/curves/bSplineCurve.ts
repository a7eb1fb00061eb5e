import type { IfcRecord } from '../../step/ifcRecord';
import type { GeometryContext } from '../geometryContext';
import { createInvalidAttributeError } from '../shapeError';
import { requirePoints, requirePositive } from './curveAttributes';
import type { ParametricCurve } from './math/parametricCurve';
import { SplineBasis, createDefaultKnots } from './math/splineBasis';
import { SplineCurve, toHomogeneous, type HomogeneousPoint } from './math/splineCurve';

/** The attribute names of one parametric direction. */
interface BasisAttributes {
  degree: string;
  knots: string;
  multiplicities: string;
}

const CURVE_ATTRIBUTES = { degree: 'Degree', knots: 'Knots', multiplicities: 'KnotMultiplicities' };

export function readControlPoints(record: IfcRecord, context: GeometryContext): HomogeneousPoint[] {
  const weights = record.getNumbers('WeightsData');
  return requirePoints(record, 'ControlPointsList', context).map((point, index) =>
    toHomogeneous(point, weights[index] ?? 1),
  );
}

export function readSplineBasis(
  record: IfcRecord,
  attributes: BasisAttributes,
  pointCount: number,
): SplineBasis {
  const degree = requirePositive(record, attributes.degree);
  if (!Number.isInteger(degree) || degree >= pointCount)
    throw createInvalidAttributeError(record, attributes.degree);
  const distinctKnots = record.getNumbers(attributes.knots);
  if (distinctKnots.length === 0) {
    return new SplineBasis(
      degree,
      createDefaultKnots(degree, pointCount, record.isA('IfcBezierCurve')),
    );
  }
  const multiplicities = record.getNumbers(attributes.multiplicities);
  const isConsistent =
    multiplicities.length === distinctKnots.length &&
    multiplicities.every((count) => Number.isInteger(count) && count > 0) &&
    multiplicities.reduce((sum, count) => sum + count) === pointCount + degree + 1;
  if (!isConsistent) throw createInvalidAttributeError(record, attributes.multiplicities);
  const knots = distinctKnots.flatMap((knot, index) =>
    Array<number>(multiplicities[index]).fill(knot),
  );
  return new SplineBasis(degree, knots);
}

export function readBSplineCurve(record: IfcRecord, context: GeometryContext): ParametricCurve {
  const controlPoints = readControlPoints(record, context);
  const basis = readSplineBasis(record, CURVE_ATTRIBUTES, controlPoints.length);
  return new SplineCurve(basis, controlPoints, context.chordTolerance);
}
