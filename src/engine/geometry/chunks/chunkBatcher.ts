import type { Bounds, MeshChunk } from '../../mesh/meshChunk';
import { getDistance } from '../curves/math/vector';
import { includeBounds } from '../forms/bounds';
import { isSimilarity } from '../forms/transform';
import type { Vector3 } from '../forms/vector';
import type { Shape } from '../products/shape';
import type { DrawnShape } from './drawnShape';
import { InstancedChunkBuilder } from './instancedChunk';
import { MergedChunkBuilder } from './mergedChunk';

/** The first chunk is small so that something shows early; later ones grow to save draw calls. */
const FIRST_CHUNK_VERTEX_COUNT = 8_000;
const CHUNK_GROWTH_FACTOR = 4;
const MAX_CHUNK_VERTEX_COUNT = 300_000;

/** A float resolves 0.06 mm at this distance from its chunk's origin. */
const FIRST_VERTEX_DISTANCE_METRES = 1000;
/** Rounding only shifts an instance as a whole, by half a millimetre at this distance. */
const MAX_INSTANCE_DISTANCE_METRES = 8000;
const MAX_OPEN_CHUNK_COUNT = 32;
/** On a long railway, the distance doubles after each this many chunks, to save draw calls. */
const CHUNKS_PER_DISTANCE_DOUBLING = 8;

/**
 * An instanced chunk costs draw calls, so each must save more vertices than the one before. That
 * allows about twenty, and beyond them only those that save a whole merged chunk.
 */
const FIRST_REQUIRED_SAVING = 2_000;
const SAVING_GROWTH_FACTOR = 1.3;

/** Sorts elements into a few large chunks. */
export class ChunkBatcher {
  /** Finished chunks, for the caller to remove. */
  readonly readyChunks: MeshChunk[] = [];
  private readonly mergedBuilders: MergedChunkBuilder[] = [];
  private readonly instancedBuilders: InstancedChunkBuilder[] = [];
  private readonly instancedBuildersByShape = new WeakMap<Shape, InstancedChunkBuilder[]>();
  private chunkVertexLimit = FIRST_CHUNK_VERTEX_COUNT;
  private requiredSaving = FIRST_REQUIRED_SAVING;

  /** Returns the world bounds of one or more `shapes`. */
  addElement(id: number, shapeIndex: number, shapes: readonly DrawnShape[]): Bounds {
    const mergedShapes: DrawnShape[] = [];
    const partBounds: Bounds[] = [];
    for (let index = 0; index < shapes.length; index++) {
      const shape = shapes[index];
      const saving = (shape.placed.useCount - 1) * shape.vertexCount;
      const builder = saving >= FIRST_REQUIRED_SAVING && this.findInstancedBuilder(shape, saving);
      if (builder) partBounds.push(builder.addInstance(id, shapeIndex, shape));
      else mergedShapes.push(shape);
    }
    if (mergedShapes.length > 0) partBounds.push(this.mergeShapes(id, shapeIndex, mergedShapes));
    return partBounds.reduce(includeBounds);
  }

  closeAllChunks(): void {
    const builders = [...this.mergedBuilders.splice(0), ...this.instancedBuilders.splice(0)];
    for (const builder of builders) this.readyChunks.push(builder.buildChunk());
  }

  private mergeShapes(id: number, shapeIndex: number, shapes: readonly DrawnShape[]): Bounds {
    const builder = this.findMergedBuilder(shapes[0].center);
    const bounds = builder.addElement(id, shapeIndex, shapes);
    if (builder.geometry.vertexCount >= this.chunkVertexLimit) {
      this.closeMergedChunk(builder);
      this.chunkVertexLimit = Math.min(
        this.chunkVertexLimit * CHUNK_GROWTH_FACTOR,
        MAX_CHUNK_VERTEX_COUNT,
      );
    }
    return bounds;
  }

  private findMergedBuilder(center: Vector3): MergedChunkBuilder {
    const { mergedBuilders } = this;
    const doublingCount = Math.floor(mergedBuilders.length / CHUNKS_PER_DISTANCE_DOUBLING);
    const maxDistance = FIRST_VERTEX_DISTANCE_METRES << doublingCount;
    for (let index = 0; index < mergedBuilders.length; index++) {
      const builder = mergedBuilders[index];
      if (getDistance(builder.origin, center) < maxDistance) return builder;
    }
    if (mergedBuilders.length === MAX_OPEN_CHUNK_COUNT) this.closeMergedChunk(mergedBuilders[0]);
    const builder = new MergedChunkBuilder(center);
    mergedBuilders.push(builder);
    return builder;
  }

  private closeMergedChunk(builder: MergedChunkBuilder): void {
    this.mergedBuilders.splice(this.mergedBuilders.indexOf(builder), 1);
    this.readyChunks.push(builder.buildChunk());
  }

  private findInstancedBuilder(
    shape: DrawnShape,
    saving: number,
  ): InstancedChunkBuilder | undefined {
    const { placed, center } = shape;
    if (!isSimilarity(placed.transform)) return undefined;

    const builders = this.instancedBuildersByShape.get(placed.shape) ?? [];
    const existing = builders.find(
      (builder) =>
        builder.canDraw(placed) &&
        getDistance(builder.origin, center) < MAX_INSTANCE_DISTANCE_METRES,
    );
    if (existing || saving < this.requiredSaving) return existing;

    const builder = new InstancedChunkBuilder(shape);
    this.instancedBuilders.push(builder);
    this.instancedBuildersByShape.set(placed.shape, [...builders, builder]);
    this.requiredSaving = Math.min(
      this.requiredSaving * SAVING_GROWTH_FACTOR,
      MAX_CHUNK_VERTEX_COUNT,
    );
    return builder;
  }
}
