import {
  getLanguageCode,
  getLanguageName,
  getLocaleName,
  getRegionCode,
  isSameLanguage,
} from '@/lib/language-tags';
import type { Utterance, Voice } from '@/services/speech-engine';

// Other languages default to the region with their own code, as in "fr-FR". A "zh-HK" voice speaks Cantonese.
const DEFAULT_REGION_CODES: Record<string, string> = { en: 'US', pt: 'BR', zh: 'CN' };

interface VoiceCriteria {
  languageTag: string;
  systemLanguageTag: string;
  preferredVoiceIds: string[];
}

export interface VoiceGroup {
  languageCode: string;
  voices: Voice[];
}

export function filterVoicesByLanguage(voices: Voice[], languageTag: string): Voice[] {
  return voices.filter((voice) => isSameLanguage(voice.languageTag, languageTag));
}

/** Returns the voice of the first of `preferredVoiceIds` that is among `voices`. */
export function findPreferredVoice(voices: Voice[], preferredVoiceIds: string[]): Voice | undefined {
  return preferredVoiceIds.flatMap((voiceId) => voices.filter((voice) => voice.id === voiceId))[0];
}

/** Returns `null` if no voice speaks `languageTag`. Missing and foreign preferred voices are ignored. */
export function selectVoice(
  voices: Voice[],
  { languageTag, systemLanguageTag, preferredVoiceIds }: VoiceCriteria,
): Pick<Utterance, 'voiceId' | 'languageTag'> | null {
  const candidates = filterVoicesByLanguage(voices, languageTag);
  const preferredVoice = findPreferredVoice(candidates, preferredVoiceIds);
  if (preferredVoice) return { voiceId: preferredVoice.id, languageTag: preferredVoice.languageTag };

  const languageCode = getLanguageCode(languageTag);
  const regionalVoices = [
    getRegionCode(languageTag),
    getRegionCode(systemLanguageTag),
    DEFAULT_REGION_CODES[languageCode] ?? languageCode.toUpperCase(),
  ].flatMap((regionCode) => candidates.filter((voice) => getRegionCode(voice.languageTag) === regionCode));
  const voice = regionalVoices[0] ?? candidates[0];
  if (!voice) return null;

  // Without a voiceId, Android can substitute the system language for another one.
  const voiceId = isSameLanguage(languageTag, systemLanguageTag) ? null : voice.id;
  return { voiceId, languageTag: voice.languageTag };
}

/** Separates the voices of the system language, its region first, from alphabetical groups of the others. */
export function groupVoices(voices: Voice[], systemLanguageTag: string) {
  const { compare } = new Intl.Collator('en', { numeric: true });
  const isSystemRegion = (voice: Voice) =>
    getRegionCode(voice.languageTag) === getRegionCode(systemLanguageTag);
  const sortedVoices = [...voices].sort(
    (first, second) =>
      compare(getLanguageName(first.languageTag), getLanguageName(second.languageTag)) ||
      Number(isSystemRegion(second)) - Number(isSystemRegion(first)) ||
      compare(getLocaleName(first.languageTag), getLocaleName(second.languageTag)) ||
      compare(first.name, second.name),
  );
  const voicesByLanguage = Map.groupBy(sortedVoices, (voice) => getLanguageCode(voice.languageTag));
  voicesByLanguage.delete(getLanguageCode(systemLanguageTag));

  return {
    systemVoices: filterVoicesByLanguage(sortedVoices, systemLanguageTag),
    otherGroups: Array.from(voicesByLanguage, ([languageCode, voices]): VoiceGroup => ({
      languageCode,
      voices,
    })),
  };
}
