import type { IfcRecord } from '../../step/ifcRecord';
import { StepTypedValue } from '../../step/stepValue';
import { requireNumber } from '../attributes';
import type { Transform } from '../forms/transform';
import type { Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { readAxisPlacement } from '../placement/axisPlacement';
import { createInvalidAttributeError } from '../shapeError';

export function requirePositive(record: IfcRecord, attributeName: string): number {
  const value = requireNumber(record, attributeName);
  if (value <= 0) throw createInvalidAttributeError(record, attributeName);
  return value;
}

export function readPosition(record: IfcRecord, context: GeometryContext): Transform {
  return readAxisPlacement(record.getRecord('Position'), context);
}

/** The two or more IfcCartesianPoint records that the attribute lists, nested lists flattened. */
export function requirePoints(
  record: IfcRecord,
  attributeName: string,
  context: GeometryContext,
): Vector3[] {
  const ids = record.getReferenceIds(attributeName);
  const points: Vector3[] = [];
  for (let index = 0; index < ids.length; index++) {
    const point: Vector3 = [NaN, NaN, NaN];
    if (context.model.readCoordinates(ids[index], point, 0)) points.push(point);
  }
  if (points.length < Math.max(ids.length, 2))
    throw createInvalidAttributeError(record, attributeName);
  return points;
}

export function requireRecords(
  record: IfcRecord,
  attributeName: string,
  minCount = 1,
): IfcRecord[] {
  const records = record.getRecords(attributeName);
  if (records.length < minCount) throw createInvalidAttributeError(record, attributeName);
  return records;
}

/** True when an IfcCurveMeasureSelect holds a length, and not a parameter. */
export function isLengthMeasure(record: IfcRecord, attributeName: string): boolean {
  const value = record.getValue(attributeName);
  return value instanceof StepTypedValue && value.typeName.endsWith('LENGTHMEASURE');
}

export function isParameterValue(record: IfcRecord, attributeName: string): boolean {
  const value = record.getValue(attributeName);
  return value instanceof StepTypedValue && value.typeName === 'IFCPARAMETERVALUE';
}
