import type { KeyValueStore } from '@/services/key-value-store';
import type { Sharing } from '@/services/sharing';
import type { Utterance, Voice } from '@/services/speech-engine';

import type { FakeNotifications } from './fake-notifications';
import type { BrowserFileStore } from '../browser/browser-file-store';

/** To change an option while the app runs, assign it and dispatch `harnessoptionschange`. */
export interface HarnessOptions {
  /** Read only at launch. */
  apiUrl: string;
  /** The phone's text size, where 2 is 200%. Read only at launch. */
  fontScale?: number;
  isOnline: boolean;
  isForeground: boolean;
  isCameraDenied?: boolean;
  /** Empty for a phone without a voice. */
  voices: Voice[];
  /** With `null`, an utterance lasts until `finishUtterance()`. */
  utteranceDurationMs: number | null;
  shouldFailReads: boolean;
  /** Simulates a full disk: writes fail and deletions succeed. */
  shouldFailWrites: boolean;
}

export interface SpeechControls {
  utterances: Pick<Utterance, 'text' | 'voiceId' | 'languageTag' | 'rate'>[];
  isSpeaking(): boolean;
  finishUtterance(): void;
  failUtterance(): void;
}

export interface SharedItems {
  pdfs: Parameters<Sharing['sharePdf']>[0][];
  textFiles: Parameters<Sharing['shareTextFile']>[0][];
  emails: Parameters<Sharing['composeEmail']>[0][];
}

export interface HarnessControls {
  /** Both stores ignore `shouldFailReads` and `shouldFailWrites`. */
  keyValueStore: KeyValueStore;
  fileStore: BrowserFileStore;
  speech: SpeechControls;
  sharedItems: SharedItems;
  notifications: FakeNotifications;
}

declare global {
  interface Window {
    /** A test sets `options` before the page loads, and the dev entry adds `controls`. */
    testHarness?: { options: HarnessOptions; controls?: HarnessControls };
  }
}
