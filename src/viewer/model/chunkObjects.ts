import {
  BufferAttribute,
  InstancedBufferAttribute,
  InstancedBufferGeometry,
  LineSegments,
  Matrix4,
  Mesh,
  Sphere,
  type Box3,
} from 'three';
import type { MeshChunk } from '../../engine/mesh/meshChunk';

export type Layer = 'opaque' | 'transparent' | 'edges';

/** One draw call. */
export interface ChunkObject {
  layer: Layer;
  object: Mesh<InstancedBufferGeometry> | LineSegments<InstancedBufferGeometry>;
}

export const MATRIX_LENGTH = 16;

/** Every array is a view of the chunk's bytes, which are freed once all views are dropped. */
function releaseArray(this: BufferAttribute): void {
  this.array = this.array.slice(0, 0);
}

/** A merged chunk is drawn as a single instance, so that one shader serves both kinds. */
function createAttributes(chunk: MeshChunk): Record<string, BufferAttribute> {
  const isInstanced = chunk.instanceMatrices.length > 0;
  const matrices = isInstanced ? chunk.instanceMatrices : new Float32Array(new Matrix4().elements);
  const ShapeIndexAttribute = isInstanced ? InstancedBufferAttribute : BufferAttribute;
  return {
    position: new BufferAttribute(chunk.positions, 3),
    normal: new BufferAttribute(chunk.normals, 4, true),
    color: new BufferAttribute(chunk.colors, 4, true),
    shapeIndex: new ShapeIndexAttribute(chunk.shapeIndices, 1),
    placement: new InstancedBufferAttribute(matrices, MATRIX_LENGTH),
  };
}

/**
 * The objects sit at the chunk's origin in world coordinates. three multiplies the model and view
 * matrices in doubles, so a site far from the file's origin reaches the GPU as small numbers.
 */
export function createChunkObjects(chunk: MeshChunk, worldBounds: Box3): ChunkObject[] {
  const attributes = createAttributes(chunk);
  const layers: [Layer, Uint32Array][] = [
    ['opaque', chunk.opaqueIndices],
    ['transparent', chunk.transparentIndices],
    ['edges', chunk.edgeIndices],
  ];

  return layers
    .filter(([, indices]) => indices.length > 0)
    .map(([layer, indices]) => {
      const geometry = new InstancedBufferGeometry();
      for (const [name, attribute] of Object.entries(attributes)) {
        geometry.setAttribute(name, attribute.onUpload(releaseArray));
      }
      geometry.setIndex(new BufferAttribute(indices, 1).onUpload(releaseArray));
      geometry.instanceCount = attributes.placement.count;

      const object = layer === 'edges' ? new LineSegments(geometry) : new Mesh(geometry);
      object.position.set(...chunk.origin);
      geometry.boundingSphere = worldBounds.getBoundingSphere(new Sphere());
      geometry.boundingSphere.center.sub(object.position);
      return { layer, object };
    });
}
