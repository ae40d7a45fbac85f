const NON_ASCII_PATTERN = /[^\n -~]/;

/** Characters that Unicode normalization keeps, but that keyboards and writers substitute. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '\u0649': '\u064A', // Alef maksura to yeh
  '\u06CC': '\u064A', // Farsi yeh to yeh
  '\u06A9': '\u0643', // Keheh to kaf
  '\u0629': '\u0647', // Teh marbuta to heh
  '\u0671': '\u0627', // Alef wasla to alef
  '‘': "'",
  '’': "'",
  '\u02BC': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
  '−': '-',
  '⁄': '/',
};

/** Japanese voicing marks and Indic and Thai vowel signs are not listed: they distinguish words. */
const IGNORED_RANGES = [
  '\u0300-\u0337\u0339-\u036F', // Latin, Greek and Cyrillic accents, without the stroke of "≠"
  '\u0591-\u05BD\u05BF\u05C1\u05C2\u05C7', // Hebrew points
  '\u0610-\u061A\u0640\u064B-\u065F\u0670\u06D6-\u06ED', // Arabic marks and tatweel
  '\u00AD\u200B-\u200F\uFE0F', // Invisible formatting
];

const FOLDED_CHARACTER_PATTERN = new RegExp(
  `[${[...IGNORED_RANGES, ...Object.keys(REPLACEMENTS)].join('')}]`,
  'g',
);

/** Returns `text` in the form in which it is compared: without case, accents or width variants. */
export function foldText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  const decomposedText = text.normalize('NFKD').toLowerCase();
  // Composing again keeps "か" from matching the first half of a decomposed "が".
  return decomposedText
    .replace(FOLDED_CHARACTER_PATTERN, (character) => REPLACEMENTS[character] ?? '')
    .normalize('NFC');
}
