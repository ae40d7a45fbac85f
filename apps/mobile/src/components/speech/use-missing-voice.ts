import { filterVoicesByLanguage } from '@/data/speech/voice-selection';
import { useVoices } from '@/hooks/use-voices';
import { getLanguageName } from '@/lib/language-tags';

export interface MissingVoice {
  /** `null` when the phone has no voice in any language. */
  languageName: string | null;
}

/** Returns `null` while the voices load and when one of them speaks `languageTag`. */
export function useMissingVoice(languageTag: string): MissingVoice | null {
  const voices = useVoices();
  if (voices === null || filterVoicesByLanguage(voices, languageTag).length > 0) return null;
  return { languageName: voices.length > 0 ? getLanguageName(languageTag) : null };
}
