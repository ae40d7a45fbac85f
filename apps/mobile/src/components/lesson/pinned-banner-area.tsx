import { ScrollView, StyleSheet, useWindowDimensions, type ViewProps } from 'react-native';

import { RADII } from '@/constants/layout';

const MAX_WINDOW_HEIGHT_RATIO = 0.25;

/** Holds a banner outside a screen's scrolling content, and scrolls it when large text makes it tall. */
export function PinnedBannerArea({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const maxHeight = MAX_WINDOW_HEIGHT_RATIO * useWindowDimensions().height;
  return (
    <ScrollView
      tabIndex={0}
      nestedScrollEnabled
      alwaysBounceVertical={false}
      style={[styles.area, { maxHeight }, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 0, borderRadius: RADII.banner },
});
