import { vec3 } from 'gl-matrix';
import type { IfcModel } from '../../step/ifcModel';
import type { IfcRecord } from '../../step/ifcRecord';
import { buildAdvancedFaces } from '../advanced-brep/advancedFaces';
import { findItemColor, getStyledItems } from '../colors/itemColors';
import { computeLoopNormal, orientHoles } from '../forms/loop';
import { Mesh } from '../forms/mesh';
import type { GeometryContext } from '../geometryContext';
import { SHAPE_PROBLEMS } from '../shapeError';

const NO_RECORD = -1;
const coordinates = new Float64Array(3);

/** Builds an IfcConnectedFaceSet, which includes open and closed shells. */
export function buildFaceSet(faceSet: IfcRecord, context: GeometryContext): Mesh {
  const { model } = context;
  const mesh = new Mesh();
  const verticesByPointId = new Map<number, number>();
  const styledItems = getStyledItems(context);
  const advancedFaces: IfcRecord[] = [];
  const faceIds = faceSet.getReferenceIds('CfsFaces');
  for (let index = 0; index < faceIds.length; index++) {
    const loops = readPolyLoops(faceIds[index], mesh, verticesByPointId, model);
    const advancedFace = loops ? null : model.getRecord(faceIds[index]);
    if (advancedFace) advancedFaces.push(advancedFace);
    else if (!loops?.length) mesh.problem = SHAPE_PROBLEMS.missingFaces;
    else {
      addPolygon(mesh, loops);
      if (styledItems.has(faceIds[index])) {
        mesh.colorFacesFrom(mesh.faceCount - 1, findItemColor(faceIds[index], context));
      }
    }
  }
  if (advancedFaces.length === 0) return mesh;
  const advancedMesh = buildAdvancedFaces(advancedFaces, context);
  advancedMesh.addMesh(mesh);
  return advancedMesh;
}

/** Returns null for a face with other kinds of loop, and no loops when a record is missing. */
function readPolyLoops(
  faceId: number,
  mesh: Mesh,
  verticesByPointId: Map<number, number>,
  model: IfcModel,
): number[][] | null {
  const boundIds = model.readLeadingReferences(faceId);
  const loops = new Array<number[]>(boundIds.length);
  for (let boundIndex = 0; boundIndex < boundIds.length; boundIndex++) {
    const bound = model.getRecord(boundIds[boundIndex]);
    const loopId = bound?.getReferenceId('Bound') ?? NO_RECORD;
    const loopClass = model.getClass(loopId);
    if (!bound || !loopClass) return [];
    if (loopClass.name !== 'IfcPolyLoop') return null;

    // Each point id is replaced by its vertex index.
    const loop = model.readLeadingReferences(loopId);
    for (let index = 0; index < loop.length; index++) {
      const pointId = loop[index];
      let vertex = verticesByPointId.get(pointId);
      if (vertex === undefined) {
        if (!model.readCoordinates(pointId, coordinates, 0)) return [];
        vertex = mesh.addVertex(coordinates[0], coordinates[1], coordinates[2]);
        verticesByPointId.set(pointId, vertex);
      }
      loop[index] = vertex;
    }
    loops[boundIndex] = bound.getBoolean('Orientation') === false ? loop.reverse() : loop;
  }
  return loops;
}

/** The largest loop is the outer one: exporters omit IfcFaceOuterBound, or put it on a hole. */
export function addPolygon(mesh: Mesh, loops: number[][]): void {
  if (loops.length === 1) return mesh.addFace(loops[0]);
  let outerIndex = 0;
  let outerSize = 0;
  for (let index = 0; index < loops.length; index++) {
    const size = vec3.squaredLength(computeLoopNormal(mesh.positions, loops[index]));
    if (size <= outerSize) continue;
    outerIndex = index;
    outerSize = size;
  }
  const [outer] = loops.splice(outerIndex, 1);
  mesh.addFace(outer, orientHoles(mesh.positions, outer, loops));
}
