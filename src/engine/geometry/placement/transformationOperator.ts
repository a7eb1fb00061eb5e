import { mat4, vec3 } from 'gl-matrix';
import type { IfcRecord } from '../../step/ifcRecord';
import { readDirection, readPoint } from '../attributes';
import { createTransform, IDENTITY, type Transform } from '../forms/transform';
import { crossVectors, deriveXAxis, type Vector3 } from '../forms/vector';
import { memoizeByRecordKey, type GeometryContext } from '../geometryContext';

const MAX_CACHED_OPERATOR_COUNT = 16;

/** Exporters give most mapped items one shared identity operator. */
export const getMappingTarget = memoizeByRecordKey(
  (operator) => operator.id,
  (operator, context): Transform => {
    const transform = readTransformationOperator(operator, context);
    return mat4.exactEquals(transform, IDENTITY) ? IDENTITY : transform;
  },
  MAX_CACHED_OPERATOR_COUNT,
);

/** Reads any IfcCartesianTransformationOperator, with the axes of IfcBaseAxis; identity for null. */
export function readTransformationOperator(
  operator: IfcRecord | null,
  context: GeometryContext,
): Transform {
  if (!operator) return IDENTITY;
  const yHint = readDirection(operator, 'Axis2', context);
  let xHint = readDirection(operator, 'Axis1', context);
  if (!xHint && yHint && operator.isA('IfcCartesianTransformationOperator2D')) {
    xHint = [yHint[1], -yHint[0], 0];
  }
  const zAxis: Vector3 = readDirection(operator, 'Axis3', context) ?? [0, 0, 1];
  const xAxis = deriveXAxis(zAxis, xHint);
  const yAxis = crossVectors(zAxis, xAxis);
  if (yHint && vec3.dot(yAxis, yHint) < 0) vec3.negate(yAxis, yAxis);

  const scale = operator.getNumber('Scale') ?? 1;
  vec3.scale(xAxis, xAxis, scale);
  vec3.scale(yAxis, yAxis, operator.getNumber('Scale2') ?? scale);
  vec3.scale(zAxis, zAxis, operator.getNumber('Scale3') ?? scale);
  const origin = readPoint(operator, 'LocalOrigin', context) ?? [0, 0, 0];
  return createTransform(xAxis, yAxis, zAxis, origin);
}
