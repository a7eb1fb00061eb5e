import type { Mesh } from '../forms/mesh';
import { createScratchArray } from '../forms/scratchArray';

const NO_VERTEX = -1;

/** The vertices that are drawn: a copy of a mesh's vertex for each normal and colour at it. */
interface SplitVertices {
  /** For each: the mesh's vertex. */
  sourceVertices: Int32Array;
  /** For each: a packed normal. */
  normals: Int32Array;
  /** For each: a packed colour, where faces have their own. */
  colors: (number | undefined)[] | null;
  /** For each corner: its copy. Borrowed, and valid until the next call of `splitVertices`. */
  cornerVertices: Int32Array;
}

const borrowSourceVertices = createScratchArray(Int32Array);
const borrowNormals = createScratchArray(Int32Array);
const borrowCornerVertices = createScratchArray(Int32Array);
const borrowLatestCopies = createScratchArray(Int32Array);
const borrowEarlierCopies = createScratchArray(Int32Array);

/** `normalFlag` is set in each packed normal. */
export function splitVertices(
  mesh: Mesh,
  cornerFaces: Int32Array,
  cornerNormals: Int32Array,
  normalFlag: number,
): SplitVertices {
  const cornerCount = mesh.corners.length;
  const split: SplitVertices = {
    sourceVertices: borrowSourceVertices(cornerCount),
    normals: borrowNormals(cornerCount),
    colors: mesh.faceColors && [],
    cornerVertices: borrowCornerVertices(cornerCount),
  };
  const copyCount = assignCopies(mesh, cornerFaces, cornerNormals, normalFlag, split);
  split.sourceVertices = split.sourceVertices.slice(0, copyCount);
  split.normals = split.normals.slice(0, copyCount);
  return split;
}

/** Returns the number of copies. */
function assignCopies(
  { corners, faceColors, vertexCount }: Mesh,
  cornerFaces: Int32Array,
  cornerNormals: Int32Array,
  normalFlag: number,
  { sourceVertices, normals, colors, cornerVertices }: SplitVertices,
): number {
  const cornerCount = corners.length;
  const latestCopies = borrowLatestCopies(vertexCount).fill(NO_VERTEX, 0, vertexCount);
  const earlierCopies = borrowEarlierCopies(cornerCount);
  let copyCount = 0;
  for (let corner = 0; corner < cornerCount; corner++) {
    const vertex = corners[corner];
    const normal = cornerNormals[corner] | normalFlag;
    const color = faceColors?.[cornerFaces[corner]];
    let copy = latestCopies[vertex];
    while (copy !== NO_VERTEX) {
      const earlierCopy = earlierCopies[copy];
      if (normals[copy] === normal && colors?.[copy] === color) break;
      copy = earlierCopy;
    }
    if (copy === NO_VERTEX) {
      copy = copyCount++;
      sourceVertices[copy] = vertex;
      normals[copy] = normal;
      colors?.push(color);
      earlierCopies[copy] = latestCopies[vertex];
      latestCopies[vertex] = copy;
    }
    cornerVertices[corner] = copy;
  }
  return copyCount;
}
