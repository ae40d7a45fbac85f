import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Headphones from 'lucide-react-native/icons/headphones';
import Layers from 'lucide-react-native/icons/layers';
import List from 'lucide-react-native/icons/list';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';

import { CaptionBox } from '@/components/art/caption-box';
import { Halftone } from '@/components/art/halftone';
import { useSharePdf } from '@/components/lesson/use-share-pdf';
import { Button } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/error-toast';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Spinner } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { PAGE_MARGIN, RADII, SPACING } from '@/constants/layout';
import type { LessonTarget } from '@/data/lessons/lesson-target';
import { getSectionResults } from '@/data/lessons/questions';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useColors } from '@/hooks/use-colors';
import { useContentValue, useLessonTheme, usePanelCount } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';

import { LessonScore } from './lesson-score';

interface EndActionProps {
  label: string;
  icon: LucideIcon;
  isLoading?: boolean;
  onPress: () => void;
}

function EndAction({ label, icon, isLoading = false, onPress }: EndActionProps) {
  const colors = useColors();
  const { isLargeText } = usePageMetrics();
  const Icon = isLoading ? Spinner : icon;

  return (
    <PressableScale
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={[styles.action, { width: isLargeText ? '50%' : '25%' }]}
    >
      <View style={[styles.actionIcon, { backgroundColor: colors.surface }]}>
        <Icon size={21} color={colors.textPrimary} />
      </View>
      <Text variant="footnote" color="textSecondary" align="center">
        {label}
      </Text>
    </PressableScale>
  );
}

interface LessonEndProps {
  lessonId: string;
  onOpenComic: (target: LessonTarget) => void;
  onOpenSummary: () => void;
}

export function LessonEnd({ lessonId, onOpenComic, onOpenSummary }: LessonEndProps) {
  const theme = useLessonTheme(lessonId);
  const panelCount = usePanelCount(lessonId);
  const { pushRoute } = useAppNavigation();
  const { sharePdf, isSharing } = useSharePdf(lessonId);
  const { lessons } = useAppData();
  const results = useContentValue(lessonId, getSectionResults);

  function restartLesson(): void {
    lessons.restartLesson(lessonId).then(() => onOpenComic({ panelIndex: 0 }), showErrorToast);
  }

  return (
    <View testID="lesson-end" style={styles.block}>
      <View style={styles.illustration}>
        <Halftone color={theme.primaryColor} direction="center" opacity={0.4} />
        <CaptionBox
          text="The End"
          variant="exclamation"
          align="center"
          hasShadow
          style={styles.endCaption}
          allowFontScaling={false}
          textStyle={styles.endText}
        />
      </View>
      {results.length > 0 && <LessonScore lessonId={lessonId} results={results} onOpenComic={onOpenComic} />}
      {results.every(({ result }) => result === 'correct') && (
        <View style={styles.message}>
          <Text variant="title2" role="heading" align="center">
            Now make it stick
          </Text>
          <Text variant="callout" color="textSecondary" align="center">
            {`You read all ${panelCount} panels. See what you remember.`}
          </Text>
        </View>
      )}
      <Button
        label="Practice with flashcards"
        icon={Layers}
        onPress={() => pushRoute(`/lesson/${lessonId}/flashcards`)}
      />
      <View style={styles.actions}>
        <EndAction label="Summary" icon={List} onPress={onOpenSummary} />
        <EndAction label="Listen" icon={Headphones} onPress={() => pushRoute(`/lesson/${lessonId}/audio`)} />
        <EndAction label="Share PDF" icon={Share} isLoading={isSharing} onPress={sharePdf} />
        <EndAction label="Read again" icon={ArrowUp} onPress={restartLesson} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: PAGE_MARGIN },
  illustration: { minHeight: 132, alignItems: 'center', justifyContent: 'center' },
  endCaption: {
    paddingHorizontal: SPACING.xxl,
    paddingVertical: 10,
    borderWidth: 3,
    transform: [{ rotate: '-3deg' }],
  },
  endText: { fontSize: 36, lineHeight: 44, textTransform: 'uppercase' },
  message: { gap: 6, marginTop: SPACING.sm, marginBottom: SPACING.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.lg,
    marginTop: SPACING.xl,
    marginHorizontal: -SPACING.sm,
  },
  action: { alignItems: 'center', gap: 6 },
  actionIcon: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
