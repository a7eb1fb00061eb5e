import type { Mesh } from '../forms/mesh';
import { createScratchArray } from './scratchArray';
import { BORDER_EDGE, type Topology } from './topology';

const COPLANAR_COSINE = Math.cos((0.5 * Math.PI) / 180);
const CREASE_COSINE = Math.cos((40 * Math.PI) / 180);
/** How many chord tolerances an exporter's facets may deviate from the curve that they stand for. */
const MAX_FACET_ERROR_FACTOR = 6;

/** The arrays are borrowed, and valid until the next call of `findCreases`. */
export interface Creases {
  /** For each half-edge: 1 on a crease or an open border. */
  creaseFlags: Uint8Array;
  /** For each face: 1 when it blends into a neighbour at an angle. */
  curvedFlags: Uint8Array;
  hasCurvedFaces: boolean;
}

const borrowCreaseFlags = createScratchArray(Uint8Array);
const borrowCurvedFlags = createScratchArray(Uint8Array);

export function findCreases(
  mesh: Mesh,
  topology: Topology,
  isSmooth: boolean,
  chordTolerance: number,
): Creases {
  const { twins, cornerFaces, faceNormals } = topology;
  const cornerCount = mesh.corners.length;
  const creaseFlags = borrowCreaseFlags(cornerCount);
  const curvedFlags = borrowCurvedFlags(mesh.faceCount).fill(0, 0, mesh.faceCount);
  const maxFacetError = chordTolerance * MAX_FACET_ERROR_FACTOR;
  let hasCurvedFaces = false;

  for (let edge = 0; edge < cornerCount; edge++) {
    const twin = twins[edge];
    creaseFlags[edge] = twin === BORDER_EDGE ? 1 : 0;
    if (twin < 0 || twin > edge) continue;
    const a = cornerFaces[edge] * 4;
    const b = cornerFaces[twin] * 4;
    const cosine =
      faceNormals[a] * faceNormals[b] +
      faceNormals[a + 1] * faceNormals[b + 1] +
      faceNormals[a + 2] * faceNormals[b + 2];
    const smallerArea = Math.min(faceNormals[a + 3], faceNormals[b + 3]);
    if (cosine > COPLANAR_COSINE || smallerArea === 0) continue;

    const isCurved =
      cosine > CREASE_COSINE &&
      (isSmooth || estimateFacetError(mesh, edge, twin, smallerArea, cosine) < maxFacetError);
    if (isCurved) {
      curvedFlags[cornerFaces[edge]] = curvedFlags[cornerFaces[twin]] = 1;
      hasCurvedFaces = true;
    } else {
      creaseFlags[edge] = creaseFlags[twin] = 1;
    }
  }
  return { creaseFlags, curvedFlags, hasCurvedFaces };
}

/**
 * The sagitta of the arc that the two faces would be facets of. It is small on an exported
 * cylinder, and large at the ridge of a low roof, which must stay a crease.
 */
function estimateFacetError(
  { positions, corners }: Mesh,
  edge: number,
  twin: number,
  facetArea: number,
  cosine: number,
): number {
  const start = corners[edge] * 3;
  const end = corners[twin] * 3;
  const x = positions[end] - positions[start];
  const y = positions[end + 1] - positions[start + 1];
  const z = positions[end + 2] - positions[start + 2];
  const facetWidth = facetArea / Math.sqrt(x * x + y * y + z * z);
  return (facetWidth * Math.acos(cosine)) / 8;
}
