import type { IfcRecord } from '../../step/ifcRecord';
import { readPoint, requireNumber, requireRecord } from '../attributes';
import { requireCurve } from '../curves/readCurve';
import type { Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { createInvalidAttributeError } from '../shapeError';
import { getSurfacePoint } from '../surfaces/math/parametricSurface';
import { requireSurface } from '../surfaces/readSurface';

/** The position of an IfcVertexPoint, given by coordinates or by parameters. */
export function readVertexPoint(vertex: IfcRecord, context: GeometryContext): Vector3 {
  const cartesianPoint = readPoint(vertex, 'VertexGeometry', context);
  if (cartesianPoint) return cartesianPoint;
  const point = requireRecord(vertex, 'VertexGeometry');
  if (point.className === 'IfcPointOnCurve') {
    return requireCurve(point, 'BasisCurve', context).getPoint(
      requireNumber(point, 'PointParameter'),
    );
  }
  if (point.className !== 'IfcPointOnSurface')
    throw createInvalidAttributeError(vertex, 'VertexGeometry');
  return getSurfacePoint(
    requireSurface(point, 'BasisSurface', context),
    requireNumber(point, 'PointParameterU'),
    requireNumber(point, 'PointParameterV'),
  );
}
