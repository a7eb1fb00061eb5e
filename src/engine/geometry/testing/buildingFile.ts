import { MemoryJobContext } from '../../testing/memoryJobContext';
import { writeMeshFile } from '../buildMeshes';
import { SHAPES_TABLE, type ShapeRow } from '../chunks/shapeRow';
import { ShapeFile } from '../curves/testing/shapeFile';
import { measureShapes, readChunks, readShapeRow } from './readMeshFile';

/** Counter-clockwise from outside, bottom first. Bits 0, 1 and 2 of a corner stand for x, y and z. */
export const BOX_FACES = [
  [0, 2, 3, 1],
  [4, 5, 7, 6],
  [0, 1, 5, 4],
  [2, 6, 7, 3],
  [0, 4, 6, 2],
  [1, 3, 7, 5],
];

export function listBoxCorners(min: number[], max: number[]): number[][] {
  return Array.from({ length: 8 }, (_, corner) =>
    min.map((low, axis) => (corner & (1 << axis) ? max[axis] : low)),
  );
}

/** A polygon with `pointCount` spikes: far from convex. */
export function listStarPoints(pointCount: number, center: number[], radius: number): number[][] {
  return Array.from({ length: pointCount * 2 }, (_, index) => {
    const angle = (index * Math.PI) / pointCount;
    const distance = index % 2 === 0 ? radius : radius / 2;
    return [center[0] + distance * Math.cos(angle), center[1] + distance * Math.sin(angle)];
  });
}

export function getStarArea(pointCount: number, radius: number): number {
  return (pointCount * radius * radius * Math.sin(Math.PI / pointCount)) / 2;
}

/** Writes whole elements, and draws them through the mesh job. */
export class BuildingFile extends ShapeFile {
  addPrism(points: number[][], depth: number, position: string | null = null): string {
    const profile = this.addProfile('ArbitraryClosed', this.addPolyline(...points, points[0]));
    return this.add('IfcExtrudedAreaSolid', profile, position, this.addDirection([0, 0, 1]), depth);
  }

  addBox([x0, y0, z0]: number[], [x1, y1, z1]: number[]): string {
    // prettier-ignore
    return this.addPrism([[x0, y0], [x1, y0], [x1, y1], [x0, y1]], z1 - z0, this.addPlacement([0, 0, z0]));
  }

  addFace(...loops: number[][][]): string {
    const bounds = loops.map((points) => {
      const loop = this.add(
        'IfcPolyLoop',
        points.map((point) => this.addPoint(point)),
      );
      return this.add('IfcFaceBound', loop, true);
    });
    return this.add('IfcFace', bounds);
  }

  addShell(points: number[][], faces = BOX_FACES): string {
    return this.add(
      'IfcClosedShell',
      faces.map((face) => this.addFace(face.map((corner) => points[corner]))),
    );
  }

  /** The half-space that `normal` points into. */
  addHalfSpace(point: number[], normal: number[], boundary?: number[][]): string {
    const plane = this.add('IfcPlane', this.addPlacement(point, normal));
    if (!boundary) return this.add('IfcHalfSpaceSolid', plane, false);
    const outline = this.addPolyline(...boundary, boundary[0]);
    return this.add('IfcPolygonalBoundedHalfSpace', plane, false, this.addPlacement(), outline);
  }

  addDifference(host: string, cutter: string): string {
    return this.add('IfcBooleanResult', '.DIFFERENCE.', host, cutter);
  }

  addRepresentation(items: string[], identifier: string | null = 'Body'): string {
    return this.add('IfcShapeRepresentation', null, identifier && `'${identifier}'`, null, items);
  }

  addMap(items: string[], origin = this.addPlacement()): string {
    return this.add('IfcRepresentationMap', origin, this.addRepresentation(items));
  }

  addMappedItem(map: string, origin: number[], xAxis = [1, 0, 0], scales = [1, 1, 1]): string {
    const target = this.add(
      'IfcCartesianTransformationOperator3DnonUniform',
      this.addDirection(xAxis),
      this.addDirection([0, 1, 0]),
      this.addPoint(origin),
      scales[0],
      null,
      scales[1],
      scales[2],
    );
    return this.add('IfcMappedItem', map, target);
  }

  addLocalPlacement(origin: number[], xAxis?: number[], parent: string | null = null): string {
    return this.add('IfcLocalPlacement', parent, this.addPlacement(origin, undefined, xAxis));
  }

  addProduct(
    className: string,
    representations: string[],
    placement: string | null = null,
  ): string {
    const shape = this.add('IfcProductDefinitionShape', null, null, representations);
    return this.add(className, null, null, null, null, null, placement, shape);
  }

  addElement(className: string, items: string[], placement?: string): string {
    return this.addProduct(className, [this.addRepresentation(items)], placement);
  }

  /** 4 m long, 0.2 m thick and 3 m high: 2.4 m³. */
  addWallSolid(): string {
    return this.addBox([0, 0, 0], [4, 0.2, 3]);
  }

  addWall(item = this.addWallSolid(), placement?: string): string {
    return this.addElement('IfcWall', [item], placement);
  }

  addRelationship(className: string, ...ends: (string | string[])[]): void {
    this.add(className, null, null, null, null, ...ends);
  }

  addOpening(host: string, item: string, placement?: string): string {
    const opening = this.addElement('IfcOpeningElement', [item], placement);
    this.addRelationship('IfcRelVoidsElement', host, opening);
    return opening;
  }

  async drawModel() {
    const job = new MemoryJobContext();
    const model = this.readRecord('#1', (_record, context) => context.model);
    const summary = await writeMeshFile(model, 'meshes', job);
    const chunks = readChunks(job.getFileBytes('meshes'));
    const rows = (job.getRows(SHAPES_TABLE) as ShapeRow[]).map(readShapeRow);
    return { summary, chunks, rows, shapes: measureShapes(chunks) };
  }

  /** The first element's measured triangles, with its row's closedness and problem. */
  async drawElement() {
    const { chunks, rows, shapes } = await this.drawModel();
    const { isClosed, problem } = rows[0];
    return { ...shapes[0], isClosed, problem, chunk: chunks[0] };
  }
}
