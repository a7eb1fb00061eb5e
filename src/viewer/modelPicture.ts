import { convertToPose } from './camera/cameraPose';
import { ViewCamera } from './camera/viewCamera';
import { ModelScene, type MeshSource, type SceneAppearance } from './modelScene';
import type { SceneContext } from './render/createRenderer';
import type { CameraPose } from './viewpoint';

/** A picture of a model that has no view on screen. It is plain data, so a worker can draw it. */
export interface ModelPicture {
  mesh: Omit<MeshSource, 'readRange'>;
  appearance: SceneAppearance;
  /** Empty to frame the whole model. */
  framedIds: readonly number[];
}

interface PictureSurface {
  gl: SceneContext;
  readRange: MeshSource['readRange'];
}

const PICTURE_SIZE = { width: 1200, height: 750 };

/** Loads and frames `picture` on `gl`, and passes the scene to `captureScene`. */
export async function drawModelPicture<Capture>(
  { mesh, appearance, framedIds }: ModelPicture,
  { gl, readRange }: PictureSurface,
  captureScene: (scene: ModelScene) => Promise<Capture>,
): Promise<{ capture: Capture; camera: CameraPose }> {
  const scene = new ModelScene(gl, new ViewCamera(0), appearance);
  try {
    // Before `setSize`, since a scene with a size draws a frame after each chunk.
    await scene.loadModels([{ ...mesh, readRange }]);
    scene.setSize(PICTURE_SIZE, 1);
    scene.frameElements([{ modelId: mesh.modelId, ids: framedIds }]);
    return { capture: await captureScene(scene), camera: convertToPose(scene.camera.getState()) };
  } finally {
    scene.dispose();
  }
}
