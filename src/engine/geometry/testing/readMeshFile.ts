import { decodeChunk, readChunkByteLength } from '../../mesh/chunkCodec';
import { countChunkElements, readChunkElement, type IndexRange } from '../../mesh/chunkElement';
import type { MeshChunk, Point } from '../../mesh/meshChunk';
import type { ShapeRow } from '../chunks/shapeRow';
import { measureTriangles } from './measureTriangles';
import { createTranslation, multiplyTransforms, transformPoint } from '../forms/transform';
import { getVertex } from '../forms/vector';

interface ChunkRow {
  chunk: MeshChunk;
  rowIndex: number;
}

interface MeasuredShape {
  id: number;
  min: Point;
  max: Point;
  /** Positive when the triangles face outward. */
  volume: number;
  area: number;
  triangles: number;
}

export function readShapeRow(row: ShapeRow) {
  const [id, , , , , , , volume, area, isClosed, triangleCount, problem, shapeIndex] = row;
  const bounds = { min: row.slice(1, 4), max: row.slice(4, 7) };
  return {
    id,
    ...bounds,
    volume,
    area,
    isClosed: isClosed === 1,
    triangleCount,
    problem,
    shapeIndex,
  };
}

export function readChunks(meshFile: Uint8Array): MeshChunk[] {
  const chunks: MeshChunk[] = [];
  for (let rest = meshFile; rest.length > 0; rest = rest.subarray(readChunkByteLength(rest))) {
    chunks.push(decodeChunk(rest));
  }
  return chunks;
}

/** Measures each element from the triangles that the viewer gets. */
export function measureShapes(chunks: MeshChunk[]): MeasuredShape[] {
  const rowsById = new Map<number, ChunkRow[]>();
  for (const chunk of chunks) {
    for (let rowIndex = 0; rowIndex < countChunkElements(chunk); rowIndex++) {
      const { id } = readChunkElement(chunk, rowIndex);
      const rows = rowsById.get(id) ?? [];
      rows.push({ chunk, rowIndex });
      rowsById.set(id, rows);
    }
  }
  return [...rowsById].map(([id, rows]) => {
    const positions: number[] = [];
    for (const row of rows) appendWorldTriangles(row, positions);
    const corners = Array.from({ length: positions.length / 3 }, (_, corner) => corner);
    const { bounds, volume, area } = measureTriangles(positions, corners);
    return { id, ...bounds, volume, area, triangles: corners.length / 3 };
  });
}

function appendWorldTriangles({ chunk, rowIndex }: ChunkRow, positions: number[]): void {
  const instanceMatrix = [...chunk.instanceMatrices.subarray(rowIndex * 16, rowIndex * 16 + 16)];
  const translation = createTranslation(chunk.origin);
  const transform =
    instanceMatrix.length > 0 ? multiplyTransforms(translation, instanceMatrix) : translation;
  const appendRange = (indices: Uint32Array, { start, count }: IndexRange): void => {
    for (const vertex of indices.subarray(start, start + count)) {
      positions.push(...transformPoint(getVertex(chunk.positions, vertex), transform));
    }
  };
  const { opaque, transparent } = readChunkElement(chunk, rowIndex);
  appendRange(chunk.opaqueIndices, opaque);
  appendRange(chunk.transparentIndices, transparent);
}
