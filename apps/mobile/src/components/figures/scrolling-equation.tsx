import { LinearGradient } from 'expo-linear-gradient';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';

import { PressableScale } from '@/components/ui/pressable-scale';
import { FIXED_COLORS } from '@/constants/colors';
import { getHitSlop, MIN_TOUCH_TARGET, RADII } from '@/constants/layout';
import type { Drawing } from '@/lib/figures/drawing';
import { type FigureLayout, ROW_DIVIDER_COLOR } from '@/lib/figures/figure-layout';
import { applyAlpha } from '@/lib/theme-colors';

import { DrawingView } from './drawing-view';

const BUTTON_SIZE = 28;
const FADE_WIDTH = 64;
const PAPER = FIXED_COLORS.bubbleFill;

/** An equation that is wider than its figure. */
export function ScrollingEquation({ drawing, layout }: { drawing: Drawing; layout: FigureLayout }) {
  const { contentWidth, colors } = layout;
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [scrollX, setScrollX] = useState(0);
  const visibleRatio = contentWidth / drawing.width;
  const isAtEnd = Math.ceil(scrollX + contentWidth) >= Math.floor(drawing.width);

  return (
    <View>
      <View>
        <ScrollView
          ref={scrollViewRef}
          horizontal
          nestedScrollEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={(event) => setScrollX(event.nativeEvent.contentOffset.x)}
          contentContainerStyle={styles.content}
        >
          <DrawingView drawing={drawing} />
        </ScrollView>
        {!isAtEnd && (
          <View style={styles.overlay}>
            <LinearGradient
              colors={[applyAlpha(PAPER, 0), PAPER]}
              start={{ x: 0, y: 0 }}
              end={{ x: 0.6, y: 0 }}
              style={styles.fade}
            />
            <PressableScale
              aria-label="Show more of the equation"
              hitSlop={getHitSlop(BUTTON_SIZE)}
              onPress={() => scrollViewRef.current?.scrollTo({ x: scrollX + contentWidth - FADE_WIDTH })}
              style={styles.button}
            >
              <ChevronRight size={18} color={PAPER} />
            </PressableScale>
          </View>
        )}
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.thumb,
            {
              width: visibleRatio * contentWidth,
              left: visibleRatio * scrollX,
              backgroundColor: colors.themeColor,
            },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: MIN_TOUCH_TARGET, alignItems: 'center' },
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: FADE_WIDTH,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: FIXED_COLORS.outline,
  },
  track: { height: 4, borderRadius: RADII.round, overflow: 'hidden', backgroundColor: ROW_DIVIDER_COLOR },
  thumb: { height: '100%', borderRadius: RADII.round },
});
