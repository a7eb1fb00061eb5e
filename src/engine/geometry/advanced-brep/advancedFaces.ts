import type { IfcRecord } from '../../step/ifcRecord';
import { findItemColor } from '../colors/itemColors';
import { addPolygon } from '../forms/arrangeLoops';
import { Mesh } from '../forms/mesh';
import type { GeometryContext } from '../geometryContext';
import { MIN_LOOP_VERTICES } from '../profiles/math/rings';
import { getShapeProblem } from '../shapeError';
import type { ParametricSurface } from '../surfaces/math/parametricSurface';
import { addTrimmedFace } from '../surfaces/math/trimmedFace';
import { addPoint } from '../sweeps/math/skewQuad';
import { prepareFaceSurface } from './faceSurface';
import { ShellEdges } from './shellEdges';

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

/** Builds IfcFaceSurface records, and plain IfcFace records as planar. Leaves a broken face out. */
export function buildAdvancedFaces(faces: IfcRecord[], context: GeometryContext): Mesh {
  const mesh = new Mesh();
  const edges = new ShellEdges(context);
  const preparedFaces: { face: IfcRecord; surface: ParametricSurface | null }[] = [];
  for (const face of faces) {
    try {
      preparedFaces.push({ face, surface: prepareFaceSurface(face, edges, context) });
    } catch (error) {
      mesh.problem = getShapeProblem(error);
    }
  }
  for (const { face, surface } of preparedFaces) {
    const firstFaceIndex = mesh.faceCount;
    try {
      addAdvancedFace(mesh, face, surface, edges, context);
    } catch (error) {
      mesh.problem = getShapeProblem(error);
    }
    mesh.colorFacesFrom(firstFaceIndex, findItemColor(face.id, context));
  }
  return mesh;
}

export function buildAdvancedFace(face: IfcRecord, context: GeometryContext): Mesh {
  return buildAdvancedFaces([face], context);
}
