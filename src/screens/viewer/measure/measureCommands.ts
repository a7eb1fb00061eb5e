import type { DragPhase } from '../../../components/viewport/viewportInput';
import type { MeasureProbe } from '../../../store/viewer/viewerStore';
import { showErrorNotice } from '../../../utils/showNotice';
import type { ScreenPoint } from '../../../viewer/camera/cameraState';
import { listSnapTargets, snapPoint, type SnappedPoint } from '../../../viewer/measure/snapping';
import type { Viewer } from '../viewerContext';

/** Pointer events outpace picking, so each probe supersedes those that have not finished. */
let latestProbeNumber = 0;

/** Replaces the point at `pointIndex`, or adds one. A third point starts a new measurement. */
export function setPoint(
  points: readonly SnappedPoint[],
  pointIndex: number | null,
  snap: SnappedPoint,
): SnappedPoint[] {
  if (pointIndex !== null)
    return points.map((point, index) => (index === pointIndex ? snap : point));
  return points.length === 1 ? [points[0], snap] : [snap];
}

/** Snaps against the element under the pointer alone. In a plan, every point is at the cut's level. */
async function findSnappedPoint(
  { scene, store }: Viewer,
  pointer: ScreenPoint,
): Promise<SnappedPoint | null> {
  const frame = scene.getFrame();
  const pick = await scene.pickGeometry(pointer);
  if (!pick) return null;
  const { kind, point } = snapPoint(
    frame,
    listSnapTargets(pick.geometry, frame.clippingPlanes),
    pointer,
    pick.point,
  );
  const { plan } = store.getState();
  return { kind, point: plan ? point.clone().setZ(plan.bounds.max[2]) : point };
}

async function moveProbe(viewer: Viewer, probe: Omit<MeasureProbe, 'snap'>): Promise<void> {
  const probeNumber = ++latestProbeNumber;
  await new Promise((resolve) => requestAnimationFrame(resolve));
  if (probeNumber !== latestProbeNumber) return;
  const snap = await findSnappedPoint(viewer, probe.pointer);
  if (probeNumber === latestProbeNumber)
    viewer.store.setState({ measureProbe: { ...probe, snap } });
}

function clearProbe({ store }: Viewer): void {
  latestProbeNumber++;
  if (store.getState().measureProbe) store.setState({ measureProbe: null });
}

async function commitPoint(
  viewer: Viewer,
  pointIndex: number | null,
  pointer: ScreenPoint,
): Promise<void> {
  const snap = await findSnappedPoint(viewer, pointer);
  if (!snap) return;
  viewer.store.setState(({ measurePoints }) => ({
    measurePoints: setPoint(measurePoints, pointIndex, snap),
  }));
}

/** `pointIndex` is null for a new point. */
export function dragMeasurePoint(
  viewer: Viewer,
  pointIndex: number | null,
  pointer: ScreenPoint,
  phase: DragPhase,
): void {
  if (phase === 'move')
    moveProbe(viewer, { pointer, pointIndex, isPressed: true }).catch(showErrorNotice);
  else clearProbe(viewer);
  if (phase === 'end') commitPoint(viewer, pointIndex, pointer).catch(showErrorNotice);
}

export function hoverMeasurePoint(viewer: Viewer, pointer: ScreenPoint | null): void {
  if (pointer)
    moveProbe(viewer, { pointer, pointIndex: null, isPressed: false }).catch(showErrorNotice);
  else clearProbe(viewer);
}
