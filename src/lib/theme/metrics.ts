export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
export const CARD_RADIUS = 18;
export const CONTROL_HEIGHT = 54;
export const CONTROL_RADIUS = 16;
export const MIN_TOUCH_SIZE = 48;
/** Content is centred at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
