import type { Creases } from './creases';
import { createScratchArray } from './scratchArray';
import type { Topology } from './topology';

/** The packed normal of a flat face, which the shader lights from screen-space derivatives. */
export const FLAT_NORMAL = 0;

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
  topology: Topology,
  creases: Creases,
): Int32Array {
  const normals = borrowNormals(cornerCount).fill(FLAT_NORMAL, 0, cornerCount);
  if (!creases.hasCurvedFaces) return normals;

  const { nextCorners, cornerFaces } = topology;
  const { creaseFlags, curvedFlags } = creases;
  // A fan between creases starts at the corner after one. The other fans are full circles.
  for (let edge = 0; edge < cornerCount; edge++) {
    if (creaseFlags[edge] === 1) shadeFan(nextCorners[edge], topology, creases, normals);
  }
  for (let corner = 0; corner < cornerCount; corner++) {
    if (normals[corner] === FLAT_NORMAL && curvedFlags[cornerFaces[corner]] === 1) {
      shadeFan(corner, topology, creases, normals);
    }
  }
  return normals;
}

/** Turns about the vertex of corner `first` up to a crease, and gives those corners one normal. */
function shadeFan(first: number, topology: Topology, creases: Creases, normals: Int32Array): void {
  const { twins, nextCorners, cornerFaces, faceNormals } = topology;
  const { creaseFlags, curvedFlags } = creases;
  let x = 0;
  let y = 0;
  let z = 0;
  let corner = first;
  do {
    const offset = cornerFaces[corner] * 4;
    const area = faceNormals[offset + 3];
    x += faceNormals[offset] * area;
    y += faceNormals[offset + 1] * area;
    z += faceNormals[offset + 2] * area;
    corner = creaseFlags[corner] === 1 ? first : nextCorners[twins[corner]];
  } while (corner !== first);

  const normal = packNormal(x, y, z);
  do {
    if (curvedFlags[cornerFaces[corner]] === 1) normals[corner] = normal;
    corner = creaseFlags[corner] === 1 ? first : nextCorners[twins[corner]];
  } while (corner !== first);
}
