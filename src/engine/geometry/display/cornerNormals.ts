import type { Creases } from './creases';
import { createScratchArray } from './scratchArray';
import { COLLAPSED_EDGE, type Topology } from './topology';

/** The packed normal of a flat face, which the shader lights from screen-space derivatives. */
export const FLAT_NORMAL = 0;

const borrowGroups = createScratchArray(Int32Array);
const borrowSums = createScratchArray(Float64Array);
const borrowGroupNormals = createScratchArray(Int32Array);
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

  const { cornerFaces, faceNormals } = topology;
  const { curvedFlags } = creases;
  const groups = groupCorners(cornerCount, topology, creases.creaseFlags);
  const sums = borrowSums(cornerCount * 3).fill(0, 0, cornerCount * 3);
  for (let corner = 0; corner < cornerCount; corner++) {
    const sum = groups[corner] * 3;
    const face = cornerFaces[corner] * 4;
    const area = faceNormals[face + 3];
    sums[sum] += faceNormals[face] * area;
    sums[sum + 1] += faceNormals[face + 1] * area;
    sums[sum + 2] += faceNormals[face + 2] * area;
  }
  const groupNormals = borrowGroupNormals(cornerCount).fill(FLAT_NORMAL, 0, cornerCount);
  for (let corner = 0; corner < cornerCount; corner++) {
    if (curvedFlags[cornerFaces[corner]] === 0) continue;
    const group = groups[corner];
    const sum = group * 3;
    normals[corner] = groupNormals[group] ||= packNormal(sums[sum], sums[sum + 1], sums[sum + 2]);
  }
  return normals;
}

/** Gives one label to all the corners that are reached by turning about a vertex up to a crease. */
function groupCorners(
  cornerCount: number,
  topology: Topology,
  creaseFlags: Uint8Array,
): Int32Array {
  const { twins, nextCorners } = topology;
  const groups = borrowGroups(cornerCount).fill(-1, 0, cornerCount);
  for (let first = 0; first < cornerCount; first++) {
    let last = first;
    while (groups[last] < 0) {
      groups[last] = first;
      if (creaseFlags[last] === 0) last = turnAboutVertex(last, twins, nextCorners);
    }
    // The turn may have run into corners that an earlier turn labelled.
    const group = groups[last];
    for (
      let corner = first;
      corner !== last;
      corner = turnAboutVertex(corner, twins, nextCorners)
    ) {
      groups[corner] = group;
    }
  }
  return groups;
}

function turnAboutVertex(corner: number, twins: Int32Array, nextCorners: Int32Array): number {
  return nextCorners[twins[corner] === COLLAPSED_EDGE ? corner : twins[corner]];
}
