import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';

import { Burst } from '@/components/art/burst';
import { CutoutBubble } from '@/components/art/cutout-bubble';
import { Halftone } from '@/components/art/halftone';
import { Button } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/error-toast';
import { Text } from '@/components/ui/text';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { formatPosition } from '@/data/lessons/lesson-outline';
import type { Question } from '@/data/lessons/lesson-schemas';
import { getSectionResults, isQuestionSolved } from '@/data/lessons/questions';
import { useAppData } from '@/hooks/use-app-data';
import { useColors, useThemeColors } from '@/hooks/use-colors';
import { useContentValue, useFinalCount, useLessonTheme, useSectionField } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { announceMessage } from '@/lib/announce';
import { playHaptic } from '@/lib/haptics';

import { getVerdict, QuestionChoice } from './question-choice';

const PROMPT_OVERHANG = SPACING.xs;

function announceAnswer(question: Question, choiceIndex: number): void {
  playHaptic(choiceIndex === question.correctChoiceIndex ? 'success' : 'light');
  announceMessage(`${getVerdict(question, choiceIndex)} ${question.choices[choiceIndex]?.feedback}`);
}

interface SectionQuestionProps {
  lessonId: string;
  sectionId: string;
  onReread: () => void;
}

export function SectionQuestion({ lessonId, sectionId, onReread }: SectionQuestionProps) {
  const { lessons } = useAppData();
  const { surfaceElevated } = useColors();
  const { pageWidth } = usePageMetrics();
  const theme = useLessonTheme(lessonId);
  const { themeSurface, themeText } = useThemeColors(theme);
  const question = useSectionField(lessonId, sectionId, 'question');
  const sectionIndex = useSectionField(lessonId, sectionId, 'order') ?? 0;
  const questionIndex = useContentValue(lessonId, (content) =>
    getSectionResults(content).findIndex((result) => result.sectionId === sectionId),
  );
  const questionCount = useFinalCount(lessonId, 'questionCount');
  if (!question) return null;

  const isSolved = isQuestionSolved(question);
  const selectChoice = (choiceIndex: number) =>
    lessons
      .answerQuestion(lessonId, sectionId, choiceIndex)
      .then(() => announceAnswer(question, choiceIndex), showErrorToast);

  return (
    <View
      testID={`section-question-${sectionIndex + 1}`}
      style={[styles.band, { backgroundColor: themeSurface }]}
    >
      <View style={styles.header}>
        <Text variant="title2" role="heading">
          Your turn
        </Text>
        <Text variant="footnote" color="textSecondary">
          {`Question ${formatPosition(questionIndex, questionCount)}`}
        </Text>
      </View>
      <CutoutBubble
        theme={theme}
        pose={isSolved ? 'learnerCheering' : 'learnerThinking'}
        text={question.text}
        width={pageWidth - 2 * (PAGE_MARGIN - PROMPT_OVERHANG)}
        backdrop={
          isSolved ? <Burst /> : <Halftone color={themeText} direction="center" pitch={7} opacity={0.3} />
        }
        style={styles.prompt}
      />
      {question.choices.map((choice, choiceIndex) => (
        <QuestionChoice
          key={choiceIndex}
          question={question}
          choice={choice}
          choiceIndex={choiceIndex}
          theme={theme}
          onSelect={() => void selectChoice(choiceIndex)}
        >
          {!isSolved && (
            <Button
              label={`Reread chapter ${sectionIndex + 1}`}
              icon={ArrowUp}
              variant="plain"
              size="small"
              onPress={onReread}
              style={[styles.rereadButton, { backgroundColor: surfaceElevated }]}
            />
          )}
        </QuestionChoice>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    gap: SPACING.sm,
    marginTop: SPACING.xl,
    marginBottom: 28,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xxl,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  prompt: { marginHorizontal: -PROMPT_OVERHANG, marginVertical: SPACING.xs },
  rereadButton: { flexShrink: 1, marginTop: SPACING.md },
});
