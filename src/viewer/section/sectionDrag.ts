import { Vector2, Vector3 } from 'three';
import {
  getViewHeight,
  projectPoint,
  type CameraState,
  type ScreenPoint,
  type ViewSize,
} from '../camera/cameraState';
import type { ClippingPlane } from '../viewpoint';
import { movePlane } from './sectionPlanes';

/** A direction that is foreshortened below this share points at the camera. */
const MIN_FORESHORTENING = 0.2;

/**
 * The pixels that the plane's location moves on screen for each metre along its direction. For a
 * plane that is seen head on, a drag downwards brings it nearer.
 */
export function getDragAxis(plane: ClippingPlane, camera: CameraState, size: ViewSize): Vector2 {
  const pixelsPerMetre = size.height / getViewHeight(camera);
  const [start, end] = [plane, movePlane(plane, 1 / pixelsPerMetre)].map(({ location }) =>
    projectPoint(camera, size, new Vector3(...location)),
  );
  const step = start && end ? new Vector2().subVectors(end, start) : new Vector2();
  return (step.length() < MIN_FORESHORTENING ? step.set(0, 1) : step).multiplyScalar(
    pixelsPerMetre,
  );
}

export function dragPlane(
  plane: ClippingPlane,
  camera: CameraState,
  size: ViewSize,
  offset: ScreenPoint,
): ClippingPlane {
  const axis = getDragAxis(plane, camera, size);
  return movePlane(plane, axis.dot(offset) / axis.lengthSq());
}
