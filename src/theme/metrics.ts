export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 6, md: 8, lg: 12 } as const;

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const ACTION_BUTTON_SIZE = 60;
/** Bottom padding that lets a list's last row scroll clear of the action button. */
export const ACTION_BUTTON_CLEARANCE = ACTION_BUTTON_SIZE + 2 * SPACING.lg;

export const WIDE_LAYOUT_MIN_WIDTH = 768;
export const THREE_PANE_MIN_WIDTH = 1200;
export const SHORT_LAYOUT_MAX_HEIGHT = 480;
export const CONTENT_MAX_WIDTH = 960;
