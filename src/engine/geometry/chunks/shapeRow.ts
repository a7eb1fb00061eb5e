import type { Bounds } from '../../mesh/meshChunk';
import type { DrawnShape } from './drawnShape';

export const SHAPES_TABLE = 'shapes';
export const TRIANGLE_COUNT_COLUMN = 10;

type Measure = number | null;

/** Lengths are in metres. A shape that could not be built has null measures and a problem. */
export type ShapeRow = [
  id: number,
  minX: Measure,
  minY: Measure,
  minZ: Measure,
  maxX: Measure,
  maxY: Measure,
  maxZ: Measure,
  volume: Measure,
  area: Measure,
  isClosed: 0 | 1,
  triangleCount: number,
  problem: string | null,
  shapeIndex: number | null,
  isCurved: 0 | 1,
];

export function createShapeRow(
  id: number,
  shapeIndex: number,
  { min, max }: Bounds,
  shapes: readonly DrawnShape[],
  problem: string | null,
): ShapeRow {
  let volume = 0;
  let area = 0;
  let triangleCount = 0;
  let isClosed: 0 | 1 = 1;
  let isCurved: 0 | 1 = 0;
  for (let index = 0; index < shapes.length; index++) {
    const shape = shapes[index];
    volume += shape.volume;
    area += shape.area;
    triangleCount += shape.triangleCount;
    if (!shape.isClosed) isClosed = 0;
    if (shape.isCurved) isCurved = 1;
  }
  // prettier-ignore
  return [
    id, min[0], min[1], min[2], max[0], max[1], max[2],
    volume, area, isClosed, triangleCount, problem, shapeIndex, isCurved,
  ];
}

export function createMissingShapeRow(id: number, problem: string): ShapeRow {
  return [id, null, null, null, null, null, null, null, null, 0, 0, problem, null, 0];
}
