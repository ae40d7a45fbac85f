import { useEffect, useRef } from 'react';
import type { LayoutRectangle, ScrollViewInstance } from 'react-native';

import { useLayoutSize } from './use-layout-size';

/**
 * Returns the props of a ScrollView that centers `target` whenever it ends below the first viewport,
 * also after the keyboard resizes that viewport. `target` is relative to the scroll content.
 */
export function useScrollIntoView(target: LayoutRectangle | null, { isAnimated }: { isAnimated: boolean }) {
  const ref = useRef<ScrollViewInstance>(null);
  const { size: viewport, onLayout } = useLayoutSize();
  const scrollOffset =
    target && viewport && target.y + target.height > viewport.height
      ? target.y - (viewport.height - target.height) / 2
      : null;

  useEffect(() => {
    if (scrollOffset !== null) ref.current?.scrollTo({ y: scrollOffset, animated: isAnimated });
  }, [isAnimated, scrollOffset]);

  return { ref, onLayout };
}
