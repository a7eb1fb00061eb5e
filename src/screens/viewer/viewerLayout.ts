import type { ViewerState } from '../../store/viewer/viewerStore';
import type { ViewInsets } from '../../viewer/camera/framing';

export const DOCK_WIDTH = 344;
export const SIDE_PANEL_WIDTH = 380;

// The approximate heights of the controls that float over the model, with their margins.
const TOP_ROW_HEIGHT = 56;
const TOOL_BAR_HEIGHT = 72;
const SHEET_HEIGHT = 190;

/** The parts of the viewport that framing keeps clear of. */
export function getViewInsets(
  { selection, activeTool }: ViewerState,
  { isWide, isLandscape }: { isWide: boolean; isLandscape: boolean },
): ViewInsets {
  const right = isWide && selection?.entityId ? SIDE_PANEL_WIDTH : 0;
  if (!isLandscape) return { top: TOP_ROW_HEIGHT, right, bottom: SHEET_HEIGHT, left: 0 };
  return activeTool
    ? { top: 0, right, bottom: 0, left: DOCK_WIDTH }
    : { top: 0, right, bottom: TOOL_BAR_HEIGHT, left: 0 };
}
