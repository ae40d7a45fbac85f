import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CaptionBox } from '@/components/art/caption-box';
import { SPACING } from '@/constants/layout';
import { SPRING_CONFIG } from '@/constants/motion';
import type { CardResult } from '@/data/lessons/deck-schemas';
import { clampValue } from '@/lib/geometry';

import { CARD_RESULTS } from './card-results';

const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 110;
/** A release counts the distance that the card would travel in this time. */
const VELOCITY_LOOKAHEAD_SECONDS = 0.1;
const TILT_DEGREES_PER_POINT = 0.04;

function ResultLabel({ result, offsetX }: { result: CardResult; offsetX: SharedValue<number> }) {
  const { label, color, direction } = CARD_RESULTS[result];
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: clampValue((direction * offsetX.get()) / SWIPE_DISTANCE, 0, 1),
  }));
  return (
    <Animated.View aria-hidden style={[styles.label, styles[result], opacityStyle]}>
      <CaptionBox text={label} variant="exclamation" hasShadow style={{ backgroundColor: color }} />
    </Animated.View>
  );
}

interface SwipeableCardProps extends PropsWithChildren {
  isEnabled: boolean;
  offsetX: SharedValue<number>;
  onSwipe: (result: CardResult) => void;
}

/** Follows a horizontal drag: left is Again and right is Known. */
export function SwipeableCard({ isEnabled, offsetX, onSwipe, children }: SwipeableCardProps) {
  const panGesture = usePanGesture({
    testID: 'card-swipe',
    enabled: isEnabled,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      offsetX.set(translationX);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      // Measured along the drag, so that a flick back to the center gives no result.
      const distance = Math.sign(translationX) * (translationX + velocityX * VELOCITY_LOOKAHEAD_SECONDS);
      if (canceled || distance < SWIPE_DISTANCE) offsetX.set(withSpring(0, SPRING_CONFIG));
      else scheduleOnRN(onSwipe, translationX > 0 ? 'known' : 'again');
    },
  });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { rotate: `${offsetX.get() * TILT_DEGREES_PER_POINT}deg` }],
  }));

  return (
    <GestureDetector gesture={panGesture}>
      {/* On iOS a face that rotates in 3D would intersect the cards behind it if this view were flattened. */}
      <Animated.View collapsable={false} style={[styles.card, dragStyle]}>
        {children}
        <ResultLabel result="again" offsetX={offsetX} />
        <ResultLabel result="known" offsetX={offsetX} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  label: { position: 'absolute', top: SPACING.xxl, pointerEvents: 'none' },
  again: { right: SPACING.xl, transform: [{ rotate: '8deg' }] },
  known: { left: SPACING.xl, transform: [{ rotate: '-8deg' }] },
});
