import type { IfcRecord } from '../../step/ifcRecord';
import { findItemColor } from '../colors/itemColors';
import { Mesh } from '../forms/mesh';
import type { GeometryContext } from '../geometryContext';
import { addPolygon } from '../items/faceSet';
import { MIN_LOOP_VERTICES } from '../profiles/math/rings';
import { addTrimmedFace } from '../surfaces/math/trimmedFace';
import { readSurface } from '../surfaces/readSurface';
import { addPoint } from '../sweeps/math/skewQuad';
import { facetBound } from './edges';

function addAdvancedFace(mesh: Mesh, face: IfcRecord, context: GeometryContext): void {
  const bounds = face.getRecords('Bounds');
  const loops = bounds
    .map((bound) => facetBound(bound, context))
    .filter((points) => points.length >= MIN_LOOP_VERTICES);
  const surface = face.getRecord('FaceSurface');
  if (surface && !surface.isA('IfcPlane')) {
    const hasNaturalOutline = bounds.every((bound) =>
      bound.getRecord('Bound')?.isA('IfcVertexLoop'),
    );
    const boundary = {
      loops,
      isSameSense: face.getBoolean('SameSense') ?? true,
      hasNaturalOutline,
    };
    addTrimmedFace(mesh, readSurface(surface, context), boundary, context.chordTolerance);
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
  for (const face of faces) {
    const firstFaceIndex = mesh.faceCount;
    addAdvancedFace(mesh, face, context);
    mesh.colorFacesFrom(firstFaceIndex, findItemColor(face.id, context));
  }
  return mesh;
}

export function buildAdvancedFace(face: IfcRecord, context: GeometryContext): Mesh {
  return buildAdvancedFaces([face], context);
}
