import { useEffect, useEffectEvent } from 'react';
import type { Vector3 } from 'three';
import { CameraControls } from '../../../viewer/camera/cameraControls';
import { projectPoint, type ViewSize } from '../../../viewer/camera/cameraState';
import { useViewer, useViewerState } from '../viewerContext';

const CLEARANCE_PIXELS = 64;

function getSlideDistance(coordinate: number, limit: number): number {
  return limit - coordinate - Math.min(CLEARANCE_PIXELS, limit / 2);
}

/**
 * Slides the model aside when the sheet or the side panel opens over the point that was tapped.
 * `panelSize` extends from the view's bottom right corner.
 */
export function useUncoveredPick(panelSize: ViewSize): void {
  const { scene, size } = useViewer();
  const pickedPoint = useViewerState((state) => state.selection?.point);
  const uncoverPoint = useEffectEvent((worldPoint: Vector3) => {
    const point = projectPoint(scene.camera.getDestination(), size, worldPoint);
    if (!point || point.x > size.width || point.y > size.height) return;
    const left = size.width - panelSize.width;
    const top = size.height - panelSize.height;
    if (point.x <= left || point.y <= top) return;
    new CameraControls(scene).slideBy(
      top > 0
        ? { x: 0, y: getSlideDistance(point.y, top) }
        : { x: getSlideDistance(point.x, left), y: 0 },
    );
  });
  useEffect(() => {
    if (pickedPoint) uncoverPoint(pickedPoint);
  }, [pickedPoint]);
}
