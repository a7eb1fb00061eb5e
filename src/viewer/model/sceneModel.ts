import { Box3, Vector3 } from 'three';
import { CHUNK_PREFIX_BYTES, decodeChunk, readChunkByteLength } from '../../engine/mesh/chunkCodec';
import { countChunkElements, readChunkElement } from '../../engine/mesh/chunkElement';
import type { MeshChunk } from '../../engine/mesh/meshChunk';
import { createBox, mergeBoxes } from '../bounds';
import { createChunkObjects, type ChunkObject, type Layer } from './chunkObjects';
import { extractElementGeometry, type ElementGeometry } from './elementGeometry';
import { ElementStates, type StyleRule } from './elementStates';
import type { GeometryBudget } from './geometryBudget';
import { buildModelOutline, type ModelOutline } from './modelOutline';

interface SceneModelHost {
  budget: GeometryBudget;
  readRange(offset: number, length: number): Promise<Uint8Array>;
  onChunkAdded(objects: ChunkObject[]): void;
}

interface LoadedChunk {
  offset: number;
  byteLength: number;
  /** A copy of the chunk's element rows, the only array that is kept after the upload. */
  elements: Float64Array;
  shapeIndexByRow: number[];
  objects: ChunkObject[];
  /** The union of its elements' state flags, which lets a pass skip the chunk. */
  stateFlags: number;
}

function getRowBounds(chunk: Pick<MeshChunk, 'elements'>, rowIndices: Iterable<number>): Box3 {
  const box = new Box3();
  const corner = new Vector3();
  for (const rowIndex of rowIndices) {
    const { min, max } = readChunkElement(chunk, rowIndex).bounds;
    box.expandByPoint(corner.fromArray(min)).expandByPoint(corner.fromArray(max));
  }
  return box;
}

/** One model's mesh file in a scene. */
export class SceneModel {
  readonly bounds = new Box3();
  readonly states = new ElementStates();

  private readonly chunks: LoadedChunk[] = [];
  private readonly shapeIndexById = new Map<number, number>();
  private readonly idByShapeIndex: number[] = [];
  private outline: ModelOutline | null = null;
  private loadedBytes = 0;
  private loading = Promise.resolve();
  private lastRead: { source: LoadedChunk; chunk: Promise<MeshChunk> } | null = null;
  private isDisposed = false;

  constructor(
    readonly modelId: string,
    private readonly host: SceneModelHost,
  ) {}

  /** Loads the chunks in the first `byteLength` bytes of the file that are not loaded yet. */
  loadChunks(byteLength: number): Promise<void> {
    this.loading = this.loading.then(async () => {
      while (this.loadedBytes < byteLength && !this.isDisposed) {
        const prefix = await this.host.readRange(this.loadedBytes, CHUNK_PREFIX_BYTES);
        const bytes = await this.host.readRange(this.loadedBytes, readChunkByteLength(prefix));
        if (!this.isDisposed) this.addChunk(decodeChunk(bytes), bytes.length);
      }
    });
    return this.loading;
  }

  /** Called once all chunks are loaded, with the model's bounds less its outliers. */
  setFocusBounds(focusBounds: Box3): void {
    this.outline ??= buildModelOutline(this.chunks, focusBounds);
  }

  /** What a view of the whole model has to show. */
  getOutline(): ModelOutline {
    return this.outline ?? { boxes: this.bounds.isEmpty() ? [] : [this.bounds], closeUp: null };
  }

  applyRules(rules: readonly StyleRule[]): void {
    const ownRules = rules.filter((rule) => rule.modelId === this.modelId);
    this.states.applyRules(ownRules, this.shapeIndexById, this.idByShapeIndex.length);
    for (const chunk of this.chunks) {
      chunk.stateFlags = chunk.shapeIndexByRow.reduce(
        (flags, shapeIndex) => flags | this.states.getFlags(shapeIndex),
        0,
      );
    }
  }

  /** The objects of `layers` that hold an element with any of `stateFlags`. */
  listObjects(layers: readonly Layer[], stateFlags: number): ChunkObject[] {
    return this.chunks
      .filter((chunk) => (chunk.stateFlags & stateFlags) !== 0)
      .flatMap((chunk) => chunk.objects.filter(({ layer }) => layers.includes(layer)));
  }

