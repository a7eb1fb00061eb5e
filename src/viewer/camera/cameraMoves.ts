import { MathUtils, Quaternion, Vector3 } from 'three';
import {
  getDepth,
  getViewDirection,
  MIN_DISTANCE,
  unprojectPoint,
  type CameraState,
  type ScreenPoint,
  type ViewSize,
} from './cameraState';

const WORLD_UP = new Vector3(0, 0, 1);
const MAX_DISTANCE = 1e7;
/** A perspective zoom keeps its target this far ahead, so it can pass through a wall. */
const MIN_FOCUS_DEPTH = 0.5;

/** Turns about the vertical through `pivot`, and tilts no further than straight up or down. */
export function orbitCamera(
  camera: CameraState,
  pivot: Vector3,
  turnRadians: number,
  tiltRadians: number,
): CameraState {
  const tilt = Math.acos(MathUtils.clamp(-getViewDirection(camera).z, -1, 1));
  const tiltChange = MathUtils.clamp(tilt + tiltRadians, 0, Math.PI) - tilt;
  const right = new Vector3(1, 0, 0).applyQuaternion(camera.orientation);
  const rotation = new Quaternion()
    .setFromAxisAngle(WORLD_UP, turnRadians)
    .multiply(new Quaternion().setFromAxisAngle(right, tiltChange));
  return {
    ...camera,
    target: camera.target.clone().sub(pivot).applyQuaternion(rotation).add(pivot),
    orientation: camera.orientation.clone().premultiply(rotation).normalize(),
  };
}

/** Moves whatever lies at the target's depth by `offset` on the screen. */
export function panCamera(camera: CameraState, size: ViewSize, offset: ScreenPoint): CameraState {
  const center = { x: size.width / 2 - offset.x, y: size.height / 2 - offset.y };
  return { ...camera, target: unprojectPoint(camera, size, center) };
}

function moveTargetToDepth(camera: CameraState, depth: number): CameraState {
  return {
    ...camera,
    target: camera.target
      .clone()
      .addScaledVector(getViewDirection(camera), depth - camera.distance),
    distance: camera.isOrthogonal ? camera.distance : depth,
  };
}

/** Keeps the picture, and puts the target at the depth of `point` for the next pan or zoom. */
export function focusCamera(camera: CameraState, point: Vector3): CameraState {
  const depth = getDepth(camera, point);
  return camera.isOrthogonal || depth > MIN_DISTANCE ? moveTargetToDepth(camera, depth) : camera;
}

/** Magnifies by `factor`, and keeps what lies under `anchor` at the target's depth in position. */
export function zoomCamera(
  camera: CameraState,
  size: ViewSize,
  anchor: ScreenPoint,
  factor: number,
): CameraState {
  const distance = MathUtils.clamp(camera.distance / factor, MIN_DISTANCE, MAX_DISTANCE);
  const target = unprojectPoint(camera, size, anchor).lerp(
    camera.target,
    distance / camera.distance,
  );
  const zoomed = { ...camera, distance, target };
  const isAtSurface = !camera.isOrthogonal && distance < MIN_FOCUS_DEPTH;
  return isAtSurface ? moveTargetToDepth(zoomed, MIN_FOCUS_DEPTH) : zoomed;
}

export function interpolateCamera(from: CameraState, to: CameraState, share: number): CameraState {
  return {
    ...to,
    target: from.target.clone().lerp(to.target, share),
    orientation: from.orientation.clone().slerp(to.orientation, share),
    distance: MathUtils.lerp(from.distance, to.distance, share),
  };
}
