import type { Mesh } from '../forms/mesh';
import { createScratchArray } from '../forms/scratchArray';
import { BORDER_EDGE, type Topology } from './topology';

const COPLANAR_COSINE = Math.cos((0.5 * Math.PI) / 180);
const CREASE_COSINE = Math.cos((40 * Math.PI) / 180);

/** In `fanLinks`: the corner's half-edge is a crease or an open border. */
export const END_OF_FAN = -1;

/** The arrays are borrowed, and valid until the next call of `findCreases`. */
export interface Creases {
  /** The two corners of each crease and open border. */
  edgeCorners: Int32Array;
  /** For each corner: the corner at the same vertex in the face across its half-edge. */
  fanLinks: Int32Array;
  /** For each face: 1 when it blends into a neighbour at an angle. */
  curvedFlags: Uint8Array;
  hasCurvedFaces: boolean;
}

const borrowEdgeCorners = createScratchArray(Int32Array);
const borrowFanLinks = createScratchArray(Int32Array);
const borrowCurvedFlags = createScratchArray(Uint8Array);

/** Faces blend when they deviate less than `maxFacetError` from a curve that they could stand for. */
export function findCreases(
  mesh: Mesh,
  topology: Topology,
  faceNormals: Float64Array,
  maxFacetError: number,
): Creases {
  const { corners, faceCount } = mesh;
  const creases = {
    edgeCorners: borrowEdgeCorners(corners.length * 2),
    fanLinks: borrowFanLinks(corners.length).subarray(0, corners.length).fill(END_OF_FAN),
    curvedFlags: borrowCurvedFlags(faceCount).subarray(0, faceCount).fill(0),
    hasCurvedFaces: false,
  };
  const edgeCornerCount = classifyEdges(mesh, topology, faceNormals, maxFacetError, creases);
  creases.edgeCorners = creases.edgeCorners.subarray(0, edgeCornerCount);
  creases.hasCurvedFaces = creases.curvedFlags.includes(1);
  return creases;
}

/** Returns the number of `edgeCorners`. */
function classifyEdges(
  { positions, corners }: Mesh,
  { twins, nextCorners, cornerFaces }: Topology,
  faceNormals: Float64Array,
  maxFacetError: number,
  { edgeCorners, fanLinks, curvedFlags }: Creases,
): number {
  const edgeCount = corners.length;
  let edgeCornerCount = 0;
  for (let edge = 0; edge < edgeCount; edge++) {
    const twin = twins[edge];
    if (twin > edge) continue;
    const nextCorner = nextCorners[edge];
    if (twin !== BORDER_EDGE) {
      const face = cornerFaces[edge];
      const twinFace = cornerFaces[twin];
      const start = corners[edge];
      const error = estimateFacetError(
        faceNormals,
        face,
        twinFace,
        positions,
        start,
        corners[twin],
      );
      if (error < maxFacetError) {
        fanLinks[edge] = nextCorners[twin];
        fanLinks[twin] = nextCorner;
        if (error > 0) curvedFlags[face] = curvedFlags[twinFace] = 1;
        continue;
      }
    }
    edgeCorners[edgeCornerCount++] = edge;
    edgeCorners[edgeCornerCount++] = nextCorner;
  }
  return edgeCornerCount;
}

/**
 * The sagitta of the arc that two faces would be facets of, given the vertices of their edge. It is
 * small on an exported cylinder, and large at the ridge of a low roof, which must stay a crease.
 * Returns 0 for coplanar faces, and Infinity for a sharp angle.
 */
function estimateFacetError(
  faceNormals: Float64Array,
  firstFace: number,
  secondFace: number,
  positions: readonly number[],
  startVertex: number,
  endVertex: number,
): number {
  const a = firstFace * 4;
  const b = secondFace * 4;
  const firstLength = faceNormals[a + 3];
  const secondLength = faceNormals[b + 3];
  const lengthProduct = firstLength * secondLength;
  const cosine =
    (faceNormals[a] * faceNormals[b] +
      faceNormals[a + 1] * faceNormals[b + 1] +
      faceNormals[a + 2] * faceNormals[b + 2]) /
    lengthProduct;
  if (cosine > COPLANAR_COSINE || lengthProduct === 0) return 0;
  if (cosine <= CREASE_COSINE) return Infinity;

  const start = startVertex * 3;
  const end = endVertex * 3;
  const x = positions[end] - positions[start];
  const y = positions[end + 1] - positions[start + 1];
  const z = positions[end + 2] - positions[start + 2];
  const doubleArea = firstLength < secondLength ? firstLength : secondLength;
  const doubleWidth = doubleArea / Math.sqrt(x * x + y * y + z * z);
  return (doubleWidth * Math.acos(cosine)) / 16;
}
