import regionNames from 'countries-list/minimal/countries.en.min.json';
import languageNames from 'countries-list/minimal/languages.en.min.json';

// Android reports legacy codes, and a lesson can name a language by another code than its voices do.
const LANGUAGE_CODE_ALIASES: Record<string, string> = { iw: 'he', in: 'id', nb: 'no', tl: 'fil', cmn: 'zh' };

const REGION_NAMES: Record<string, string> = regionNames;
const LANGUAGE_NAMES: Record<string, string> = {
  ...languageNames,
  // Languages with phone voices but without an ISO 639-1 code.
  bho: 'Bhojpuri',
  brx: 'Bodo',
  doi: 'Dogri',
  fil: 'Filipino',
  kok: 'Konkani',
  mai: 'Maithili',
  mni: 'Manipuri',
  sat: 'Santali',
  yue: 'Cantonese',
};

export function getLanguageCode(languageTag: string): string {
  const [code = ''] = languageTag.toLowerCase().split('-');
  return LANGUAGE_CODE_ALIASES[code] ?? code;
}

export function getRegionCode(languageTag: string): string | undefined {
  return /-([a-z]{2})(?:-|$)/i.exec(languageTag)?.[1]?.toUpperCase();
}

export function isSameLanguage(firstTag: string, secondTag: string): boolean {
  return getLanguageCode(firstTag) === getLanguageCode(secondTag);
}

/** Returns "English" for "en-GB", and the code of an unknown language. */
export function getLanguageName(languageTag: string): string {
  const code = getLanguageCode(languageTag);
  return LANGUAGE_NAMES[code] ?? code;
}

/** Returns "English (United Kingdom)" for "en-GB". */
export function getLocaleName(languageTag: string): string {
  const languageName = getLanguageName(languageTag);
  const regionName = REGION_NAMES[getRegionCode(languageTag) ?? ''];
  return regionName ? `${languageName} (${regionName})` : languageName;
}
