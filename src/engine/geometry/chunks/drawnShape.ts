import type { Bounds } from '../../mesh/meshChunk';
import { measureTriangles } from '../display/measureTriangles';
import { createEmptyBounds, includePositions } from '../forms/bounds';
import {
  getDeterminant,
  isSimilarity,
  multiplyTransforms,
  transformPositions,
  type Transform,
} from '../forms/transform';
import type { GeometryContext } from '../geometryContext';
import { getDisplayMesh, type PlacedShape } from '../products/shape';
import type { DrawnPart } from './chunkGeometry';

/** A placed shape with its triangles and their measures, in world coordinates and metres. */
export interface DrawnShape {
  placed: PlacedShape;
  parts: DrawnPart[];
  bounds: Bounds;
  volume: number;
  area: number;
  isClosed: boolean;
  triangleCount: number;
  vertexCount: number;
}

export function createDrawnShape(placed: PlacedShape, context: GeometryContext): DrawnShape {
  const parts = listDrawnParts(placed, placed.transform, context);
  const bounds = createEmptyBounds();
  let volume = 0;
  let area = 0;
  let isClosed = true;
  let triangleCount = 0;
  let vertexCount = 0;
  for (let index = 0; index < parts.length; index++) {
    const { mesh, transform } = parts[index];
    const volumeScale = Math.abs(getDeterminant(transform));
    includePositions(bounds, mesh.positions, transform);
    volume += mesh.volume * volumeScale;
    area += isSimilarity(transform)
      ? mesh.area * Math.cbrt(volumeScale) ** 2
      : measureArea(parts[index]);
    isClosed &&= mesh.isClosed;
    triangleCount += mesh.triangles.length / 3;
    vertexCount += mesh.normals.length;
  }
  return { placed, parts, bounds, volume, area, isClosed, triangleCount, vertexCount };
}

/** The parts of `placed` that have triangles, under `transform` in place of its own. */
export function listDrawnParts(
  placed: PlacedShape,
  transform: Transform,
  context: GeometryContext,
): DrawnPart[] {
  const drawnParts: DrawnPart[] = [];
  const { parts } = placed.shape;
  for (let index = 0; index < parts.length; index++) {
    const part = parts[index];
    const mesh = getDisplayMesh(part, context);
    if (mesh.triangles.length === 0) continue;
    const color = part.color ?? placed.color ?? 0;
    drawnParts.push({ mesh, transform: multiplyTransforms(transform, part.transform), color });
  }
  return drawnParts;
}

function measureArea({ mesh, transform }: DrawnPart): number {
  const positions = mesh.positions.slice();
  transformPositions(positions, transform);
  return measureTriangles(positions, mesh.triangles).area;
}
