import { useValue } from '@legendapp/state/react';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { SpeechPlayerOptions } from '@/data/speech/speech-controller';

import { useAppData } from './use-app-data';

/** Creates a player from the first `options`. It pauses when its screen loses focus or unmounts. */
export function usePlayer(options: SpeechPlayerOptions) {
  const { speech } = useAppData();
  const [player] = useState(() => speech.createSpeechPlayer(options));
  const state = useValue(player.state$);
  const isFocused = useIsFocused();

  useEffect(() => (isFocused ? player.pausePlayback : undefined), [isFocused, player]);

  return {
    ...player,
    ...state,
    sentences: player.segments[state.segmentIndex] ?? [],
    hasEnded: state.segmentIndex === player.segments.length,
    togglePlayback: state.isPlaying ? player.pausePlayback : player.startPlayback,
  };
}

export type PlayerHandle = ReturnType<typeof usePlayer>;
