import { StyleSheet, View } from 'react-native';

import { Burst } from '@/components/art/burst';
import { Cutout } from '@/components/art/cutout';
import { SectionRow } from '@/components/lesson/section-row';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { LessonTarget } from '@/data/lessons/lesson-target';
import type { SectionResult } from '@/data/lessons/questions';
import { useColors, useThemeColors } from '@/hooks/use-colors';
import { useLessonTheme } from '@/hooks/use-lesson';
import { formatCount } from '@/lib/format';

import { ResultBadge } from './result-badge';

function ScoreHeader({ results, theme }: { results: SectionResult[]; theme: Theme }) {
  const correctCount = results.filter(({ result }) => result === 'correct').length;
  const isPerfect = correctCount === results.length;
  const hasAnswers = results.some(({ result }) => result !== 'skipped');

  return (
    <View style={styles.header}>
      <View accessible style={styles.score}>
        <Text variant={hasAnswers ? 'display' : 'title2'} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {hasAnswers
            ? `${correctCount} of ${results.length}`
            : `${formatCount(results.length, 'question')} to try`}
        </Text>
        <Text variant="callout" color="textSecondary">
          {hasAnswers ? 'right on the first try' : 'See what you understood.'}
        </Text>
        <View style={styles.badges}>
          {results.map(({ sectionId, result }) => (
            <ResultBadge key={sectionId} result={result} />
          ))}
        </View>
      </View>
      <Cutout
        theme={theme}
        pose={correctCount < results.length / 2 ? 'learnerThinking' : 'learnerCheering'}
        style={!isPerfect && styles.raisedCutout}
      >
        {isPerfect && <Burst />}
      </Cutout>
    </View>
  );
}

interface LessonScoreProps {
  lessonId: string;
  results: SectionResult[];
  onOpenComic: (target: LessonTarget) => void;
}

/** The first-try score, and the sections that were missed or skipped. */
export function LessonScore({ lessonId, results, onOpenComic }: LessonScoreProps) {
  const { track } = useColors();
  const theme = useLessonTheme(lessonId);
  const { themeSurface, themeText } = useThemeColors(theme);
  const resultsToReview = results.filter(({ result }) => result !== 'correct');

  return (
    <View testID="lesson-score" style={[styles.card, { backgroundColor: themeSurface }]}>
      <ScoreHeader results={results} theme={theme} />
      {resultsToReview.length > 0 && (
        <View style={[styles.reviewList, { borderColor: track }]}>
          <Text variant="overline" role="heading" style={{ color: themeText }}>
            Worth another look
          </Text>
          {resultsToReview.map(({ sectionId, result, ...section }) => (
            <SectionRow
              key={sectionId}
              {...section}
              lessonId={lessonId}
              description={
                result === 'skipped' ? 'Skipped · Answer the question' : 'Missed · Reread this chapter'
              }
              onPress={() =>
                onOpenComic({ sectionId, anchor: result === 'skipped' ? 'question' : undefined })
              }
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.lg, paddingHorizontal: SPACING.lg, borderRadius: RADII.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  score: { flex: 1, paddingVertical: SPACING.lg },
  raisedCutout: { top: -SPACING.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 10 },
  reviewList: { gap: 2, paddingTop: SPACING.md, paddingBottom: SPACING.sm, borderTopWidth: 1 },
});
