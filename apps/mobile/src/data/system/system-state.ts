import { observable, when } from '@legendapp/state';

import { rejectOnAbort } from '@/lib/abort';
import type { SystemMonitor } from '@/services/system-monitor';

/** The phone's state. Requests are paused while the app is offline or in the background. */
export function createSystemState(monitor: SystemMonitor) {
  const isOnline$ = observable(true);
  const isForeground$ = observable(true);
  const isScreenReaderEnabled$ = observable(false);
  let pauseCount = 0;

  monitor.observeConnection((isOnline) => {
    if (!isOnline) pauseCount += 1;
    isOnline$.set(isOnline);
  });
  monitor.observeForeground((isForeground) => {
    if (!isForeground) pauseCount += 1;
    isForeground$.set(isForeground);
  });
  monitor.observeScreenReader((isEnabled) => isScreenReaderEnabled$.set(isEnabled));

  async function waitWhilePaused(signal: AbortSignal): Promise<void> {
    const resumed = when(() => isOnline$.get() && isForeground$.get());
    await rejectOnAbort(resumed, signal);
  }

  return {
    isOnline$,
    isForeground$,
    isScreenReaderEnabled$,
    waitWhilePaused,
    getPauseCount: () => pauseCount,
    getLanguageTag: () => monitor.getLanguageTag(),
  };
}

export type SystemState = ReturnType<typeof createSystemState>;
