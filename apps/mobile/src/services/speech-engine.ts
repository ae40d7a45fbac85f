export interface Voice {
  id: string;
  name: string;
  languageTag: string;
}

export interface Utterance {
  text: string;
  /** `null` selects the phone's default voice, and requires `languageTag` to be the phone's language. */
  voiceId: string | null;
  languageTag: string;
  rate: number;
  onStart: () => void;
  onDone: () => void;
  onError: () => void;
}

export interface SpeechEngine {
  listVoices(): Promise<Voice[]>;
  /** A native failure can fire no callback at all. */
  speakUtterance(utterance: Utterance): void;
  stopSpeech(): void;
}
