import Share from 'lucide-react-native/icons/share';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import type { SheetAction } from '@/components/ui/action-sheet';
import { showErrorToast } from '@/components/ui/error-toast';
import type { Flashcard } from '@/data/lessons/deck-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsOnline } from '@/hooks/use-is-online';

import { RegenerateDialog } from './regenerate-dialog';
import { RegenerationBanner } from './regeneration-banner';
import { StudyScreen } from './study-screen';
import { useDeckGeneration } from './use-deck-generation';
import { useStudySession } from './use-study-session';

/** A session over all cards of one lesson, with the actions that apply to its whole deck. */
export function LessonDeck({ lessonId, cards }: { lessonId: string; cards: Flashcard[] }) {
  const { flashcards } = useAppData();
  const { dismissToRoute } = useAppNavigation();
  const isOnline = useIsOnline();
  const session = useStudySession(cards);
  const generation = useDeckGeneration(lessonId);
  const [isConfirmingRegeneration, setIsConfirmingRegeneration] = useState(false);

  const deckActions: SheetAction[] = [
    { label: 'Shuffle and start over', icon: Shuffle, onPress: () => session.startShuffledPass(cards) },
    {
      label: 'Export cards',
      description: 'A text file for Anki or Quizlet',
      icon: Share,
      onPress: () => void flashcards.exportDeck(lessonId).catch(showErrorToast),
    },
    {
      label: 'Regenerate flashcards',
      description: isOnline ? undefined : 'Needs a connection',
      icon: Sparkles,
      disabled: !isOnline,
      onPress: () => setIsConfirmingRegeneration(true),
    },
  ];

  return (
    <>
      <StudyScreen
        testID="flashcards-screen"
        session={session}
        finishedTitle="Deck finished"
        exitLabel="Back to lesson"
        onExit={() => dismissToRoute(`/lesson/${lessonId}`)}
        deckActions={deckActions}
        isMenuHidden={generation?.status === 'running'}
        banner={generation && <RegenerationBanner lessonId={lessonId} generation={generation} />}
      />
      {isConfirmingRegeneration && (
        <RegenerateDialog
          currentCount={cards.length}
          onConfirm={(cardCount) => void flashcards.generateDeck(lessonId, cardCount)}
          onClose={() => setIsConfirmingRegeneration(false)}
        />
      )}
    </>
  );
}
