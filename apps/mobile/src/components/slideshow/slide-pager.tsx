import { Children, type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useMotion } from '@/hooks/use-motion';
import { clampValue } from '@/lib/geometry';

const ACTIVATION_DISTANCE = 12;
// A drag turns the page if its velocity would carry it past the middle within this time.
const VELOCITY_LOOKAHEAD_SECONDS = 0.3;
const OVERSCROLL_RATIO = 0.3;
// Critically damped: an overshoot would show the following page.
const PAGE_SPRING_CONFIG = { duration: 300, dampingRatio: 1 };

interface PageProps extends PropsWithChildren {
  width: number;
  isCurrent: boolean;
}

/** With Reduce Motion the pager's springs end at once, and the page fades in instead. */
function Page({ width, isCurrent, children }: PageProps) {
  const { isReduced, timingConfig } = useMotion();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCurrent || !isReduced ? 1 : 0, timingConfig),
  }));
  return (
    <Animated.View
      testID={isCurrent ? 'current-slide' : undefined}
      aria-hidden={!isCurrent}
      style={[{ width }, fadeStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SlidePagerProps extends PropsWithChildren {
  pageIndex: number;
  pageWidth: number;
  onPageChange: (pageIndex: number) => void;
}

/** A controlled carousel with one page per child. Only the current page and its neighbors are mounted. */
export function SlidePager({ pageIndex, pageWidth, onPageChange, children }: SlidePagerProps) {
  const lastIndex = Children.count(children) - 1;
  const pagePosition = useSharedValue(pageIndex);
  const dragOffset = useSharedValue(0);
  /** The page that the learner saw when the finger went down. Autoplay can advance `pageIndex` after that. */
  const touchedIndex = useSharedValue(pageIndex);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (!isDragging.get()) pagePosition.set(withSpring(pageIndex, PAGE_SPRING_CONFIG));
  }, [isDragging, pageIndex, pagePosition]);

  const panGesture = usePanGesture({
    testID: 'slide-pan',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onBegin: () => {
      touchedIndex.set(Math.round(pagePosition.get()));
    },
    onActivate: () => {
      isDragging.set(true);
    },
    onUpdate: ({ translationX }) => {
      const isOverscroll = touchedIndex.get() === (translationX > 0 ? 0 : lastIndex);
      dragOffset.set(isOverscroll ? translationX * OVERSCROLL_RATIO : translationX);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const projectedPages = canceled
        ? 0
        : (translationX + velocityX * VELOCITY_LOOKAHEAD_SECONDS) / pageWidth;
      const direction = -Math.sign(Math.round(projectedPages));
      const targetIndex =
        direction === 0 ? pageIndex : clampValue(touchedIndex.get() + direction, 0, lastIndex);
      isDragging.set(false);
      dragOffset.set(withSpring(0, PAGE_SPRING_CONFIG));
      pagePosition.set(withSpring(targetIndex, PAGE_SPRING_CONFIG));
      if (targetIndex !== pageIndex) scheduleOnRN(onPageChange, targetIndex);
    },
  });

  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: dragOffset.get() - pagePosition.get() * pageWidth }],
  }));

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.track, { width: (lastIndex + 1) * pageWidth }, trackStyle]}>
          {Children.map(children, (child, index) => (
            <Page width={pageWidth} isCurrent={index === pageIndex}>
              {Math.abs(index - pageIndex) <= 1 && child}
            </Page>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  track: { flex: 1, flexDirection: 'row' },
});
