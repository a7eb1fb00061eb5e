import { useEffect, useEffectEvent } from 'react';
import type { Vector3 } from 'three';
import { CameraControls } from '../../../viewer/camera/cameraControls';
import { projectPoint } from '../../../viewer/camera/cameraState';
import { useViewer, useViewerState } from '../viewerContext';

const CLEARANCE_PIXELS = 64;

function getSlideDistance(coordinate: number, limit: number): number {
  return coordinate > limit ? limit - coordinate - Math.min(CLEARANCE_PIXELS, limit / 2) : 0;
}

/** Slides the model aside when the sheet or the side panel opens over the point that was tapped. */
export function useUncoveredPick(covered: { right: number; bottom: number }): void {
  const { scene, size } = useViewer();
  const pickedPoint = useViewerState((state) => state.selection?.point);
  const uncoverPoint = useEffectEvent((worldPoint: Vector3) => {
    const point = projectPoint(scene.camera.getDestination(), size, worldPoint);
    if (!point || point.x > size.width || point.y > size.height) return;
    const x = getSlideDistance(point.x, size.width - covered.right);
    const y = getSlideDistance(point.y, size.height - covered.bottom);
    if (x !== 0 || y !== 0) new CameraControls(scene).slideBy({ x, y });
  });
  useEffect(() => {
    if (pickedPoint) uncoverPoint(pickedPoint);
  }, [pickedPoint]);
}
