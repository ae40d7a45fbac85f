import { Text, type TextProps } from '@/components/ui/text';
import { TEXT_STYLES } from '@/constants/typography';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { findFormulaRanges } from '@/lib/comic/formula-ranges';
import { fitFontSize } from '@/lib/comic/text-wrap';
import { getPlainText } from '@/lib/text-children';

export interface ComicTextProps extends TextProps {
  /** The width that the parent gives to a line. */
  lineWidth: number;
}

/** Ink in the comic typeface. It keeps a formula on one line, and shrinks rather than break a word. */
export function ComicText({ lineWidth, variant = 'caption', style, ...textProps }: ComicTextProps) {
  const { fontScale } = usePageMetrics();
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const text = getPlainText(textProps.children);
  const fittedFontSize = fitFontSize(text, fontSize * fontScale, lineWidth);
  const sizeRatio = fittedFontSize / (fontSize * fontScale);

  return (
    <Text
      color="outline"
      {...textProps}
      variant={variant}
      unbreakableRanges={findFormulaRanges(text, lineWidth / fittedFontSize)}
      style={[{ fontSize: fontSize * sizeRatio, lineHeight: lineHeight * sizeRatio }, style]}
    />
  );
}
