import { observable } from '@legendapp/state';

import { type AppErrorCode, getErrorCode } from '@/data/errors/app-error';
import { clampValue } from '@/lib/geometry';
import { splitSentences } from '@/lib/sentences';

export interface PlayerOptions {
  /** The narration of each segment: a slide or a section. */
  texts: string[];
  initialSegmentIndex?: number;
  isNarrated?: boolean;
}

export interface PlayerState {
  /** Equals the segment count once playback has ended. */
  segmentIndex: number;
  sentenceIndex: number;
  isPlaying: boolean;
  /** When false, a segment lasts `autoplaySeconds` and is not spoken. */
  isNarrated: boolean;
  /** The failure that stopped playback. */
  errorCode: AppErrorCode | null;
}

/** Both asynchronous functions reject as soon as `signal` aborts. */
interface PlayerDriver {
  /** Pauses every other player. */
  acquireEngine: () => void;
  speakSentence: (sentence: string, signal: AbortSignal) => Promise<void>;
  waitForAutoplay: (signal: AbortSignal) => Promise<void>;
}

export function createPlayer(
  { texts, initialSegmentIndex = 0, isNarrated = true }: PlayerOptions,
  driver: PlayerDriver,
) {
  const segments = texts.map(splitSentences);
  const state$ = observable<PlayerState>({
    segmentIndex: clampValue(initialSegmentIndex, 0, segments.length - 1),
    sentenceIndex: 0,
    isPlaying: false,
    isNarrated,
    errorCode: null,
  });
  let abortController = new AbortController();

  /** Android has no pause(), so every change stops the current step and starts it again from the state. */
  function updateState(changes: Partial<PlayerState>): void {
    abortController.abort();
    abortController = new AbortController();
    state$.set({ ...state$.peek(), errorCode: null, ...changes });
    if (state$.isPlaying.peek()) void playStep(abortController.signal);
  }

  /** A step is one sentence, or one segment without narration. */
  async function playStep(signal: AbortSignal): Promise<void> {
    const { segmentIndex, sentenceIndex, isNarrated } = state$.peek();
    const [sentence = '', nextSentence] = segments[segmentIndex]?.slice(sentenceIndex) ?? [];
    driver.acquireEngine();
    try {
      await (isNarrated ? driver.speakSentence(sentence.trim(), signal) : driver.waitForAutoplay(signal));
      signal.throwIfAborted();
      if (isNarrated && nextSentence) seekToSentence(sentenceIndex + 1);
      else seekToSegment(segmentIndex + 1);
    } catch (error) {
      if (!signal.aborted) updateState({ isPlaying: false, errorCode: getErrorCode(error) });
    }
  }

  /** An index past the last segment ends playback. */
  function seekToSegment(index: number): void {
    const segmentIndex = clampValue(index, 0, segments.length);
    const isPlaying = state$.isPlaying.peek() && segmentIndex < segments.length;
    updateState({ segmentIndex, sentenceIndex: 0, isPlaying });
  }

  function seekToSentence(sentenceIndex: number): void {
    updateState({ sentenceIndex });
  }

  /** Plays from the start of the current sentence, or from the first segment after the end. */
  function startPlayback(): void {
    const { segmentIndex } = state$.peek();
    updateState({ isPlaying: true, segmentIndex: segmentIndex < segments.length ? segmentIndex : 0 });
  }

  function pausePlayback(): void {
    updateState({ isPlaying: false });
  }

  function setNarrated(isNarrated: boolean): void {
    updateState({ isNarrated, sentenceIndex: 0 });
  }

  return { segments, state$, startPlayback, pausePlayback, seekToSegment, seekToSentence, setNarrated };
}

export type Player = ReturnType<typeof createPlayer>;
