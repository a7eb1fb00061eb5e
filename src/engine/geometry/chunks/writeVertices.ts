import type { Bounds } from '../../mesh/meshChunk';
import { packNormal } from '../display/cornerNormals';
import { CLOSED_FLAG, type DisplayMesh } from '../display/displayMesh';
import { computeCofactors, type Transform } from '../forms/transform';
import type { Vector3 } from '../forms/vector';

/** Also grows `bounds`. `origin` is subtracted in doubles, before a position is narrowed to a float. */
export function writePositions(
  { positions, sourceVertices }: DisplayMesh,
  transform: Transform,
  origin: Vector3,
  bounds: Bounds,
  target: Float32Array,
  start: number,
): void {
  const vertexCount = sourceVertices.length;
  for (let axis = 0; axis < 3; axis++) {
    const xFactor = transform[axis];
    const yFactor = transform[axis + 4];
    const zFactor = transform[axis + 8];
    const translation = transform[axis + 12];
    const originValue = origin[axis];
    let min = bounds.min[axis];
    let max = bounds.max[axis];
    for (let vertex = 0; vertex < vertexCount; vertex++) {
      const offset = sourceVertices[vertex] * 3;
      const value =
        xFactor * positions[offset] +
        yFactor * positions[offset + 1] +
        zFactor * positions[offset + 2] +
        translation;
      if (value < min) min = value;
      if (value > max) max = value;
      target[start + vertex * 3 + axis] = value - originValue;
    }
    bounds.min[axis] = min;
    bounds.max[axis] = max;
  }
}

export function writeNormals(
  { normals, isCurved, isClosed }: DisplayMesh,
  transform: Transform,
  isMirrored: boolean,
  target: Int32Array,
  start: number,
): void {
  target.set(normals, start);
  if (!isCurved || keepsDirections(transform)) return;
  const matrix = computeCofactors(transform, isMirrored ? -1 : 1);
  transformNormals(target, start, start + normals.length, matrix, isClosed ? CLOSED_FLAG : 0);
}

/** True when `m` only translates and scales uniformly. */
function keepsDirections(m: Transform): boolean {
  const isDiagonal = !(m[1] || m[2] || m[4] || m[6] || m[8] || m[9]);
  return isDiagonal && m[0] > 0 && m[0] === m[5] && m[0] === m[10];
}

/** A normal that holds nothing but `flag` is flat, and stays so. */
function transformNormals(
  normals: Int32Array,
  start: number,
  end: number,
  m: Float64Array,
  flag: number,
): void {
  let previous = flag;
  let transformed = flag;
  for (let vertex = start; vertex < end; vertex++) {
    const normal = normals[vertex];
    if (normal === flag) continue;
    // The two ends of a prism's side follow each other, and have one normal.
    if (normal !== previous) {
      const x = (normal << 24) >> 24;
      const y = (normal << 16) >> 24;
      const z = (normal << 8) >> 24;
      previous = normal;
      transformed = packNormal(
        m[0] * x + m[3] * y + m[6] * z,
        m[1] * x + m[4] * y + m[7] * z,
        m[2] * x + m[5] * y + m[8] * z,
      );
    }
    normals[vertex] = transformed | flag;
  }
}
