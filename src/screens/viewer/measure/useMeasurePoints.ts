import type { SnappedPoint } from '../../../viewer/measure/snapping';
import { useViewerState } from '../viewerContext';
import { setPoint } from './measureCommands';

/** The points as they would be if the probe were released. A hover leaves a finished pair alone. */
export function useMeasurePoints(): SnappedPoint[] {
  const points = useViewerState((state) => state.measurePoints);
  const probe = useViewerState((state) => state.measureProbe);
  if (!probe?.snap || (!probe.isPressed && points.length === 2)) return points;
  return setPoint(points, probe.pointIndex, probe.snap);
}
