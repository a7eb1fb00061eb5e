export type Point = [x: number, y: number, z: number];

/** An axis-aligned box. */
export interface Bounds {
  min: Point;
  max: Point;
}

/**
 * GPU-ready arrays in metres, Z up. A merged chunk holds many elements. An instanced chunk holds
 * one shape, drawn once for each of `instanceMatrices`.
 */
export interface MeshChunk {
  /** World position = origin + position, or origin + instance matrix × position. */
  origin: Point;
  /** One row for each element, or for each instance in order. See `readChunkElement`. */
  elements: Float64Array;
  /** x, y and z of each vertex. */
  positions: Float32Array;
  /**
   * Four normalized bytes a vertex. xyz is the normal of a curved surface, or zero on a flat face,
   * whose normal the shader derives. w is 1 on a closed, outward-facing solid and otherwise 0.
   */
  normals: Int8Array;
  /** sRGB red, green, blue and opacity of each vertex. */
  colors: Uint8Array;
  /** The state texture's texel for each vertex, or for each instance in an instanced chunk. */
  shapeIndices: Float32Array;
  opaqueIndices: Uint32Array;
  transparentIndices: Uint32Array;
  /** Pairs of vertex indices: creases and open borders. */
  edgeIndices: Uint32Array;
  /** Column-major 4×4 matrices without mirroring or uneven scale. Empty in a merged chunk. */
  instanceMatrices: Float32Array;
}

/** What the `buildMeshes` job returns once the mesh file is complete. */
export interface MeshFileSummary {
  /** Elements with triangles. Shape indices run from 0 to `shapeCount - 1`. */
  shapeCount: number;
  /** Elements whose shape could not be built. */
  missingCount: number;
  /** Elements that are drawn without some cut or part. */
  incompleteCount: number;
  triangleCount: number;
  chunkCount: number;
  byteLength: number;
  /** World bounds of every shape; null when nothing is drawn. */
  bounds: Bounds | null;
  /** World bounds without outliers far from the rest, for the first view. */
  focusBounds: Bounds | null;
}
