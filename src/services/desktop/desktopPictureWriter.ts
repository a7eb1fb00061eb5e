import pictureWorkerBundle from '../../../generated/pictureWorker.json';
import { createScriptUrl } from '../engine/browserWorker';
import { JobCancelledError } from '../engine/engineHost';
import type { PictureWriter } from '../pictureWriter';
import { getMeshPath } from '../storagePaths';
import { getFile, writeBlob } from './fileWorker';
import type { PictureReply, PictureRequest, PictureResult } from './pictureWorkerMain';

/**
 * Creating a GL context and reading its pixels block a thread until the GPU has finished. Ending
 * the worker also releases the context, which a page can only leave to the garbage collector.
 */
async function drawInWorker(request: PictureRequest, signal?: AbortSignal): Promise<PictureResult> {
  if (signal?.aborted) throw new JobCancelledError();
  const scriptUrl = createScriptUrl(pictureWorkerBundle.script);
  const worker = new Worker(scriptUrl, { name: 'picture' });
  try {
    return await new Promise((resolve, reject) => {
      worker.onmessage = ({ data: reply }: MessageEvent<PictureReply>) =>
        'error' in reply ? reject(reply.error) : resolve(reply.result);
      worker.onerror = ({ message }) => reject(new Error(`The picture worker failed: ${message}`));
      signal?.addEventListener('abort', () => reject(new JobCancelledError()));
      worker.postMessage(request);
    });
  } finally {
    worker.terminate();
    URL.revokeObjectURL(scriptUrl);
  }
}

export const desktopPictureWriter: PictureWriter = {
  async writeScenePicture(scene, path) {
    const png = await scene.renderer.captureFrame<Blob | null>(
      ({ gl }) => new Promise((resolve) => (gl.canvas as HTMLCanvasElement).toBlob(resolve)),
    );
    if (!png) throw new Error('HTMLCanvasElement.toBlob returned null.');
    await writeBlob(path, png);
  },

  async writeModelPicture(picture, path, signal) {
    const meshFile = await getFile(getMeshPath(picture.mesh.modelId));
    const { capture, camera } = await drawInWorker({ picture, meshFile }, signal);
    await writeBlob(path, capture);
    return camera;
  },
};
