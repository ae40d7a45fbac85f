import { observable } from '@legendapp/state';

import { type AppErrorCode, getErrorCode } from '@/data/errors/app-error';
import { clampValue } from '@/lib/geometry';

import type { Playlist, Segment } from './playlist';

export interface PlayerOptions extends Playlist {
  initialSegmentIndex?: number;
  isNarrated?: boolean;
}

interface PlayerState {
  /** Equals the segment count after the last segment. */
  segmentIndex: number;
  sentenceIndex: number;
  isPlaying: boolean;
  /** When false, a segment lasts its autoplay duration and is not spoken. */
  isNarrated: boolean;
  /** The failure that stopped playback. */
  errorCode: AppErrorCode | null;
}

/** Both asynchronous functions reject as soon as `signal` aborts. */
interface PlayerDriver {
  /** Pauses every other player. */
  acquireEngine: () => void;
  speakSentence: (sentence: string, signal: AbortSignal) => Promise<void>;
  waitForAutoplay: (segment: Segment, signal: AbortSignal) => Promise<void>;
}

export function createPlayer(options: PlayerOptions, driver: PlayerDriver) {
  const { initialSegmentIndex = 0, isNarrated = true } = options;
  let playlist: Playlist = options;
  const state$ = observable<PlayerState>({
    segmentIndex: clampValue(initialSegmentIndex, 0, playlist.segments.length),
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
    const segment = playlist.segments[segmentIndex];
    driver.acquireEngine();
    // `setPlaylist` continues once the segment is written.
    if (!segment) return;

    const [sentence = '', nextSentence] = segment.sentences.slice(sentenceIndex);
    try {
      if (isNarrated) await driver.speakSentence(sentence.trim(), signal);
      else await driver.waitForAutoplay(segment, signal);
      signal.throwIfAborted();
      if (isNarrated && nextSentence) seekToSentence(sentenceIndex + 1);
      else seekToSegment(segmentIndex + 1);
    } catch (error) {
      if (!signal.aborted) updateState({ isPlaying: false, errorCode: getErrorCode(error) });
    }
  }

  function canPlayFrom(segmentIndex: number): boolean {
    return segmentIndex < playlist.segments.length || Boolean(playlist.isGrowing);
  }

  /** An index past the last segment stops playback, unless the playlist is growing. */
  function seekToSegment(index: number): void {
    const segmentIndex = clampValue(index, 0, playlist.segments.length);
    const isPlaying = state$.isPlaying.peek() && canPlayFrom(segmentIndex);
    updateState({ segmentIndex, sentenceIndex: 0, isPlaying });
  }

  function seekToSentence(sentenceIndex: number): void {
    updateState({ sentenceIndex });
  }

  /** Plays from the start of the current sentence, or from the first segment after the end. */
  function startPlayback(): void {
    const { segmentIndex } = state$.peek();
    const startIndex = canPlayFrom(segmentIndex) ? segmentIndex : 0;
    updateState({ isPlaying: canPlayFrom(startIndex), segmentIndex: startIndex });
  }

  function pausePlayback(): void {
    updateState({ isPlaying: false });
  }

  function setNarrated(isNarrated: boolean): void {
    updateState({ isNarrated, sentenceIndex: 0 });
  }

  /** Does not interrupt a current segment that both playlists have. */
  function setPlaylist(nextPlaylist: Playlist): void {
    const sharedSegmentCount = Math.min(playlist.segments.length, nextPlaylist.segments.length);
    const { segmentIndex } = state$.peek();
    playlist = nextPlaylist;
    if (segmentIndex >= sharedSegmentCount) seekToSegment(segmentIndex);
  }

  return { state$, startPlayback, pausePlayback, seekToSegment, seekToSentence, setNarrated, setPlaylist };
}

export type Player = ReturnType<typeof createPlayer>;
