export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const MIN_TOUCH_SIZE = 48;

export const MAX_CONTENT_WIDTH = 1040;

/** A full-width row shrinks less than a button while it is pressed. */
export const ROW_PRESSED_SCALE = 0.985;
