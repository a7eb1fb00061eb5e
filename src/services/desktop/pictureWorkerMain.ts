import { drawModelPicture, type ModelPicture } from '../../viewer/modelPicture';
import { CANVAS_CONTEXT_ATTRIBUTES } from '../../viewer/render/createRenderer';
import type { CameraPose } from '../../viewer/viewpoint';

export interface PictureRequest {
  picture: ModelPicture;
  meshFile: Blob;
}

export interface PictureResult {
  /** A PNG. */
  capture: Blob;
  camera: CameraPose;
}

export type PictureReply = { result: PictureResult } | { error: unknown };

async function drawPicture({ picture, meshFile }: PictureRequest): Promise<PictureResult> {
  const canvas = new OffscreenCanvas(1, 1);
  const context = canvas.getContext('webgl2', CANVAS_CONTEXT_ATTRIBUTES);
  if (!context) throw new Error('OffscreenCanvas has no WebGL 2 context in this browser.');
  const gl = Object.assign(context, { endFrameEXP: () => undefined });
  const readRange = async (offset: number, length: number): Promise<Uint8Array> =>
    new Uint8Array(await meshFile.slice(offset, offset + length).arrayBuffer());
  return drawModelPicture(picture, { gl, readRange }, (scene) =>
    scene.renderer.captureFrame(() => canvas.convertToBlob()),
  );
}

self.addEventListener('message', ({ data }: MessageEvent<PictureRequest>) => {
  const sendReply = (reply: PictureReply): void => self.postMessage(reply);
  drawPicture(data).then(
    (result) => sendReply({ result }),
    (error: unknown) => sendReply({ error }),
  );
});
