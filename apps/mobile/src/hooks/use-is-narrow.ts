import { MIN_REGULAR_PAGE_WIDTH } from '@/constants/layout';

import { usePageMetrics } from './use-page-metrics';

/** True if a row of three parts does not fit, on a small phone or with large text. */
export function useIsNarrow(): boolean {
  const { pageWidth, isLargeText } = usePageMetrics();
  return isLargeText || pageWidth < MIN_REGULAR_PAGE_WIDTH;
}
