import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { FIXED_COLORS } from '@/constants/colors';
import type { Theme } from '@/constants/themes';
import { LanguageTagContext } from '@/hooks/use-lesson-direction';
import { fitTitle, getTitleLineHeightRatio, TITLE_LETTER_SPACING_EM } from '@/lib/comic/cover-title';
import { getTextDirection } from '@/lib/text';

import { Halftone } from './halftone';

const MIN_WIDTH_WITH_OVERLINE = 110;

/** Fractions of the cover's width. */
const RATIOS = {
  height: 0.5,
  paddingLeft: 0.105,
  paddingTop: 0.035,
  textWidth: 0.85,
  titleHeight: 0.385,
  titleHeightWithOverline: 0.35,
  maxTitleFontSize: 0.18,
  overlineFontSize: 0.05,
  overlineHeight: 0.07,
  borderWidth: 0.01,
  halftonePitch: 0.036,
};
const MIN_HALFTONE_PITCH = 4;

export interface CoverHeaderProps {
  theme: Theme;
  title: string;
  width: number;
  issueLabel?: string;
}

function CoverOverline({ theme, width, issueLabel }: Omit<CoverHeaderProps, 'title'>) {
  const fontSize = RATIOS.overlineFontSize * width;
  const textStyle = { fontSize, lineHeight: RATIOS.overlineHeight * width, letterSpacing: 0.1 * fontSize };
  const labels = issueLabel === undefined ? [theme.name] : [theme.name, issueLabel];

  return (
    <View style={styles.overline}>
      {labels.map((label) => (
        <Text key={label} variant="overline" color="textOnColor" allowFontScaling={false} style={textStyle}>
          {label}
        </Text>
      ))}
    </View>
  );
}

export function CoverHeader({ theme, title, width, issueLabel }: CoverHeaderProps) {
  const size = { width, height: RATIOS.height * width };
  const textWidth = RATIOS.textWidth * width;
  const margins = { marginTop: RATIOS.paddingTop * width, marginLeft: RATIOS.paddingLeft * width };
  const hasOverline = width >= MIN_WIDTH_WITH_OVERLINE;
  const lineHeightRatio = getTitleLineHeightRatio(title);
  const { fontSize, lines } = fitTitle(title, {
    width: textWidth,
    height: (hasOverline ? RATIOS.titleHeightWithOverline : RATIOS.titleHeight) * width,
    maxFontSize: RATIOS.maxTitleFontSize * width,
    lineHeightRatio,
  });
  const alignItems = getTextDirection(title, use(LanguageTagContext)) === 'rtl' ? 'flex-end' : 'flex-start';

  return (
    <View style={[size, { backgroundColor: theme.primaryColor }]}>
      <Halftone size={size} pitch={Math.max(MIN_HALFTONE_PITCH, RATIOS.halftonePitch * width)} />
      <View style={[styles.content, { width: textWidth }, margins]}>
        {hasOverline && <CoverOverline theme={theme} width={width} issueLabel={issueLabel} />}
        <View style={[styles.title, { alignItems }]}>
          {/* The Text is wider than textWidth, so that an underestimated line does not wrap again. */}
          <Text
            variant="lettering"
            allowFontScaling={false}
            style={{
              width,
              fontSize,
              lineHeight: fontSize * lineHeightRatio,
              letterSpacing: fontSize * TITLE_LETTER_SPACING_EM,
            }}
          >
            {lines.join('\n')}
          </Text>
        </View>
      </View>
      <View
        style={{ height: Math.max(1, RATIOS.borderWidth * width), backgroundColor: FIXED_COLORS.outline }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  overline: { flexDirection: 'row', justifyContent: 'space-between' },
  title: { flex: 1, justifyContent: 'center' },
});
