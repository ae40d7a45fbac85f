import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { DURATIONS_MS } from '@/constants/motion';

const HAS_NATIVE_DISMISS_EVENT = Platform.OS === 'ios';

export interface ModalController {
  phase: 'open' | 'closing' | 'closed';
  /** Plays the exit animation and removes the native modal, then calls `onClose` and `afterDismiss`. */
  dismiss: (afterDismiss?: () => void) => void;
  /** The native Modal's `onShow` prop. */
  onNativeShow?: () => void;
  /** The native Modal's `onDismiss` prop. */
  onNativeDismiss?: () => void;
}

/**
 * Controls a Sheet or Dialog that is open while it is mounted; `onClose` must unmount it.
 * iOS cannot present a modal or share sheet during a dismissal, so callbacks run only after it.
 * Focus a field in `onShow`: Android opens no keyboard for `autoFocus` in a window that is not yet shown.
 */
export function useModal(onClose: () => void, onShow?: () => void): ModalController {
  const [phase, setPhase] = useState<ModalController['phase']>('open');
  const pendingCallback = useRef<() => void>(undefined);

  function dismiss(afterDismiss?: () => void): void {
    if (phase !== 'open') return;
    pendingCallback.current = afterDismiss;
    Keyboard.dismiss();
    setPhase('closing');
  }

  function handleDismissed(): void {
    const callback = pendingCallback.current;
    pendingCallback.current = undefined;
    onClose();
    callback?.();
  }

  const handleClosedPhase = useEffectEvent(handleDismissed);

  useEffect(() => {
    if (phase === 'closed' && !HAS_NATIVE_DISMISS_EVENT) handleClosedPhase();
    if (phase !== 'closing') return;
    const timeoutId = setTimeout(() => setPhase('closed'), DURATIONS_MS.scrim);
    return () => clearTimeout(timeoutId);
  }, [phase]);

  return {
    phase,
    dismiss,
    onNativeShow: onShow,
    onNativeDismiss: HAS_NATIVE_DISMISS_EVENT ? handleDismissed : undefined,
  };
}
