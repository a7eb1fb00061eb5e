import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { drawModelPicture } from '../../viewer/modelPicture';
import type { ModelScene } from '../../viewer/modelScene';
import type { PictureWriter } from '../pictureWriter';
import { getMeshPath } from '../storagePaths';
import { phoneFileStorage } from './phoneFileStorage';

async function writeScenePicture(scene: ModelScene, path: string): Promise<void> {
  const { localUri } = await scene.renderer.captureFrame(({ gl, framebuffer, width, height }) =>
    GLView.takeSnapshotAsync(gl as ExpoWebGLRenderingContext, {
      framebuffer,
      rect: { x: 0, y: 0, width, height },
      format: 'png',
    }),
  );
  await phoneFileStorage.copyIn({ name: path, uri: localUri, sizeBytes: null }, path);
}

/** expo-gl draws, reads and encodes a picture on threads of its own. */
export const phonePictureWriter: PictureWriter = {
  writeScenePicture,

  async writeModelPicture(picture, path) {
    const readRange = (offset: number, length: number): Promise<Uint8Array> =>
      phoneFileStorage.readRange(getMeshPath(picture.mesh.modelId), offset, length);
    const gl = await GLView.createContextAsync();
    try {
      const { camera } = await drawModelPicture(picture, { gl, readRange }, (scene) =>
        writeScenePicture(scene, path),
      );
      return camera;
    } finally {
      await GLView.destroyContextAsync(gl);
    }
  },
};
