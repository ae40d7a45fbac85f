import { type PropsWithChildren, useEffect, useRef } from 'react';
import { Pressable, ScrollView, type ScrollViewInstance, StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useMotion } from '@/hooks/use-motion';

import { cardStyles } from './card-styles';
import type { CardSide } from './use-card-flip';

const PERSPECTIVE = 1200;

interface CardFaceProps extends PropsWithChildren {
  side: CardSide;
  /** 0 shows the front and 1 the back. */
  flipProgress: SharedValue<number>;
  isVisible: boolean;
  /** Scrolls to the end whenever the content grows. */
  scrollsToEnd?: boolean;
  onPress: () => void;
}

/** One side of a card. It scrolls when its content is taller than the card. */
export function CardFace({ side, flipProgress, isVisible, scrollsToEnd, onPress, children }: CardFaceProps) {
  const { isReduced } = useMotion();
  const scrollView = useRef<ScrollViewInstance>(null);

  const flipStyle = useAnimatedStyle(() => {
    const halfTurns = side === 'front' ? flipProgress.get() : flipProgress.get() - 1;
    if (isReduced) return { opacity: 1 - Math.abs(halfTurns) };
    return {
      opacity: Math.abs(halfTurns) < 0.5 ? 1 : 0,
      transform: [{ perspective: PERSPECTIVE }, { rotateY: `${halfTurns * 180}deg` }],
    };
  });

  useEffect(() => {
    if (isVisible) scrollView.current?.flashScrollIndicators();
  }, [isVisible]);

  return (
    <Animated.View
      testID={`card-${side}`}
      aria-hidden={!isVisible}
      style={[cardStyles.frame, styles.face, !isVisible && styles.hidden, flipStyle]}
    >
      <ScrollView
        ref={scrollView}
        scrollEnabled={isVisible}
        alwaysBounceVertical={false}
        indicatorStyle="black"
        persistentScrollbar
        contentContainerStyle={styles.content}
        onContentSizeChange={() => scrollsToEnd && scrollView.current?.scrollToEnd()}
      >
        {/* An accessible Pressable would hide the buttons inside it from screen readers. */}
        <Pressable accessible={false} tabIndex={isVisible ? 0 : -1} onPress={onPress} style={styles.content}>
          {children}
        </Pressable>
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  face: { position: 'absolute', inset: 0, overflow: 'hidden' },
  hidden: { pointerEvents: 'none' },
  content: { flexGrow: 1 },
});
