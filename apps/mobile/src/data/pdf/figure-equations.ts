import { FIXED_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import type { FigureOfKind } from '@/data/lessons/figure-schemas';
import { drawEquation, getEquationIndent, getSymbolBoxWidth } from '@/lib/figures/equations';
import {
  FIGURE_PADDING,
  type FigureLayout,
  STEP_NUMBER_GAP,
  STEP_NUMBER_SIZE,
} from '@/lib/figures/figure-layout';

import { getTextOptions, renderStepNumber, SEMI_BOLD_STYLE, stackParts, stackRows } from './figure-parts';
import { renderDrawing } from './svg-drawing';
import type { Graphic } from './svg-elements';
import {
  alignGraphic,
  fillGraphic,
  frameGraphic,
  joinGraphics,
  padGraphic,
  stackGraphics,
} from './svg-layout';
import { renderLabel, renderParagraph } from './svg-text';

type Equations = FigureOfKind<'equations'>;

/** Paper cannot scroll, so a wide equation shrinks until it fits. */
function renderEquation({ typeset, plainText }: Equations['lines'][number], maxWidth: number): Graphic {
  if (!typeset) return renderLabel(plainText, TEXT_STYLES.slideCaptionLong, maxWidth);
  return renderDrawing(drawEquation(typeset, Math.min(1, maxWidth / typeset.width)));
}

function renderLines({ lines }: Equations, layout: FigureLayout): Graphic {
  const { contentWidth, direction, colors } = layout;
  const noteOptions = getTextOptions(layout, colors.themeTextOnLight);
  const isSingleLine = lines.length === 1;
  const equationWidth = contentWidth - getEquationIndent(lines, layout);

  function renderNote(note: string, lineIndex: number): Graphic {
    if (isSingleLine)
      return renderParagraph(note, SEMI_BOLD_STYLE, contentWidth, { ...noteOptions, align: 'center' });
    const text = renderParagraph(
      note,
      SEMI_BOLD_STYLE,
      contentWidth - STEP_NUMBER_SIZE - STEP_NUMBER_GAP,
      noteOptions,
    );
    return joinGraphics([renderStepNumber(lineIndex), text], { direction, gap: STEP_NUMBER_GAP });
  }

  const rows = lines.map((line, lineIndex) => {
    const equation = alignGraphic(
      renderEquation(line, equationWidth),
      { width: equationWidth },
      isSingleLine ? 'center' : 'left',
    );
    const indentedEquation = alignGraphic(equation, { width: contentWidth }, 'right');
    return stackGraphics([renderNote(line.note, lineIndex), indentedEquation], SPACING.sm);
  });
  return stackRows(rows, FIGURE_PADDING);
}

function renderSymbols({ symbols }: Equations, layout: FigureLayout): Graphic {
  const { contentWidth, direction, colors } = layout;
  const boxWidth = getSymbolBoxWidth(symbols, layout);
  const rows = symbols.map(({ symbol, meaning }) => {
    const symbolText = renderParagraph(symbol, TEXT_STYLES.figureLabel, boxWidth, {
      color: colors.themeTextOnLight,
      align: 'center',
    });
    const box = frameGraphic(padGraphic(symbolText, { x: 0, y: 2 }), { fill: FIXED_COLORS.bubbleFill });
    const meaningText = renderParagraph(
      meaning,
      TEXT_STYLES.caption,
      contentWidth - boxWidth - STEP_NUMBER_GAP,
      getTextOptions(layout),
    );
    return joinGraphics([box, meaningText], { direction, gap: STEP_NUMBER_GAP });
  });
  return fillGraphic(
    padGraphic(stackGraphics(rows, SPACING.sm), { x: FIGURE_PADDING, y: FIGURE_PADDING }),
    colors.themeTint,
  );
}

export function renderEquations(figure: Equations, layout: FigureLayout): Graphic {
  const lines = renderLines(figure, layout);
  return figure.symbols.length > 0 ? stackParts([lines, renderSymbols(figure, layout)]) : lines;
}
