import { vec3 } from 'gl-matrix';
import type { IfcModel } from '../../step/ifcModel';
import { ReferenceReader } from '../../step/referenceReader';
import { computeLoopNormal, orientHoles } from '../forms/loop';
import type { Mesh } from '../forms/mesh';

type FaceStatus = 'added' | 'missing' | 'advanced';

/** Direct-mapped by point id. A miss only repeats a vertex, which welding merges later. */
const SLOT_MASK = 0x3fff;
const vertexSlots = new Int32Array(SLOT_MASK + 1);
const coordinates = [NaN, NaN, NaN];

/** Adds to one mesh the faces that IfcPolyLoop records bound. */
export class PolyLoopFaces {
  private readonly face: ReferenceReader;
  private readonly loop: ReferenceReader;
  /** By vertex index. */
  private readonly pointIds: number[] = [];

  /** `mesh` is empty. */
  constructor(
    private readonly mesh: Mesh,
    private readonly model: IfcModel,
  ) {
    this.face = new ReferenceReader(model);
    this.loop = new ReferenceReader(model);
  }

  /** Adds no face when one of its records is missing, or when it has another kind of loop. */
  addFace(faceId: number): FaceStatus {
    const { mesh, face } = this;
    face.readRecord(faceId);
    if (face.count === 0) return 'missing';
    const start = mesh.corners.length;
    const loops: number[][] | null = face.count > 1 ? [] : null;
    for (let index = 0; index < face.count; index++) {
      const status = this.appendCorners(face.ids[index]);
      if (status !== 'added') {
        mesh.corners.length = start;
        return status;
      }
      loops?.push(mesh.corners.splice(start));
    }
    if (loops) addPolygon(mesh, loops);
    else mesh.endFace();
    return 'added';
  }

  private appendCorners(boundId: number): FaceStatus {
    const { loop, pointIds } = this;
    loop.readRecord(boundId);
    const isReversed = loop.hasFalseFlag;
    const loopClass = loop.count > 0 ? loop.readRecord(loop.ids[0]) : null;
    if (!loopClass) return 'missing';
    if (loopClass.name !== 'IfcPolyLoop') return 'advanced';

    const { ids, count } = loop;
    const { corners, positions } = this.mesh;
    const step = isReversed ? -1 : 1;
    const lastIndex = count - 1;
    for (let index = isReversed ? lastIndex : 0; index >= 0 && index < count; index += step) {
      const pointId = ids[index];
      let vertex = vertexSlots[pointId & SLOT_MASK];
      if (vertex >= pointIds.length || pointIds[vertex] !== pointId) {
        if (!this.model.readCoordinates(pointId, coordinates, 0)) return 'missing';
        positions.push(coordinates[0], coordinates[1], coordinates[2]);
        vertex = vertexSlots[pointId & SLOT_MASK] = pointIds.push(pointId) - 1;
      }
      corners.push(vertex);
    }
    return 'added';
  }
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
