// Sizes that every screen shares, in dp.
export const TOUCH_TARGET = 44;
export const SCREEN_PADDING = 20;
export const SHEET_RADIUS = 40;
export const FRAME_RADIUS = 30;
export const CARD_RADIUS = 22;

/** Centres content in a column on wide screens. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
