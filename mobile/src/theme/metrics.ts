export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 6, md: 8, lg: 12 } as const;

/** From this text scale on, screens give up density for room. */
export const LARGE_TEXT = 1.3;

export const TOUCH_TARGET = 44;

/** Between the screen's edge and its content. */
export const GUTTER = space.md;

/** On a tablet or a desktop, prices would otherwise drift from their names. */
export const PAGE_MAX_WIDTH = 640;
