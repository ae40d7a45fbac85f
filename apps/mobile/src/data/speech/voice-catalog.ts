import { observable } from '@legendapp/state';

import type { SystemState } from '@/data/system/system-state';
import { waitForDelay } from '@/lib/abort';
import type { SpeechEngine, Voice } from '@/services/speech-engine';

const LIST_TIMEOUT_MS = 4_000;
// An engine that is still starting reports no voices.
const RETRY_DELAYS_MS = [300, 1_200];

/** The installed voices. Android's engine starts on the first request, so none is made at launch. */
export function createVoiceCatalog(engine: SpeechEngine, system: SystemState) {
  /** `null` until the first load ends. */
  const voices$ = observable<Voice[] | null>(null);
  let pendingLoad: Promise<Voice[]> | null = null;

  /** On Android the request can reject or never settle; both keep the voices of the previous request. */
  function requestVoices(): Promise<Voice[]> {
    const { promise, resolve } = Promise.withResolvers<Voice[]>();
    const keepVoices = () => resolve(voices$.peek() ?? []);
    const timer = setTimeout(keepVoices, LIST_TIMEOUT_MS);
    engine.listVoices().then(resolve, keepVoices);
    return promise.finally(() => clearTimeout(timer));
  }

  async function loadVoices(): Promise<Voice[]> {
    let voices = await requestVoices();
    for (const delayMs of RETRY_DELAYS_MS) {
      if (voices.length > 0) break;
      await waitForDelay(delayMs);
      voices = await requestVoices();
    }
    pendingLoad = null;
    voices$.set(voices);
    return voices;
  }

  function refreshVoices(): Promise<Voice[]> {
    pendingLoad ??= loadVoices();
    return pendingLoad;
  }

  /** Waits for a running request only while no voice is known. */
  async function getVoices(): Promise<Voice[]> {
    const voices = voices$.peek();
    return voices?.length ? voices : (pendingLoad ?? voices ?? refreshVoices());
  }

  // Voices are added and removed in the phone's settings, while the app is in the background.
  system.isForeground$.onChange(({ value: isForeground }) => {
    if (isForeground && voices$.peek() !== null) void refreshVoices();
  });

  return { voices$, refreshVoices, getVoices };
}
