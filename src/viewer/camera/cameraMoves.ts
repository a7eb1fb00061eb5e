import { MathUtils, Quaternion, Vector3, type Box3 } from 'three';
import { listCorners } from '../bounds';
import {
  getDepth,
  getHeightPerDepth,
  getViewDirection,
  unprojectPoint,
  type CameraState,
  type ScreenPoint,
  type ViewSize,
} from './cameraState';

/** The pixels at each side of the viewport that controls cover. */
export interface ViewInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const NO_INSETS: ViewInsets = { top: 0, right: 0, bottom: 0, left: 0 };

const WORLD_UP = new Vector3(0, 0, 1);
const MIN_DISTANCE = 0.02;
const MAX_DISTANCE = 1e7;
/** A perspective zoom keeps its target this far ahead, so it can pass through a wall. */
const MIN_FOCUS_DEPTH = 0.5;
/** The share of the free area that framed bounds fill. */
const FRAME_FILL = 0.92;
const MIN_FREE_SHARE = 0.3;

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

/** Keeps the orientation, and fits `box` into the part of the viewport inside `insets`. */
export function frameBox(
  camera: CameraState,
  size: ViewSize,
  box: Box3,
  { top, right, bottom, left }: ViewInsets = NO_INSETS,
): CameraState {
  const getSlope = (length: number, inset: number): number =>
    (FRAME_FILL *
      getHeightPerDepth(camera.fieldOfView) *
      Math.max(length - inset, length * MIN_FREE_SHARE)) /
    (2 * size.height);
  const slopeX = getSlope(size.width, left + right);
  const slopeY = getSlope(size.height, top + bottom);

  const target = box.getCenter(new Vector3());
  const worldToView = camera.orientation.clone().invert();
  const distances = listCorners(box).map((corner) => {
    const { x, y, z } = corner.sub(target).applyQuaternion(worldToView);
    return Math.max(Math.abs(x) / slopeX, Math.abs(y) / slopeY) + (camera.isOrthogonal ? 0 : z);
  });
  const centered = { ...camera, target, distance: Math.max(MIN_DISTANCE, ...distances) };
  return panCamera(centered, size, { x: (left - right) / 2, y: (top - bottom) / 2 });
}

export function interpolateCamera(from: CameraState, to: CameraState, share: number): CameraState {
  return {
    ...to,
    target: from.target.clone().lerp(to.target, share),
    orientation: from.orientation.clone().slerp(to.orientation, share),
    distance: MathUtils.lerp(from.distance, to.distance, share),
  };
}
