import { Image } from 'expo-image';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { StyleSheet, View } from 'react-native';

import { CaptionBox } from '@/components/art/caption-box';
import { Halftone } from '@/components/art/halftone';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS } from '@/constants/colors';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { type CutoutPose, getThemeArt } from '@/constants/theme-art';
import type { Theme } from '@/constants/themes';
import { useColors } from '@/hooks/use-colors';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { countDaysUntil } from '@/lib/calendar-date';
import { FRAME_OUTER_STROKE_WIDTH, FRAME_STROKE_WIDTH } from '@/lib/comic/panel-frame';
import { estimateWidthEm } from '@/lib/comic/text-wrap';
import { formatCount, formatNumber } from '@/lib/format';

/** Clears the cutout. */
const WIDE_TEXT_INSET = 168;

interface CourseLettering {
  headline: string;
  subline: string;
}

export function getProgressLettering(finishedCount: number, lessonCount: number): CourseLettering {
  if (lessonCount === 0) return { headline: 'Let’s go!', subline: 'No lessons yet' };
  return {
    headline: `${formatNumber(finishedCount)} of ${formatNumber(lessonCount)}`,
    subline: lessonCount === 1 ? 'lesson finished' : 'lessons finished',
  };
}

export function getCountdownLettering(examDate: string, now: Date): CourseLettering {
  const dayCount = countDaysUntil(examDate, now);
  if (dayCount < 0) return { headline: 'All done!', subline: 'Time for a break' };
  if (dayCount === 0) return { headline: 'Today', subline: 'Good luck!' };
  if (dayCount === 1) return { headline: 'Tomorrow', subline: 'Almost there' };
  return { headline: formatCount(dayCount, 'day'), subline: 'to go' };
}

function getFittedTextStyle(text: string, maxFontSize: number, width: number) {
  const fontSize = Math.min(maxFontSize, Math.floor(width / estimateWidthEm(text, 'heading')));
  return { fontSize, lineHeight: Math.round(1.14 * fontSize), letterSpacing: -0.03 * fontSize };
}

interface CourseHeaderProps extends CourseLettering {
  theme: Theme;
  pose: CutoutPose;
  /** `null` for an undated course. */
  examLabel: string | null;
  onAddExamDate: () => void;
}

export function CourseHeader({
  theme,
  pose,
  headline,
  subline,
  examLabel,
  onAddExamDate,
}: CourseHeaderProps) {
  const { outerOutline } = useColors();
  const { pageWidth, fontScale } = usePageMetrics();
  const isNarrow = useIsNarrow();
  const textInset = isNarrow ? SPACING.lg : WIDE_TEXT_INSET;
  const textWidth = pageWidth - 2 * (PAGE_MARGIN + FRAME_STROKE_WIDTH) - textInset - SPACING.sm;
  const boxShadow = `0px 0px 0px ${FRAME_OUTER_STROKE_WIDTH}px ${outerOutline}`;

  return (
    <View style={[styles.frame, { backgroundColor: theme.primaryColor, boxShadow }]}>
      <View aria-hidden style={styles.art}>
        <Halftone />
        {!isNarrow && (
          <Image
            accessibilityLabel=""
            source={getThemeArt(theme)[pose]}
            contentFit="contain"
            contentPosition="top"
            style={styles.cutout}
          />
        )}
      </View>
      {examLabel !== null && <CaptionBox text={examLabel} style={styles.caption} />}
      <View style={[styles.content, { paddingStart: textInset }]}>
        <View accessible>
          <Text
            variant="lettering"
            allowFontScaling={false}
            style={getFittedTextStyle(headline, examLabel === null ? 40 : 52, textWidth)}
          >
            {headline}
          </Text>
          <Text
            variant="lettering"
            allowFontScaling={false}
            style={getFittedTextStyle(subline, 22 * fontScale, textWidth)}
          >
            {subline}
          </Text>
        </View>
        {examLabel === null && (
          <Button
            label="Add exam date"
            icon={CalendarPlus}
            variant="overlay"
            size="small"
            onPress={onAddExamDate}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 156, borderWidth: FRAME_STROKE_WIDTH, borderColor: FIXED_COLORS.outline },
  art: { position: 'absolute', inset: 0, overflow: 'hidden' },
  cutout: { position: 'absolute', top: SPACING.sm, left: SPACING.sm, width: 144, height: 196 },
  caption: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    paddingVertical: 6,
    borderTopWidth: 0,
    borderRightWidth: 0,
  },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  button: { alignSelf: 'flex-start' },
});
