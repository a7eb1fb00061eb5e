import type { Mesh } from '../forms/mesh';
import { getColumn, type Transform } from '../forms/transform';
import { crossVectors, type Vector3 } from '../forms/vector';

interface Measures {
  area: number;
  /** The signed sum about `center`: positive for a solid that faces outward. */
  volume: number;
}

/** `faceNormals` is that of the mesh's `Topology`. */
export function measureFaces(mesh: Mesh, faceNormals: Float64Array, center: Vector3): Measures {
  const { positions, corners, loopStarts, faceStarts, faceCount } = mesh;
  let area = 0;
  let tripleVolume = 0;
  for (let face = 0; face < faceCount; face++) {
    const offset = face * 4;
    const faceArea = faceNormals[offset + 3];
    if (faceArea === 0) continue;
    const vertex = corners[loopStarts[faceStarts[face]]] * 3;
    const height =
      faceNormals[offset] * (positions[vertex] - center[0]) +
      faceNormals[offset + 1] * (positions[vertex + 1] - center[1]) +
      faceNormals[offset + 2] * (positions[vertex + 2] - center[2]);
    area += faceArea;
    tripleVolume += faceArea * height;
  }
  return { area, volume: tripleVolume / 3 };
}

/** The faces' area after `transform`, whose cofactor matrix maps each area vector (Nanson's formula). */
export function measureTransformedArea(faceNormals: Float64Array, transform: Transform): number {
  const xAxis = getColumn(transform, 0);
  const yAxis = getColumn(transform, 1);
  const zAxis = getColumn(transform, 2);
  const a = crossVectors(yAxis, zAxis);
  const b = crossVectors(zAxis, xAxis);
  const c = crossVectors(xAxis, yAxis);
  let area = 0;
  for (let offset = 0; offset < faceNormals.length; offset += 4) {
    const normalX = faceNormals[offset];
    const normalY = faceNormals[offset + 1];
    const normalZ = faceNormals[offset + 2];
    const x = a[0] * normalX + b[0] * normalY + c[0] * normalZ;
    const y = a[1] * normalX + b[1] * normalY + c[1] * normalZ;
    const z = a[2] * normalX + b[2] * normalY + c[2] * normalZ;
    area += Math.sqrt(x * x + y * y + z * z) * faceNormals[offset + 3];
  }
  return area;
}
