import type { ChunkElement } from '../../mesh/chunkElement';
import type { MeshChunk } from '../../mesh/meshChunk';
import { isOpaque, type PackedColor } from '../colors/packedColor';
import { FLAT_NORMAL, packNormal } from '../display/cornerNormals';
import type { DisplayMesh } from '../display/displayMesh';
import { invertTransform, isMirroring, type Transform } from '../forms/transform';
import type { Vector3 } from '../forms/vector';
import { GrowableArray } from './growableArray';

/** The normal's fourth byte on a closed solid: 1 once normalized. */
const CLOSED_FLAG = 127 << 24;

/** A mesh with its final transform and colour. */
export interface DrawnPart {
  mesh: DisplayMesh;
  transform: Transform;
  color: PackedColor;
}

export type IndexRanges = Pick<ChunkElement, 'opaque' | 'transparent' | 'edges'>;

type GeometryArrays = Omit<MeshChunk, 'origin' | 'elements' | 'shapeIndices' | 'instanceMatrices'>;

/** The vertex and index arrays of one chunk. */
export class ChunkGeometry {
  private readonly positions = new GrowableArray(Float32Array);
  private readonly normals = new GrowableArray(Int32Array);
  private readonly colors = new GrowableArray(Int32Array);
  private readonly opaqueIndices = new GrowableArray(Uint32Array);
  private readonly transparentIndices = new GrowableArray(Uint32Array);
  private readonly edgeIndices = new GrowableArray(Uint32Array);

  get vertexCount(): number {
    return this.normals.length;
  }

  /** `origin` is subtracted in doubles, before positions are narrowed to floats. */
  appendParts(parts: readonly DrawnPart[], origin: Vector3): IndexRanges {
    const { opaqueIndices, transparentIndices, edgeIndices } = this;
    const opaqueStart = opaqueIndices.length;
    const transparentStart = transparentIndices.length;
    const edgeStart = edgeIndices.length;
    for (let index = 0; index < parts.length; index++) {
      const { mesh, transform, color } = parts[index];
      const firstVertex = this.vertexCount;
      this.appendPositions(mesh.positions, transform, origin);
      this.appendNormals(mesh, transform);
      this.appendColors(mesh, color);
      this.appendTriangles(parts[index], firstVertex);
      appendIndices(edgeIndices, mesh.edges, firstVertex, false);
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
      opaqueIndices: this.opaqueIndices.getView(),
      transparentIndices: this.transparentIndices.getView(),
      edgeIndices: this.edgeIndices.getView(),
    };
  }

  private appendPositions(source: readonly number[], m: Transform, origin: Vector3): void {
    const target = this.positions.reserveItems(source.length);
    const shiftX = m[12] - origin[0];
    const shiftY = m[13] - origin[1];
    const shiftZ = m[14] - origin[2];
    let length = this.positions.length;
    for (let offset = 0; offset < source.length; offset += 3) {
      const x = source[offset];
      const y = source[offset + 1];
      const z = source[offset + 2];
      target[length++] = m[0] * x + m[4] * y + m[8] * z + shiftX;
      target[length++] = m[1] * x + m[5] * y + m[9] * z + shiftY;
      target[length++] = m[2] * x + m[6] * y + m[10] * z + shiftZ;
    }
    this.positions.length = length;
  }

  private appendNormals({ normals, isClosed, isCurved }: DisplayMesh, transform: Transform): void {
    const target = this.normals.reserveItems(normals.length);
    const start = this.normals.length;
    const flag = isClosed ? CLOSED_FLAG : 0;
    this.normals.length += normals.length;
    target.fill(flag, start, this.normals.length);
    const inverse = isCurved ? invertTransform(transform) : null;
    if (!inverse) return;
    for (let vertex = 0; vertex < normals.length; vertex++) {
      const normal = normals[vertex];
      // The two ends of a prism's side follow each other, and have one normal.
      if (vertex > 0 && normal === normals[vertex - 1])
        target[start + vertex] = target[start + vertex - 1];
      else if (normal !== FLAT_NORMAL) target[start + vertex] |= transformNormal(normal, inverse);
    }
  }

  private appendColors({ colors, normals }: DisplayMesh, color: PackedColor): void {
    const target = this.colors.reserveItems(normals.length);
    const start = this.colors.length;
    this.colors.length += normals.length;
    target.fill(color, start, this.colors.length);
    colors?.forEach((faceColor, vertex) => (target[start + vertex] = faceColor ?? color));
  }

  private appendTriangles({ mesh, transform, color }: DrawnPart, firstVertex: number): void {
    const { opaqueIndices, transparentIndices } = this;
    const { triangles, colors } = mesh;
    const isReversed = isMirroring(transform) !== mesh.isInsideOut;
    if (!colors) {
      const list = isOpaque(color) ? opaqueIndices : transparentIndices;
      appendIndices(list, triangles, firstVertex, isReversed);
      return;
    }
    // The three vertices of a triangle have one colour.
    const opaque = triangles.filter((vertex) => isOpaque(colors[vertex] ?? color));
    const transparent = triangles.filter((vertex) => !isOpaque(colors[vertex] ?? color));
    appendIndices(opaqueIndices, opaque, firstVertex, isReversed);
    appendIndices(transparentIndices, transparent, firstVertex, isReversed);
  }
}

function appendIndices(
  list: GrowableArray<Uint32Array>,
  indices: readonly number[],
  firstVertex: number,
  isReversed: boolean,
): void {
  const count = indices.length;
  const target = list.reserveItems(count);
  const start = list.length;
  list.length += count;
  const lastIndex = count - 1;
  const step = isReversed ? -1 : 1;
  let source = isReversed ? lastIndex : 0;
  for (let index = 0; index < count; index++, source += step) {
    target[start + index] = firstVertex + indices[source];
  }
}

/** Multiplies a packed normal by the transpose of `inverse`, which is right under uneven scale too. */
function transformNormal(normal: number, inverse: Transform): number {
  const x = (normal << 24) >> 24;
  const y = (normal << 16) >> 24;
  const z = (normal << 8) >> 24;
  return packNormal(
    inverse[0] * x + inverse[1] * y + inverse[2] * z,
    inverse[4] * x + inverse[5] * y + inverse[6] * z,
    inverse[8] * x + inverse[9] * y + inverse[10] * z,
  );
}
