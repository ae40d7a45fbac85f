import type { TextStyle } from 'react-native';

/** One family per weight. Never add `fontWeight`: Android then substitutes the system font. */
export const FONT_FAMILIES = {
  headingBold: 'BricolageGrotesque_700Bold',
  headingExtraBold: 'BricolageGrotesque_800ExtraBold',
  comicMedium: 'ShantellSans_500Medium',
  comicSemiBold: 'ShantellSans_600SemiBold',
  comicExtraBold: 'ShantellSans_800ExtraBold',
} as const;

export type FontFamily = (typeof FONT_FAMILIES)[keyof typeof FONT_FAMILIES];

/** Each font's ascent plus descent, as a fraction of the font size. */
export const NATURAL_LINE_HEIGHT_RATIOS: Record<string, number> = {
  [FONT_FAMILIES.headingBold]: 1.2,
  [FONT_FAMILIES.headingExtraBold]: 1.2,
  [FONT_FAMILIES.comicMedium]: 1.34,
  [FONT_FAMILIES.comicSemiBold]: 1.34,
  [FONT_FAMILIES.comicExtraBold]: 1.34,
};

export const MAX_FONT_SCALE = 2;
/** The limit for `display` text and for labels in bars. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** The offset of the hard shadow behind `lettering`, as a fraction of the font size. */
export const LETTERING_SHADOW_RATIO = 0.07;
/** Arabic, Thai and Devanagari marks are clipped at the line heights of the Latin headings. */
export const NON_LATIN_LINE_HEIGHT_RATIO = 1.3;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.headingBold, fontSize: 36, lineHeight: 40, letterSpacing: -1 },
  title1: { fontFamily: FONT_FAMILIES.headingBold, fontSize: 28, lineHeight: 31, letterSpacing: -0.7 },
  title2: { fontFamily: FONT_FAMILIES.headingBold, fontSize: 21, lineHeight: 25, letterSpacing: -0.4 },
  lettering: {
    fontFamily: FONT_FAMILIES.headingExtraBold,
    fontSize: 22,
    lineHeight: 25,
    letterSpacing: -0.4,
  },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 26 },
  headline: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  rowLabel: { fontSize: 16, lineHeight: 21, fontWeight: '500' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  callout: { fontSize: 15, lineHeight: 21 },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  chipLabel: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  /** For the app's own labels only: case is part of a fact, so a lesson's text is never uppercased. */
  overline: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  bubble: { fontFamily: FONT_FAMILIES.comicSemiBold, fontSize: 16, lineHeight: 20 },
  exclamation: { fontFamily: FONT_FAMILIES.comicExtraBold, fontSize: 20, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILIES.comicMedium, fontSize: 15, lineHeight: 20 },
  slideCaption: { fontFamily: FONT_FAMILIES.comicSemiBold, fontSize: 20, lineHeight: 26 },
  slideCaptionLong: { fontFamily: FONT_FAMILIES.comicSemiBold, fontSize: 18, lineHeight: 23 },
  figureLabel: { fontFamily: FONT_FAMILIES.comicExtraBold, fontSize: 16, lineHeight: 20 },
  figureLabelSmall: { fontFamily: FONT_FAMILIES.comicExtraBold, fontSize: 14, lineHeight: 18 },
  figureNumber: { fontFamily: FONT_FAMILIES.headingExtraBold, fontSize: 18, lineHeight: 21 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
