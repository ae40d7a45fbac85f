import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getHitSlop, MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/layout';
import { SPRING_CONFIG } from '@/constants/motion';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useBottomInsets } from '@/hooks/use-bottom-insets';
import { useColors } from '@/hooks/use-colors';
import { useKeyboardVisible } from '@/hooks/use-keyboard-visible';

import { ModalFrame, type ModalContainerProps } from './modal-frame';
import { PressableScale } from './pressable-scale';
import { Text } from './text';
import { Transition } from './transition';

const HANDLE_HEIGHT = 5;
const HIDDEN_OFFSET = 320;
const CLOSE_DRAG_DISTANCE = 80;
const CLOSE_DRAG_VELOCITY = 800;

function useDragToClose(requestClose: () => void) {
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = usePanGesture({
    onUpdate: (event) => {
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      if (event.translationY > CLOSE_DRAG_DISTANCE || event.velocityY > CLOSE_DRAG_VELOCITY) {
        scheduleOnRN(requestClose);
      }
      // The request can be refused, as by a form with unsaved changes.
      dragOffset.set(withSpring(0, SPRING_CONFIG));
    },
  });
  return { dragGesture, dragStyle };
}

export interface SheetProps extends ModalContainerProps {
  /** Replaces the visible title. */
  header?: ReactNode;
  /** Defaults to the height of the content. The screen limits both. */
  height?: number;
  scrollRef?: Ref<ScrollViewInstance>;
}

export function Sheet({
  modal,
  title,
  header,
  height,
  footer,
  scrollRef,
  onRequestClose,
  children,
}: SheetProps) {
  const colors = useColors();
  const { pageInset } = useBottomInsets();
  const isKeyboardVisible = useKeyboardVisible();
  const requestClose = onRequestClose ?? modal.dismiss;
  const { dragGesture, dragStyle } = useDragToClose(requestClose);
  const paddingBottom = isKeyboardVisible ? SPACING.lg : Math.max(SPACING.lg, pageInset - SPACING.sm);

  return (
    <ModalFrame modal={modal} label={title} onRequestClose={requestClose} style={styles.frame}>
      <Transition
        isVisible={modal.phase === 'open'}
        hiddenOffset={HIDDEN_OFFSET}
        durationName="scrim"
        style={styles.sheet}
      >
        <Animated.View
          style={[styles.card, { height, paddingBottom, backgroundColor: colors.surfaceElevated }, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <PressableScale
                aria-label="Dismiss"
                hitSlop={getHitSlop(HANDLE_HEIGHT)}
                onPress={requestClose}
                style={styles.handleButton}
              >
                <View style={[styles.handle, { backgroundColor: colors.borderStrong }]} />
              </PressableScale>
              {header ?? (
                <Text
                  variant="title2"
                  role="heading"
                  align="center"
                  numberOfLines={2}
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {title}
                </Text>
              )}
            </View>
          </GestureDetector>
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </Transition>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  card: { flexShrink: 1, borderRadius: RADII.modal },
  header: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
  handleButton: { alignSelf: 'center' },
  handle: { width: 36, height: HANDLE_HEIGHT, borderRadius: RADII.round, opacity: 0.6 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg },
});
