import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { CaptionBox } from '@/components/art/caption-box';
import { Halftone } from '@/components/art/halftone';
import { Spinner } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { getTheme } from '@/constants/themes';
import { type GenerationState, isJobActive } from '@/data/generation/generation-state';
import { useColors, useThemeColors } from '@/hooks/use-colors';
import { useGenerationState } from '@/hooks/use-generation-progress';

import { describeRetryCause } from './status-descriptions';
import { StoppedLessonBanner } from './stopped-lesson-banner';

const ICON_SIZE = 20;

function describeContinuation({ phase, retryCode }: GenerationState) {
  if (phase === 'paused') {
    return { title: 'Waiting for a connection', detail: 'We’ll carry on once you’re back online.' };
  }
  if (retryCode) return { title: 'Trying again', detail: `${describeRetryCause(retryCode)}.` };
  // The next part can be a panel, the end of a section or the summary.
  return { title: 'Still writing', detail: 'The rest will appear right here.' };
}

function NextPanelPlaceholder({ state }: { state: GenerationState }) {
  const colors = useColors();
  const { themeText } = useThemeColors(getTheme(state.record.themeId));
  const { title, detail } = describeContinuation(state);

  return (
    <View style={[styles.placeholder, { borderColor: colors.borderStrong }]}>
      <View aria-hidden style={styles.illustration}>
        <Halftone color={themeText} direction="center" opacity={0.4} pitch={7} />
        <CaptionBox
          text="TO BE CONTINUED…"
          variant="exclamation"
          align="center"
          allowFontScaling={false}
          hasShadow
          style={styles.caption}
        />
      </View>
      <View style={styles.status}>
        {state.phase === 'paused' ? (
          <WifiOff size={ICON_SIZE} color={colors.warning} />
        ) : (
          <Spinner size={ICON_SIZE} strokeWidth={3} color={themeText} />
        )}
        <Text variant="headline" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="footnote" color="textSecondary" align="center">
        {detail}
      </Text>
    </View>
  );
}

/** Follows the last saved part of a lesson whose content is not complete. */
export function ComicContinuation({ lessonId }: { lessonId: string }) {
  const state = useGenerationState(lessonId);
  if (!state || state.record.isContentComplete) return null;
  return (
    <View testID="comic-continuation" style={styles.continuation}>
      {isJobActive(state) ? (
        <NextPanelPlaceholder state={state} />
      ) : (
        <StoppedLessonBanner lessonId={lessonId} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  continuation: { paddingVertical: SPACING.lg },
  placeholder: {
    gap: SPACING.xs,
    marginHorizontal: PAGE_MARGIN,
    padding: SPACING.md,
    paddingBottom: SPACING.xxl,
    borderWidth: 2,
    borderStyle: 'dashed',
  },
  illustration: { minHeight: 104, alignSelf: 'center', justifyContent: 'center' },
  caption: {
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderWidth: 3,
    transform: [{ rotate: '-3deg' }],
  },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
});
