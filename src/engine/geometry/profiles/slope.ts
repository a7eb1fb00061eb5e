import type { IfcRecord } from '../../step/ifcRecord';
import type { GeometryContext } from '../geometryContext';

/** The tangent of an optional slope angle. */
export function readSlope(
  record: IfcRecord,
  attributeName: string,
  context: GeometryContext,
): number {
  return Math.tan((record.getNumber(attributeName) ?? 0) * context.radiansPerUnit);
}
