import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import type { AppServices } from '../../services/appServices';
import type { FileStorage } from '../../services/fileStorage';
import { listSpaceIds } from '../../database/viewer/viewerDao';
import { ensureShapes } from '../../store/viewer/meshBuildActions';
import { LIGHT_SCENE_COLORS } from '../../theme/sceneColors';
import { convertToPose } from '../../viewer/camera/cameraPose';
import { ViewCamera } from '../../viewer/camera/viewCamera';
import { ModelScene } from '../../viewer/modelScene';
import type { CameraPose } from '../../viewer/viewpoint';
import { loadMeshes } from './loadMeshes';

const MODEL_PICTURE_SIZE = { width: 1200, height: 750 };

/** Writes what `scene` shows to `path`, as a PNG. */
export async function saveScenePicture(
  files: FileStorage,
  scene: ModelScene,
  path: string,
): Promise<void> {
  const { uri: picture } = await scene.renderer.captureFrame(({ gl, framebuffer, width, height }) =>
    GLView.takeSnapshotAsync(gl as ExpoWebGLRenderingContext, {
      framebuffer,
      rect: { x: 0, y: 0, width, height },
      format: 'png',
    }),
  );
  if (!picture) throw new Error('takeSnapshotAsync returned no picture.');

  // A phone gives a file's URI, and the web gives a Blob.
  const uri = typeof picture === 'string' ? picture : URL.createObjectURL(picture);
  try {
    await files.removePath(path);
    await files.copyIn({ name: path, uri, sizeBytes: null }, path);
  } finally {
    if (uri !== picture) URL.revokeObjectURL(uri);
  }
}

/**
 * Writes a PNG of a model with no view on screen, and builds its shapes first if need be. With
 * `entityIds`, it frames those and ghosts the rest. Resolves to the picture's camera, or to null
 * when there is no shape.
 */
export async function saveModelPicture(
  services: AppServices,
  modelId: string,
  path: string,
  entityIds: readonly number[] = [],
): Promise<CameraPose | null> {
  const { shapeCount } = await ensureShapes(services, modelId);
  if (shapeCount === 0) return null;
  const spaceIds = await listSpaceIds(services.databases.cache, modelId);

  const gl = await GLView.createContextAsync();
  const scene = new ModelScene(gl, new ViewCamera(0), {
    colors: LIGHT_SCENE_COLORS,
    styleRules: [
      { modelId, visibility: entityIds.length > 0 ? 'ghost' : 'solid' },
      { modelId, ids: spaceIds, visibility: 'hidden' },
      { modelId, ids: entityIds, visibility: 'solid', isSelected: true },
    ],
  });
  try {
    scene.setSize(MODEL_PICTURE_SIZE, 1);
    await loadMeshes(services.files, scene, [modelId]);
    scene.frameElements([{ modelId, ids: entityIds }]);
    await saveScenePicture(services.files, scene, path);
    return convertToPose(scene.camera.getState());
  } finally {
    scene.dispose();
    await GLView.destroyContextAsync(gl);
  }
}
