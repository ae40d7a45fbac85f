import { FIXED_COLORS } from '@/constants/colors';
import type { Theme } from '@/constants/themes';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { getLanguageDirection, type TextDirection } from '@/lib/text';
import { applyAlpha, getThemeColors, type ThemeColors } from '@/lib/theme-colors';

export const FIGURE_PADDING = 12;
export const FIGURE_TITLE_STYLE = { fontSize: 19, lineHeight: 22 };
/** The outline of a box inside a figure, and the line between two of the figure's parts. */
export const PART_STROKE_WIDTH = 2;
export const ROW_DIVIDER_COLOR = applyAlpha(FIXED_COLORS.outline, 0.2);
export const STEP_NUMBER_SIZE = 26;
export const STEP_NUMBER_GAP = 10;

/** What a figure's geometry depends on, on the screen and in the PDF. */
export interface FigureLayout {
  /** Inside the figure's outline. */
  width: number;
  /** `width` without FIGURE_PADDING. */
  contentWidth: number;
  fontScale: number;
  isLargeText: boolean;
  languageTag: string;
  direction: TextDirection;
  colors: Pick<ThemeColors, 'themeColor' | 'themeTint' | 'themeTextOnLight'>;
}

export function createFigureLayout(
  theme: Theme,
  options: Pick<FigureLayout, 'width' | 'fontScale' | 'languageTag'>,
): FigureLayout {
  return {
    ...options,
    contentWidth: options.width - 2 * FIGURE_PADDING,
    isLargeText: options.fontScale > MAX_BAR_FONT_SCALE,
    direction: getLanguageDirection(options.languageTag),
    colors: getThemeColors(theme, 'light'),
  };
}
