import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

type SlideScrollViewProps = ComponentProps<typeof Animated.ScrollView> & { isCurrent: boolean };

/** Stretches a slide to the page's height, and scrolls a taller one. */
export function SlideScrollView({ isCurrent, contentContainerStyle, ...scrollProps }: SlideScrollViewProps) {
  return (
    <Animated.ScrollView
      tabIndex={isCurrent ? 0 : -1}
      bounces={false}
      {...scrollProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
