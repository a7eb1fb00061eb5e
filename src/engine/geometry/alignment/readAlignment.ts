import type { IfcRecord } from '../../step/ifcRecord';
import { ArcLengthCurve } from '../curves/math/arcLength';
import { Line } from '../curves/math/linearCurves';
import { isBounded } from '../curves/math/parametricCurve';
import { getLength, getUnitVector } from '../curves/math/vector';
import { readCurve } from '../curves/readCurve';
import { memoizeByRecord } from '../geometryContext';
import type { Alignment } from './math/alignment';
import { readCantAngles } from './segmentedReferenceCurve';

const DISTANCE_CURVE_CLASSES = [
  'IfcAlignmentCurve',
  'IfcGradientCurve',
  'IfcOffsetCurveByDistances',
  'IfcSegmentedReferenceCurve',
];

function isParameterisedByDistance(record: IfcRecord): boolean {
  if (DISTANCE_CURVE_CLASSES.some((className) => record.isA(className))) return true;
  return record.getRecords('Segments').some((segment) => segment.isA('IfcCurveSegment'));
}

/** Any IfcCurve as a linear reference system. */
export const readAlignment = memoizeByRecord((record, context): Alignment => {
  const curve = readCurve(record, context);
  const getCantAngle = record.isA('IfcSegmentedReferenceCurve')
    ? readCantAngles(record, context)
    : (): number => 0;
  if (curve instanceof Line) {
    const velocity = curve.getDerivative();
    const unitSpeedLine = new Line(curve.getPoint(0), getUnitVector(velocity));
    return {
      curve: unitSpeedLine,
      toDistance: (parameter) => parameter * getLength(velocity),
      getCantAngle,
    };
  }
  if (!isBounded(curve) || isParameterisedByDistance(record)) {
    return { curve, toDistance: (parameter) => parameter, getCantAngle };
  }
  const measuredCurve = new ArcLengthCurve(curve);
  return {
    curve: measuredCurve,
    toDistance: (parameter) => measuredCurve.toDistance(parameter),
    getCantAngle,
  };
});