  getEntityId(shapeIndex: number): number {
    return this.idByShapeIndex[shapeIndex];
  }

  listEntityIds({ isVisible }: { isVisible: boolean }): number[] {
    return this.idByShapeIndex.filter((_, index) => this.states.isVisible(index) === isVisible);
  }

  /** An element without a shape has no entry. */
  getBoundsById(ids: readonly number[]): Map<number, Box3> {
    const boundsById = new Map<number, Box3>();
    for (const { source, rowIndices } of this.findRows(ids)) {
      for (const rowIndex of rowIndices) {
        const { id, bounds } = readChunkElement(source, rowIndex);
        const partBounds = createBox(bounds);
        boundsById.set(id, boundsById.get(id)?.union(partBounds) ?? partBounds);
      }
    }
    return boundsById;
  }

  getElementBounds(ids: readonly number[]): Box3 {
    return mergeBoxes(
      this.findRows(ids).map(({ source, rowIndices }) => getRowBounds(source, rowIndices)),
    );
  }

  /** Reads from the mesh file again, since the arrays were freed after the upload. Keyed by id. */
  async readGeometries(ids: readonly number[]): Promise<Record<number, ElementGeometry>> {
    const geometries: Record<number, ElementGeometry> = {};
    for (const id of ids) geometries[id] = { edges: [], triangles: [] };
    for (const { source, rowIndices } of this.findRows(ids)) {
      const chunk = await this.readChunk(source);
      for (const rowIndex of rowIndices) {
        const part = extractElementGeometry(chunk, rowIndex);
        const geometry = geometries[this.getEntityId(source.shapeIndexByRow[rowIndex])];
        geometry.edges = geometry.edges.concat(part.edges);
        geometry.triangles = geometry.triangles.concat(part.triangles);
      }
    }
    return geometries;
  }

  dispose(): void {
    this.isDisposed = true;
    for (const chunk of this.chunks.splice(0)) {
      chunk.objects.forEach(({ object }) => object.geometry.dispose());
      this.host.budget.releaseBytes(chunk.byteLength);
    }
    this.states.texture.dispose();
  }

  /** The chunks that hold a part of any of `ids`, each with the rows of those parts. */
  private findRows(ids: readonly number[]): { source: LoadedChunk; rowIndices: number[] }[] {
    const isRequested = new Uint8Array(this.idByShapeIndex.length);
    for (const id of ids) {
      const shapeIndex = this.shapeIndexById.get(id);
      if (shapeIndex !== undefined) isRequested[shapeIndex] = 1;
    }
    return this.chunks.flatMap((source) => {
      const rowIndices: number[] = [];
      source.shapeIndexByRow.forEach((shapeIndex, rowIndex) => {
        if (isRequested[shapeIndex]) rowIndices.push(rowIndex);
      });
      return rowIndices.length > 0 ? { source, rowIndices } : [];
    });
  }

  private readChunk(source: LoadedChunk): Promise<MeshChunk> {
    if (this.lastRead?.source !== source) {
      const chunk = this.host.readRange(source.offset, source.byteLength).then(decodeChunk);
      this.lastRead = { source, chunk };
    }
    return this.lastRead.chunk;
  }

  private addChunk(chunk: MeshChunk, byteLength: number): void {
    this.host.budget.reserveBytes(byteLength);
    const shapeIndexByRow: number[] = [];
    for (let rowIndex = 0; rowIndex < countChunkElements(chunk); rowIndex++) {
      const { id, shapeIndex } = readChunkElement(chunk, rowIndex);
      this.shapeIndexById.set(id, shapeIndex);
      this.idByShapeIndex[shapeIndex] = id;
      shapeIndexByRow.push(shapeIndex);
    }

    const chunkBounds = getRowBounds(chunk, shapeIndexByRow.keys());
    const objects = createChunkObjects(chunk, chunkBounds);
    const elements = chunk.elements.slice();
    const offset = this.loadedBytes;
    this.chunks.push({ offset, byteLength, elements, shapeIndexByRow, objects, stateFlags: 0 });
    this.loadedBytes += byteLength;
    this.bounds.union(chunkBounds);
    this.host.onChunkAdded(objects);
  }
}
