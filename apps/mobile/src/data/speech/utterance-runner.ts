import { AppError } from '@/data/errors/app-error';
import type { SpeechEngine, Utterance } from '@/services/speech-engine';

import { estimateSpeechDurationMs } from './speech-duration';

export const START_TIMEOUT_MS = 8_000;
// Digits and formulas take several times their estimated duration.
const END_TIMEOUT_FACTOR = 8;

type UtteranceOptions = Omit<Utterance, 'onStart' | 'onDone' | 'onError'>;

/**
 * Resolves when the utterance ends. A native failure or an audio interruption can fire no callback,
 * so both the start and the end have a timeout.
 */
export async function runUtterance(
  engine: SpeechEngine,
  options: UtteranceOptions,
  signal: AbortSignal,
): Promise<void> {
  signal.throwIfAborted();
  const { promise, resolve, reject } = Promise.withResolvers<void>();

  function cancelUtterance(reason: unknown): void {
    engine.stopSpeech();
    reject(reason);
  }

  function failUtterance(description: string): void {
    cancelUtterance(
      new AppError('speech_failed', `utterance with voiceId=${options.voiceId} ${description}`),
    );
  }

  const endTimeoutMs =
    START_TIMEOUT_MS + END_TIMEOUT_FACTOR * estimateSpeechDurationMs(options.text, options.rate);
  const startTimer = setTimeout(
    () => failUtterance(`did not start in ${START_TIMEOUT_MS} ms`),
    START_TIMEOUT_MS,
  );
  const endTimer = setTimeout(() => failUtterance(`did not end in ${endTimeoutMs} ms`), endTimeoutMs);
  const handleAbort = () => cancelUtterance(signal.reason);
  signal.addEventListener('abort', handleAbort);

  try {
    // A stopped utterance can still fire these, so they must not affect the engine's next one.
    engine.speakUtterance({
      ...options,
      onStart: () => clearTimeout(startTimer),
      onDone: () => resolve(),
      onError: () => reject(new AppError('speech_failed', `engine error for voiceId=${options.voiceId}`)),
    });
    await promise;
  } finally {
    clearTimeout(startTimer);
    clearTimeout(endTimer);
    signal.removeEventListener('abort', handleAbort);
  }
}
