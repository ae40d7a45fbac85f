import { useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useMotion } from '@/hooks/use-motion';
import { playHaptic } from '@/lib/haptics';

export type CardSide = 'front' | 'back';

export function useCardFlip() {
  const { timingConfig } = useMotion('cardFlip');
  const flipProgress = useSharedValue(0);
  const [side, setSide] = useState<CardSide>('front');
  const [isFlipping, setIsFlipping] = useState(false);
  const [hasShownBack, setHasShownBack] = useState(false);

  function flipToSide(nextSide: CardSide): void {
    if (nextSide === side) return;
    playHaptic('light');
    setSide(nextSide);
    setIsFlipping(true);
    setHasShownBack(true);
    flipProgress.set(
      withTiming(nextSide === 'back' ? 1 : 0, timingConfig, (isFinished) => {
        'worklet';
        if (isFinished) scheduleOnRN(setIsFlipping, false);
      }),
    );
  }

  return { flipProgress, isFlipped: side === 'back', isFlipping, hasShownBack, flipToSide };
}
