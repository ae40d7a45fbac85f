export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADII = { thumbnail: 10, banner: 16, card: 22, modal: 30, round: 999 } as const;

export const PAGE_MARGIN = SPACING.lg;
export const MAX_CONTENT_WIDTH = 520;
/** Centers a view at the page's width. */
export const PAGE_COLUMN_STYLE = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;
/** A narrower page gets compact layouts. */
export const MIN_REGULAR_PAGE_WIDTH = 360;
export const MIN_TOUCH_TARGET = 44;
export const TOP_BAR_HEIGHT = 56;
export const DISABLED_OPACITY = 0.45;

/** Returns the `hitSlop` that extends a control of `controlSize` points to MIN_TOUCH_TARGET. */
export function getHitSlop(controlSize: number): number {
  return Math.max(0, (MIN_TOUCH_TARGET - controlSize) / 2);
}
