import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { PAGE_MARGIN, SPACING, TOP_BAR_HEIGHT } from '@/constants/layout';
import { getTheme } from '@/constants/themes';
import { wouldOverwriteDraft } from '@/data/draft/draft';
import { type GenerationState, isJobActive } from '@/data/generation/generation-state';
import { hasContent } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLessonContent } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';

import { DiscardDialog } from './discard-dialog';
import { GenerationActions } from './generation-actions';
import { PagePreview } from './page-preview';
import { StatusMessage } from './status-message';
import { countFailedPanels, describeSteps } from './step-descriptions';
import { StepList } from './step-list';
import { useGenerationHaptics } from './use-generation-haptics';

const MIN_REGULAR_HEIGHT = 700;
/** In a lower window, or with large text, the page follows the steps, so that they stay in view. */
const MIN_LEADING_PAGE_HEIGHT = 640;

interface GenerationViewProps {
  state: GenerationState;
  isDiscarding: boolean;
  onDiscard: () => void;
}

export function GenerationView({ state, isDiscarding, onDiscard }: GenerationViewProps) {
  const { record, phase } = state;
  const { draft, generator } = useAppData();
  const router = useRouter();
  const { goBack } = useAppNavigation();
  const isFocused = useIsFocused();
  const content = useLessonContent(record.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const theme = getTheme(record.themeId);
  const { height } = useWindowDimensions();
  const { isLargeText, isWideWindow } = usePageMetrics();
  const isCompact = height < MIN_REGULAR_HEIGHT;
  const isPageLeading = !isLargeText && height >= MIN_LEADING_PAGE_HEIGHT;
  const page = (
    <PagePreview state={state} theme={theme} panels={content?.panels ?? []} isCompact={isCompact} />
  );
  useGenerationHaptics(state);

  const shouldOpenLesson = phase === 'ready' && isFocused && !isConfirming && !isDiscarding;
  useEffect(() => {
    if (shouldOpenLesson) router.replace(`/lesson/${record.id}`);
  }, [record.id, router, shouldOpenLesson]);

  function cancelJob(): void {
    if (!state.isDiscardable) void generator.stopLesson(record.id);
    else if (hasContent(record) || wouldOverwriteDraft(draft.draft$.peek(), record)) setIsConfirming(true);
    else onDiscard();
  }

  return (
    <Screen testID="generating-screen" theme={theme} gradientHeight={420}>
      <TopBar
        backVariant="collapse"
        onBack={goBack}
        trailing={
          isJobActive(state) && (
            <Button
              label="Cancel"
              variant="floating"
              size="medium"
              isLoading={isDiscarding}
              onPress={cancelJob}
            />
          )
        }
      />
      <ScrollView
        tabIndex={0}
        style={styles.scrollView}
        contentContainerStyle={[
          styles.content,
          isCompact && styles.compactContent,
          isWideWindow && styles.centered,
        ]}
      >
        {isPageLeading && page}
        <View style={[styles.status, isCompact && styles.compactStatus]}>
          <StatusMessage state={state} failedPanelCount={countFailedPanels(content)} isCompact={isCompact} />
          <StepList steps={describeSteps(state, content)} theme={theme} isCompact={isCompact} />
        </View>
        {!isPageLeading && page}
      </ScrollView>
      <Footer>
        <GenerationActions state={state} />
      </Footer>
      {isConfirming && (
        <DiscardDialog record={record} onConfirm={onDiscard} onClose={() => setIsConfirming(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Extends behind the top bar, which would otherwise clip the page's glow.
  scrollView: { flex: 1, marginTop: -TOP_BAR_HEIGHT },
  content: {
    alignItems: 'center',
    gap: SPACING.xxxl,
    paddingTop: TOP_BAR_HEIGHT + 18,
    paddingBottom: SPACING.xl,
    paddingHorizontal: PAGE_MARGIN,
  },
  status: { alignSelf: 'stretch', alignItems: 'center', gap: SPACING.xxl },
  centered: { flexGrow: 1, justifyContent: 'center' },
  compactContent: { gap: SPACING.xxl },
  compactStatus: { gap: SPACING.lg },
});
