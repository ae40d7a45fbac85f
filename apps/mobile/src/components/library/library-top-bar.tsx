import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { NewCourseButton } from '@/components/courses/new-course-button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { PAGE_MARGIN, SPACING, TOP_BAR_HEIGHT } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useColors } from '@/hooks/use-colors';

/** Scroll offsets. The background has covered the large title before the small title appears. */
const BACKGROUND_FADE_RANGE = [0, 20];
const TITLE_FADE_RANGE = [16, 36];

/** Floats over the list, and replaces its large title as that scrolls away. */
export function LibraryTopBar({ scrollOffset }: { scrollOffset: SharedValue<number> }) {
  const { background } = useColors();
  const { pushRoute } = useAppNavigation();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), BACKGROUND_FADE_RANGE, [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), TITLE_FADE_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <View style={styles.bar}>
      <Animated.View style={[styles.layer, { backgroundColor: background }, backgroundStyle]} />
      <Animated.View aria-hidden style={[styles.layer, titleStyle]}>
        <Text variant="headline" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Library
        </Text>
      </Animated.View>
      <NewCourseButton />
      <IconButton icon={Search} label="Search" onPress={() => pushRoute('/search')} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    width: '100%',
    height: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
  },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
