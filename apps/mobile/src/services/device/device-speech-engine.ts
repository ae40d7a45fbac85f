import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechEngine, Utterance, Voice } from '../speech-engine';

// Google's "-network" voices send the text to a server and fail offline.
const ANDROID_NETWORK_VOICE_SUFFIX = '-network';
// Sound effects and legacy synthesizers, such as Bells, Zarvox and Grandpa.
const IOS_NOVELTY_VOICE_PATTERN = /^com\.apple\.(?:speech\.synthesis\.voice|eloquence)\./;
// Above the default, an iOS voice speeds up about three times as much as its rate does.
const IOS_FAST_RATE_GAIN = 3;

function isNarrationVoice({ id }: Voice): boolean {
  return !id.endsWith(ANDROID_NETWORK_VOICE_SUFFIX) && !IOS_NOVELTY_VOICE_PATTERN.test(id);
}

/** Android lists voices in no fixed order and names each by its identifier, such as "en-us-x-sfg-local". */
function numberVoicesByLanguage(voices: Voice[]): Voice[] {
  const sortedVoices = [...voices].sort((first, second) => (first.id < second.id ? -1 : 1));
  const languageGroups = Map.groupBy(sortedVoices, (voice) => voice.languageTag);
  return [...languageGroups.values()].flatMap((group) =>
    group.map((voice, index) => ({ ...voice, name: `Voice ${index + 1}` })),
  );
}

function getPlatformOptions({ voiceId, languageTag, rate }: Utterance): Speech.SpeechOptions {
  if (Platform.OS === 'android') {
    // `language` cannot hold a region on Android. Without it, the phone's language and region apply.
    return { language: voiceId === null ? undefined : languageTag.split('-')[0], rate };
  }
  return { language: languageTag, rate: rate > 1 ? 1 + (rate - 1) / IOS_FAST_RATE_GAIN : rate };
}

export function createDeviceSpeechEngine(): SpeechEngine {
  if (Platform.OS === 'ios') {
    // By default, the silent switch mutes speech, and other apps' audio plays over it.
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
  }

  return {
    async listVoices() {
      const nativeVoices = await Speech.getAvailableVoicesAsync();
      const voices = nativeVoices
        .map(({ identifier, name, language }) => ({ id: identifier, name, languageTag: language }))
        .filter(isNarrationVoice);
      return Platform.OS === 'android' ? numberVoicesByLanguage(voices) : voices;
    },

    speakUtterance(utterance) {
      const { text, voiceId, onStart, onDone, onError } = utterance;
      Speech.speak(text, {
        ...getPlatformOptions(utterance),
        voice: voiceId ?? undefined,
        onStart,
        onDone,
        onError,
      });
    },

    stopSpeech() {
      void Speech.stop();
    },
  };
}
