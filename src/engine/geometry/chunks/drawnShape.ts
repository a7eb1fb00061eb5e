import { measureTransformedArea } from '../display/measureFaces';
import {
  getDeterminant,
  isSimilarity,
  multiplyTransforms,
  transformPoint,
} from '../forms/transform';
import type { Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import type { PlacedShape } from '../products/shape';
import { SHAPE_PROBLEMS, ShapeError } from '../shapeError';
import type { DrawnPart } from './chunkGeometry';

/** A placed shape with its triangles and their measures, in world coordinates and metres. */
export interface DrawnShape {
  placed: PlacedShape;
  parts: DrawnPart[];
  /** The centre of the first part. It selects the chunk, and can become its origin. */
  center: Vector3;
  volume: number;
  area: number;
  isClosed: boolean;
  isCurved: boolean;
  triangleCount: number;
  vertexCount: number;
}

/** Returns null for a shape without triangles. */
export function createDrawnShape(placed: PlacedShape, context: GeometryContext): DrawnShape | null {
  const parts: DrawnPart[] = [];
  let volume = 0;
  let area = 0;
  let isClosed = true;
  let isCurved = false;
  let triangleCount = 0;
  let vertexCount = 0;
  for (let index = 0; index < placed.shape.parts.length; index++) {
    const part = placed.shape.parts[index];
    const mesh = part.geometry.getDisplayMesh(context);
    if (mesh.triangles.length === 0) continue;
    const transform = multiplyTransforms(placed.transform, part.transform);
    const determinant = getDeterminant(transform);
    area += isSimilarity(transform, determinant)
      ? mesh.area * Math.cbrt(determinant * determinant)
      : measureTransformedArea(mesh.faceNormals, transform);
    if (!Number.isFinite(area + transform[12] + transform[13] + transform[14])) {
      throw new ShapeError(SHAPE_PROBLEMS.notANumber);
    }
    volume += mesh.volume * Math.abs(determinant);
    isClosed &&= mesh.isClosed;
    isCurved ||= mesh.isCurved;
    triangleCount += mesh.triangles.length / 3;
    vertexCount += mesh.normals.length;
    const color = part.color ?? placed.color ?? 0;
    parts.push({ mesh, transform, isMirrored: determinant < 0, color });
  }
  if (parts.length === 0) return null;
  const center = transformPoint(parts[0].mesh.center, parts[0].transform);
  return { placed, parts, center, volume, area, isClosed, isCurved, triangleCount, vertexCount };
}
