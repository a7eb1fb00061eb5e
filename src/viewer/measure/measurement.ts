import type { Vector3 } from 'three';
import type { ScreenPoint } from '../camera/cameraState';
import type { ModelScene } from '../modelScene';
import { listSnapTargets, snapPoint, type SnappedPoint } from './snapping';

/** In metres. */
export interface Measurement {
  distance: number;
  horizontal: number;
  vertical: number;
}

export function measureBetween(start: Vector3, end: Vector3): Measurement {
  return {
    distance: start.distanceTo(end),
    horizontal: Math.hypot(end.x - start.x, end.y - start.y),
    vertical: Math.abs(end.z - start.z),
  };
}

/** Snaps against the element under the pointer alone. Null over the background. */
export async function findSnappedPoint(
  scene: ModelScene,
  pointer: ScreenPoint,
): Promise<SnappedPoint | null> {
  const frame = scene.getFrame();
  const pick = scene.pickElement(pointer);
  const geometry = pick && (await scene.getModel(pick.modelId)?.readElementGeometry(pick.entityId));
  if (!pick || !geometry) return null;
  return snapPoint(frame, listSnapTargets(geometry, frame.clippingPlanes), pointer, pick.point);
}
