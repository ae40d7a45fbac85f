import { type PropsWithChildren, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Transition } from '@/components/ui/transition';
import { SPACING } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';

/**
 * For buttons that appear where another was just tapped. They take no touches until they have faded in,
 * so the second tap of a double tap never reaches them.
 */
export function EnteringControls({ children }: PropsWithChildren) {
  const [isEntering, setIsEntering] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsEntering(false), DURATIONS_MS.controlsEnter);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Transition
      durationName="controlsEnter"
      aria-hidden={isEntering}
      style={[styles.controls, isEntering && styles.entering]}
    >
      {children}
    </Transition>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  entering: { pointerEvents: 'none' },
});
