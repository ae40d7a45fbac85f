import { useValue } from '@legendapp/state/react';
import { StyleSheet, View } from 'react-native';

import { LessonCover } from '@/components/art/lesson-cover';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { getThemeArt } from '@/constants/theme-art';
import { TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { estimateReadingMinutes } from '@/data/lessons/lesson-outline';
import { useAppData } from '@/hooks/use-app-data';
import {
  useLessonTheme,
  useLessonTitle,
  usePanel,
  usePanelCount,
  usePanelImageUri,
  useRecordField,
} from '@/hooks/use-lesson';
import { useLessonDirection } from '@/hooks/use-lesson-direction';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { fitTitle } from '@/lib/comic/cover-title';
import { getMaxHeadingScale } from '@/lib/comic/heading-scale';
import { formatCount } from '@/lib/format';
import { countCharacters } from '@/lib/text';
import { getRowDirectionStyle } from '@/lib/text-style';

const COVER_WIDTH = 68;
const LONG_TITLE_LENGTH = 36;

/** A long title, or one with a word that would break at `width`, uses the smaller variant. */
function getTitleVariant(title: string, width: number): TextVariant {
  const maxFontSize = TEXT_STYLES.title1.fontSize;
  const { fontSize } = fitTitle(title, { width, height: Infinity, maxFontSize, lineHeightRatio: 1 });
  return countCharacters(title) > LONG_TITLE_LENGTH || fontSize < maxFontSize ? 'title2' : 'title1';
}

export function LessonHeader({ lessonId }: { lessonId: string }) {
  const { lessons } = useAppData();
  const { pageWidth, fontScale, isLargeText } = usePageMetrics();
  const title = useLessonTitle(lessonId);
  const theme = useLessonTheme(lessonId);
  const panelCount = usePanelCount(lessonId);
  const isComplete = useRecordField(lessonId, 'isContentComplete');
  const coverUri = usePanelImageUri(usePanel(lessonId, 0));
  const minuteCount = useValue(() => estimateReadingMinutes(lessons.contents$[lessonId]?.panels.get() ?? []));
  const titleWidth = pageWidth - 2 * PAGE_MARGIN - (isLargeText ? 0 : COVER_WIDTH + SPACING.lg);
  const titleVariant = isLargeText ? 'title2' : getTitleVariant(title, titleWidth / fontScale);
  const maxScale = getMaxHeadingScale(title, TEXT_STYLES[titleVariant].fontSize, titleWidth);
  const rowDirection = getRowDirectionStyle(useLessonDirection());

  return (
    <View style={[styles.header, rowDirection]}>
      {!isLargeText && <LessonCover theme={theme} title={title} width={COVER_WIDTH} imageSource={coverUri} />}
      <View style={styles.text}>
        <Text variant={titleVariant} role="heading" maxFontSizeMultiplier={maxScale}>
          {title}
        </Text>
        <View style={[styles.details, rowDirection]}>
          <Chip label={theme.name} icon={getThemeArt(theme).icon} theme={theme} isSolid />
          <Text variant="footnote" color="textSecondary">
            {`${formatCount(panelCount, 'panel')} ${isComplete ? `· ${minuteCount} min read` : 'so far'}`}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 10,
    paddingBottom: SPACING.md,
  },
  text: { flex: 1, gap: SPACING.sm },
  details: { flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
