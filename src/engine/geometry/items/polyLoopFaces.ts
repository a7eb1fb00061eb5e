import { forEachIndex } from '../../forEachIndex';
import type { IfcModel } from '../../step/ifcModel';
import { LeadingListReader, MISSING_ITEM } from '../../step/leadingLists';
import { arrangeLoops } from '../forms/arrangeLoops';
import { Mesh } from '../forms/mesh';
import { memoizeByContext, type GeometryContext } from '../geometryContext';

/** Direct-mapped by point id. A miss only repeats a vertex, which welding merges later. */
const SLOT_MASK = 0x3fff;
const vertexSlots = new Int32Array(SLOT_MASK + 1);

const getReaders = memoizeByContext(({ model }) => ({
  faceReader: new LeadingListReader(model, ['IfcFace'], true),
  boundReader: new LeadingListReader(model, ['IfcFaceBound', 'IfcFaceOuterBound'], true),
  loopReader: new LeadingListReader(model, ['IfcPolyLoop'], true),
}));

/**
 * A mesh with a face for each of `faceIds`. A face that lacks a record, or that is no plain polygon,
 * has `MISSING_ITEM` among its corners.
 */
export function readPolyLoopFaces(faceIds: readonly number[], context: GeometryContext): Mesh {
  const { model } = context;
  const { faceReader, boundReader, loopReader } = getReaders(context);
  const faces = faceReader.readLists(faceIds);
  const bounds = boundReader.readLists(faces.items);
  const hasOneLoopEach = bounds.items.length === faces.items.length;
  const loops = loopReader.readLists(
    hasOneLoopEach
      ? bounds.items
      : faces.items.map((_, bound) => bounds.items[bounds.starts[bound]]),
  );

  const mesh = new Mesh();
  mesh.faceStarts = faces.starts;
  mesh.loopStarts = loops.starts;
  mesh.corners = loops.items;
  readPositions(mesh, numberVertices(mesh.corners), model);
  for (const loop of bounds.extendedIndexes) {
    const boundId = faces.items[loop];
    const isReversed =
      boundId !== MISSING_ITEM && model.getRecord(boundId)?.getBoolean('Orientation') === false;
    if (isReversed) mesh.reverseLoop(loop);
  }
  if (faces.items.length > faceIds.length) arrangeFacesWithHoles(mesh);
  return mesh;
}

function arrangeFacesWithHoles(mesh: Mesh): void {
  const { faceStarts, faceCount } = mesh;
  for (let face = 0; face < faceCount; face++) {
    if (faceStarts[face + 1] - faceStarts[face] > 1) arrangeLoops(mesh, face);
  }
}

/** Replaces each point id in `corners` with a vertex index. Returns the point id of each vertex. */
function numberVertices(corners: number[]): number[] {
  const pointIds: number[] = [];
  const cornerCount = corners.length;
  for (let corner = 0, vertexCount = 0; corner < cornerCount; corner++) {
    const pointId = corners[corner];
    let vertex = vertexSlots[pointId & SLOT_MASK];
    if (vertex >= vertexCount || pointIds[vertex] !== pointId) {
      vertex = vertexSlots[pointId & SLOT_MASK] = vertexCount++;
      pointIds.push(pointId);
    }
    corners[corner] = vertex;
  }
  return pointIds;
}

function readPositions(mesh: Mesh, pointIds: readonly number[], model: IfcModel): void {
  const { positions } = mesh;
  const missingVertices = new Set<number>();
  forEachIndex(pointIds.length, (vertex) => {
    const pointId = pointIds[vertex];
    positions.push(0, 0, 0);
    if (pointId !== MISSING_ITEM && model.readCoordinates(pointId, positions, vertex * 3)) return;
    missingVertices.add(vertex);
  });
  if (missingVertices.size === 0) return;
  mesh.corners = mesh.corners.map((vertex) =>
    missingVertices.has(vertex) ? MISSING_ITEM : vertex,
  );
}
