import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { summarizeDueCards } from '@/data/flashcards/due-cards';
import { estimateStudyMinutes } from '@/data/flashcards/study-session';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useColors } from '@/hooks/use-colors';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useLessonTheme } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { formatCount, formatNumber } from '@/lib/format';

/** Below this page width, at a font scale of 1, the text needs the width of the icons. */
const MIN_PAGE_WIDTH_FOR_ICONS = 350;
const ICON_LAYOUTS = [
  { left: 3, top: 3, transform: [{ rotate: '-12deg' }] },
  { left: 11, top: 1 },
  { left: 19, top: 3, transform: [{ rotate: '12deg' }] },
];

function CardIcon({ lessonId, layoutIndex }: { lessonId: string; layoutIndex: number }) {
  const { surface } = useColors();
  const { primaryColor } = useLessonTheme(lessonId);
  return (
    <View
      style={[
        styles.icon,
        ICON_LAYOUTS[layoutIndex],
        { backgroundColor: primaryColor, borderColor: surface },
      ]}
    >
      {layoutIndex === ICON_LAYOUTS.length - 1 && (
        <Text variant="exclamation" color="textOnColor" allowFontScaling={false}>
          ?
        </Text>
      )}
    </View>
  );
}

/** Opens the review of all due cards. Renders nothing when none is due. */
export function DueCardsBanner() {
  const { courses, flashcards, lessons } = useAppData();
  const { pushRoute } = useAppNavigation();
  const summaryStatus = useValue(flashcards.summaryStatus$);
  const colors = useColors();
  const { pageWidth, fontScale, isLargeText } = usePageMetrics();
  const now = useCurrentTime();
  const { lessonIds, cardCount } = useValue(() =>
    summarizeDueCards(Object.values(lessons.records$.get()), courses.getExamDates(), now),
  );

  useEffect(() => {
    void flashcards.loadDeckSummaries();
  }, [flashcards]);

  if (cardCount === 0) {
    return summaryStatus === 'failed' ? (
      <Banner tone="warning" title="We couldn’t check which cards are due">
        <Button label="Try again" size="small" onPress={() => void flashcards.loadDeckSummaries()} />
      </Banner>
    ) : null;
  }

  const minuteCount = estimateStudyMinutes(cardCount);

  return (
    <PressableScale
      onPress={() => pushRoute('/review')}
      style={[styles.banner, isLargeText && styles.stacked, { backgroundColor: colors.surface }]}
    >
      {!isLargeText && pageWidth / fontScale >= MIN_PAGE_WIDTH_FOR_ICONS && (
        <View aria-hidden style={styles.icons}>
          {ICON_LAYOUTS.map((_, index) => (
            <CardIcon key={index} lessonId={lessonIds[index % lessonIds.length] ?? ''} layoutIndex={index} />
          ))}
        </View>
      )}
      <View style={styles.text}>
        <Text variant="headline">{`${formatCount(cardCount, 'card')} due`}</Text>
        <Text variant="footnote" color="textSecondary">
          {`From ${formatCount(lessonIds.length, 'lesson')} · ${formatNumber(minuteCount)} min`}
        </Text>
      </View>
      <View style={[styles.action, { backgroundColor: colors.textPrimary }]}>
        <Text variant="label" color="textInverse" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Review
        </Text>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  icons: { width: 50, height: 42 },
  icon: {
    position: 'absolute',
    width: 29,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 6,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  action: { minHeight: 36, justifyContent: 'center', paddingHorizontal: 14, borderRadius: RADII.round },
});
