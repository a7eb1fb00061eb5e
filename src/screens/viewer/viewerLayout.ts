import type { ViewerState } from '../../store/viewer/viewerStore';
import { SPACING } from '../../theme/metrics';
import type { ViewSize } from '../../viewer/camera/cameraState';
import type { ViewInsets } from '../../viewer/camera/framing';

export const DOCK_WIDTH = 344;
const SIDE_PANEL_WIDTH = 380;
/** In a lower view, such as a phone's on its side, an open tool takes the tool bar's space too. */
export const MIN_FULL_HEIGHT = 400;

// The approximate heights of the controls that float over the model, with their margins.
const TOP_ROW_HEIGHT = 56;
const TOOL_BAR_HEIGHT = 72;
export const SHEET_HEIGHT = 190;
const PORTRAIT_PANEL_HEIGHT_SHARE = 0.4;

/** The side panel leaves room for the dock. */
export function getSidePanelWidth({ width }: ViewSize): number {
  return Math.min(SIDE_PANEL_WIDTH, width - DOCK_WIDTH - 2 * SPACING.sm);
}

/**
 * In portrait the side panel is beside the dock, and leaves the full width above to the model. It is
 * sized by the window, since the keyboard shortens the view while the panel's filter has the focus.
 */
export function getPortraitPanelHeight(viewSize: ViewSize, windowHeight: number): number {
  return Math.min(Math.round(windowHeight * PORTRAIT_PANEL_HEIGHT_SHARE), viewSize.height);
}

/** The parts of the viewport that framing keeps clear of. */
export function getViewInsets(
  { selection, activeTool }: ViewerState,
  size: ViewSize,
  { isWide, isLandscape }: { isWide: boolean; isLandscape: boolean },
  windowHeight: number,
): ViewInsets {
  if (!isLandscape) {
    const bottom = isWide ? getPortraitPanelHeight(size, windowHeight) : SHEET_HEIGHT;
    return { top: TOP_ROW_HEIGHT, right: 0, bottom, left: 0 };
  }
  const right = selection?.entityId ? getSidePanelWidth(size) : 0;
  return activeTool
    ? { top: 0, right, bottom: 0, left: DOCK_WIDTH }
    : { top: 0, right, bottom: TOOL_BAR_HEIGHT, left: 0 };
}
