import {
  Camera,
  EdgesGeometry,
  Group,
  LineSegments,
  Mesh,
  PlaneGeometry,
  type Matrix4,
  type RawShaderMaterial,
  type WebGLRenderer,
} from 'three';
import type { ChunkObject, Layer } from '../model/chunkObjects';
import type { SceneModel } from '../model/sceneModel';
import { createMaterial, SceneUniforms, type MaterialName } from './materials';

/** Draws one pass at a time into the current render target. `drawFrame` puts them in order. */
export class PassRenderer {
  readonly uniforms = new SceneUniforms();
  camera = new Camera();
  models: readonly SceneModel[] = [];

  private readonly materials = new Map<string, RawShaderMaterial>();
  private readonly square = new Mesh(new PlaneGeometry(1, 1));
  private readonly border = new LineSegments(new EdgesGeometry(this.square.geometry));

  constructor(readonly renderer: WebGLRenderer) {}

  getMaterial(name: MaterialName): RawShaderMaterial {
    const hasClipping = this.uniforms.clippingMask.value !== 0;
    const key = `${name}/${hasClipping}`;
    const material = this.materials.get(key) ?? createMaterial(name, this.uniforms, hasClipping);
    this.materials.set(key, material);
    return material;
  }

  /** Draws the elements in `layers` that have any of `stateFlags`. */
  drawShapes(materialName: MaterialName, layers: readonly Layer[], stateFlags: number): void {
    this.uniforms.passFlags.value = stateFlags;
    this.models.forEach((model, modelIndex) => {
      this.uniforms.states.value = model.states.texture;
      this.uniforms.modelNumber.value = modelIndex + 1;
      const objects = model.listObjects(layers, stateFlags).map(({ object }) => object);
      this.drawObjects(materialName, objects);
    });
  }

  /** Draws the unit square, or its border, under `transform`. */
  drawSquare(
    materialName: MaterialName,
    transform: Matrix4,
    part: 'fill' | 'border' = 'fill',
  ): void {
    const object = part === 'fill' ? this.square : this.border;
    object.frustumCulled = false;
    object.matrixAutoUpdate = false;
    object.matrix.copy(transform);
    this.drawObjects(materialName, [object]);
  }

  /**
   * three uploads a buffer when it first draws it. Drawing zero instances uploads a chunk at once,
   * so that a hidden chunk does not keep its arrays in memory.
   */
  uploadChunk(objects: readonly ChunkObject[]): void {
    for (const { object } of objects) {
      const { instanceCount } = object.geometry;
      object.geometry.instanceCount = 0;
      object.frustumCulled = false;
      this.drawObjects('opaque', [object]);
      object.geometry.instanceCount = instanceCount;
      object.frustumCulled = true;
    }
  }

  dispose(): void {
    this.materials.forEach((material) => material.dispose());
    this.square.geometry.dispose();
    this.border.geometry.dispose();
  }

  private drawObjects(materialName: MaterialName, objects: readonly (Mesh | LineSegments)[]): void {
    if (objects.length === 0) return;
    const group = new Group();
    for (const object of objects) {
      object.material = this.getMaterial(materialName);
      group.add(object);
    }
    this.renderer.render(group, this.camera);
    group.clear();
  }
}
