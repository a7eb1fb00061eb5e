import type { Bounds } from '../../mesh/meshChunk';
import { measureTransformedArea } from '../display/measureFaces';
import { createEmptyBounds } from '../forms/bounds';
import { getDeterminant, isSimilarity, multiplyTransforms } from '../forms/transform';
import type { GeometryContext } from '../geometryContext';
import type { PlacedShape } from '../products/shape';
import type { DrawnPart } from './chunkGeometry';
import { includeMeshBounds } from './meshBounds';

/** A placed shape with its triangles and their measures, in world coordinates and metres. */
export interface DrawnShape {
  placed: PlacedShape;
  parts: DrawnPart[];
  bounds: Bounds;
  volume: number;
  area: number;
  isClosed: boolean;
  isCurved: boolean;
  triangleCount: number;
  vertexCount: number;
}

export function createDrawnShape(placed: PlacedShape, context: GeometryContext): DrawnShape {
  const drawn: DrawnShape = {
    placed,
    parts: [],
    bounds: createEmptyBounds(),
    volume: 0,
    area: 0,
    isClosed: true,
    isCurved: false,
    triangleCount: 0,
    vertexCount: 0,
  };
  const { parts } = placed.shape;
  for (let index = 0; index < parts.length; index++) {
    const part = parts[index];
    const mesh = part.geometry.getDisplayMesh(context);
    if (mesh.triangles.length === 0) continue;
    const transform = multiplyTransforms(placed.transform, part.transform);
    addPart(drawn, { mesh, transform, color: part.color ?? placed.color ?? 0 });
  }
  return drawn;
}

function addPart(drawn: DrawnShape, part: DrawnPart): void {
  const { mesh, transform } = part;
  const volumeScale = Math.abs(getDeterminant(transform));
  includeMeshBounds(drawn.bounds, mesh, transform, drawn.placed.useCount);
  drawn.area += isSimilarity(transform)
    ? mesh.area * Math.cbrt(volumeScale * volumeScale)
    : measureTransformedArea(mesh.faceNormals, transform);
  drawn.parts.push(part);
  drawn.volume += mesh.volume * volumeScale;
  drawn.isClosed &&= mesh.isClosed;
  drawn.isCurved ||= mesh.isCurved;
  drawn.triangleCount += mesh.triangles.length / 3;
  drawn.vertexCount += mesh.normals.length;
}
