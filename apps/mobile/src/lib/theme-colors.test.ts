import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { FIXED_COLORS, MODAL_COLORS, PAGE_COLORS } from '@/constants/colors';
import { THEMES } from '@/constants/themes';

import { getThemeColors } from './theme-colors';

extend([a11yPlugin]);

const MIN_CONTRAST = 4.5;

function getMinContrast(textColors: string[], fillColors: string[]) {
  return Math.min(...textColors.flatMap((text) => fillColors.map((fill) => colord(text).contrast(fill))));
}

describe.each(['light', 'dark'] as const)('the %s scheme', (scheme) => {
  const colors = PAGE_COLORS[scheme];

  it.each(THEMES)('has 4.5:1 contrast for themeText of $id', (theme) => {
    const { themeText, themeSurface, themeGradient } = getThemeColors(theme, scheme);

    const contrast = getMinContrast(
      [themeText],
      [colors.background, colors.surface, themeSurface, themeGradient],
    );

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it.each(THEMES)('has 4.5:1 contrast for neutral text on the surfaces of $id', (theme) => {
    const { themeSurface, themeGradient } = getThemeColors(theme, scheme);

    const contrast = getMinContrast(
      [colors.textPrimary, colors.textSecondary],
      [themeSurface, themeGradient],
    );

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it('has 4.5:1 contrast on neutral surfaces', () => {
    const contrast = getMinContrast(
      [colors.textPrimary, colors.textSecondary, colors.danger, colors.warning],
      [
        colors.background,
        colors.surface,
        colors.surfaceStrong,
        colors.surfaceInset,
        MODAL_COLORS[scheme].surface,
      ],
    );

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it.each(['danger', 'warning', 'success'] as const)('has 4.5:1 contrast in a %s banner', (tone) => {
    expect(getMinContrast([colors[tone]], [colors[`${tone}Surface`]])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

it.each(THEMES)('has 4.5:1 contrast for white text on the color of $id', (theme) => {
  expect(getMinContrast([FIXED_COLORS.textOnColor], [theme.primaryColor])).toBeGreaterThanOrEqual(
    MIN_CONTRAST,
  );
});

it.each(THEMES)('has 4.5:1 contrast for themeTextOnLight of $id on captions and tints', (theme) => {
  const { themeTextOnLight, themeTint } = getThemeColors(theme, 'dark');

  const contrast = getMinContrast([themeTextOnLight], [FIXED_COLORS.captionFill, themeTint]);

  expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
