import { Box3, MathUtils, Matrix4, Plane, Vector3 } from 'three';
import { getExtentAlong, listCorners } from '../bounds';
import { getCameraPosition, getViewDirection, type CameraState } from '../camera/cameraState';
import type { ElementGeometry } from '../model/elementGeometry';
import type { ClippingPlane } from '../viewpoint';

/** Enough for a section box. */
export const MAX_CLIPPING_PLANES = 6;

export type SectionAxis = 'x' | 'y' | 'z';

/** A cut along a face lies this many metres behind it, so that the face is removed cleanly. */
const FACE_CUT_DEPTH = 0.01;

/** A point at a positive distance from the result is kept. */
export function createKeptHalfSpace({ location, direction }: ClippingPlane): Plane {
  const normal = new Vector3(...direction).normalize().negate();
  return new Plane().setFromNormalAndCoplanarPoint(normal, new Vector3(...location));
}

/** True when the camera looks at the cut face from the removed side. */
export function isFacingCamera(plane: ClippingPlane, camera: CameraState): boolean {
  const kept = createKeptHalfSpace(plane);
  return camera.isOrthogonal
    ? kept.normal.dot(getViewDirection(camera)) > 1e-6
    : kept.distanceToPoint(getCameraPosition(camera)) < 0;
}

export function flipPlane({ location, direction }: ClippingPlane): ClippingPlane {
  return { location, direction: new Vector3().sub(new Vector3(...direction)).toArray() };
}

function turnToCamera(plane: ClippingPlane, camera: CameraState): ClippingPlane {
  return isFacingCamera(plane, camera) ? plane : flipPlane(plane);
}

/** Cuts through the middle of `bounds`, and removes the half that is nearer to the camera. */
export function createAxisPlane(
  axis: SectionAxis,
  bounds: Box3,
  camera: CameraState,
): ClippingPlane {
  const direction = new Vector3();
  direction[axis] = 1;
  const location = bounds.getCenter(new Vector3()).toArray();
  return turnToCamera({ location, direction: direction.toArray() }, camera);
}

/** The part of `bounds` that the planes keep. It is approximate for a skewed plane. */
export function getKeptBounds(planes: readonly ClippingPlane[], bounds: Box3): Box3 {
  const corners = listCorners(bounds);
  for (const kept of planes.map(createKeptHalfSpace)) {
    corners.forEach((corner) =>
      corner.addScaledVector(kept.normal, Math.max(-kept.distanceToPoint(corner), 0)),
    );
  }
  return new Box3().setFromPoints(corners);
}

export function isAlongAxis(plane: ClippingPlane, axis: SectionAxis): boolean {
  return Math.abs(createKeptHalfSpace(plane).normal[axis]) > 0.9999;
}

/** Cuts parallel to the element's face at `point`. Null when the element has no triangles. */
export function createFacePlane(
  { triangles }: ElementGeometry,
  point: Vector3,
  camera: CameraState,
): ClippingPlane | null {
  const closest = new Vector3();
  const normal = new Vector3();
  let minDistance = Infinity;
  for (const triangle of triangles) {
    const distance = triangle.closestPointToPoint(point, closest).distanceTo(point);
    if (distance < minDistance && triangle.getArea() > 0) {
      minDistance = distance;
      triangle.getNormal(normal);
    }
  }
  if (minDistance === Infinity) return null;
  const plane = turnToCamera({ location: point.toArray(), direction: normal.toArray() }, camera);
  return movePlane(plane, -FACE_CUT_DEPTH);
}

function getDirection(plane: ClippingPlane): Vector3 {
  return new Vector3(...plane.direction).normalize();
}

/** A positive `distance` removes less of the model. */
export function movePlane(plane: ClippingPlane, distance: number): ClippingPlane {
  const location = new Vector3(...plane.location).addScaledVector(getDirection(plane), distance);
  return { ...plane, location: location.toArray() };
}

/** The share of the depth of `bounds` that the plane keeps, from 0 to 1. */
export function getKeptShare(plane: ClippingPlane, bounds: Box3): number {
  const direction = getDirection(plane);
  const { min, max } = getExtentAlong(bounds, direction);
  const offset = new Vector3(...plane.location).dot(direction);
  return MathUtils.clamp(MathUtils.inverseLerp(min, max, offset), 0, 1);
}

export function setKeptShare(plane: ClippingPlane, bounds: Box3, share: number): ClippingPlane {
  const direction = getDirection(plane);
  const { min, max } = getExtentAlong(bounds, direction);
  // A plane exactly on the outermost face would cut it into noise.
  const offset =
    MathUtils.lerp(min, max, share) + (share === 0 || share === 1 ? FACE_CUT_DEPTH : 0);
  return movePlane(plane, offset - new Vector3(...plane.location).dot(direction));
}

/** Maps the unit square about the origin onto the plane, covering `bounds`, with +Z as `direction`. */
export function getPlaneRectangle(plane: ClippingPlane, bounds: Box3): Matrix4 {
  const direction = getDirection(plane);
  const up = isAlongAxis(plane, 'z') ? new Vector3(0, 1, 0) : new Vector3(0, 0, 1);
  const center = createKeptHalfSpace(plane).projectPoint(
    bounds.getCenter(new Vector3()),
    new Vector3(),
  );
  const toWorld = new Matrix4().lookAt(direction, new Vector3(), up).setPosition(center);
  const toPlane = toWorld.clone().invert();
  const corners = listCorners(bounds).map((corner) => corner.applyMatrix4(toPlane));
  return toWorld.scale(new Box3().setFromPoints(corners).getSize(new Vector3()).setZ(1));
}
