import { appendChunkElement } from '../../mesh/chunkElement';
import type { Bounds, MeshChunk } from '../../mesh/meshChunk';
import { createEmptyBounds } from '../forms/bounds';
import {
  createTranslation,
  IDENTITY,
  invertTransform,
  isMirroring,
  multiplyTransforms,
  type Transform,
} from '../forms/transform';
import type { Vector3 } from '../forms/vector';
import type { PlacedShape } from '../products/shape';
import { ChunkGeometry, type IndexRanges } from './chunkGeometry';
import type { DrawnShape } from './drawnShape';
import { measureInstanceBounds } from './instanceBounds';

/** Holds a repeated shape as its first use places it, and a matrix from there to each use. */
export class InstancedChunkBuilder {
  readonly origin: Vector3;
  private readonly geometry = new ChunkGeometry();
  private readonly ranges: IndexRanges;
  private readonly geometryToShape: Transform;
  private readonly color: PlacedShape['color'];
  private readonly isMirrored: boolean;
  private readonly matrices: number[] = [];
  private readonly shapeIndices: number[] = [];
  private readonly elementRows: number[] = [];

  constructor({ placed, parts, center }: DrawnShape) {
    this.origin = center;
    this.ranges = this.geometry.appendParts(parts, this.origin, createEmptyBounds());
    const worldToShape = invertTransform(placed.transform) ?? IDENTITY;
    this.geometryToShape = multiplyTransforms(worldToShape, createTranslation(this.origin));
    this.color = placed.color;
    this.isMirrored = isMirroring(placed.transform);
  }

  /** Colour and winding are part of the vertex data, so every instance must agree on them. */
  canDraw({ color, transform }: PlacedShape): boolean {
    return color === this.color && isMirroring(transform) === this.isMirrored;
  }

  /** Returns the instance's world bounds. */
  addInstance(id: number, shapeIndex: number, { placed, parts, isClosed }: DrawnShape): Bounds {
    const bounds = measureInstanceBounds(parts, placed.useCount);
    const { matrices, origin } = this;
    const translationOffset = matrices.length + 12;
    matrices.push(...multiplyTransforms(placed.transform, this.geometryToShape));
    for (let axis = 0; axis < 3; axis++) matrices[translationOffset + axis] -= origin[axis];
    this.shapeIndices.push(shapeIndex);
    const { opaque, transparent, edges } = this.ranges;
    appendChunkElement(this.elementRows, {
      id,
      shapeIndex,
      bounds,
      isClosed,
      opaque,
      transparent,
      edges,
    });
    return bounds;
  }

  buildChunk(): MeshChunk {
    return {
      ...this.geometry.getArrays(),
      origin: this.origin,
      elements: new Float64Array(this.elementRows),
      shapeIndices: new Float32Array(this.shapeIndices),
      instanceMatrices: new Float32Array(this.matrices),
    };
  }
}
