import { appendChunkElement } from '../../mesh/chunkElement';
import type { MeshChunk } from '../../mesh/meshChunk';
import { uniteBounds } from '../forms/bounds';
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

  addElement(id: number, shapeIndex: number, shapes: readonly DrawnShape[]): void {
    const { geometry, shapeIndices } = this;
    const parts = shapes.length === 1 ? shapes[0].parts : shapes.flatMap((shape) => shape.parts);
    const { opaque, transparent, edges } = geometry.appendParts(parts, this.origin);
    const bounds = uniteBounds(shapes);
    const isClosed = shapes.every((shape) => shape.isClosed);
    appendChunkElement(this.elementRows, {
      id,
      shapeIndex,
      bounds,
      isClosed,
      opaque,
      transparent,
      edges,
    });

    const start = shapeIndices.length;
    shapeIndices
      .reserveItems(geometry.vertexCount - start)
      .fill(shapeIndex, start, geometry.vertexCount);
    shapeIndices.length = geometry.vertexCount;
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
