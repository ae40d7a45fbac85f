import type { Observable } from '@legendapp/state';

import type { DataContext } from '@/data/context/data-context';
import { AppError } from '@/data/errors/app-error';
import type { PlaybackFields } from '@/data/lessons/lesson-schemas';
import type { Settings } from '@/data/settings/settings-store';
import { waitForDelay } from '@/lib/abort';
import type { SpeechEngine } from '@/services/speech-engine';

import { createPlayer, type Player, type PlayerOptions } from './player';
import { getAutoplayDurationMs } from './playlist';
import { runUtterance } from './utterance-runner';
import { createVoiceCatalog } from './voice-catalog';
import { selectVoice } from './voice-selection';

interface VoiceOptions {
  languageTag: string;
  /** Defaults to the saved `voiceIds`. */
  voiceIds?: string[];
}

export type SpeechPlayerOptions = PlayerOptions & VoiceOptions;

/** Shares the speech engine among the slideshow, the audio player and voice previews: one plays at a time. */
export function createSpeechController(
  { repository, system }: DataContext,
  engine: SpeechEngine,
  settings$: Observable<Settings>,
) {
  const { voices$, refreshVoices, getVoices } = createVoiceCatalog(engine, system);
  let activePlayer: Player | null = null;

  async function speakSentence(text: string, options: VoiceOptions, signal: AbortSignal): Promise<void> {
    // Android cannot stop an utterance that was queued before its engine listed the voices.
    const voices = await getVoices();
    const { languageTag, voiceIds = settings$.voiceIds.peek() } = options;
    const systemLanguageTag = system.getLanguageTag();
    const voice = selectVoice(voices, { languageTag, systemLanguageTag, preferredVoiceIds: voiceIds });
    if (!voice) throw new AppError('voice_missing', `no voice for languageTag=${languageTag}`);
    await runUtterance(engine, { text, ...voice, rate: settings$.speechRate.peek() }, signal);
  }

  function createSpeechPlayer(options: SpeechPlayerOptions): Player {
    const player = createPlayer(options, {
      acquireEngine() {
        if (activePlayer !== player) activePlayer?.pausePlayback();
        activePlayer = player;
      },
      speakSentence: (sentence, signal) => speakSentence(sentence, options, signal),
      waitForAutoplay: (segment, signal) =>
        waitForDelay(getAutoplayDurationMs(segment, settings$.autoplaySeconds.peek()), signal),
    });
    return player;
  }

  // The app has no background audio mode, and Android suspends its timers in the background.
  system.isForeground$.onChange(({ value: isForeground }) => {
    if (!isForeground) activePlayer?.pausePlayback();
  });

  // An utterance cannot change its rate, so the sentence starts again.
  settings$.speechRate.onChange(() => {
    const state = activePlayer?.state$.peek();
    if (state?.isPlaying && state.isNarrated) activePlayer?.startPlayback();
  });

  return {
    voices$,
    refreshVoices,
    createSpeechPlayer,
    savePlayback: (lessonId: string, fields: PlaybackFields) => repository.updateRecord(lessonId, fields),
  };
}
