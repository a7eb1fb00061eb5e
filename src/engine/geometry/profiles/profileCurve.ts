import type { IfcRecord } from '../../step/ifcRecord';
import { readCircle, readEllipse } from '../curves/conic';
import { Polyline } from '../curves/math/linearCurves';
import type { ParametricCurve } from '../curves/math/parametricCurve';
import { readCurve } from '../curves/readCurve';
import type { GeometryContext } from '../geometryContext';
import { buildProfile } from './buildProfile';
import { listRingPoints } from './math/rings';

/** The outline of a profile, as the generating curve of a swept surface. */
export function readProfileCurve(record: IfcRecord, context: GeometryContext): ParametricCurve {
  const curve = record.getRecord('Curve') ?? record.getRecord('OuterCurve');
  if (curve) return readCurve(curve, context);
  if (record.isA('IfcCircleProfileDef')) return readCircle(record, context);
  if (record.isA('IfcEllipseProfileDef')) return readEllipse(record, context);
  const profile = buildProfile(record, context);
  const points = listRingPoints(profile.regions[0].outer);
  return new Polyline(profile.isOpen ? points : [...points, points[0]]);
}
