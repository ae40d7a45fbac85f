import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';

import { FigureView } from '@/components/figures/figure-view';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { Transition } from '@/components/ui/transition';
import { SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { Explanation } from '@/data/lessons/explanation-schemas';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { useColors } from '@/hooks/use-colors';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useLessonTheme } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';

import { ExplanationActions } from './explanation-actions';
import { ExplanationBubbles } from './explanation-bubbles';
import { ExplanationFrame, ExplanationHeader } from './explanation-frame';

function ExplanationBody({ panel, explanation }: { panel: Panel; explanation: Explanation }) {
  const { bubbles, figure, isBeyondLesson, subjectKind } = explanation;
  const theme = useLessonTheme(panel.lessonId);
  const { size, onLayout } = useLayoutSize();
  const notes = [
    subjectKind === 'card' && 'You asked this about a flashcard.',
    isBeyondLesson && 'This goes beyond this part of the lesson.',
  ].filter(Boolean);

  return (
    <Transition hiddenOffset={-SPACING.sm} onLayout={onLayout} style={styles.body}>
      <ExplanationBubbles theme={theme} bubbles={bubbles} />
      {figure && <FigureView figure={figure} theme={theme} variant="plain" width={size?.width} />}
      {notes.length > 0 && (
        <Text variant="footnote" color="textSecondary" style={styles.notes}>
          {notes.join(' ')}
        </Text>
      )}
      <ExplanationActions panel={panel} explanation={explanation} />
    </Transition>
  );
}

interface ExplanationCardProps {
  panel: Panel;
  explanation: Explanation;
  isExpanded: boolean;
  /** The answer has just arrived, so the card says that it is saved. */
  isNew?: boolean;
  onToggle: () => void;
}

export function ExplanationCard({ panel, explanation, isExpanded, isNew, onToggle }: ExplanationCardProps) {
  const theme = useLessonTheme(panel.lessonId);
  const { textSecondary } = useColors();
  const { isLargeText } = usePageMetrics();
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <ExplanationFrame theme={theme}>
      <PressableScale aria-expanded={isExpanded} onPress={onToggle}>
        <ExplanationHeader
          theme={theme}
          query={explanation}
          previewText={isExpanded ? undefined : explanation.bubbles[0]}
        >
          {isNew && isExpanded && !isLargeText ? (
            <View style={styles.savedLabel}>
              <Check size={16} color={textSecondary} />
              <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                Saved
              </Text>
            </View>
          ) : (
            <Chevron size={20} color={textSecondary} />
          )}
        </ExplanationHeader>
      </PressableScale>
      {isExpanded && <ExplanationBody panel={panel} explanation={explanation} />}
    </ExplanationFrame>
  );
}

const styles = StyleSheet.create({
  savedLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  body: { gap: SPACING.md, paddingBottom: SPACING.md },
  notes: { paddingHorizontal: SPACING.xs },
});
