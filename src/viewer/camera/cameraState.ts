import { Euler, MathUtils, Quaternion, Vector3 } from 'three';

/** Immutable. The camera is `distance` metres from `target`, and looks along its own -Z. */
export interface CameraState {
  target: Vector3;
  orientation: Quaternion;
  distance: number;
  /** Vertical, in degrees. With `distance`, it also gives the scale of an orthogonal view. */
  fieldOfView: number;
  isOrthogonal: boolean;
}

/** In density-independent pixels from the viewport's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

export const MIN_DISTANCE = 0.02;

/** Degrees: the tilt from straight down, and the turn about Z from looking north. */
const STANDARD_ANGLES = {
  corner: [63, 35],
  top: [0, 0],
  front: [90, 0],
  back: [90, 180],
  left: [90, -90],
  right: [90, 90],
};

export type StandardView = keyof typeof STANDARD_ANGLES;

export function getStandardOrientation(view: StandardView): Quaternion {
  const [tilt, turn] = STANDARD_ANGLES[view].map(MathUtils.degToRad);
  return new Quaternion().setFromEuler(new Euler(tilt, 0, turn, 'ZYX'));
}

export const INITIAL_CAMERA: CameraState = {
  target: new Vector3(),
  orientation: getStandardOrientation('corner'),
  distance: 30,
  // The narrowest that BCF 2.1 can store.
  fieldOfView: 45,
  isOrthogonal: false,
};

export function getViewDirection(camera: CameraState): Vector3 {
  return new Vector3(0, 0, -1).applyQuaternion(camera.orientation);
}

export function getUpDirection(camera: CameraState): Vector3 {
  return new Vector3(0, 1, 0).applyQuaternion(camera.orientation);
}

export function getCameraPosition(camera: CameraState): Vector3 {
  return camera.target.clone().addScaledVector(getViewDirection(camera), -camera.distance);
}

/** The height of the visible area for each metre of depth. */
export function getHeightPerDepth(fieldOfView: number): number {
  return 2 * Math.tan(MathUtils.degToRad(fieldOfView) / 2);
}

/** The height of the visible area at `depth` metres in front of the camera. */
export function getViewHeight(camera: CameraState, depth: number = camera.distance): number {
  return getHeightPerDepth(camera.fieldOfView) * (camera.isOrthogonal ? camera.distance : depth);
}

export function getDepth(camera: CameraState, point: Vector3): number {
  return camera.distance + point.clone().sub(camera.target).dot(getViewDirection(camera));
}

/** Null for a point behind a perspective camera. */
export function projectPoint(
  camera: CameraState,
  size: ViewSize,
  point: Vector3,
): ScreenPoint | null {
  const local = point
    .clone()
    .sub(camera.target)
    .applyQuaternion(camera.orientation.clone().invert());
  const depth = camera.distance - local.z;
  if (depth <= 0 && !camera.isOrthogonal) return null;
  const pixelsPerMetre = size.height / getViewHeight(camera, depth);
  return {
    x: size.width / 2 + local.x * pixelsPerMetre,
    y: size.height / 2 - local.y * pixelsPerMetre,
  };
}

export function unprojectPoint(
  camera: CameraState,
  size: ViewSize,
  { x, y }: ScreenPoint,
  depth: number = camera.distance,
): Vector3 {
  const metresPerPixel = getViewHeight(camera, depth) / size.height;
  return new Vector3(
    (x - size.width / 2) * metresPerPixel,
    (size.height / 2 - y) * metresPerPixel,
    camera.distance - depth,
  )
    .applyQuaternion(camera.orientation)
    .add(camera.target);
}
