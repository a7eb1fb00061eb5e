import { Line3, Matrix4, Triangle, Vector3 } from 'three';
import { readChunkElement, type IndexRange } from '../../engine/mesh/chunkElement';
import type { MeshChunk } from '../../engine/mesh/meshChunk';
import { MATRIX_LENGTH } from './chunkObjects';

/** One element's shape, in world coordinates. */
export interface ElementGeometry {
  edges: Line3[];
  triangles: Triangle[];
}

/** A longer range, such as a terrain's, is left out: it would block a thread that has no JIT. */
const MAX_RANGE_LENGTH = 30_000;

export function extractElementGeometry(chunk: MeshChunk, rowIndex: number): ElementGeometry {
  const element = readChunkElement(chunk, rowIndex);
  const toWorld = new Matrix4().makeTranslation(...chunk.origin);
  if (chunk.instanceMatrices.length > 0) {
    toWorld.multiply(new Matrix4().fromArray(chunk.instanceMatrices, rowIndex * MATRIX_LENGTH));
  }

  function readPrimitives(
    indices: Uint32Array,
    range: IndexRange,
    vertexCount: number,
  ): Vector3[][] {
    if (range.count > MAX_RANGE_LENGTH) return [];
    return Array.from({ length: range.count / vertexCount }, (_, primitiveIndex) => {
      const start = range.start + primitiveIndex * vertexCount;
      return Array.from(indices.subarray(start, start + vertexCount), (vertexIndex) =>
        new Vector3().fromArray(chunk.positions, vertexIndex * 3).applyMatrix4(toWorld),
      );
    });
  }

  return {
    edges: readPrimitives(chunk.edgeIndices, element.edges, 2).map(([a, b]) => new Line3(a, b)),
    triangles: [
      ...readPrimitives(chunk.opaqueIndices, element.opaque, 3),
      ...readPrimitives(chunk.transparentIndices, element.transparent, 3),
    ].map(([a, b, c]) => new Triangle(a, b, c)),
  };
}
