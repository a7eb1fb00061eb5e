import { forEachIndex } from '../../forEachIndex';
import { createScratchArray } from '../forms/scratchArray';
import { END_OF_FAN, type Creases } from './creases';
import type { Topology } from './topology';

/** The packed normal of a flat face, which the shader lights from screen-space derivatives. */
const FLAT_NORMAL = 0;

/** What `computeCornerNormals` holds for a corner until it has a normal. */
const START_OF_FAN = -1;
const WITHIN_FAN = -2;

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
  normals.fill(hasCurvedFaces ? WITHIN_FAN : FLAT_NORMAL, 0, cornerCount);
  if (!hasCurvedFaces) return normals;

  markFanStarts(fanLinks, nextCorners, normals);
  // The fans that remain after those between creases are full circles.
  for (const mark of [START_OF_FAN, WITHIN_FAN]) {
    forEachIndex(cornerCount, (first) => {
      if (normals[first] !== mark) return;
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
    });
  }
  return normals;
}

/** A fan between creases starts at the corner after one. */
function markFanStarts(fanLinks: Int32Array, nextCorners: Int32Array, marks: Int32Array): void {
  for (let edge = fanLinks.length - 1; edge >= 0; edge--) {
    if (fanLinks[edge] === END_OF_FAN) marks[nextCorners[edge]] = START_OF_FAN;
  }
}
