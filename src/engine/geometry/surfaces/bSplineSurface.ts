import type { IfcRecord } from '../../step/ifcRecord';
import { readControlPoints, readSplineBasis } from '../curves/bSplineCurve';
import type { GeometryContext } from '../geometryContext';
import { createInvalidAttributeError } from '../shapeError';
import type { ParametricSurface } from './math/parametricSurface';
import { createSplineSurface } from './math/splineSurface';

const U_ATTRIBUTES = { degree: 'UDegree', knots: 'UKnots', multiplicities: 'UMultiplicities' };
const V_ATTRIBUTES = { degree: 'VDegree', knots: 'VKnots', multiplicities: 'VMultiplicities' };

export function readBSplineSurface(record: IfcRecord, context: GeometryContext): ParametricSurface {
  const controlPoints = readControlPoints(record, context);
  const rowValues = record.getValue('ControlPointsList');
  const rowCount = Array.isArray(rowValues) ? rowValues.length : 0;
  const columnCount = controlPoints.length / rowCount;
  if (!Number.isInteger(columnCount))
    throw createInvalidAttributeError(record, 'ControlPointsList');
  const rows = Array.from({ length: rowCount }, (_, row) =>
    controlPoints.slice(row * columnCount, (row + 1) * columnCount),
  );
  return createSplineSurface(
    readSplineBasis(record, U_ATTRIBUTES, rowCount),
    readSplineBasis(record, V_ATTRIBUTES, columnCount),
    rows,
    context.chordTolerance,
  );
}
