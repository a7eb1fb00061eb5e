import type { ViewerState } from '../../store/viewer/viewerStore';
import type { ViewInsets } from '../../viewer/camera/cameraMoves';

export const DOCK_WIDTH = 344;
export const SIDE_PANEL_WIDTH = 380;

// The approximate heights of the controls that float over the model, with their margins.
const TOP_ROW_HEIGHT = 56;
const TOOL_BAR_HEIGHT = 72;
const SHEET_HEIGHT = 190;

/** The parts of the viewport that framing keeps clear of. */
export function getViewInsets({ selection, activeTool }: ViewerState, isWide: boolean): ViewInsets {
  return {
    top: TOP_ROW_HEIGHT,
    right: isWide && selection?.entityId ? SIDE_PANEL_WIDTH : 0,
    bottom: isWide && activeTool !== 'plan' ? TOOL_BAR_HEIGHT : SHEET_HEIGHT,
    left: 0,
  };
}
