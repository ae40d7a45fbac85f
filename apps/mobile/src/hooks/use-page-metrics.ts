import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/typography';

/** Returns the width of a Screen's content and the font scale that Text applies. */
export function usePageMetrics(): { pageWidth: number; fontScale: number; isLargeText: boolean } {
  const { width, fontScale } = useWindowDimensions();
  return {
    pageWidth: Math.min(width, MAX_CONTENT_WIDTH),
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    isLargeText: fontScale > MAX_BAR_FONT_SCALE,
  };
}
