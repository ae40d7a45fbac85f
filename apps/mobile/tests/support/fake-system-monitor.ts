import type { SystemMonitor } from '@/services/system-monitor';

export function createFakeSystemMonitor() {
  let connectionListener: ((isOnline: boolean) => void) | undefined;
  let foregroundListener: ((isForeground: boolean) => void) | undefined;
  let screenReaderListener: ((isEnabled: boolean) => void) | undefined;

  const monitor: SystemMonitor = {
    observeConnection(listener) {
      connectionListener = listener;
    },
    observeForeground(listener) {
      foregroundListener = listener;
    },
    observeScreenReader(listener) {
      screenReaderListener = listener;
    },
    getLanguageTag: () => 'en-US',
  };

  return {
    ...monitor,
    setOnline: (isOnline: boolean) => connectionListener?.(isOnline),
    setForeground: (isForeground: boolean) => foregroundListener?.(isForeground),
    setScreenReaderEnabled: (isEnabled: boolean) => screenReaderListener?.(isEnabled),
  };
}
