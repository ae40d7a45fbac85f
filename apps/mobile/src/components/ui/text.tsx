import { use } from 'react';
import { Text as NativeText, PixelRatio, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { LanguageTagContext } from '@/hooks/use-lesson-direction';
import { findFormulaRanges, hasOperator } from '@/lib/comic/formula-ranges';
import {
  getDirectionMark,
  getTextDirection,
  hasNonLatinLetters,
  preventLineBreaks,
  type TextRange,
} from '@/lib/text';
import { getPlainText, replaceTextRanges } from '@/lib/text-children';
import {
  getAccentPaddingStyle,
  getDirectionStyle,
  getLetteringShadowStyle,
  getSystemHeadingStyle,
} from '@/lib/text-style';

import { markChildren, TextMarkContext } from './text-mark';

const HEADING_VARIANTS: TextVariant[] = [
  'display',
  'title1',
  'title2',
  'lettering',
  'exclamation',
  'figureLabel',
  'figureLabelSmall',
];

/** The narrowest line that holds a lesson's text, on a 320-point phone. */
const MIN_LINE_WIDTH = 192;

function findLessonFormulas(text: string, fontSize: number): TextRange[] {
  if (!hasOperator(text)) return [];
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  return findFormulaRanges(text, MIN_LINE_WIDTH / (fontSize * fontScale));
}

interface TextSpanProps extends NativeTextProps {
  color?: ColorToken;
}

export interface TextProps extends TextSpanProps {
  variant?: TextVariant;
  /** Defaults to the side on which the text's script starts. */
  align?: 'left' | 'center' | 'right';
  /** Ranges of the plain text that stay on one line. In a lesson, defaults to its formulas. */
  unbreakableRanges?: TextRange[];
}

export function Text({
  variant = 'body',
  color,
  align,
  unbreakableRanges,
  style,
  children,
  ...textProps
}: TextProps) {
  const colors = useColors();
  const plainText = getPlainText(children);
  const languageTag = use(LanguageTagContext);
  const directionMark = getDirectionMark(plainText, getTextDirection(plainText, languageTag));
  const mark = use(TextMarkContext);
  const isMarked = mark?.text === plainText;
  const markedChildren = isMarked ? markChildren(children, mark.ranges) : children;
  const isLettering = variant === 'lettering';
  const fontSize = StyleSheet.flatten(style)?.fontSize ?? TEXT_STYLES[variant].fontSize;
  // The phone would copy the no-break characters of selectable text.
  const canJoinFormulas = languageTag !== '' && !textProps.selectable;
  const ranges = unbreakableRanges ?? (canJoinFormulas ? findLessonFormulas(plainText, fontSize) : []);
  const content = replaceTextRanges(markedChildren, ranges, preventLineBreaks);
  const needsSystemFont = HEADING_VARIANTS.includes(variant) && hasNonLatinLetters(plainText);
  const textStyle: NativeTextProps['style'] = [
    TEXT_STYLES[variant],
    { color: colors[color ?? (isLettering ? 'textOnColor' : 'textPrimary')] },
    getDirectionStyle(plainText, languageTag),
    align && { textAlign: align },
    isLettering && getLetteringShadowStyle(fontSize),
    style,
    needsSystemFont && getSystemHeadingStyle(fontSize),
  ];

  return (
    <NativeText
      ref={isMarked ? mark.registerNode : undefined}
      maxFontSizeMultiplier={variant === 'display' ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[getAccentPaddingStyle(plainText, textStyle), textStyle]}
    >
      {directionMark ? (
        <>
          {directionMark}
          {content}
        </>
      ) : (
        content
      )}
    </NativeText>
  );
}

/** A run inside a Text. It inherits every style that it does not set. */
export function TextSpan({ color, style, ...textProps }: TextSpanProps) {
  const colors = useColors();
  return <NativeText {...textProps} style={[color && { color: colors[color] }, style]} />;
}
