import type { StoreyPlan } from '../../database/viewer/storeyPlanDao';
import type { ToolName } from '../../store/viewer/viewerStore';
import { createBox } from '../../viewer/bounds';
import {
  getStandardOrientation,
  type ScreenPoint,
  type StandardView,
} from '../../viewer/camera/cameraState';
import { createAxisPlane } from '../../viewer/section/sectionPlanes';
import type { Viewer } from './viewerContext';

export function selectAt({ scene, store }: Viewer, pointer: ScreenPoint): void {
  const pick = scene.pickElement(pointer);
  store.setState({ selection: pick && { ...pick, ids: [pick.entityId] } });
}

export function clearSelection({ store }: Viewer): void {
  store.setState({ selection: null });
}

export function frameSelection({ scene, store }: Viewer): void {
  const { selection } = store.getState();
  if (selection) scene.frameElements([selection]);
  else scene.frameBoxes(scene.getOutline());
}

export function hideSelection({ store }: Viewer): void {
  const { selection, hiddenElements } = store.getState();
  if (selection)
    store.setState({ selection: null, hiddenElements: [...hiddenElements, selection] });
}

export function isolateSelection({ scene, store }: Viewer): void {
  const { selection } = store.getState();
  if (!selection) return;
  store.setState({ selection: null, highlight: null, isXray: false, isolated: selection });
  scene.frameElements([selection]);
}

export function toggleXray({ store }: Viewer): void {
  store.setState(({ isXray }) => ({ isXray: !isXray }));
}

export function enterPlan({ scene, store }: Viewer, plan: StoreyPlan): void {
  const previousCamera = store.getState().plan?.previousCamera ?? scene.camera.getState();
  store.setState({ activeTool: 'plan', selection: null, plan: { ...plan, previousCamera } });
  const bounds = createBox(plan.bounds);
  const boundsWithoutOutliers = bounds.clone().intersect(scene.getFocusBounds());
  scene.frameBoxes([boundsWithoutOutliers.isEmpty() ? bounds : boundsWithoutOutliers], {
    orientation: getStandardOrientation('top'),
    isOrthogonal: true,
  });
}

export function leavePlan({ scene, store }: Viewer): void {
  const { plan, activeTool } = store.getState();
  if (!plan) return;
  store.setState({
    plan: null,
    measurePoints: [],
    activeTool: activeTool === 'plan' ? null : activeTool,
  });
  scene.camera.animateTo(plan.previousCamera);
}

export function showStandardView(viewer: Viewer, view: StandardView): void {
  const { scene, store } = viewer;
  const { isolated } = store.getState();
  leavePlan(viewer);
  scene.frameBoxes(isolated ? [scene.getElementBounds([isolated])] : scene.getOutline(), {
    orientation: getStandardOrientation(view),
    isOrthogonal: view !== 'corner',
  });
}

export function resetView(viewer: Viewer): void {
  leavePlan(viewer);
  clearSelection(viewer);
  viewer.scene.resetCamera();
}

/** A plan, a section and a colouring outlast their tool, so that one can measure in them. */
export function activateTool(viewer: Viewer, activeTool: ToolName | null): void {
  const { scene, store } = viewer;
  if (activeTool === 'section') leavePlan(viewer);
  const { sectionPlanes, colorBy } = store.getState();
  store.setState({ activeTool, measurePoints: [], measureProbe: null });

  if (activeTool === 'measure') clearSelection(viewer);
  if (activeTool === 'color' && !colorBy) store.setState({ colorBy: { kind: 'type' } });
  if (activeTool === 'section' && sectionPlanes.length === 0) {
    const plane = createAxisPlane('y', scene.getFocusBounds(), scene.camera.getDestination());
    store.setState({ sectionPlanes: [plane], activePlaneIndex: 0 });
  }
}

const KEY_COMMANDS: Partial<Record<string, (viewer: Viewer) => void>> = {
  f: frameSelection,
  h: hideSelection,
  i: isolateSelection,
  x: toggleXray,
  home: resetView,
};

/** Returns whether `key` has a command. */
export function runKeyCommand(viewer: Viewer, key: string): boolean {
  const command = KEY_COMMANDS[key.toLowerCase()];
  command?.(viewer);
  return command !== undefined;
}
