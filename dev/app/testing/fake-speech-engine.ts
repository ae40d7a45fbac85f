import type { SpeechEngine, Utterance } from '@/services/speech-engine';

import type { HarnessOptions, SpeechControls } from './test-harness';

export function createFakeSpeechEngine(options: HarnessOptions): SpeechEngine & SpeechControls {
  const utterances: SpeechControls['utterances'] = [];
  let activeUtterance: Utterance | null = null;
  let finishTimer: number | undefined;

  function stopSpeech() {
    window.clearTimeout(finishTimer);
    activeUtterance = null;
  }

  function endUtterance(callbackName: 'onDone' | 'onError') {
    const endedUtterance = activeUtterance;
    stopSpeech();
    endedUtterance?.[callbackName]();
  }

  return {
    utterances,
    isSpeaking: () => activeUtterance !== null,
    finishUtterance: () => endUtterance('onDone'),
    failUtterance: () => endUtterance('onError'),
    stopSpeech,
    listVoices: async () => options.voices,

    speakUtterance(utterance) {
      const { text, voiceId, languageTag, rate } = utterance;
      if (activeUtterance) {
        throw new Error(`speakUtterance(text="${text}") would queue behind text="${activeUtterance.text}"`);
      }
      utterances.push({ text, voiceId, languageTag, rate });
      activeUtterance = utterance;
      queueMicrotask(utterance.onStart);
      if (options.utteranceDurationMs !== null) {
        finishTimer = window.setTimeout(() => endUtterance('onDone'), options.utteranceDurationMs);
      }
    },
  };
}
