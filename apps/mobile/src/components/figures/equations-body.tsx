import { StyleSheet, View } from 'react-native';

import { NumberBox } from '@/components/art/number-box';
import { FIXED_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { FigureOfKind } from '@/data/lessons/figure-schemas';
import {
  drawEquation,
  getEquationIndent,
  getEquationScale,
  getSymbolBoxWidth,
} from '@/lib/figures/equations';
import {
  FIGURE_PADDING,
  type FigureLayout,
  STEP_NUMBER_GAP,
  STEP_NUMBER_SIZE,
} from '@/lib/figures/figure-layout';
import { START_SIDES } from '@/lib/text';
import { getRowDirectionStyle } from '@/lib/text-style';

import { DrawingView } from './drawing-view';
import { type FigureBodyProps, figureStyles, FigureText } from './figure-parts';
import { ScrollingEquation } from './scrolling-equation';

/** With less room than this beside its symbol, a meaning goes under it. */
const MIN_MEANING_WIDTH = 100;

function getNoteWidth({ contentWidth }: FigureLayout): number {
  return contentWidth - STEP_NUMBER_SIZE - STEP_NUMBER_GAP;
}

interface EquationProps {
  line: FigureOfKind<'equations'>['lines'][number];
  isCentered: boolean;
  layout: FigureLayout;
}

function Equation({ line: { typeset, plainText }, isCentered, layout }: EquationProps) {
  if (!typeset) {
    return (
      <FigureText
        lineWidth={getNoteWidth(layout)}
        variant="slideCaptionLong"
        align={isCentered ? 'center' : 'left'}
      >
        {plainText}
      </FigureText>
    );
  }
  const drawing = drawEquation(typeset, getEquationScale(typeset, layout));
  if (Math.floor(drawing.width) > layout.contentWidth) {
    return <ScrollingEquation drawing={drawing} layout={layout} />;
  }
  return <DrawingView drawing={drawing} style={[styles.equation, isCentered && styles.centered]} />;
}

function SymbolList({ figure: { symbols }, layout }: FigureBodyProps<'equations'>) {
  const { colors, direction } = layout;
  const boxWidth = getSymbolBoxWidth(symbols, layout);
  const minWidth = MIN_MEANING_WIDTH * layout.fontScale;
  const remainingWidth = layout.contentWidth - boxWidth - STEP_NUMBER_GAP;
  const meaningWidth = remainingWidth < minWidth ? layout.contentWidth : remainingWidth;

  return (
    <View style={[styles.symbols, figureStyles.partDivider, { backgroundColor: colors.themeTint }]}>
      {symbols.map(({ symbol, meaning }, symbolIndex) => (
        <View key={symbolIndex} style={[styles.row, styles.symbolRow, getRowDirectionStyle(direction)]}>
          <View style={[styles.symbolBox, figureStyles.outlined, { minWidth: boxWidth }]}>
            <FigureText
              lineWidth={layout.contentWidth}
              variant="figureLabel"
              align="center"
              style={{ color: colors.themeTextOnLight }}
            >
              {symbol}
            </FigureText>
          </View>
          <FigureText lineWidth={meaningWidth} style={[styles.rowText, { minWidth }]}>
            {meaning}
          </FigureText>
        </View>
      ))}
    </View>
  );
}

export function EquationsBody({ figure, layout }: FigureBodyProps<'equations'>) {
  const { colors, direction } = layout;
  const isSingleLine = figure.lines.length === 1;
  const indent = getEquationIndent(figure.lines, layout);

  return (
    <>
      <View style={styles.lines}>
        {figure.lines.map((line, lineIndex) => (
          <View key={lineIndex} style={[styles.line, lineIndex > 0 && figureStyles.rowDivider]}>
            <View style={[styles.row, getRowDirectionStyle(direction)]}>
              {!isSingleLine && (
                <NumberBox value={lineIndex + 1} size={STEP_NUMBER_SIZE} fill={FIXED_COLORS.captionFill} />
              )}
              <FigureText
                lineWidth={getNoteWidth(layout)}
                align={isSingleLine ? 'center' : START_SIDES[direction]}
                style={[styles.rowText, figureStyles.semiBold, { color: colors.themeTextOnLight }]}
              >
                {line.note}
              </FigureText>
            </View>
            <View testID="equation" style={{ paddingLeft: indent }}>
              <Equation line={line} isCentered={isSingleLine} layout={layout} />
            </View>
          </View>
        ))}
      </View>
      {figure.symbols.length > 0 && <SymbolList figure={figure} layout={layout} />}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: FIGURE_PADDING },
  line: { gap: SPACING.xs, paddingTop: FIGURE_PADDING, paddingBottom: SPACING.sm },
  row: { alignItems: 'flex-start', gap: STEP_NUMBER_GAP },
  rowText: { flex: 1, minWidth: 0, marginTop: 3 },
  equation: { marginVertical: 3 },
  centered: { alignSelf: 'center' },
  symbols: { gap: 6, padding: FIGURE_PADDING },
  symbolRow: { flexWrap: 'wrap', rowGap: 0 },
  symbolBox: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    backgroundColor: FIXED_COLORS.bubbleFill,
  },
});
