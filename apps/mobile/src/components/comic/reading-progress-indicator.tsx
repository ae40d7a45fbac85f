import { StyleSheet } from 'react-native';

import { PressableScale } from '@/components/ui/pressable-scale';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Transition } from '@/components/ui/transition';
import { getHitSlop } from '@/constants/layout';
import { useBottomInsets } from '@/hooks/use-bottom-insets';

import { STATUS_PILL_HEIGHT, STATUS_PILL_ICON_PROPS, StatusPill } from './status-pill';

interface ReadingProgressIndicatorProps {
  panelIndex: number;
  panelCount: number;
  isVisible: boolean;
  onPress: () => void;
}

export function ReadingProgressIndicator({
  panelIndex,
  panelCount,
  isVisible,
  onPress,
}: ReadingProgressIndicatorProps) {
  const { barOffset } = useBottomInsets();
  const panelNumber = panelIndex + 1;
  const label = `${panelNumber} / ${panelCount}`;

  return (
    <Transition
      isVisible={isVisible}
      hiddenScale={0.8}
      durationName="scrim"
      style={[styles.indicator, { bottom: barOffset }]}
    >
      <PressableScale
        aria-label={`Panel ${label}. Show modes`}
        disabled={!isVisible}
        hitSlop={getHitSlop(STATUS_PILL_HEIGHT)}
        onPress={onPress}
      >
        <StatusPill label={label}>
          <ProgressRing {...STATUS_PILL_ICON_PROPS} progress={panelNumber / panelCount} />
        </StatusPill>
      </PressableScale>
    </Transition>
  );
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', alignSelf: 'center' },
});
