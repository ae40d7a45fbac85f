/** Story content is ink on paper, so these colors do not follow the color scheme. */
export const FIXED_COLORS = {
  outline: '#17130F',
  captionFill: '#FFEFA8',
  bubbleFill: '#FFFFFF',
  knownFill: '#62DB94',
  againFill: '#FFC657',
  destructiveFill: '#BE1F2A',
  /** Text on `themeColor` or `destructiveFill`. */
  textOnColor: '#FFFFFF',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#FFFFFF',
  surface: '#F3F3F5',
  surfaceElevated: '#FFFFFF',
  surfaceStrong: '#E4E4E9',
  surfaceSelected: '#FFFFFF',
  surfaceInset: '#E4E4E9',
  floatingFill: '#FFFFFF',
  floatingBorder: 'rgba(0, 0, 0, 0.06)',
  floatingShadow: 'rgba(0, 0, 0, 0.09)',
  border: '#DEDEE3',
  borderStrong: '#85878F',
  track: 'rgba(0, 0, 0, 0.12)',
  /** Drawn outside `outline`, which is invisible on a black page. */
  outerOutline: 'transparent',
  textPrimary: '#0B0B0C',
  textSecondary: '#5A5C65',
  textInverse: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.45)',
  danger: '#BE1F2A',
  dangerSurface: '#FDECEC',
  warning: '#845000',
  warningSurface: '#FFF2D6',
  success: '#116637',
  successSurface: '#DFF7E8',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorToken = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#000000',
  surface: '#18181B',
  surfaceElevated: '#222226',
  surfaceStrong: '#343439',
  surfaceSelected: '#343439',
  surfaceInset: '#222226',
  floatingFill: 'rgba(255, 255, 255, 0.11)',
  floatingBorder: 'rgba(255, 255, 255, 0.1)',
  floatingShadow: 'rgba(0, 0, 0, 0.4)',
  border: '#2E2E33',
  borderStrong: '#74767E',
  track: 'rgba(255, 255, 255, 0.16)',
  outerOutline: '#FFFFFF',
  textPrimary: '#FFFFFF',
  textSecondary: '#ADAFB7',
  textInverse: '#0B0B0C',
  scrim: 'rgba(0, 0, 0, 0.7)',
  danger: '#FF8A8A',
  dangerSurface: '#331416',
  warning: '#FFC657',
  warningSurface: '#2E2208',
  success: '#62DB94',
  successSurface: '#0C2A19',
};

export const PAGE_COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The dark `surface` is darker than a sheet or dialog, so their content uses a lighter one. */
export const MODAL_COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    ...DARK_COLORS,
    surface: DARK_COLORS.surfaceStrong,
    surfaceSelected: '#4A4A51',
    border: '#4A4A51',
  },
};
