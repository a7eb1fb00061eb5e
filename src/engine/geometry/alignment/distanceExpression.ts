import type { IfcRecord } from '../../step/ifcRecord';
import { requireNumber } from '../attributes';
import { isParameterValue } from '../curves/curveAttributes';
import type { Alignment, LinearPosition } from './math/alignment';

/** An IfcPointByDistanceExpression, or IFC4X1's IfcDistanceExpression. */
export function readDistanceExpression(
  expression: IfcRecord,
  alignment: Alignment,
): LinearPosition {
  const measure = requireNumber(expression, 'DistanceAlong');
  return {
    distance: isParameterValue(expression, 'DistanceAlong')
      ? alignment.toDistance(measure)
      : measure,
    offset: [
      expression.getNumber('OffsetLongitudinal') ?? 0,
      expression.getNumber('OffsetLateral') ?? 0,
      expression.getNumber('OffsetVertical') ?? 0,
    ],
  };
}
