import type { IfcRecord } from '../../step/ifcRecord';
import { readDirection, requireRecord } from '../attributes';
import { getColumn, type Transform } from '../forms/transform';
import { deriveXAxis } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { createFrame, readAxisPlacement } from '../placement/axisPlacement';
import { readDistanceExpression } from './distanceExpression';
import { getLinearPositionFrame } from './math/alignment';
import { readAlignment } from './readAlignment';

/**
 * An IfcAxis2PlacementLinear. Unset axes follow the curve. Exporters write explicit axes in the
 * coordinate system that holds the curve, so they are not turned with the tangent.
 */
function readAxisPlacementLinear(placement: IfcRecord, context: GeometryContext): Transform {
  const location = requireRecord(placement, 'Location');
  const alignment = readAlignment(requireRecord(location, 'BasisCurve'), context);
  const frame = getLinearPositionFrame(alignment, readDistanceExpression(location, alignment));
  const xAxis = readDirection(placement, 'RefDirection', context) ?? getColumn(frame, 0);
  const zAxis =
    readDirection(placement, 'Axis', context) ?? deriveXAxis(xAxis, getColumn(frame, 2));
  return createFrame(getColumn(frame, 3), zAxis, xAxis);
}

export function readAnyAxisPlacement(placement: IfcRecord, context: GeometryContext): Transform {
  return placement.isA('IfcAxis2PlacementLinear')
    ? readAxisPlacementLinear(placement, context)
    : readAxisPlacement(placement, context);
}
