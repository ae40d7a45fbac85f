import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { Utterance } from '../speech-engine';
import { createDeviceSpeechEngine } from './device-speech-engine';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn(), stop: jest.fn() }));

function listVoices(nativeVoices: Partial<Speech.Voice>[]) {
  jest
    .mocked(Speech.getAvailableVoicesAsync)
    .mockResolvedValue(nativeVoices.map((voice) => ({ language: 'en-US', ...voice }) as Speech.Voice));
  return createDeviceSpeechEngine().listVoices();
}

function speakUtterance(overrides: Partial<Utterance> = {}) {
  const callbacks = { onStart: jest.fn(), onDone: jest.fn(), onError: jest.fn() };
  createDeviceSpeechEngine().speakUtterance({
    text: 'Hello.',
    voiceId: null,
    languageTag: 'en-US',
    rate: 1,
    ...callbacks,
    ...overrides,
  });
  return { callbacks, nativeOptions: jest.mocked(Speech.speak).mock.lastCall?.[1] };
}

describe('createDeviceSpeechEngine', () => {
  it('passes the text, voice and callbacks to the native module', () => {
    const { callbacks } = speakUtterance({ text: 'Cells divide.', voiceId: 'daniel' });

    expect(Speech.speak).toHaveBeenCalledWith(
      'Cells divide.',
      expect.objectContaining({ voice: 'daniel', ...callbacks }),
    );
  });

  it('passes the default rate, because Android keeps the previous one', () => {
    expect(speakUtterance({ rate: 1 }).nativeOptions?.rate).toBe(1);
  });

  it('stops the native engine', () => {
    createDeviceSpeechEngine().stopSpeech();

    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });

  if (Platform.OS === 'android') {
    it('passes only the primary language subtag with a voice', () => {
      const { nativeOptions } = speakUtterance({ voiceId: 'es-us-x-sfb-local', languageTag: 'es-US' });

      expect(nativeOptions?.language).toBe('es');
    });

    it('passes no language for the default voice, which keeps its region', () => {
      expect(speakUtterance({ voiceId: null, languageTag: 'en-GB' }).nativeOptions?.language).toBeUndefined();
    });

    it('passes a fast rate unchanged', () => {
      expect(speakUtterance({ rate: 1.5 }).nativeOptions?.rate).toBe(1.5);
    });

    it('omits voices that need the network', async () => {
      const voices = await listVoices([
        { identifier: 'en-us-x-sfg-network' },
        { identifier: 'en-us-x-sfg-local' },
      ]);

      expect(voices.map(({ id }) => id)).toEqual(['en-us-x-sfg-local']);
    });

    it('numbers the voices of each language in identifier order', async () => {
      const voices = await listVoices([
        { identifier: 'es-es-x-eea-local', language: 'es-ES' },
        { identifier: 'en-us-x-tpd-local' },
        { identifier: 'en-us-x-sfg-local' },
      ]);

      expect(voices).toEqual([
        { id: 'en-us-x-sfg-local', name: 'Voice 1', languageTag: 'en-US' },
        { id: 'en-us-x-tpd-local', name: 'Voice 2', languageTag: 'en-US' },
        { id: 'es-es-x-eea-local', name: 'Voice 1', languageTag: 'es-ES' },
      ]);
    });
  }

  if (Platform.OS === 'ios') {
    it('sets the audio session to ignore the silent switch and to interrupt other audio', () => {
      createDeviceSpeechEngine();

      expect(setAudioModeAsync).toHaveBeenCalledWith({
        playsInSilentMode: true,
        interruptionMode: 'doNotMix',
      });
    });

    it('passes the whole language tag', () => {
      expect(speakUtterance({ languageTag: 'es-MX' }).nativeOptions?.language).toBe('es-MX');
    });

    it.each([
      [0.75, 0.75],
      [1.5, 1.167],
    ])('maps rate %d to %d on the nonlinear native scale', (rate, expected) => {
      expect(speakUtterance({ rate }).nativeOptions?.rate).toBeCloseTo(expected);
    });

    it('omits novelty voices', async () => {
      const voices = await listVoices([
        { identifier: 'com.apple.speech.synthesis.voice.Bells', name: 'Bells' },
        { identifier: 'com.apple.eloquence.en-US.Grandpa', name: 'Grandpa' },
        { identifier: 'com.apple.voice.compact.en-US.Samantha', name: 'Samantha' },
      ]);

      expect(voices.map(({ name }) => name)).toEqual(['Samantha']);
    });
  }
});
