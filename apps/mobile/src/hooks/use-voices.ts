import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';

import type { Voice } from '@/services/speech-engine';

import { useAppData } from './use-app-data';

/** Returns the installed voices, or `null` while they load for the first time. */
export function useVoices(): Voice[] | null {
  const { speech } = useAppData();

  useEffect(() => {
    void speech.refreshVoices();
  }, [speech]);

  return useValue(speech.voices$);
}
