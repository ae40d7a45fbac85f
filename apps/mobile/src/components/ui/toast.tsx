import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { EventEmitter } from 'eventemitter3';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type SetStateAction, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, PAGE_MARGIN, RADII, SPACING } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { useBottomInsets } from '@/hooks/use-bottom-insets';
import { useColors } from '@/hooks/use-colors';
import { announceMessage } from '@/lib/announce';

import { openModalCount$ } from './modal-frame';
import { Spinner } from './progress-ring';
import { Text } from './text';
import { type ToastAction, ToastActionButtons } from './toast-action-buttons';
import { Transition } from './transition';

const TOAST_TONES = {
  success: { icon: Check, durationMs: 2600 },
  error: { icon: CircleAlert, durationMs: 5200 },
  /** `hideProgressToast` normally ends it before this duration. */
  progress: { icon: Spinner, durationMs: 60_000 },
};

interface Toast {
  message: string;
  tone: keyof typeof TOAST_TONES;
  action?: ToastAction;
  isVisible: boolean;
}

const toastEvents = new EventEmitter<{ change: [SetStateAction<Toast | null>] }>();
const isBottomBarHidden$ = observable(false);

/** Replaces the current toast. An open Sheet or Dialog covers it, so use a Banner inside those. */
export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  announceMessage(message);
  toastEvents.emit('change', { message, tone, isVisible: true });
}

export function showActionToast(message: string, action: ToastAction): void {
  announceMessage(message);
  toastEvents.emit('change', { message, tone: 'success', action, isVisible: true });
}

function hideToast(): void {
  toastEvents.emit('change', (toast) => toast && { ...toast, isVisible: false });
}

export function hideProgressToast(): void {
  toastEvents.emit('change', (toast) => (toast?.tone === 'progress' ? null : toast));
}

/** Toasts leave room for a bottom bar, except while `isBottomBarHidden`. */
export function useToastPosition({ isBottomBarHidden }: { isBottomBarHidden: boolean }): void {
  useEffect(() => {
    if (!isBottomBarHidden) return;
    isBottomBarHidden$.set(true);
    return () => isBottomBarHidden$.set(false);
  }, [isBottomBarHidden]);
}

export function ToastHost() {
  const colors = useColors();
  const { barInset, pageInset } = useBottomInsets();
  const bottom = useValue(isBottomBarHidden$) ? pageInset + SPACING.xs : barInset - SPACING.sm;
  const [toast, setToast] = useState<Toast | null>(null);
  // An error that a sheet or dialog covers has not been read yet.
  const isErrorCovered = useValue(openModalCount$) > 0 && toast?.tone === 'error';

  useEffect(() => {
    toastEvents.on('change', setToast);
    return () => {
      toastEvents.off('change', setToast);
    };
  }, []);

  useEffect(() => {
    // `ToastActionButtons` decides when a toast with an action hides.
    if (!toast || isErrorCovered || (toast.action && toast.isVisible)) return;
    const timeoutId = toast.isVisible
      ? setTimeout(hideToast, TOAST_TONES[toast.tone].durationMs)
      : setTimeout(() => setToast(null), DURATIONS_MS.fade);
    return () => clearTimeout(timeoutId);
  }, [isErrorCovered, toast]);

  if (!toast) return null;
  const Icon = TOAST_TONES[toast.tone].icon;
  return (
    <View style={[styles.container, { bottom }]}>
      <Transition
        role="status"
        isVisible={toast.isVisible}
        hiddenOffset={SPACING.lg}
        style={[
          styles.toast,
          { backgroundColor: colors.textPrimary, borderColor: colors.background },
          toast.action ? styles.actionToast : styles.untouchable,
        ]}
      >
        <View>
          <Icon size={18} color={colors.textInverse} />
        </View>
        <Text variant="label" color="textInverse" style={styles.message}>
          {toast.message}
        </Text>
        {toast.action && <ToastActionButtons action={toast.action} onDismiss={hideToast} />}
      </Transition>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexShrink: 1,
    minHeight: 44,
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    borderWidth: 1.5,
    borderRadius: RADII.card,
  },
  actionToast: { paddingEnd: SPACING.sm },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
});
