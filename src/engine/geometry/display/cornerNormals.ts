import { END_OF_FAN, type Creases } from './creases';
import { createScratchArray } from './scratchArray';
import type { Topology } from './topology';

/** The packed normal of a flat face, which the shader lights from screen-space derivatives. */
export const FLAT_NORMAL = 0;
const UNSET_NORMAL = -1;

const borrowNormals = createScratchArray(Int32Array);

/** Packs a direction of any length into three signed bytes, x lowest. */
export function packNormal(x: number, y: number, z: number): number {
  // The extra half step makes up for truncation toward zero.
  const scale = 127.5 / Math.sqrt(x * x + y * y + z * z);
  return ((x * scale) & 0xff) | (((y * scale) & 0xff) << 8) | (((z * scale) & 0xff) << 16);
}

/**
 * The packed normal of each corner: the mean of the faces around its vertex that no crease parts.
 * Weighting by area keeps a wide flat face flat beside a fillet. Valid until the next call.
 */
export function computeCornerNormals(
  cornerCount: number,
  { nextCorners, cornerFaces }: Topology,
  faceNormals: Float64Array,
  { fanLinks, curvedFlags, hasCurvedFaces }: Creases,
): Int32Array {
  const normals = borrowNormals(cornerCount);
  normals.fill(hasCurvedFaces ? UNSET_NORMAL : FLAT_NORMAL, 0, cornerCount);
  if (!hasCurvedFaces) return normals;

  // A fan between creases starts at the corner after one. The other fans are full circles.
  for (let edge = 0; edge < cornerCount; edge++) {
    if (fanLinks[edge] !== END_OF_FAN) continue;
    shadeFan(nextCorners[edge], fanLinks, cornerFaces, faceNormals, curvedFlags, normals);
  }
  for (let corner = 0; corner < cornerCount; corner++) {
    if (normals[corner] !== UNSET_NORMAL) continue;
    shadeFan(corner, fanLinks, cornerFaces, faceNormals, curvedFlags, normals);
  }
  return normals;
}

/** Turns about the vertex of corner `first` up to a crease, and gives those corners one normal. */
function shadeFan(
  first: number,
  fanLinks: Int32Array,
  cornerFaces: Int32Array,
  faceNormals: Float64Array,
  curvedFlags: Uint8Array,
  normals: Int32Array,
): void {
  let x = 0;
  let y = 0;
  let z = 0;
  let isCurved = 0;
  let corner = first;
  do {
    const face = cornerFaces[corner];
    isCurved |= curvedFlags[face];
    x += faceNormals[face * 4];
    y += faceNormals[face * 4 + 1];
    z += faceNormals[face * 4 + 2];
    corner = fanLinks[corner];
  } while (corner !== first && corner !== END_OF_FAN);

  const normal = isCurved ? packNormal(x, y, z) : FLAT_NORMAL;
  const end = corner;
  corner = first;
  do {
    normals[corner] = curvedFlags[cornerFaces[corner]] ? normal : FLAT_NORMAL;
    corner = fanLinks[corner];
  } while (corner !== end);
}
