import type { Box3 } from 'three';
import type { CameraState, ViewSize } from '../camera/cameraState';
import type { SceneModel } from '../model/sceneModel';
import type { ClippingPlane } from '../viewpoint';

/** CSS colours. */
export interface SceneColors {
  background: string;
  selection: string;
  cap: string;
  ghost: string;
}

/** Everything that a picture of the scene depends on. */
export interface Frame {
  models: readonly SceneModel[];
  camera: CameraState;
  size: ViewSize;
  bounds: Box3;
  focusBounds: Box3;
  colors: SceneColors;
  clippingPlanes: readonly ClippingPlane[];
  guidePlane: ClippingPlane | null;
  isFaded: boolean;
}
