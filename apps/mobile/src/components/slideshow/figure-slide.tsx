import { useEffect, useState } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { FigureView } from '@/components/figures/figure-view';
import type { Theme } from '@/constants/themes';
import type { Figure } from '@/data/lessons/figure-schemas';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useMotion } from '@/hooks/use-motion';

import { SlideScrollView } from './slide-scroll-view';

/** The share of the slide's duration for which the top, and then the bottom, stays still. */
const SCROLL_DELAY_RATIO = 0.2;

interface FigureSlideProps {
  figure: Figure;
  theme: Theme;
  /** How long playback shows the slide. */
  durationMs: number;
  isCurrent: boolean;
}

/** A figure that is taller than the page scrolls itself until it is touched. */
export function FigureSlide({ figure, theme, durationMs, isCurrent }: FigureSlideProps) {
  const { isReduced } = useMotion();
  const { size, onLayout } = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const [isTouched, setIsTouched] = useState(false);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const maxOffset = size ? contentHeight - size.height : 0;
  const isScrolling = isCurrent && !isTouched && !isReduced && maxOffset > 0;

  useAnimatedReaction(
    () => scrollOffset.get(),
    (offset) => scrollTo(scrollRef, 0, offset, false),
  );

  useEffect(() => {
    if (isCurrent) scrollOffset.set(0);
  }, [isCurrent, scrollOffset]);

  useEffect(() => {
    if (!isScrolling) return;
    const delayMs = SCROLL_DELAY_RATIO * durationMs;
    const timingConfig = { duration: durationMs - 2 * delayMs, easing: Easing.linear };
    scrollOffset.set(withDelay(delayMs, withTiming(maxOffset, timingConfig)));
    return () => cancelAnimation(scrollOffset);
  }, [durationMs, isScrolling, maxOffset, scrollOffset]);

  return (
    <SlideScrollView
      ref={scrollRef}
      isCurrent={isCurrent}
      contentContainerStyle={{ alignItems: 'center', backgroundColor: theme.primaryColor }}
      onLayout={onLayout}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      onTouchStart={() => setIsTouched(true)}
    >
      <FigureView figure={figure} theme={theme} variant="slide" />
    </SlideScrollView>
  );
}
