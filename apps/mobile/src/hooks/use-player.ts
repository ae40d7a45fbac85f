import { useValue } from '@legendapp/state/react';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { SpeechPlayerOptions } from '@/data/speech/speech-controller';

import { useAppData } from './use-app-data';

/**
 * Creates a player from the first `options`; only its playlist follows later ones.
 * It pauses when its screen loses focus or unmounts.
 */
export function usePlayer(options: SpeechPlayerOptions) {
  const { segments, isGrowing = false } = options;
  const { speech } = useAppData();
  const [player] = useState(() => speech.createSpeechPlayer(options));
  const state = useValue(player.state$);
  const isFocused = useIsFocused();
  const segment = segments.at(state.segmentIndex);

  useEffect(() => player.setPlaylist({ segments, isGrowing }), [isGrowing, player, segments]);
  useEffect(() => (isFocused ? player.pausePlayback : undefined), [isFocused, player]);

  return {
    ...player,
    ...state,
    segments,
    segment,
    hasEnded: segment === undefined && !isGrowing,
    togglePlayback: state.isPlaying ? player.pausePlayback : player.startPlayback,
  };
}

export type PlayerHandle = ReturnType<typeof usePlayer>;
