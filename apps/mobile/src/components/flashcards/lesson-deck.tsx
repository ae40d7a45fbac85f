import { useLocalSearchParams } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import Share from 'lucide-react-native/icons/share';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import type { SheetAction } from '@/components/ui/action-sheet';
import { type Deck, hasGeneratedCards } from '@/data/lessons/deck-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsOnline } from '@/hooks/use-is-online';

import { ExportSheet } from './export-sheet';
import { RegenerateDialog } from './regenerate-dialog';
import { RegenerationBanner } from './regeneration-banner';
import { StudyScreen } from './study-screen';
import { useDeckGeneration } from './use-deck-generation';
import { useStudySession } from './use-study-session';

/** A session over all cards of one lesson, with the actions that apply to its whole deck. */
export function LessonDeck({ lessonId, deck: { cards, savedPass } }: { lessonId: string; deck: Deck }) {
  const { flashcards } = useAppData();
  const { dismissToRoute, pushRoute } = useAppNavigation();
  // Set when a course's plan opened the deck.
  const { courseId } = useLocalSearchParams<{ courseId?: string }>();
  const isOnline = useIsOnline();
  const session = useStudySession(cards, { deck: { lessonId, savedPass } });
  const generation = useDeckGeneration(lessonId);
  const [openModal, setOpenModal] = useState<'export' | 'regenerate' | null>(null);
  const closeModal = () => setOpenModal(null);
  const confirmRegeneration = () => setOpenModal('regenerate');

  const deckActions: SheetAction[] = [
    { label: 'Shuffle and start over', icon: Shuffle, onPress: () => session.startShuffledPass(cards) },
    {
      label: 'Export cards',
      description: 'A text file for Anki or Quizlet',
      icon: Share,
      onPress: () => setOpenModal('export'),
    },
    {
      label: hasGeneratedCards(cards) ? 'Regenerate flashcards' : 'Generate flashcards',
      description: isOnline ? undefined : 'Needs a connection',
      icon: Sparkles,
      disabled: !isOnline,
      onPress: confirmRegeneration,
    },
  ];

  return (
    <>
      <StudyScreen
        testID="flashcards-screen"
        session={session}
        finishedTitle="Deck finished"
        exitLabel={courseId ? 'Back to course' : 'Back to lesson'}
        onExit={() => dismissToRoute(courseId ? `/course/${courseId}` : `/lesson/${lessonId}`)}
        leadingActions={[
          { label: 'See all cards', icon: List, onPress: () => pushRoute(`/lesson/${lessonId}/cards`) },
        ]}
        deckActions={deckActions}
        isMenuHidden={generation?.status === 'running'}
        banner={
          generation && (
            <RegenerationBanner lessonId={lessonId} generation={generation} onRetry={confirmRegeneration} />
          )
        }
      />
      {openModal === 'export' && <ExportSheet lessonId={lessonId} onClose={closeModal} />}
      {openModal === 'regenerate' && (
        <RegenerateDialog
          cards={cards}
          initialCount={generation?.cardCount}
          onConfirm={(cardCount) => void flashcards.generateDeck(lessonId, cardCount)}
          onClose={closeModal}
        />
      )}
    </>
  );
}
