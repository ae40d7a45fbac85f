import { usePageMetrics } from './use-page-metrics';

const MIN_WIDE_PAGE_WIDTH = 360;

/** True if a row of three parts does not fit, on a small phone or with large text. */
export function useIsNarrow(): boolean {
  const { pageWidth, isLargeText } = usePageMetrics();
  return isLargeText || pageWidth < MIN_WIDE_PAGE_WIDTH;
}
