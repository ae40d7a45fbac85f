import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { Transition } from '@/components/ui/transition';
import { RADII, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { Question } from '@/data/lessons/lesson-schemas';
import { canSelectChoice, getAnswerResult } from '@/data/lessons/questions';
import { useColors, useThemeColors } from '@/hooks/use-colors';
import { useLessonDirection } from '@/hooks/use-lesson-direction';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { getIndexLetter } from '@/lib/figures/plot-markers';
import { getRowDirectionStyle } from '@/lib/text-style';

import { BADGE_SIZE, ResultBadge } from './result-badge';

const BORDER_WIDTH = 2;
const CORRECT_TOKENS = { text: 'success', fill: 'successSurface', border: 'knownFill' } as const;
const MISSED_TOKENS = { text: 'warning', fill: 'warningSurface', border: 'againFill' } as const;
const NEUTRAL_TOKENS = { text: 'textPrimary', fill: 'surfaceElevated', border: 'surfaceElevated' } as const;

/** What the app says before a choice's feedback, whether or not the choice is saved yet. */
export function getVerdict(
  { correctChoiceIndex, selectedChoiceIndexes }: Question,
  choiceIndex: number,
): string {
  if (choiceIndex !== correctChoiceIndex) return 'Not quite. Try again.';
  const isFirstTry = selectedChoiceIndexes.every((index) => index === choiceIndex);
  return isFirstTry ? 'You got it on the first try!' : 'You got it!';
}

function LetterBadge({
  choiceIndex,
  theme,
  isEnabled,
}: {
  choiceIndex: number;
  theme: Theme;
  isEnabled: boolean;
}) {
  const colors = useColors();
  const { themeSurface, themeText } = useThemeColors(theme);
  return (
    <View style={[styles.letterBadge, { backgroundColor: isEnabled ? themeSurface : colors.surface }]}>
      <Text
        variant="chipLabel"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={{ color: isEnabled ? themeText : colors.textSecondary }}
      >
        {getIndexLetter(choiceIndex)}
      </Text>
    </View>
  );
}

interface QuestionChoiceProps extends PropsWithChildren {
  question: Question;
  choice: Question['choices'][number];
  choiceIndex: number;
  theme: Theme;
  onSelect: () => void;
}

/** The most recently selected choice expands to show its feedback, then `children`. */
export function QuestionChoice({
  question,
  choice,
  choiceIndex,
  theme,
  onSelect,
  children,
}: QuestionChoiceProps) {
  const colors = useColors();
  const { isLargeText } = usePageMetrics();
  const rowDirection = getRowDirectionStyle(useLessonDirection());
  const isEnabled = canSelectChoice(question, choiceIndex);
  const isSelected = question.selectedChoiceIndexes.includes(choiceIndex);
  const isExpanded = question.selectedChoiceIndexes.at(-1) === choiceIndex;
  const result = getAnswerResult(question, choiceIndex);
  const resultTokens = result === 'correct' ? CORRECT_TOKENS : MISSED_TOKENS;
  const tokens = isExpanded ? resultTokens : NEUTRAL_TOKENS;

  return (
    <View style={[styles.card, { backgroundColor: colors[tokens.fill], borderColor: colors[tokens.border] }]}>
      <PressableScale
        aria-label={isSelected ? `${choice.text}, ${result === 'correct' ? 'right' : 'wrong'}` : undefined}
        disabled={!isEnabled}
        onPress={onSelect}
        style={[styles.choice, rowDirection]}
      >
        {isSelected ? (
          <ResultBadge result={result} />
        ) : (
          <LetterBadge choiceIndex={choiceIndex} theme={theme} isEnabled={isEnabled} />
        )}
        <Text
          variant={isExpanded ? 'headline' : 'rowLabel'}
          color={isEnabled || isExpanded ? 'textPrimary' : 'textSecondary'}
          style={styles.column}
        >
          {choice.text}
        </Text>
      </PressableScale>
      {isExpanded && (
        <Transition hiddenOffset={-SPACING.md} style={[styles.feedback, rowDirection]}>
          {!isLargeText && <View style={styles.indent} />}
          <View style={styles.column}>
            <View style={rowDirection}>
              <Text variant="label" color={tokens.text} style={styles.verdict}>
                {getVerdict(question, choiceIndex)}
              </Text>
            </View>
            <Text variant="callout">{choice.feedback}</Text>
            <View style={rowDirection}>{children}</View>
          </View>
        </Transition>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: BORDER_WIDTH, borderRadius: RADII.card },
  choice: { minHeight: 56 - 2 * BORDER_WIDTH, alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  letterBadge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  column: { flex: 1 },
  feedback: {
    gap: SPACING.md,
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  indent: { width: BADGE_SIZE },
  verdict: { flexShrink: 1, marginBottom: 3, fontWeight: '700' },
});
