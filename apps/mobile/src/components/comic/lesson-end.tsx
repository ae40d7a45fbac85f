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
import { PressableScale } from '@/components/ui/pressable-scale';
import { Spinner } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { PAGE_MARGIN, RADII, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useColors } from '@/hooks/use-colors';
import { useLessonTheme, usePanelCount } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';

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
  onShowSummary: () => void;
  onReadAgain: () => void;
}

export function LessonEnd({ lessonId, onShowSummary, onReadAgain }: LessonEndProps) {
  const theme = useLessonTheme(lessonId);
  const panelCount = usePanelCount(lessonId);
  const { isLargeText } = usePageMetrics();
  const { pushRoute } = useAppNavigation();
  const { sharePdf, isSharing } = useSharePdf(lessonId);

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
          textStyle={isLargeText ? undefined : styles.endText}
        />
      </View>
      <Text variant="title2" role="heading" align="center">
        Now make it stick
      </Text>
      <Text variant="callout" color="textSecondary" align="center" style={styles.message}>
        {`You read all ${panelCount} panels. See what you remember.`}
      </Text>
      <Button
        label="Practice with flashcards"
        icon={Layers}
        onPress={() => pushRoute(`/lesson/${lessonId}/flashcards`)}
      />
      <View style={styles.actions}>
        <EndAction label="Summary" icon={List} onPress={onShowSummary} />
        <EndAction label="Listen" icon={Headphones} onPress={() => pushRoute(`/lesson/${lessonId}/audio`)} />
        <EndAction label="Share PDF" icon={Share} isLoading={isSharing} onPress={sharePdf} />
        <EndAction label="Read again" icon={ArrowUp} onPress={onReadAgain} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.xxl },
  illustration: { minHeight: 168, alignItems: 'center', justifyContent: 'center' },
  endCaption: {
    paddingHorizontal: SPACING.xxl,
    paddingVertical: 10,
    borderWidth: 3,
    transform: [{ rotate: '-3deg' }],
  },
  endText: { fontSize: 36, lineHeight: 44 },
  message: { marginTop: 6, marginBottom: SPACING.xl },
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
