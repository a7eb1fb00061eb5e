import type { IfcRecord } from '../../step/ifcRecord';
import { LeadingListReader } from '../../step/leadingLists';
import { requireRecord } from '../attributes';
import { findFaceColors } from '../colors/faceColors';
import { orientHoles } from '../forms/loop';
import { Mesh } from '../forms/mesh';
import { memoizeByContext, type GeometryContext } from '../geometryContext';
import { SHAPE_PROBLEMS } from '../shapeError';

const FACE_CLASS_NAMES = ['IfcIndexedPolygonalFace', 'IfcIndexedPolygonalFaceWithVoids'];
const MISSING_VERTEX = -1;

const getFaceReader = memoizeByContext(
  ({ model }) => new LeadingListReader(model, FACE_CLASS_NAMES, false),
);

/** Also builds an IfcTriangulatedIrregularNetwork, whose negative flags mark voids and holes. */
export function buildTriangulatedFaceSet(faceSet: IfcRecord, context: GeometryContext): Mesh {
  const indices = faceSet.getIntegers('CoordIndex');
  indices.length -= indices.length % 3;
  const loopStarts = listMultiples(indices.length / 3, 3);
  const mesh = createMesh(faceSet, indices, loopStarts, context);
  const flags = faceSet.getNumbers('Flags');
  mesh.isSmooth = faceSet.isA('IfcTriangulatedIrregularNetwork');
  if (!mesh.corners.includes(MISSING_VERTEX) && !flags.some((flag) => flag < 0)) return mesh;
  return rebuildFaces(mesh, (face) => (flags[face] < 0 ? null : []));
}

export function buildPolygonalFaceSet(faceSet: IfcRecord, context: GeometryContext): Mesh {
  const faceIds = faceSet.getReferenceIds('Faces');
  const { items, starts, extendedIndexes } = getFaceReader(context).readLists(faceIds);
  const mesh = createMesh(faceSet, items, starts, context);
  if (!mesh.corners.includes(MISSING_VERTEX) && extendedIndexes.length === 0) return mesh;
  const extendedFaces = new Set(extendedIndexes);
  const pointIndices = readPointIndices(faceSet);
  return rebuildFaces(mesh, (face) => {
    const lists =
      extendedFaces.has(face) &&
      context.model.getRecord(faceIds[face])?.getValue('InnerCoordIndices');
    if (!Array.isArray(lists)) return [];
    return lists.map((list) =>
      convertToVertices([list].flat().map(Number), pointIndices, mesh.vertexCount),
    );
  });
}

/** A mesh with one loop a face, whose corners may be `MISSING_VERTEX`. */
function createMesh(
  faceSet: IfcRecord,
  indices: number[],
  loopStarts: number[],
  context: GeometryContext,
): Mesh {
  const mesh = new Mesh();
  mesh.positions = requireRecord(faceSet, 'Coordinates').getNumbers('CoordList');
  mesh.positions.length -= mesh.positions.length % 3;
  mesh.corners = convertToVertices(indices, readPointIndices(faceSet), mesh.vertexCount);
  mesh.loopStarts = loopStarts;
  mesh.faceStarts = listMultiples(loopStarts.length - 1, 1);
  mesh.faceColors = findFaceColors(faceSet.id, context)?.slice(0, mesh.faceCount) ?? null;
  return mesh;
}

/** From 0 to `count * step`. */
function listMultiples(count: number, step: number): number[] {
  const multiples = [0];
  for (let index = 1; index <= count; index++) multiples.push(index * step);
  return multiples;
}

/** The first release of IFC4 has NormalIndex, a list of lists, where later ones have PnIndex. */
function readPointIndices(faceSet: IfcRecord): number[] | null {
  const value = faceSet.getValue('PnIndex');
  return Array.isArray(value) && typeof value[0] === 'number' ? value.map(Number) : null;
}

/** Replaces each of the one-based `indices` with its vertex, in place. */
function convertToVertices(
  indices: number[],
  pointIndices: number[] | null,
  vertexCount: number,
): number[] {
  for (let index = indices.length - 1; index >= 0; index--) {
    const vertex = (pointIndices ? pointIndices[indices[index] - 1] : indices[index]) - 1;
    indices[index] = vertex >= 0 && vertex < vertexCount ? vertex | 0 : MISSING_VERTEX;
  }
  return indices;
}

/**
 * Gives each face of `source` the holes from `listHoles`, or leaves it out for null. A loop with a
 * missing vertex is left out too, as a problem.
 */
function rebuildFaces(source: Mesh, listHoles: (face: number) => number[][] | null): Mesh {
  const mesh = new Mesh();
  mesh.positions = source.positions;
  mesh.isSmooth = source.isSmooth;
  const checkLoop = (loop: number[]): boolean => {
    if (loop.includes(MISSING_VERTEX)) mesh.problem = SHAPE_PROBLEMS.missingFaces;
    return loop.length > 0 && !loop.includes(MISSING_VERTEX);
  };
  for (let face = 0; face < source.faceCount; face++) {
    const holes = listHoles(face);
    const outer = source.listLoops(face)[0];
    if (!holes || !checkLoop(outer)) continue;
    mesh.addFace(
      outer,
      holes.length > 0 ? orientHoles(mesh.positions, outer, holes.filter(checkLoop)) : holes,
    );
    mesh.colorFacesFrom(mesh.faceCount - 1, source.faceColors?.[face]);
  }
  return mesh;
}
