import type { Settings } from '@/data/settings/settings-store';
import { splitSentences } from '@/lib/sentences';

import { estimateSpeechDurationMs } from './speech-duration';

/** A slide or a section. */
export interface Segment {
  sentences: string[];
  /** Without narration, the segment lasts this multiple of `autoplaySeconds`. */
  autoplayFactor: number;
}

export interface Playlist {
  segments: Segment[];
  /** More segments are being written, so playback waits after the last one instead of stopping. */
  isGrowing?: boolean;
}

export function createSegment(narration: string, autoplayFactor = 1): Segment {
  return { sentences: splitSentences(narration), autoplayFactor };
}

export function getAutoplayDurationMs({ autoplayFactor }: Segment, autoplaySeconds: number): number {
  return autoplayFactor * autoplaySeconds * 1_000;
}

export function estimateSegmentDurationMs(segment: Segment, isNarrated: boolean, settings: Settings): number {
  return isNarrated
    ? estimateSpeechDurationMs(segment.sentences.join(''), settings.speechRate)
    : getAutoplayDurationMs(segment, settings.autoplaySeconds);
}

export function findLongestSentence(segments: Segment[]): string {
  return segments
    .flatMap(({ sentences }) => sentences)
    .reduce((longest, sentence) => (sentence.length > longest.length ? sentence : longest), '');
}
