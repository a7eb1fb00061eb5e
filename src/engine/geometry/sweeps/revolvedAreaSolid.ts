import type { IfcRecord } from '../../step/ifcRecord';
import { requireNumber, requireRecord } from '../attributes';
import { readPosition } from '../curves/curveAttributes';
import { FULL_TURN, RADIANS_PER_DEGREE } from '../curves/math/numeric';
import type { Mesh } from '../forms/mesh';
import type { GeometryContext } from '../geometryContext';
import { readAxisPlacement } from '../placement/axisPlacement';
import { requireProfile } from '../profiles/buildProfile';
import { getRotationAxis } from '../surfaces/math/revolutionSurface';
import { revolveProfile } from './math/revolve';

/** Covers a full turn written with few digits, such as 6.283. */
const FULL_TURN_TOLERANCE = 0.005;

/** An angle of more than a full turn is in degrees that the file did not declare. */
function readAngle(record: IfcRecord, context: GeometryContext): number {
  const value = requireNumber(record, 'Angle');
  const declaredAngle = value * context.radiansPerUnit;
  const angle =
    Math.abs(declaredAngle) > FULL_TURN + FULL_TURN_TOLERANCE
      ? value * RADIANS_PER_DEGREE
      : declaredAngle;
  return Math.abs(angle) > FULL_TURN - FULL_TURN_TOLERANCE ? FULL_TURN : angle;
}

/** IfcRevolvedAreaSolid and IfcRevolvedAreaSolidTapered. */
export function buildRevolvedAreaSolid(record: IfcRecord, context: GeometryContext): Mesh {
  const start = requireProfile(record, 'SweptArea', context);
  const end = record.isA('IfcRevolvedAreaSolidTapered')
    ? requireProfile(record, 'EndSweptArea', context)
    : start;
  const axis = getRotationAxis(readAxisPlacement(requireRecord(record, 'Axis'), context));
  const mesh = revolveProfile(start, end, axis, readAngle(record, context), context);
  return mesh.applyTransform(readPosition(record, context));
}
