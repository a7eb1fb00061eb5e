import type { ChunkElement } from '../../mesh/chunkElement';
import type { Bounds, MeshChunk } from '../../mesh/meshChunk';
import { isOpaque, type PackedColor } from '../colors/packedColor';
import type { DisplayMesh } from '../display/displayMesh';
import { addToRange } from '../forms/indexRange';
import type { Transform } from '../forms/transform';
import type { Vector3 } from '../forms/vector';
import { GrowableArray } from './growableArray';
import { writeNormals, writePositions } from './writeVertices';

/** A mesh with its final transform and colour. */
export interface DrawnPart {
  mesh: DisplayMesh;
  transform: Transform;
  isMirrored: boolean;
  color: PackedColor;
}

export type IndexRanges = Pick<ChunkElement, 'opaque' | 'transparent' | 'edges'>;

type GeometryArrays = Omit<MeshChunk, 'origin' | 'elements' | 'shapeIndices' | 'instanceMatrices'>;

/** The vertex and index arrays of one chunk. */
export class ChunkGeometry {
  private readonly positions = new GrowableArray(Float32Array);
  private readonly normals = new GrowableArray(Int32Array);
  private readonly colors = new GrowableArray(Int32Array);
  private readonly opaqueIndices = new GrowableArray(Int32Array);
  private readonly transparentIndices = new GrowableArray(Int32Array);
  private readonly edgeIndices = new GrowableArray(Int32Array);

  get vertexCount(): number {
    return this.normals.length;
  }

  /** Grows `bounds` to hold the parts, whose positions it stores relative to `origin`. */
  appendParts(parts: readonly DrawnPart[], origin: Vector3, bounds: Bounds): IndexRanges {
    const { opaqueIndices, transparentIndices, edgeIndices } = this;
    const opaqueStart = opaqueIndices.length;
    const transparentStart = transparentIndices.length;
    const edgeStart = edgeIndices.length;
    for (let index = 0; index < parts.length; index++) {
      this.appendPart(parts[index], origin, bounds);
    }
    return {
      opaque: { start: opaqueStart, count: opaqueIndices.length - opaqueStart },
      transparent: { start: transparentStart, count: transparentIndices.length - transparentStart },
      edges: { start: edgeStart, count: edgeIndices.length - edgeStart },
    };
  }

  getArrays(): GeometryArrays {
    const byteCount = this.vertexCount * 4;
    return {
      positions: this.positions.getView(),
      normals: new Int8Array(this.normals.getView().buffer, 0, byteCount),
      colors: new Uint8Array(this.colors.getView().buffer, 0, byteCount),
      opaqueIndices: getIndexView(this.opaqueIndices),
      transparentIndices: getIndexView(this.transparentIndices),
      edgeIndices: getIndexView(this.edgeIndices),
    };
  }

  private appendPart(part: DrawnPart, origin: Vector3, bounds: Bounds): void {
    const { positions, normals, colors, opaqueIndices, transparentIndices } = this;
    const { mesh, transform, isMirrored, color } = part;
    const { triangles, colors: vertexColors } = mesh;
    const vertexCount = mesh.normals.length;
    const firstVertex = normals.addItems(vertexCount);
    positions.addItems(vertexCount * 3);
    colors.addItems(vertexCount);
    writePositions(mesh, transform, origin, bounds, positions.items, firstVertex * 3);
    writeNormals(mesh, transform, isMirrored, normals.items, firstVertex);
    appendIndices(this.edgeIndices, mesh.edges, firstVertex, false);

    const isReversed = isMirrored !== mesh.isInsideOut;
    if (!vertexColors) {
      colors.items.fill(color, firstVertex, colors.length);
      const list = isOpaque(color) ? opaqueIndices : transparentIndices;
      appendIndices(list, triangles, firstVertex, isReversed);
      return;
    }
    const partColors = vertexColors.map((vertexColor) => vertexColor ?? color);
    colors.items.set(partColors, firstVertex);
    // The three vertices of a triangle have one colour.
    const opaque = triangles.filter((vertex) => isOpaque(partColors[vertex]));
    const transparent = triangles.filter((vertex) => !isOpaque(partColors[vertex]));
    appendIndices(opaqueIndices, opaque, firstVertex, isReversed);
    appendIndices(transparentIndices, transparent, firstVertex, isReversed);
  }
}

function appendIndices(
  list: GrowableArray<Int32Array>,
  indices: Int32Array,
  firstVertex: number,
  isReversed: boolean,
): void {
  const start = list.addItems(indices.length);
  list.items.set(indices, start);
  addToRange(list.items, start, list.length, firstVertex);
  if (isReversed) list.items.subarray(start, list.length).reverse();
}

function getIndexView({ items, length }: GrowableArray<Int32Array>): Uint32Array {
  return new Uint32Array(items.buffer, 0, length);
}
