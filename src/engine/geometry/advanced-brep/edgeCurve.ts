import type { IfcRecord } from '../../step/ifcRecord';
import { requireRecord } from '../attributes';
import { facetCurve } from '../curves/math/parametricCurve';
import { trimCurve } from '../curves/math/trimCurve';
import { readCurve } from '../curves/readCurve';
import type { Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';

/** The edge's own vertices trim it, so a trimmed curve counts only for its basis and its sense. */
export function facetEdgeCurve(
  geometry: IfcRecord,
  ends: Vector3[],
  isForward: boolean,
  context: GeometryContext,
): Vector3[] {
  const { className } = geometry;
  if (className === 'IfcLine') return ends;
  if (className === 'IfcPolyline' && geometry.getReferenceIds('Points').length === 2) return ends;
  if (className === 'IfcTrimmedCurve') {
    const basis = requireRecord(geometry, 'BasisCurve');
    if (basis.className === 'IfcLine') return ends;
    const isSameSense = geometry.getBoolean('SenseAgreement') ?? true;
    return facetEdgeCurve(basis, ends, isForward === isSameSense, context);
  }
  const basis = readCurve(geometry, context);
  const curve = trimCurve(
    basis,
    basis.findParameter(ends[0]),
    basis.findParameter(ends[1]),
    isForward,
    context.chordTolerance,
  );
  const points = facetCurve(curve).map((vertex) => vertex.point);
  points[0] = ends[0];
  points[points.length - 1] = ends[1];
  return points;
}
