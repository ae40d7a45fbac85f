import { createSegment } from '@/data/speech/playlist';
import type { SpeechPlayerOptions } from '@/data/speech/speech-controller';

import { flushPromises, type TestApp } from './test-app';

export async function startPlayer(app: TestApp, options: Partial<SpeechPlayerOptions> = {}) {
  const player = app.data.speech.createSpeechPlayer({
    segments: ['One. Two. Three.', 'Four. Five.', 'Six.'].map((text) => createSegment(text)),
    languageTag: 'en',
    ...options,
  });
  player.startPlayback();
  await flushPromises();
  return player;
}

export async function finishUtterances(app: TestApp, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    app.services.speechEngine.finishUtterance();
    await flushPromises();
  }
}
