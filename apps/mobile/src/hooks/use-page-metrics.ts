import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/typography';

interface PageMetrics {
  pageWidth: number;
  /** True if the window is wider than the page, as on a tablet. */
  isWideWindow: boolean;
  fontScale: number;
  isLargeText: boolean;
}

/** Returns the width of a Screen's content and the font scale that Text applies. */
export function usePageMetrics(): PageMetrics {
  const { width, fontScale } = useWindowDimensions();
  return {
    pageWidth: Math.min(width, MAX_CONTENT_WIDTH),
    isWideWindow: width > MAX_CONTENT_WIDTH,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    isLargeText: fontScale > MAX_BAR_FONT_SCALE,
  };
}
