import { observable } from '@legendapp/state';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ColorToken, MODAL_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { PaletteContext, useColors } from '@/hooks/use-colors';
import type { ModalController } from '@/hooks/use-modal';

import { Transition } from './transition';

export const openModalCount$ = observable(0);

/** The props that Sheet and Dialog share. */
export interface ModalContainerProps extends PropsWithChildren {
  modal: ModalController;
  title: string;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  /** Handles a scrim tap, a drag and Android back. Defaults to `modal.dismiss`. */
  onRequestClose?: () => void;
}

interface ModalFrameProps extends PropsWithChildren {
  modal: ModalController;
  label: string;
  onRequestClose: () => void;
  style: ViewStyle;
  scrimColor?: ColorToken;
}

export function ModalFrame({
  modal,
  label,
  onRequestClose,
  style,
  scrimColor = 'scrim',
  children,
}: ModalFrameProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const requestClose = () => onRequestClose();

  useEffect(() => {
    openModalCount$.set((count) => count + 1);
    return () => openModalCount$.set((count) => count - 1);
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={modal.phase !== 'closed'}
      onRequestClose={requestClose}
      onShow={modal.onNativeShow}
      onDismiss={modal.onNativeDismiss}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <Transition
          aria-hidden
          isVisible={modal.phase === 'open'}
          durationName="scrim"
          style={StyleSheet.absoluteFill}
        >
          <Pressable
            testID="modal-scrim"
            tabIndex={-1}
            onPress={requestClose}
            style={[styles.fill, { backgroundColor: colors[scrimColor] }]}
          />
        </Transition>
        <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
          {/* A layout-only view is flattened, and would not receive VoiceOver's escape gesture. */}
          <View
            collapsable={false}
            onAccessibilityEscape={requestClose}
            style={[styles.overlay, styles.content, { marginTop: insets.top }, style]}
          >
            <PaletteContext value={MODAL_COLORS}>{children}</PaletteContext>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  content: { alignItems: 'center', padding: SPACING.sm },
});
