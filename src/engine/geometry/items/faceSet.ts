import { vec3 } from 'gl-matrix';
import type { IfcRecord } from '../../step/ifcRecord';
import { buildAdvancedFaces } from '../advanced-brep/advancedFaces';
import { findItemColor } from '../colors/itemColors';
import { computeLoopNormal, orientHoles } from '../forms/loop';
import { Mesh } from '../forms/mesh';
import type { GeometryContext } from '../geometryContext';
import { SHAPE_PROBLEMS } from '../shapeError';

const coordinates = new Float64Array(3);

/** Builds an IfcConnectedFaceSet, which includes open and closed shells. */
export function buildFaceSet(faceSet: IfcRecord, context: GeometryContext): Mesh {
  const mesh = new Mesh();
  const verticesByPointId = new Map<number, number>();
  const advancedFaces: IfcRecord[] = [];
  const faceIds = faceSet.getReferenceIds('CfsFaces');
  for (let index = 0; index < faceIds.length; index++) {
    const face = context.model.getRecord(faceIds[index]);
    const loops = face ? readPolyLoops(face, mesh, verticesByPointId, context) : [];
    if (face && !loops) advancedFaces.push(face);
    else if (!loops?.length) mesh.problem = SHAPE_PROBLEMS.missingFaces;
    else {
      addPolygon(mesh, loops);
      mesh.colorFacesFrom(mesh.faceCount - 1, findItemColor(faceIds[index], context));
    }
  }
  if (advancedFaces.length > 0) mesh.addMesh(buildAdvancedFaces(advancedFaces, context));
  return mesh;
}

/** Returns null for a face with other kinds of loop, and no loops when a record is missing. */
function readPolyLoops(
  face: IfcRecord,
  mesh: Mesh,
  verticesByPointId: Map<number, number>,
  { model }: GeometryContext,
): number[][] | null {
  const loops: number[][] = [];
  const boundIds = face.getReferenceIds('Bounds');
  for (let boundIndex = 0; boundIndex < boundIds.length; boundIndex++) {
    const bound = model.getRecord(boundIds[boundIndex]);
    const polyLoop = bound?.getRecord('Bound');
    if (!bound || !polyLoop) return [];
    if (polyLoop.className !== 'IfcPolyLoop') return null;

    const pointIds = polyLoop.getReferenceIds('Polygon');
    const loop: number[] = [];
    for (let index = 0; index < pointIds.length; index++) {
      let vertex = verticesByPointId.get(pointIds[index]);
      if (vertex === undefined) {
        if (!model.readCoordinates(pointIds[index], coordinates, 0)) return [];
        vertex = mesh.addVertex(coordinates[0], coordinates[1], coordinates[2]);
        verticesByPointId.set(pointIds[index], vertex);
      }
      loop.push(vertex);
    }
    loops.push(bound.getBoolean('Orientation') === false ? loop.reverse() : loop);
  }
  return loops;
}

/** The largest loop is the outer one: exporters omit IfcFaceOuterBound, or put it on a hole. */
export function addPolygon(mesh: Mesh, loops: number[][]): void {
  if (loops.length === 1) return mesh.addFace(loops[0]);
  const sizes = loops.map((loop) => vec3.squaredLength(computeLoopNormal(mesh.positions, loop)));
  const outerIndex = sizes.reduce((best, size, index) => (size > sizes[best] ? index : best), 0);
  const [outer] = loops.splice(outerIndex, 1);
  mesh.addFace(outer, orientHoles(mesh.positions, outer, loops));
}
