import { appendChunkElement } from '../../mesh/chunkElement';
import type { Bounds, MeshChunk } from '../../mesh/meshChunk';
import { createEmptyBounds } from '../forms/bounds';
import type { Vector3 } from '../forms/vector';
import { ChunkGeometry } from './chunkGeometry';
import type { DrawnShape } from './drawnShape';
import { GrowableArray } from './growableArray';

/** Collects many elements into one set of arrays. */
export class MergedChunkBuilder {
  readonly geometry = new ChunkGeometry();
  private readonly shapeIndices = new GrowableArray(Float32Array);
  private readonly elementRows: number[] = [];

  constructor(readonly origin: Vector3) {}

  /** Returns the world bounds of `shapes`. */
  addElement(id: number, shapeIndex: number, shapes: readonly DrawnShape[]): Bounds {
    const { geometry, shapeIndices } = this;
    const isSingle = shapes.length === 1;
    const parts = isSingle ? shapes[0].parts : shapes.flatMap((shape) => shape.parts);
    const isClosed = isSingle ? shapes[0].isClosed : shapes.every((shape) => shape.isClosed);
    const bounds = createEmptyBounds();
    const { opaque, transparent, edges } = geometry.appendParts(parts, this.origin, bounds);
    appendChunkElement(this.elementRows, {
      id,
      shapeIndex,
      bounds,
      isClosed,
      opaque,
      transparent,
      edges,
    });

    const start = shapeIndices.addItems(geometry.vertexCount - shapeIndices.length);
    shapeIndices.items.fill(shapeIndex, start, shapeIndices.length);
    return bounds;
  }

  buildChunk(): MeshChunk {
    return {
      ...this.geometry.getArrays(),
      origin: this.origin,
      elements: new Float64Array(this.elementRows),
      shapeIndices: this.shapeIndices.getView(),
      instanceMatrices: new Float32Array(0),
    };
  }
}
