import { ReduceMotion, useReducedMotion } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/motion';

/**
 * Returns the `withTiming` config for a named duration. When `isReduced` is true the config still
 * animates, and the caller applies it to opacity instead of position, scale or rotation.
 */
export function useMotion(durationName: keyof typeof DURATIONS_MS = 'fade') {
  const isReduced = useReducedMotion();
  const duration = DURATIONS_MS[isReduced ? 'reducedMotion' : durationName];
  return { isReduced, timingConfig: { duration, reduceMotion: ReduceMotion.Never } };
}
