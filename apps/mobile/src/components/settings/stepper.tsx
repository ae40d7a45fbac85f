import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { RADII } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { playHaptic } from '@/lib/haptics';

const REPEAT_INTERVAL_MS = 150;

interface StepAction {
  label: string;
  disabled?: boolean;
  onStep: () => void;
}

function StepButton({ onStep, ...buttonProps }: StepAction & { icon: LucideIcon }) {
  const [isHeld, setIsHeld] = useState(false);
  if (isHeld && buttonProps.disabled) setIsHeld(false);

  function applyStep(): void {
    playHaptic('selection');
    onStep();
  }

  const repeatStep = useEffectEvent(applyStep);

  useEffect(() => {
    if (!isHeld) return;
    repeatStep();
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return (
    <IconButton
      {...buttonProps}
      variant="plain"
      iconSize={18}
      onPress={applyStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}

interface StepperProps {
  value: string;
  decrement: StepAction;
  increment: StepAction;
}

/** Each button repeats while it is held. */
export function Stepper({ value, decrement, increment }: StepperProps) {
  const colors = useColors();
  return (
    <View style={[styles.stepper, { backgroundColor: colors.surfaceInset }]}>
      <StepButton {...decrement} icon={Minus} />
      <Text variant="label" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.value}>
        {value}
      </Text>
      <StepButton {...increment} icon={Plus} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.round },
  // Fits the longest value, so that the buttons stay under the finger.
  value: { minWidth: 86, fontVariant: ['tabular-nums'] },
});
