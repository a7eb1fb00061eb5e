import { OrthographicCamera, PerspectiveCamera, type Box3 } from 'three';
import { listCorners } from '../bounds';
import {
  getCameraPosition,
  getDepth,
  getViewHeight,
  type CameraState,
  type ViewSize,
} from './cameraState';

export type RenderCamera = PerspectiveCamera | OrthographicCamera;

/** Inside the bounds, the near plane is at this share of the distance to the target. */
const NEAR_SHARE = 1 / 400;
const DEPTH_MARGIN_SHARE = 0.1;

/** Fits the near and far planes to `bounds`, which keeps depth precise on a site of any size. */
export function createRenderCamera(state: CameraState, size: ViewSize, bounds: Box3): RenderCamera {
  const depths = bounds.isEmpty()
    ? [state.distance]
    : listCorners(bounds).map((corner) => getDepth(state, corner));
  const margin = state.distance * DEPTH_MARGIN_SHARE;
  const near = Math.min(...depths) - margin;
  const far = Math.max(...depths, 0) + margin;
  const aspect = size.width / size.height;
  const top = getViewHeight(state) / 2;

  const camera = state.isOrthogonal
    ? new OrthographicCamera(-top * aspect, top * aspect, top, -top, near, far)
    : new PerspectiveCamera(
        state.fieldOfView,
        aspect,
        Math.max(near, state.distance * NEAR_SHARE),
        far,
      );
  camera.position.copy(getCameraPosition(state));
  camera.quaternion.copy(state.orientation);
  camera.updateMatrixWorld();
  return camera;
}
