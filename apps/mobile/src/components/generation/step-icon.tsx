import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { ProgressRing, Spinner } from '@/components/ui/progress-ring';
import { Transition } from '@/components/ui/transition';
import { RADII } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import type { StepDescription } from './step-descriptions';

export const STEP_ICON_SIZE = 24;

const PAUSE_BADGE = { Icon: Pause, fill: 'againFill', content: 'outline', isSolid: true } as const;
const BADGES = {
  done: { Icon: Check, fill: 'textPrimary', content: 'textInverse', isSolid: false },
  failed: { Icon: X, fill: 'destructiveFill', content: 'textOnColor', isSolid: false },
  paused: PAUSE_BADGE,
  interrupted: PAUSE_BADGE,
} as const;

export function StepIcon({ step, ringColor }: { step: StepDescription; ringColor: string }) {
  const colors = useColors();
  const { status, progress } = step;

  if (status === 'pending')
    return <View style={[styles.circle, styles.pending, { borderColor: colors.border }]} />;
  if (status === 'running' || status === 'retrying') {
    const ringProps = { size: STEP_ICON_SIZE, strokeWidth: 3, color: ringColor };
    return progress ? <ProgressRing {...ringProps} progress={progress} /> : <Spinner {...ringProps} />;
  }

  const { Icon, fill, content, isSolid } = BADGES[status];
  return (
    <Transition key={status} hiddenScale={0.4} style={[styles.circle, { backgroundColor: colors[fill] }]}>
      <Icon
        size={14}
        color={colors[content]}
        strokeWidth={isSolid ? 0 : 3.5}
        fill={isSolid ? colors[content] : 'none'}
      />
    </Transition>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: STEP_ICON_SIZE,
    height: STEP_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  pending: { borderWidth: 2 },
});
