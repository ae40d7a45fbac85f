import type { Utterance, Voice } from '@/services/speech-engine';

export const INSTALLED_VOICES: Voice[] = [
  { id: 'daniel', name: 'Daniel', languageTag: 'en-GB' },
  { id: 'samantha', name: 'Samantha', languageTag: 'en-US' },
  { id: 'monica', name: 'Mónica', languageTag: 'es-ES' },
];

/** Queues utterances as a phone does, and holds each until `finishUtterance`. */
export function createFakeSpeechEngine() {
  const queue: Utterance[] = [];

  return {
    queue,
    listVoices: jest.fn(async () => INSTALLED_VOICES),
    speakUtterance: jest.fn((utterance: Utterance) => {
      queue.push(utterance);
      utterance.onStart();
    }),
    stopSpeech() {
      queue.length = 0;
    },
    finishUtterance: () => queue.shift()?.onDone(),
    failUtterance: () => queue.shift()?.onError(),
    listQueuedTexts: () => queue.map(({ text }) => text),
  };
}
