import type { ModelPicture } from '../viewer/modelPicture';
import type { ModelScene } from '../viewer/modelScene';
import type { CameraPose } from '../viewer/viewpoint';

/** Writes PNG files to the document directory, and replaces any file at `path`. */
export interface PictureWriter {
  writeScenePicture(scene: ModelScene, path: string): Promise<void>;
  /** Resolves to the picture's camera. An abort can reject it with `JobCancelledError`. */
  writeModelPicture(picture: ModelPicture, path: string, signal?: AbortSignal): Promise<CameraPose>;
}
