import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PinnedBannerArea } from '@/components/lesson/pinned-banner-area';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Footer } from '@/components/ui/footer';
import { MessageBlock } from '@/components/ui/message-block';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { CARD_COUNTS } from '@/data/lessons/deck-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { formatCount } from '@/lib/format';

import { CardCountPicker } from './card-count-picker';
import { DeckIllustration } from './deck-illustration';
import { useDeckGeneration } from './use-deck-generation';

const INTRODUCTION = {
  title: 'See what stuck',
  message: 'Turn this lesson into flashcards, each with a hint and an explanation.',
};
const CORRUPT_DECK_INTRODUCTION = {
  title: 'These cards are damaged',
  message: 'The lesson itself is fine. Generate a new set to replace them.',
};

interface EmptyDeckProps {
  lessonId: string;
  theme: Theme;
  /** A stored deck exists but does not match its schema. */
  isCorrupt: boolean;
  customCardCount: number;
  onPracticeCustomCards: () => void;
}

/** Offers to generate cards for a lesson that has none, or only custom ones. */
export function EmptyDeck({
  lessonId,
  theme,
  isCorrupt,
  customCardCount,
  onPracticeCustomCards,
}: EmptyDeckProps) {
  const { flashcards } = useAppData();
  const { isLargeText } = usePageMetrics();
  const isOnline = useIsOnline();
  const generation = useDeckGeneration(lessonId);
  const [cardCount, setCardCount] = useState(generation?.cardCount ?? CARD_COUNTS[0]);
  const isGenerating = generation?.status === 'running';
  const errorBanner = generation?.status === 'failed' && <ErrorBanner error={generation.error} />;
  const banner = isOnline ? errorBanner : <OfflineBanner />;

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          {!isLargeText && <DeckIllustration theme={theme} />}
          <MessageBlock {...(isCorrupt ? CORRUPT_DECK_INTRODUCTION : INTRODUCTION)} titleVariant="title1" />
        </View>
        <CardCountPicker theme={theme} value={cardCount} disabled={isGenerating} onChange={setCardCount} />
      </ScrollView>
      <Footer>
        {banner && <PinnedBannerArea>{banner}</PinnedBannerArea>}
        {isGenerating && (
          <Button label="Cancel" variant="tonal" onPress={() => void flashcards.cancelGeneration(lessonId)} />
        )}
        {!isGenerating && customCardCount > 0 && (
          <Button
            label={`Practice your ${formatCount(customCardCount, 'card')}`}
            variant="tonal"
            onPress={onPracticeCustomCards}
          />
        )}
        <Button
          label={isGenerating ? `Writing ${cardCount} cards…` : 'Generate flashcards'}
          icon={Sparkles}
          isLoading={isGenerating}
          disabled={!isOnline}
          onPress={() => void flashcards.generateDeck(lessonId, cardCount)}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: PAGE_MARGIN, paddingTop: SPACING.sm },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
});
