import { Vector3, type Box3 } from 'three';
import { listCorners, mergeBoxes } from '../bounds';
import { getHeightPerDepth, MIN_DISTANCE, type CameraState, type ViewSize } from './cameraState';

/** The pixels at each side of the viewport that controls cover. */
export interface ViewInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const NO_INSETS: ViewInsets = { top: 0, right: 0, bottom: 0, left: 0 };

/** The share of the free area that is left empty on each side. */
const MARGIN_SHARE = 0.05;
/** In a small viewport, the insets shrink so as to take no more than this share of it. */
const MAX_INSET_SHARE = 0.7;

interface AxisFit {
  minDistance: number;
  /** The camera's offset along the axis that centres the points, at `distance`. */
  getOffset(distance: number): number;
}

/** The edges of the free area along one screen axis, in pixels from the viewport's centre. */
function getFreeSpan(length: number, startInset: number, endInset: number): number[] {
  const insetScale = Math.min(1, (length * MAX_INSET_SHARE) / (startInset + endInset));
  const start = startInset * insetScale - length / 2;
  const end = length / 2 - endInset * insetScale;
  const margin = (end - start) * MARGIN_SHARE;
  return [start + margin, end - margin];
}

/** Slides two opposite sides of the view's frustum, given as slopes, until each touches a point. */
function fitAxis(
  points: readonly Vector3[],
  axis: 'x' | 'y',
  [startSlope, endSlope]: number[],
): AxisFit {
  const start = Math.min(...points.map((point) => point[axis] + startSlope * point.z));
  const end = Math.max(...points.map((point) => point[axis] + endSlope * point.z));
  return {
    minDistance: (end - start) / (endSlope - startSlope),
    getOffset: (distance) => (start + end - (startSlope + endSlope) * distance) / 2,
  };
}

/** Keeps the orientation, and fits `boxes` into the part of the viewport inside `insets`. */
export function frameBoxes(
  camera: CameraState,
  size: ViewSize,
  boxes: readonly Box3[],
  insets: ViewInsets,
): CameraState {
  const center = mergeBoxes(boxes).getCenter(new Vector3());
  const worldToView = camera.orientation.clone().invert();
  const points = boxes.flatMap(listCorners).map((corner) => {
    const point = corner.sub(center).applyQuaternion(worldToView);
    return camera.isOrthogonal ? point.setZ(0) : point;
  });

  const getSlope = (pixels: number): number =>
    (pixels * getHeightPerDepth(camera.fieldOfView)) / size.height;
  const x = fitAxis(points, 'x', getFreeSpan(size.width, insets.left, insets.right).map(getSlope));
  const y = fitAxis(points, 'y', getFreeSpan(size.height, insets.bottom, insets.top).map(getSlope));
  const distance = Math.max(x.minDistance, y.minDistance, MIN_DISTANCE);
  const offset = new Vector3(x.getOffset(distance), y.getOffset(distance), 0);
  return { ...camera, distance, target: offset.applyQuaternion(camera.orientation).add(center) };
}
