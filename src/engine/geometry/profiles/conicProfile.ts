import type { IfcRecord } from '../../step/ifcRecord';
import { requirePositive } from '../curves/curveAttributes';
import type { Profile } from '../forms/profile';
import type { GeometryContext } from '../geometryContext';
import { createDiskProfile, createEllipseRing } from './math/outline';
import { createAreaProfile } from './math/rings';

/** IfcCircleProfileDef and IfcCircleHollowProfileDef. */
export function buildCircleProfile(record: IfcRecord, context: GeometryContext): Profile {
  const radius = requirePositive(record, 'Radius');
  const wallThickness = record.getNumber('WallThickness') ?? radius;
  return createDiskProfile(radius, radius - wallThickness, context);
}

export function buildEllipseProfile(record: IfcRecord, context: GeometryContext): Profile {
  const xRadius = requirePositive(record, 'SemiAxis1');
  const yRadius = requirePositive(record, 'SemiAxis2');
  return createAreaProfile(createEllipseRing(xRadius, yRadius, context));
}
