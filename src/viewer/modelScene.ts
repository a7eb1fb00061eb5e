import type { Box3 } from 'three';
import type { Bounds } from '../engine/mesh/meshChunk';
import { areFarApart, createBox, getDiagonal, mergeBoxes } from './bounds';
import { frameBoxes, NO_INSETS } from './camera/framing';
import {
  INITIAL_CAMERA,
  type CameraState,
  type ScreenPoint,
  type ViewSize,
} from './camera/cameraState';
import type { ViewCamera } from './camera/viewCamera';
import type { ElementGeometry } from './model/elementGeometry';
import type { StyleRule } from './model/elementStates';
import { sharedGeometryBudget } from './model/geometryBudget';
import { SceneModel } from './model/sceneModel';
import type { SceneContext } from './render/createRenderer';
import type { Frame, SceneColors } from './render/frame';
import type { PickResult } from './render/picker';
import { SceneRenderer } from './render/sceneRenderer';
import { MAX_CLIPPING_PLANES } from './section/sectionPlanes';
import type { ClippingPlane } from './viewpoint';

export interface SceneAppearance {
  colors: SceneColors;
  styleRules: readonly StyleRule[];
  clippingPlanes?: readonly ClippingPlane[];
  /** The plane that is being edited, which is drawn as a rectangle. */
  guidePlane?: ClippingPlane | null;
  /** Lightens the models' own colours, so that a plan's cut faces stand out. */
  isFaded?: boolean;
}

/** The readable part of a model's mesh file, which grows while the file is being built. */
export interface MeshSource {
  modelId: string;
  byteLength: number;
  focusBounds: Bounds | null;
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

/** Some elements of one model. */
export interface ModelElements {
  modelId: string;
  ids: readonly number[];
}

/** Any number of models in their shared world coordinates, drawn on one GL context. */
export class ModelScene {
  readonly renderer: SceneRenderer;
  /** Framing keeps clear of these. */
  insets = NO_INSETS;

  private readonly models = new Map<string, SceneModel>();
  private readonly unsubscribeFromCamera: () => void;
  private areStatesStale = true;

  constructor(
    gl: SceneContext,
    readonly camera: ViewCamera,
    private appearance: SceneAppearance,
  ) {
    this.renderer = new SceneRenderer(gl, () => this.getFrame());
    this.unsubscribeFromCamera = camera.subscribe(() => this.renderer.requestDraw());
  }

  setSize(size: ViewSize, pixelRatio: number): void {
    this.renderer.setSize(size, pixelRatio);
    this.camera.setStartingState(this.getStartingCamera());
  }

  setAppearance(appearance: SceneAppearance): void {
    this.areStatesStale ||= appearance.styleRules !== this.appearance.styleRules;
    this.appearance = appearance;
    this.renderer.requestDraw();
  }

  /** Makes the scene hold exactly `sources`, reading only the chunks that it does not have yet. */
  async loadModels(sources: readonly MeshSource[]): Promise<void> {
    for (const modelId of this.models.keys()) {
      if (!sources.some((source) => source.modelId === modelId)) this.removeModel(modelId);
    }
    await Promise.all(sources.map((source) => this.loadModel(source)));
  }

  getModel(modelId: string): SceneModel | undefined {
    return this.getFrame().models.find((model) => model.modelId === modelId);
  }

  getFrame(): Frame {
    const { colors, styleRules, clippingPlanes = [], guidePlane = null } = this.appearance;
    const models = [...this.models.values()];
    if (this.areStatesStale) models.forEach((model) => model.applyRules(styleRules));
    this.areStatesStale = false;
    return {
      models,
      camera: this.camera.getState(),
      size: this.renderer.size,
      bounds: mergeBoxes(models.map((model) => model.bounds)),
      focusBounds: this.getFocusBounds(),
      colors,
      clippingPlanes: clippingPlanes.slice(0, MAX_CLIPPING_PLANES),
      guidePlane,
      isFaded: this.appearance.isFaded ?? false,
    };
  }

