import type { IfcRecord } from '../../step/ifcRecord';
import type { GeometryContext } from '../geometryContext';
import { readPosition } from './curveAttributes';
import type { ParametricCurve } from './math/parametricCurve';
import { PolynomialCurve } from './math/polynomialCurve';

const COEFFICIENT_ATTRIBUTES = ['CoefficientsX', 'CoefficientsY', 'CoefficientsZ'];

export function readPolynomialCurve(record: IfcRecord, context: GeometryContext): ParametricCurve {
  const polynomials = COEFFICIENT_ATTRIBUTES.map((name) => record.getNumbers(name));
  return new PolynomialCurve(readPosition(record, context), polynomials, context.chordTolerance);
}
