import type { IfcRecord } from '../../step/ifcRecord';
import { requireRecord } from '../attributes';
import { findFaceColors } from '../colors/faceColors';
import { orientHoles } from '../forms/loop';
import { Mesh } from '../forms/mesh';
import type { GeometryContext } from '../geometryContext';
import { SHAPE_PROBLEMS } from '../shapeError';

/** Also builds an IfcTriangulatedIrregularNetwork, whose negative flags mark voids and holes. */
export function buildTriangulatedFaceSet(faceSet: IfcRecord, context: GeometryContext): Mesh {
  const mesh = createMeshWithVertices(faceSet);
  const indices = faceSet.getNumbers('CoordIndex');
  const pointIndices = readPointIndices(faceSet);
  const flags = faceSet.getNumbers('Flags');
  const colors = findFaceColors(faceSet.id, context);
  for (let face = 0; face * 3 + 2 < indices.length; face++) {
    if (face < flags.length && flags[face] < 0) continue;
    if (!pushCorners(mesh, indices, face * 3, face * 3 + 3, pointIndices)) continue;
    mesh.endFace();
    if (colors) mesh.colorFacesFrom(mesh.faceCount - 1, colors[face]);
  }
  mesh.isSmooth = faceSet.isA('IfcTriangulatedIrregularNetwork');
  return mesh;
}

export function buildPolygonalFaceSet(faceSet: IfcRecord, context: GeometryContext): Mesh {
  const mesh = createMeshWithVertices(faceSet);
  const { model } = context;
  const faceWithVoidsClass = model.schema.findClass('IfcIndexedPolygonalFaceWithVoids');
  const faceIds = faceSet.getReferenceIds('Faces');
  const pointIndices = readPointIndices(faceSet);
  const colors = findFaceColors(faceSet.id, context);
  for (let index = 0; index < faceIds.length; index++) {
    const faceId = faceIds[index];
    const indices = model.readLeadingIntegers(faceId);
    if (!pushCorners(mesh, indices, 0, indices.length, pointIndices)) continue;
    const faceWithVoids = model.getClass(faceId) === faceWithVoidsClass && model.getRecord(faceId);
    if (faceWithVoids) {
      const outer = mesh.corners.splice(-indices.length);
      const holes = readHoles(mesh, faceWithVoids, pointIndices);
      mesh.addFace(outer, orientHoles(mesh.positions, outer, holes));
    } else {
      mesh.endFace();
    }
    if (colors) mesh.colorFacesFrom(mesh.faceCount - 1, colors[index]);
  }
  return mesh;
}

function createMeshWithVertices(faceSet: IfcRecord): Mesh {
  const mesh = new Mesh();
  mesh.positions = requireRecord(faceSet, 'Coordinates').getNumbers('CoordList');
  mesh.positions.length -= mesh.positions.length % 3;
  return mesh;
}

/** The first release of IFC4 has NormalIndex, a list of lists, where later ones have PnIndex. */
function readPointIndices(faceSet: IfcRecord): number[] | null {
  const value = faceSet.getValue('PnIndex');
  return Array.isArray(value) && typeof value[0] === 'number' ? value.map(Number) : null;
}

function readHoles(mesh: Mesh, face: IfcRecord, pointIndices: number[] | null): number[][] {
  const holes: number[][] = [];
  const lists = face.getValue('InnerCoordIndices');
  for (const list of Array.isArray(lists) ? lists : []) {
    const indices = [list].flat().map(Number);
    if (pushCorners(mesh, indices, 0, indices.length, pointIndices))
      holes.push(mesh.corners.splice(-indices.length));
  }
  return holes;
}

/** Pushes a range of one-based `indices`. If a point is missing, pushes none and notes a problem. */
function pushCorners(
  mesh: Mesh,
  indices: number[],
  start: number,
  end: number,
  pointIndices: number[] | null,
): boolean {
  const { corners, vertexCount } = mesh;
  let isValid = end > start;
  for (let index = start; index < end; index++) {
    const pointNumber = pointIndices ? pointIndices[indices[index] - 1] : indices[index];
    isValid &&= pointNumber >= 1 && pointNumber <= vertexCount;
    corners.push((pointNumber - 1) | 0);
  }
  if (isValid) return true;
  corners.length -= end - start;
  mesh.problem = SHAPE_PROBLEMS.missingFaces;
  return false;
}
