import type { SystemMonitor } from '@/services/system-monitor';

import type { HarnessOptions } from './test-harness';

export function createFakeSystemMonitor(options: HarnessOptions): SystemMonitor {
  function observeOption(name: 'isOnline' | 'isForeground', listener: (value: boolean) => void) {
    let value = options[name];
    window.addEventListener('harnessoptionschange', () => {
      if (options[name] !== value) {
        value = options[name];
        listener(value);
      }
    });
    listener(value);
  }

  return {
    observeConnection: (listener) => observeOption('isOnline', listener),
    observeForeground: (listener) => observeOption('isForeground', listener),
    observeScreenReader: (listener) => listener(false),
    getLanguageTag: () => navigator.language,
  };
}
