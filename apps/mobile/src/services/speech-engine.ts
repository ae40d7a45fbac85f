export interface Voice {
  id: string;
  name: string;
  languageTag: string;
}

export interface Utterance {
  text: string;
  /** `null` selects the phone's default voice for `languageTag`. */
  voiceId: string | null;
  languageTag: string;
  rate: number;
  onStart: () => void;
  onDone: () => void;
  onError: () => void;
}

export interface SpeechEngine {
  /** The language of the phone's default voice. */
  systemLanguageTag: string;
  listVoices(): Promise<Voice[]>;
  /** A native failure can fire no callback at all. */
  speakUtterance(utterance: Utterance): void;
  stopSpeech(): void;
}
