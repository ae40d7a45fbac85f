import { FIXED_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import type { Question } from '@/data/lessons/lesson-schemas';
import { FRAME_STROKE_WIDTH } from '@/lib/comic/panel-frame';
import { drawLetterBadge } from '@/lib/figures/plot-markers';
import { getLanguageDirection, START_SIDES } from '@/lib/text';
import { getThemeColors } from '@/lib/theme-colors';

import type { PrintableLesson } from './printable-lesson';
import { renderDrawing } from './svg-drawing';
import { addClassName, type Graphic } from './svg-elements';
import { frameGraphic, joinGraphics, padGraphic, stackGraphics } from './svg-layout';
import { renderParagraph } from './svg-text';

const CARD_PADDING = { x: SPACING.lg, y: SPACING.md };
const CHOICE_PADDING = { x: SPACING.sm, y: 5 };
const NOTE_STYLE = { ...TEXT_STYLES.caption, fontSize: 13 };

/** A section's question without its answer, which is at the back of the document. */
export function renderQuestionCard(
  question: Question,
  width: number,
  { theme, languageTag }: PrintableLesson,
): Graphic {
  const direction = getLanguageDirection(languageTag);
  const textOptions = { languageTag, align: START_SIDES[direction] };
  const accentOptions = { ...textOptions, color: getThemeColors(theme, 'light').themeTextOnLight };
  const contentWidth = width - 2 * CARD_PADDING.x;

  const choices = question.choices.map((choice, choiceIndex) => {
    const badge = renderDrawing(drawLetterBadge(choiceIndex));
    const textWidth = contentWidth - 2 * CHOICE_PADDING.x - badge.width - SPACING.sm;
    const text = renderParagraph(choice.text, TEXT_STYLES.caption, textWidth, textOptions);
    const row = joinGraphics([badge, text], { direction, gap: SPACING.sm });
    return frameGraphic(padGraphic(row, CHOICE_PADDING), { fill: FIXED_COLORS.bubbleFill });
  });
  const content = stackGraphics(
    [
      renderParagraph('Your turn', TEXT_STYLES.lettering, contentWidth, accentOptions),
      renderParagraph(question.text, TEXT_STYLES.bubble, contentWidth, textOptions),
      ...choices,
      renderParagraph('The answer is at the back.', NOTE_STYLE, contentWidth, accentOptions),
    ],
    SPACING.sm,
  );
  const card = frameGraphic(padGraphic(content, CARD_PADDING), {
    fill: theme.tintColor,
    strokeWidth: FRAME_STROKE_WIDTH,
  });
  return addClassName(card, 'question');
}
