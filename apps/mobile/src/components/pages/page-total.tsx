import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { PdfOutlineResponse } from '@/data/api/generated';
import { formatNumberRanges } from '@/data/lessons/lesson-outline';
import type { PageRange } from '@/data/lessons/request-schemas';
import { countSentPages, listPages, MAX_PDF_PAGE_COUNT } from '@/data/sources/pdf-pages';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';
import { formatCount, formatNumber } from '@/lib/format';

/** The chosen pages, measured against the limit. */
export function PageTotal({ pageRanges, outline }: { pageRanges: PageRange[]; outline: PdfOutlineResponse }) {
  const colors = useColors();
  const pages = listPages(pageRanges);
  const sentPageCount = countSentPages(pageRanges, outline);
  const excessPageCount = sentPageCount - MAX_PDF_PAGE_COUNT;
  useAnnouncement(
    pages.length > 0 && excessPageCount <= 0 ? `${formatCount(pages.length, 'page')} chosen` : null,
  );

  if (excessPageCount > 0) {
    return (
      <Banner
        tone="warning"
        title={`That’s ${formatCount(sentPageCount, 'page')}, and ${MAX_PDF_PAGE_COUNT} is the limit`}
        message={`Leave ${formatNumber(excessPageCount)} or more for another lesson.`}
      />
    );
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={styles.labels}>
        <Text
          variant="label"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.pages}
        >
          {pages.length > 0 ? formatNumberRanges('Page', pages) : 'No pages chosen'}
        </Text>
        <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {sentPageCount < pages.length
            ? `${sentPageCount} of ${MAX_PDF_PAGE_COUNT}, without repeats`
            : `Limit: ${MAX_PDF_PAGE_COUNT} pages`}
        </Text>
      </View>
      <ProgressBar
        label="Share of the page limit"
        progress={sentPageCount / MAX_PDF_PAGE_COUNT}
        color={colors.textPrimary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 15, paddingHorizontal: SPACING.lg, borderRadius: RADII.banner },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  pages: { flexGrow: 1, flexShrink: 1 },
});
