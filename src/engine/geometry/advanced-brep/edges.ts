import type { IfcRecord } from '../../step/ifcRecord';
import { requirePoint, requireRecord } from '../attributes';
import { requirePoints } from '../curves/curveAttributes';
import { facetCurve } from '../curves/math/parametricCurve';
import { trimCurve } from '../curves/math/trimCurve';
import { removeRepeatedPoints } from '../curves/math/vector';
import { readCurve } from '../curves/readCurve';
import type { Vector3 } from '../forms/vector';
import { memoizeByRecord, type GeometryContext } from '../geometryContext';

const readVertex = memoizeByRecord((vertex, context) =>
  requirePoint(vertex, 'VertexGeometry', context),
);

/** The edge's own vertices trim it, so a trimmed curve counts only for its basis and its sense. */
function facetEdgeCurve(
  geometry: IfcRecord,
  ends: Vector3[],
  isForward: boolean,
  context: GeometryContext,
): Vector3[] {
  if (geometry.isA('IfcTrimmedCurve')) {
    const isSameSense = geometry.getBoolean('SenseAgreement') ?? true;
    return facetEdgeCurve(
      requireRecord(geometry, 'BasisCurve'),
      ends,
      isForward === isSameSense,
      context,
    );
  }
  if (geometry.isA('IfcLine') || geometry.getReferenceIds('Points').length === 2) return ends;
  const basis = readCurve(geometry, context);
  const curve = trimCurve(
    basis,
    basis.findParameter(ends[0]),
    basis.findParameter(ends[1]),
    isForward,
    context.chordTolerance,
  );
  const innerVertices = facetCurve(curve).slice(1, -1);
  return [ends[0], ...innerVertices.map((vertex) => vertex.point), ends[1]];
}

/** Each edge is faceted once, so the two faces that share it meet at the same points. */
const facetEdge = memoizeByRecord((edge, context): Vector3[] => {
  const ends = [
    readVertex(requireRecord(edge, 'EdgeStart'), context),
    readVertex(requireRecord(edge, 'EdgeEnd'), context),
  ];
  const geometry = edge.getRecord('EdgeGeometry');
  return geometry
    ? facetEdgeCurve(geometry, ends, edge.getBoolean('SameSense') ?? true, context)
    : ends;
});

function facetOrientedEdge(orientedEdge: IfcRecord, context: GeometryContext): Vector3[] {
  const points = facetEdge(requireRecord(orientedEdge, 'EdgeElement'), context);
  return orientedEdge.getBoolean('Orientation') === false ? [...points].reverse() : points;
}

/** The points of an IfcFaceBound in its own direction; none for a vertex loop. */
export function facetBound(bound: IfcRecord, context: GeometryContext): Vector3[] {
  const loop = requireRecord(bound, 'Bound');
  const points = loop.isA('IfcPolyLoop') ? requirePoints(loop, 'Polygon', context) : [];
  for (const edge of loop.getRecords('EdgeList')) points.push(...facetOrientedEdge(edge, context));
  const distinctPoints = removeRepeatedPoints(points, context.pointTolerance);
  return bound.getBoolean('Orientation') === false ? distinctPoints.reverse() : distinctPoints;
}
