import type { IfcRecord } from '../../step/ifcRecord';
import type { GeometryContext } from '../geometryContext';
import { readPosition } from './curveAttributes';
import { FULL_TURN } from './math/numeric';
import type { ParametricCurve } from './math/parametricCurve';
import { evaluatePolynomial } from './math/polynomialCurve';
import { Spiral } from './math/spiral';

/** The term `A` at index `n` adds sign(A) · sⁿ / |A|ⁿ⁺¹ to the curvature at arc length `s`. */
const TERM_ATTRIBUTES = [
  'ConstantTerm',
  'LinearTerm',
  'QuadraticTerm',
  'CubicTerm',
  'QuarticTerm',
  'QuinticTerm',
  'SexticTerm',
  'SepticTerm',
];

function readHeadingPolynomial(record: IfcRecord): number[] {
  const terms = record.isA('IfcClothoid')
    ? [null, record.getNumber('ClothoidConstant')]
    : TERM_ATTRIBUTES.map((name) => record.getNumber(name));
  const coefficients = terms.map((term, index) =>
    term ? Math.sign(term) / ((index + 1) * Math.abs(term) ** (index + 1)) : 0,
  );
  return [0, ...coefficients];
}

/**
 * Any IfcSpiral, parameterised by arc length. The wavelength of a sine or cosine term comes from
 * `segmentLength`, the length of the IfcCurveSegment that uses the spiral.
 */
export function readSpiral(
  record: IfcRecord,
  context: GeometryContext,
  segmentLength = 0,
): ParametricCurve {
  const polynomial = readHeadingPolynomial(record);
  const cosineTerm = segmentLength && record.getNumber('CosineTerm');
  const sineTerm = segmentLength && record.getNumber('SineTerm');
  const getHeading = (length: number): number => {
    const fraction = length / segmentLength;
    let heading = evaluatePolynomial(polynomial, length);
    if (cosineTerm)
      heading += (segmentLength * Math.sin(Math.PI * fraction)) / (Math.PI * cosineTerm);
    if (sineTerm)
      heading += (segmentLength * (1 - Math.cos(FULL_TURN * fraction))) / (FULL_TURN * sineTerm);
    return heading;
  };
  return new Spiral(readPosition(record, context), getHeading, context.chordTolerance);
}
