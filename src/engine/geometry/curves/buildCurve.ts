import type { IfcRecord } from '../../step/ifcRecord';
import type { Curve } from '../forms/curve';
import type { GeometryContext } from '../geometryContext';
import { facetCurve } from './math/parametricCurve';
import { readBoundedCurve } from './readCurve';

/** Facets any bounded IfcCurve. */
export function buildCurve(record: IfcRecord, context: GeometryContext): Curve {
  const vertices = facetCurve(readBoundedCurve(record, context));
  return {
    points: vertices.flatMap((vertex) => vertex.point),
    smoothFlags: vertices.map((vertex) => vertex.isSmooth),
  };
}
