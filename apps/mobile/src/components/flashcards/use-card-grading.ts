import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue, withSpring, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS, SPRING_CONFIG } from '@/constants/motion';
import type { CardResult, Flashcard } from '@/data/lessons/deck-schemas';
import { useMotion } from '@/hooks/use-motion';
import { waitForDelay } from '@/lib/abort';
import { playHaptic } from '@/lib/haptics';

import { CARD_RESULTS } from './card-results';
import type { StudySession } from './use-study-session';

/** Saves a result while the card leaves the screen. If the save fails, the card returns. */
export function useCardGrading(card: Flashcard, session: StudySession) {
  const { width: windowWidth } = useWindowDimensions();
  const { isReduced, timingConfig } = useMotion('cardExit');
  const offsetX = useSharedValue(0);
  const [isLeaving, setIsLeaving] = useState(false);
  const [saveError, setSaveError] = useState<unknown>(null);
  // A second press can arrive before `isLeaving` has rendered.
  const isSaving = useRef(false);

  async function saveResult(result: CardResult): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    setIsLeaving(true);
    setSaveError(null);
    playHaptic('light');
    if (!isReduced) offsetX.set(withTiming(CARD_RESULTS[result].direction * windowWidth, timingConfig));

    try {
      await Promise.all([session.saveResult(card, result), waitForDelay(DURATIONS_MS.cardExit)]);
      session.setResult(card.id, result);
    } catch (error) {
      isSaving.current = false;
      setIsLeaving(false);
      setSaveError(error);
      playHaptic('error');
      offsetX.set(withSpring(0, SPRING_CONFIG));
    }
  }

  return { offsetX, isLeaving, saveError, gradeCard: (result: CardResult) => void saveResult(result) };
}
