import type { IfcRecord } from '../../step/ifcRecord';
import { findItemColor } from '../colors/itemColors';
import { Mesh } from '../forms/mesh';
import type { GeometryContext } from '../geometryContext';
import { addPolygon } from '../items/faceSet';
import { MIN_LOOP_VERTICES } from '../profiles/math/rings';
import type { ParametricSurface } from '../surfaces/math/parametricSurface';
import { addTrimmedFace } from '../surfaces/math/trimmedFace';
import { readSurface } from '../surfaces/readSurface';
import { addPoint } from '../sweeps/math/skewQuad';
import { ShellEdges } from './shellEdges';

/** Reads a curved surface and fits its edges to it. Returns null for a planar face. */
function prepareSurface(
  face: IfcRecord,
  edges: ShellEdges,
  context: GeometryContext,
): ParametricSurface | null {
  const record = face.getRecord('FaceSurface');
  if (!record || record.className === 'IfcPlane') return null;
  const surface = readSurface(record, context);
  if (record.isA('IfcBSplineSurface')) {
    for (const bound of face.getRecords('Bounds')) edges.divideStraightEdges(bound, surface);
  }
  return surface;
}

function addAdvancedFace(
  mesh: Mesh,
  face: IfcRecord,
  surface: ParametricSurface | null,
  edges: ShellEdges,
  context: GeometryContext,
): void {
  const bounds = face.getRecords('Bounds');
  const loops = bounds
    .map((bound) => edges.facetBound(bound))
    .filter((points) => points.length >= MIN_LOOP_VERTICES);
  if (surface) {
    const hasNaturalOutline = bounds.every((bound) =>
      bound.getRecord('Bound')?.isA('IfcVertexLoop'),
    );
    const boundary = {
      loops,
      isSameSense: face.getBoolean('SameSense') ?? true,
      hasNaturalOutline,
    };
    addTrimmedFace(mesh, surface, boundary, context.chordTolerance);
  } else if (loops.length > 0) {
    addPolygon(
      mesh,
      loops.map((points) => points.map((point) => addPoint(mesh, point))),
    );
  }
}

/** Builds IfcFaceSurface records, and plain IfcFace records, which are planar. */
export function buildAdvancedFaces(faces: IfcRecord[], context: GeometryContext): Mesh {
  const mesh = new Mesh();
  const edges = new ShellEdges(context);
  const surfaces = faces.map((face) => prepareSurface(face, edges, context));
  faces.forEach((face, index) => {
    const firstFaceIndex = mesh.faceCount;
    addAdvancedFace(mesh, face, surfaces[index], edges, context);
    mesh.colorFacesFrom(firstFaceIndex, findItemColor(face.id, context));
  });
  return mesh;
}

export function buildAdvancedFace(face: IfcRecord, context: GeometryContext): Mesh {
  return buildAdvancedFaces([face], context);
}
