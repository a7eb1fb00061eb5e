import type { IfcRecord } from '../step/ifcRecord';
import { normalizeVector, type Vector3 } from './forms/vector';
import type { GeometryContext } from './geometryContext';
import { createInvalidAttributeError } from './shapeError';

export function requireRecord(record: IfcRecord, attributeName: string): IfcRecord {
  const value = record.getRecord(attributeName);
  if (!value) throw createInvalidAttributeError(record, attributeName);
  return value;
}

export function requireNumber(record: IfcRecord, attributeName: string): number {
  const value = record.getNumber(attributeName);
  if (value === null || !Number.isFinite(value)) {
    throw createInvalidAttributeError(record, attributeName);
  }
  return value;
}

/** The IfcCartesianPoint that the attribute references; z is 0 for a 2D point. */
export function readPoint(
  record: IfcRecord,
  attributeName: string,
  context: GeometryContext,
): Vector3 | null {
  const id = record.getReferenceId(attributeName);
  if (id === null) return null;
  const point: Vector3 = [NaN, NaN, NaN];
  return context.model.readCoordinates(id, point, 0) ? point : null;
}

export function requirePoint(
  record: IfcRecord,
  attributeName: string,
  context: GeometryContext,
): Vector3 {
  const point = readPoint(record, attributeName, context);
  if (!point) throw createInvalidAttributeError(record, attributeName);
  return point;
}

/** The IfcDirection that the attribute references, normalized; null when unset or zero. */
export function readDirection(
  record: IfcRecord,
  attributeName: string,
  context: GeometryContext,
): Vector3 | null {
  const ratios = readPoint(record, attributeName, context);
  return ratios && normalizeVector(ratios);
}
