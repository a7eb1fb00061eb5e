import { vec3 } from 'gl-matrix';
import type { MeshChunk } from '../../mesh/meshChunk';
import { getCenter } from '../forms/bounds';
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

  addElement(id: number, shapeIndex: number, shapes: readonly DrawnShape[]): void {
    const mergedShapes: DrawnShape[] = [];
    for (let index = 0; index < shapes.length; index++) {
      const builder = this.findInstancedBuilder(shapes[index]);
      if (builder) builder.addInstance(id, shapeIndex, shapes[index]);
      else mergedShapes.push(shapes[index]);
    }
    if (mergedShapes.length === 0) return;

    const builder = this.findMergedBuilder(getCenter(mergedShapes[0].bounds));
    builder.addElement(id, shapeIndex, mergedShapes);
    if (builder.geometry.vertexCount >= this.chunkVertexLimit) {
      this.closeMergedChunk(builder);
      this.chunkVertexLimit = Math.min(
        this.chunkVertexLimit * CHUNK_GROWTH_FACTOR,
        MAX_CHUNK_VERTEX_COUNT,
      );
    }
  }

  closeAllChunks(): void {
    const builders = [...this.mergedBuilders.splice(0), ...this.instancedBuilders.splice(0)];
    for (const builder of builders) this.readyChunks.push(builder.buildChunk());
  }

  private findMergedBuilder(center: Vector3): MergedChunkBuilder {
    const { mergedBuilders } = this;
    const doublingCount = Math.floor(mergedBuilders.length / CHUNKS_PER_DISTANCE_DOUBLING);
    const maxDistance = FIRST_VERTEX_DISTANCE_METRES * 2 ** doublingCount;
    let builder = mergedBuilders.find(({ origin }) => isWithin(origin, center, maxDistance));
    if (!builder) {
      if (mergedBuilders.length === MAX_OPEN_CHUNK_COUNT) this.closeMergedChunk(mergedBuilders[0]);
      builder = new MergedChunkBuilder(center);
      mergedBuilders.push(builder);
    }
    return builder;
  }

  private closeMergedChunk(builder: MergedChunkBuilder): void {
    this.mergedBuilders.splice(this.mergedBuilders.indexOf(builder), 1);
    this.readyChunks.push(builder.buildChunk());
  }

  private findInstancedBuilder(shape: DrawnShape): InstancedChunkBuilder | undefined {
    const { placed, bounds, vertexCount } = shape;
    const saving = (placed.useCount - 1) * vertexCount;
    if (saving < FIRST_REQUIRED_SAVING || !isSimilarity(placed.transform)) return undefined;

    const builders = this.instancedBuildersByShape.get(placed.shape) ?? [];
    const center = getCenter(bounds);
    const existing = builders.find(
      (builder) =>
        builder.canDraw(placed) && isWithin(builder.origin, center, MAX_INSTANCE_DISTANCE_METRES),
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

function isWithin(a: Vector3, b: Vector3, maxDistance: number): boolean {
  return vec3.squaredDistance(a, b) < maxDistance * maxDistance;
}
