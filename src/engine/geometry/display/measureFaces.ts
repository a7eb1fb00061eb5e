import { forEachIndex } from '../../forEachIndex';
import { addLoopNormal } from '../forms/loop';
import type { Mesh } from '../forms/mesh';
import { createScratchArray } from '../forms/scratchArray';
import { computeCofactors, type Transform } from '../forms/transform';

export interface FaceMeasures {
  /**
   * Four values a face: its Newell normal, and that normal's length, which is twice the face's area
   * (0 when negligible). Borrowed, and valid until the next call of `measureFaces`.
   */
  faceNormals: Float64Array;
  /** Each face's share of `volume`. Borrowed likewise. */
  faceVolumes: Float64Array;
  area: number;
  /** The signed sum about the first vertex: positive for a solid that faces outward. */
  volume: number;
}

const borrowFaceNormals = createScratchArray(Float64Array);
const borrowFaceVolumes = createScratchArray(Float64Array);

export function measureFaces(mesh: Mesh, pointTolerance: number): FaceMeasures {
  const { positions, corners, loopStarts, faceStarts, faceCount } = mesh;
  const faceNormals = borrowFaceNormals(faceCount * 4).fill(0, 0, faceCount * 4);
  const faceVolumes = borrowFaceVolumes(faceCount).fill(0, 0, faceCount);
  const measures = { faceNormals, faceVolumes, area: 0, volume: 0 };
  const minLength = pointTolerance * pointTolerance;
  const apex = corners[0] * 3;
  const apexX = positions[apex];
  const apexY = positions[apex + 1];
  const apexZ = positions[apex + 2];
  forEachIndex(faceCount, (face) => {
    const offset = face * 4;
    const firstLoop = faceStarts[face];
    for (let loop = firstLoop, endLoop = faceStarts[face + 1]; loop < endLoop; loop++) {
      addLoopNormal(
        positions,
        corners,
        loopStarts[loop],
        loopStarts[loop + 1],
        faceNormals,
        offset,
      );
    }
    const x = faceNormals[offset];
    const y = faceNormals[offset + 1];
    const z = faceNormals[offset + 2];
    const length = Math.sqrt(x * x + y * y + z * z);
    if (length <= minLength) return;
    const vertex = corners[loopStarts[firstLoop]] * 3;
    const volume =
      (x * (positions[vertex] - apexX) +
        y * (positions[vertex + 1] - apexY) +
        z * (positions[vertex + 2] - apexZ)) /
      6;
    faceNormals[offset + 3] = length;
    faceVolumes[face] = volume;
    measures.area += length / 2;
    measures.volume += volume;
  });
  return measures;
}

/** The faces' area after `transform`, whose cofactor matrix maps each normal (Nanson's formula). */
export function measureTransformedArea(faceNormals: Float64Array, transform: Transform): number {
  const m = computeCofactors(transform, 1);
  let doubleArea = 0;
  for (let offset = faceNormals.length - 4; offset >= 0; offset -= 4) {
    const normalX = faceNormals[offset];
    const normalY = faceNormals[offset + 1];
    const normalZ = faceNormals[offset + 2];
    const x = m[0] * normalX + m[3] * normalY + m[6] * normalZ;
    const y = m[1] * normalX + m[4] * normalY + m[7] * normalZ;
    const z = m[2] * normalX + m[5] * normalY + m[8] * normalZ;
    doubleArea += Math.sqrt(x * x + y * y + z * z);
  }
  return doubleArea / 2;
}
