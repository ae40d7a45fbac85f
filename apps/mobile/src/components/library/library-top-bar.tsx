import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { NewCourseButton } from '@/components/courses/new-course-button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { PAGE_MARGIN, SPACING, TOP_BAR_HEIGHT } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useColors } from '@/hooks/use-colors';
import { useMotion } from '@/hooks/use-motion';

/** The bar fades over time, not with the offset, so that no scroll position leaves both titles faint. */
const MIN_COLLAPSED_OFFSET = 12;

/** Floats over the list, and replaces its large title as that scrolls away. */
export function LibraryTopBar({ scrollOffset }: { scrollOffset: SharedValue<number> }) {
  const { background } = useColors();
  const { pushRoute } = useAppNavigation();
  const { timingConfig } = useMotion('scrim');
  const isCollapsed = useDerivedValue(() => scrollOffset.get() >= MIN_COLLAPSED_OFFSET);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCollapsed.get() ? 1 : 0, timingConfig),
  }));

  return (
    <View style={styles.bar}>
      <Animated.View aria-hidden style={[styles.layer, { backgroundColor: background }, fadeStyle]}>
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
