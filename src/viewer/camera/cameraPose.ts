import { Matrix4, Quaternion, Vector3 } from 'three';
import type { CameraPose } from '../viewpoint';
import {
  getCameraPosition,
  getHeightPerDepth,
  getUpDirection,
  getViewDirection,
  getViewHeight,
  INITIAL_CAMERA,
  type CameraState,
} from './cameraState';

/** A perspective pose has no target, so one is assumed at about the far side of a large room. */
const ASSUMED_DISTANCE = 10;

export function convertToPose(camera: CameraState): CameraPose {
  return {
    position: getCameraPosition(camera).toArray(),
    direction: getViewDirection(camera).toArray(),
    up: getUpDirection(camera).toArray(),
    projection: camera.isOrthogonal
      ? { kind: 'orthogonal', viewHeight: getViewHeight(camera) }
      : { kind: 'perspective', fieldOfView: camera.fieldOfView },
  };
}

export function convertFromPose({ position, direction, up, projection }: CameraPose): CameraState {
  const isOrthogonal = projection.kind === 'orthogonal';
  const fieldOfView = isOrthogonal ? INITIAL_CAMERA.fieldOfView : projection.fieldOfView;
  const distance = isOrthogonal
    ? projection.viewHeight / getHeightPerDepth(fieldOfView)
    : ASSUMED_DISTANCE;
  const forward = new Vector3(...direction).normalize();
  const rotation = new Matrix4().lookAt(new Vector3(), forward, new Vector3(...up));
  return {
    target: new Vector3(...position).addScaledVector(forward, distance),
    orientation: new Quaternion().setFromRotationMatrix(rotation),
    distance,
    fieldOfView,
    isOrthogonal,
  };
}
