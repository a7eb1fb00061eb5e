import type { IfcRecord } from '../../step/ifcRecord';
import { requirePoint, requireRecord } from '../attributes';
import type { GeometryContext } from '../geometryContext';
import { requirePoints } from './curveAttributes';
import { Line, Polyline } from './math/linearCurves';
import type { ParametricCurve } from './math/parametricCurve';
import { getUnitVector, scaleVector } from './math/vector';

export function readLine(record: IfcRecord, context: GeometryContext): ParametricCurve {
  const vector = requireRecord(record, 'Dir');
  const direction = getUnitVector(requirePoint(vector, 'Orientation', context));
  return new Line(
    requirePoint(record, 'Pnt', context),
    scaleVector(direction, vector.getNumber('Magnitude') || 1),
  );
}

export function readPolyline(record: IfcRecord, context: GeometryContext): ParametricCurve {
  return new Polyline(requirePoints(record, 'Points', context));
}