  /** The form of all models, without outliers and without a model that is far from the first. */
  getOutline(): Box3[] {
    const outlines = [...this.models.values()]
      .map((model) => model.getOutline().boxes)
      .filter((boxes) => boxes.length > 0);
    return outlines
      .filter((boxes) => !areFarApart(mergeBoxes(outlines[0]), mergeBoxes(boxes)))
      .flat();
  }

  getFocusBounds(): Box3 {
    return mergeBoxes(this.getOutline());
  }

  /** Empty when none of the elements has a shape. */
  getElementBounds(elements: readonly ModelElements[]): Box3 {
    return mergeBoxes(
      elements.flatMap(({ modelId, ids }) => this.models.get(modelId)?.getElementBounds(ids) ?? []),
    );
  }

  pickElement(pointer: ScreenPoint): PickResult | null {
    return this.renderer.picker.pickElement(this.getFrame(), pointer);
  }

  async pickGeometry(
    pointer: ScreenPoint,
  ): Promise<(PickResult & { geometry: ElementGeometry }) | null> {
    const pick = this.pickElement(pointer);
    const model = pick && this.models.get(pick.modelId);
    if (!pick || !model) return null;
    const geometries = await model.readGeometries([pick.entityId]);
    return { ...pick, geometry: geometries[pick.entityId] };
  }

  /** Moves the camera to show `boxes`, after applying `changes`. Empty boxes are ignored. */
  frameBoxes(boxes: readonly Box3[], changes: Partial<CameraState> = {}): void {
    if (mergeBoxes(boxes).isEmpty()) return;
    const camera = { ...this.camera.getDestination(), ...changes };
    this.camera.animateTo(frameBoxes(camera, this.renderer.size, boxes, this.insets));
  }

  /** Leaves a margin, so that the elements are seen in their surroundings. */
  frameElements(elements: readonly ModelElements[]): void {
    const bounds = this.getElementBounds(elements);
    if (bounds.isEmpty()) return;
    const limit = this.getFocusBounds().union(bounds);
    const margin = getDiagonal(bounds) / 5;
    this.frameBoxes([bounds.expandByScalar(margin).intersect(limit)]);
  }

  resetCamera(): void {
    this.camera.animateTo(this.getStartingCamera());
  }

  dispose(): void {
    this.unsubscribeFromCamera();
    for (const modelId of this.models.keys()) this.removeModel(modelId);
    this.renderer.dispose();
  }

  private getStartingCamera(): CameraState {
    const closeUps = [...this.models.values()].map((model) => model.getOutline().closeUp);
    const outline = closeUps[0] && !closeUps.includes(null) ? [closeUps[0]] : this.getOutline();
    if (outline.length === 0) return INITIAL_CAMERA;
    return frameBoxes(INITIAL_CAMERA, this.renderer.size, outline, this.insets);
  }

  private async loadModel(source: MeshSource): Promise<void> {
    const model = this.models.get(source.modelId) ?? this.addModel(source);
    try {
      await model.loadChunks(source.byteLength);
    } catch (error) {
      if (this.models.get(source.modelId) === model) this.removeModel(source.modelId);
      throw error;
    }
    // A build reports progress far more often than it adds a chunk, and that needs no frame.
    if (!source.focusBounds) return;
    model.setFocusBounds(createBox(source.focusBounds));
    this.camera.setStartingState(this.getStartingCamera());
  }

  private addModel({ modelId, readRange }: MeshSource): SceneModel {
    const model = new SceneModel(modelId, {
      budget: sharedGeometryBudget,
      readRange,
      onChunkAdded: (objects) => {
        this.areStatesStale = true;
        this.renderer.uploadChunk(objects);
        this.camera.setStartingState(this.getStartingCamera());
      },
    });
    this.models.set(modelId, model);
    return model;
  }

  private removeModel(modelId: string): void {
    this.models.get(modelId)?.dispose();
    this.models.delete(modelId);
    this.renderer.requestDraw();
  }
}
