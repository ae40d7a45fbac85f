import type { EducationLevel } from '@/data/lessons/request-schemas';
import { getLanguageCode, getLanguageName } from '@/lib/language-tags';

/** By language tag, each language's name for itself. */
const LANGUAGE_LABELS: Record<string, string> = {
  id: 'Bahasa Indonesia',
  ms: 'Bahasa Melayu',
  ca: 'Català',
  cs: 'Čeština',
  da: 'Dansk',
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fil: 'Filipino',
  fr: 'Français',
  hr: 'Hrvatski',
  it: 'Italiano',
  sw: 'Kiswahili',
  hu: 'Magyar',
  nl: 'Nederlands',
  no: 'Norsk',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  sk: 'Slovenčina',
  fi: 'Suomi',
  sv: 'Svenska',
  vi: 'Tiếng Việt',
  tr: 'Türkçe',
  el: 'Ελληνικά',
  ru: 'Русский',
  uk: 'Українська',
  he: 'עברית',
  ur: 'اردو',
  ar: 'العربية',
  fa: 'فارسی',
  hi: 'हिन्दी',
  bn: 'বাংলা',
  ta: 'தமிழ்',
  th: 'ไทย',
  ko: '한국어',
  ja: '日本語',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};

const TRADITIONAL_CHINESE_PATTERN = /^zh-(Hant|TW|HK|MO)/i;

export const LEVEL_OPTIONS: { level: EducationLevel | null; label: string; description?: string }[] = [
  { level: null, label: 'Match my material' },
  { level: 'beginner', label: 'Beginner', description: 'Everyday words, nothing assumed' },
  { level: 'high_school', label: 'High school', description: 'Key terms, each one explained' },
  { level: 'university', label: 'University', description: 'Full detail and technical terms' },
];

export function getLanguageLabel(languageTag: string | null): string {
  if (languageTag === null) return 'Same as my material';
  return LANGUAGE_LABELS[languageTag] ?? getLanguageName(languageTag);
}

/** Drops the region. Chinese keeps its script, in which the lesson is written. */
function getLessonLanguageTag(phoneLanguageTag: string): string {
  const code = getLanguageCode(phoneLanguageTag);
  if (code !== 'zh') return code;
  return TRADITIONAL_CHINESE_PATTERN.test(phoneLanguageTag) ? 'zh-Hant' : 'zh-Hans';
}

/** The tag `null` follows the material. */
export function listLanguageTags(phoneLanguageTag: string, usedTags: (string | null)[]) {
  const suggestedTags = [...new Set([null, getLessonLanguageTag(phoneLanguageTag), ...usedTags])];
  const otherTags = Object.keys(LANGUAGE_LABELS).filter((tag) => !suggestedTags.includes(tag));
  return { suggestedTags, otherTags };
}
