import type { SystemMonitor } from '@/services/system-monitor';

export const browserSystemMonitor: SystemMonitor = {
  observeConnection(listener) {
    window.addEventListener('online', () => listener(true));
    window.addEventListener('offline', () => listener(false));
    listener(navigator.onLine);
  },

  observeForeground(listener) {
    document.addEventListener('visibilitychange', () => listener(document.visibilityState === 'visible'));
    listener(document.visibilityState === 'visible');
  },

  // Browsers do not expose whether a screen reader is running.
  observeScreenReader: (listener) => listener(false),

  getLanguageTag: () => navigator.language,
};
