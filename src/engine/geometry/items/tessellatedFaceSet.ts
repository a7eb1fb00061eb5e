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
    const triangle = resolveLoop(mesh, indices.slice(face * 3, face * 3 + 3), pointIndices);
    if (!triangle) continue;
    mesh.addFace(triangle);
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
    const outer = resolveLoop(mesh, model.readLeadingIntegers(faceId), pointIndices);
    if (!outer) continue;
    const hasVoids = model.getClass(faceId) === faceWithVoidsClass;
    const innerLists = hasVoids ? model.getRecord(faceId)?.getValue('InnerCoordIndices') : null;
    if (Array.isArray(innerLists)) {
      const holes = innerLists
        .map((list) => resolveLoop(mesh, [list].flat().map(Number), pointIndices))
        .filter((hole) => hole !== null);
      mesh.addFace(outer, orientHoles(mesh.positions, outer, holes));
    } else {
      mesh.addFace(outer);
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

/** Turns one-based `indices` into vertices, in place. Notes a problem if any is missing. */
function resolveLoop(
  mesh: Mesh,
  indices: number[],
  pointIndices: number[] | null,
): number[] | null {
  const { vertexCount } = mesh;
  let isValid = indices.length > 0;
  for (let corner = 0; corner < indices.length; corner++) {
    const pointNumber = pointIndices ? pointIndices[indices[corner] - 1] : indices[corner];
    isValid &&= pointNumber >= 1 && pointNumber <= vertexCount;
    indices[corner] = (pointNumber - 1) | 0;
  }
  if (!isValid) mesh.problem = SHAPE_PROBLEMS.missingFaces;
  return isValid ? indices : null;
}
