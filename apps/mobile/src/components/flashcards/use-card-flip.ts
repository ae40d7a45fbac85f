import { useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { useMotion } from '@/hooks/use-motion';
import { playHaptic } from '@/lib/haptics';

export type CardSide = 'front' | 'back';

export function useCardFlip() {
  const { timingConfig } = useMotion('cardFlip');
  const flipProgress = useSharedValue(0);
  const [side, setSide] = useState<CardSide>('front');
  const [hasShownBack, setHasShownBack] = useState(false);

  function flipToSide(nextSide: CardSide): void {
    if (nextSide === side) return;
    playHaptic('light');
    setSide(nextSide);
    setHasShownBack(true);
    flipProgress.set(withTiming(nextSide === 'back' ? 1 : 0, timingConfig));
  }

  return { flipProgress, isFlipped: side === 'back', hasShownBack, flipToSide };
}
