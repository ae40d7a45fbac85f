import type { SpeechEngine } from '@/services/speech-engine';

const VOICE_LOAD_TIMEOUT_MS = 1_000;

/** Browsers load voices lazily, and some never fire `voiceschanged` when they have none. */
async function loadVoices(): Promise<SpeechSynthesisVoice[]> {
  if (speechSynthesis.getVoices().length === 0) {
    await new Promise((resolve) => {
      speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
      setTimeout(resolve, VOICE_LOAD_TIMEOUT_MS);
    });
  }
  return speechSynthesis.getVoices();
}

export const browserSpeechEngine: SpeechEngine = {
  async listVoices() {
    const voices = await loadVoices();
    return voices.map(({ voiceURI, name, lang }) => ({ id: voiceURI, name, languageTag: lang }));
  },

  speakUtterance({ text, voiceId, languageTag, rate, onStart, onDone, onError }) {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.voice = speechSynthesis.getVoices().find((voice) => voice.voiceURI === voiceId) ?? null;
    utterance.lang = languageTag;
    utterance.rate = rate;
    utterance.onstart = onStart;
    utterance.onend = onDone;
    utterance.onerror = ({ error }) => {
      // Browsers report cancel() as an error.
      if (error !== 'canceled' && error !== 'interrupted') {
        onError();
      }
    };
    speechSynthesis.speak(utterance);
  },

  stopSpeech: () => speechSynthesis.cancel(),
};
