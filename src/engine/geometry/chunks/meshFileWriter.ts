import { encodeChunk } from '../../mesh/chunkCodec';
import type { Bounds, MeshFileSummary } from '../../mesh/meshChunk';
import type { JobContext } from '../../worker/jobContext';
import { createEmptyBounds, includeBounds } from '../forms/bounds';
import { ChunkBatcher } from './chunkBatcher';
import type { DrawnShape } from './drawnShape';
import { findFocusBounds } from './focusBounds';
import {
  createMissingShapeRow,
  createShapeRow,
  SHAPES_TABLE,
  TRIANGLE_COUNT_COLUMN,
  type ShapeRow,
} from './shapeRow';

const MAX_BATCH_ROW_COUNT = 10_000;

/** Streams elements out as chunks of the mesh file and rows of the shapes table. */
export class MeshFileWriter {
  private readonly batcher = new ChunkBatcher();
  private readonly pendingRows: ShapeRow[] = [];
  /** By shape index. */
  private readonly elementBounds: Bounds[] = [];
  private readonly totals = {
    missingCount: 0,
    incompleteCount: 0,
    triangleCount: 0,
    chunkCount: 0,
    byteLength: 0,
  };

  constructor(
    private readonly meshPath: string,
    private readonly job: JobContext,
  ) {}

  get needsFlush(): boolean {
    return this.batcher.readyChunks.length > 0 || this.pendingRows.length >= MAX_BATCH_ROW_COUNT;
  }

  addElement(id: number, shapes: readonly DrawnShape[], problem: string | null): void {
    const shapeIndex = this.elementBounds.length;
    const bounds = this.batcher.addElement(id, shapeIndex, shapes);
    const row = createShapeRow(id, shapeIndex, bounds, shapes, problem);
    this.elementBounds.push(bounds);
    this.pendingRows.push(row);
    this.totals.triangleCount += row[TRIANGLE_COUNT_COLUMN];
    if (problem) this.totals.incompleteCount++;
  }

  addMissingElement(id: number, problem: string): void {
    this.pendingRows.push(createMissingShapeRow(id, problem));
    this.totals.missingCount++;
  }

  /** Rows go first, so that the viewer knows each element before it draws it. */
  async flush(): Promise<void> {
    if (this.pendingRows.length > 0) {
      await this.job.sendRows(SHAPES_TABLE, JSON.stringify(this.pendingRows.splice(0)));
    }
    for (const chunk of this.batcher.readyChunks.splice(0)) {
      const bytes = encodeChunk(chunk);
      this.totals.chunkCount++;
      this.totals.byteLength += bytes.length;
      await this.job.appendToFile(this.meshPath, bytes);
    }
  }

  async finish(): Promise<MeshFileSummary> {
    this.batcher.closeAllChunks();
    await this.flush();
    const { elementBounds } = this;
    const isEmpty = elementBounds.length === 0;
    if (isEmpty) await this.job.appendToFile(this.meshPath, new Uint8Array(0));
    return {
      ...this.totals,
      shapeCount: elementBounds.length,
      bounds: isEmpty ? null : elementBounds.reduce(includeBounds, createEmptyBounds()),
      focusBounds: isEmpty ? null : findFocusBounds(elementBounds),
    };
  }
}
