export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

/** Centres content and limits its width on a tablet. */
export const contentColumn = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' };
