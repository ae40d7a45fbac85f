import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';
import { describeError } from '@/data/errors/error-descriptions';
import type { DeckGeneration } from '@/data/flashcards/deck-generator';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppData } from '@/hooks/use-app-data';
import { useColors } from '@/hooks/use-colors';
import { useIsOnline } from '@/hooks/use-is-online';

interface RegenerationBannerProps {
  lessonId: string;
  generation: DeckGeneration;
  onRetry: () => void;
}

/** The progress or failure of a regeneration, above the cards that it would replace. */
export function RegenerationBanner({ lessonId, generation, onRetry }: RegenerationBannerProps) {
  const { flashcards } = useAppData();
  const colors = useColors();
  const progressText = useIsOnline()
    ? `Writing ${generation.cardCount} new cards…`
    : 'Waiting for a connection…';
  const cancelGeneration = () => void flashcards.cancelGeneration(lessonId);
  useAnnouncement(generation.status === 'running' ? progressText : null);

  if (generation.status === 'failed') {
    const { message, isRetryable } = describeError(generation.error);
    return (
      <Banner tone="danger" title={message} message="Your current cards are still here.">
        {isRetryable && <Button label="Try again" size="small" onPress={onRetry} />}
        <Button label="Dismiss" size="small" variant="plain" onPress={cancelGeneration} />
      </Banner>
    );
  }

  return (
    <View style={[styles.progress, { backgroundColor: colors.surfaceElevated }]}>
      <Spinner size={20} color={colors.textPrimary} />
      <Text variant="label" style={styles.label}>
        {progressText}
      </Text>
      <Button label="Cancel" size="small" variant="tonal" onPress={cancelGeneration} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.banner,
  },
  label: { flex: 1 },
});
