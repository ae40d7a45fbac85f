import { useEffect, useRef } from 'react';

import type { GenerationState } from '@/data/generation/generation-state';
import { playHaptic } from '@/lib/haptics';

/** Plays a haptic when a step completes and when the job ends, but none for the initial state. */
export function useGenerationHaptics({ phase, step }: GenerationState): void {
  const previousState = useRef({ phase, step });

  useEffect(() => {
    const hasPhaseChanged = phase !== previousState.current.phase;
    if (hasPhaseChanged && phase === 'ready') playHaptic('success');
    else if (hasPhaseChanged && phase === 'failed') playHaptic('error');
    else if (step > previousState.current.step) playHaptic('light');
    previousState.current = { phase, step };
  }, [phase, step]);
}
