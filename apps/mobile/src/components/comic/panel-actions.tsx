import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';

import { ExplainButton } from '@/components/explanations/explain-button';
import { SavedExplanations } from '@/components/explanations/saved-explanations';
import { IconButton } from '@/components/ui/icon-button';
import { getHitSlop, MIN_TOUCH_TARGET, PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { ExplanationSubject } from '@/data/explanations/explanation-subject';
import { useThemeColors } from '@/hooks/use-colors';
import { useLessonTheme } from '@/hooks/use-lesson';

const BUTTON_HEIGHT = 32;

interface PanelActionsProps {
  subject: ExplanationSubject;
  /** Completes the buttons' accessible names, for example "panel 3". */
  subjectName: string;
  onExplain: () => void;
  onOpenOptions: () => void;
}

/** The row of buttons under a panel or a figure, and its saved explanations. */
export function PanelActions({ subject, subjectName, onExplain, onOpenOptions }: PanelActionsProps) {
  const { themeText } = useThemeColors(useLessonTheme(subject.panel.lessonId));
  return (
    <>
      <View style={styles.row}>
        <ExplainButton
          subject={subject}
          subjectName={subjectName}
          size="small"
          iconColor={themeText}
          hitSlop={getHitSlop(BUTTON_HEIGHT)}
          onPress={onExplain}
          style={styles.explainButton}
        />
        <IconButton
          icon={Ellipsis}
          label={`Options for ${subjectName}`}
          variant="tonal"
          size={BUTTON_HEIGHT}
          iconSize={18}
          iconColor="textSecondary"
          onPress={onOpenOptions}
        />
      </View>
      <SavedExplanations subject={subject} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: PAGE_MARGIN,
    pointerEvents: 'box-none',
  },
  explainButton: { flexShrink: 1, minHeight: BUTTON_HEIGHT },
});
