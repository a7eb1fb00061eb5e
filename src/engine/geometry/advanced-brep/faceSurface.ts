import type { IfcRecord } from '../../step/ifcRecord';
import { readPosition, requirePositive } from '../curves/curveAttributes';
import { computeLoopNormal } from '../forms/loop';
import { getColumn } from '../forms/transform';
import { normalizeVector, type Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { createFrame } from '../placement/axisPlacement';
import { createSphere } from '../surfaces/math/circularSurfaces';
import type { ParametricSurface } from '../surfaces/math/parametricSurface';
import { readSurface } from '../surfaces/readSurface';
import type { ShellEdges } from './shellEdges';

/** A seam edge is in its loop twice, and both uses share the same point objects. */
function hasSeam(points: Vector3[]): boolean {
  return new Set(points).size < points.length;
}

/** Turns the sphere's axis through the middle of the face's one loop, away from its edges. */
function fitSphere(
  record: IfcRecord,
  points: Vector3[],
  context: GeometryContext,
): ParametricSurface {
  const axis = normalizeVector(computeLoopNormal(points.flat(), [...points.keys()]));
  if (!axis || hasSeam(points)) return readSurface(record, context);
  const position = createFrame(getColumn(readPosition(record, context), 3), axis, null);
  return createSphere(position, requirePositive(record, 'Radius'), context);
}

/** Reads a face's curved surface, and fits it and `edges` to each other. Null for a planar face. */
export function prepareFaceSurface(
  face: IfcRecord,
  edges: ShellEdges,
  context: GeometryContext,
): ParametricSurface | null {
  const record = face.getRecord('FaceSurface');
  if (!record || record.className === 'IfcPlane') return null;
  const bounds = face.getRecords('Bounds');
  if (record.className === 'IfcSphericalSurface' && bounds.length === 1) {
    return fitSphere(record, edges.facetBound(bounds[0]), context);
  }
  const surface = readSurface(record, context);
  if (record.isA('IfcBSplineSurface')) {
    for (const bound of bounds) edges.divideStraightEdges(bound, surface);
  }
  return surface;
}
