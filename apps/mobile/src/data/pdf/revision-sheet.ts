import { SPACING } from '@/constants/layout';
import type { Figure } from '@/data/lessons/figure-schemas';
import { formatSourcePages } from '@/data/lessons/lesson-outline';
import { splitIntoBatches } from '@/lib/batches';
import { findTermRanges, splitTextRuns } from '@/lib/term-ranges';
import { getLanguageDirection } from '@/lib/text';

import { renderFigure } from './figure';
import { type Markup, markup } from './markup';
import type { PrintableLesson } from './printable-lesson';
import { padGraphic } from './svg-layout';
import { renderDirection, renderPart, renderTextParagraph } from './text-elements';

function renderSummary({ summary, sections, languageTag }: PrintableLesson): Markup {
  if (!summary) return markup`<p>This lesson isn’t finished, so it has no summary yet.</p>`;
  const terms = sections.flatMap((section) => section.keyTerms.map((keyTerm) => keyTerm.term));
  const runs = splitTextRuns(summary, findTermRanges([summary], terms));
  const text = runs.map((run) => (run.isInRange ? markup`<b>${run.text}</b>` : run.text));
  return markup`<p class="summary" ${renderDirection(summary, languageTag)}>${text}</p>`;
}

function renderInlineFigure(figure: Figure, lesson: PrintableLesson): Markup {
  const { width, height, elements } = padGraphic(renderFigure(figure, lesson, 'plain'), {
    x: SPACING.xs,
    y: SPACING.xs,
  });
  return markup`<svg viewBox="0 0 ${width} ${height}" direction="ltr">${elements}</svg>`;
}

function renderPairs(items: Markup[], languageTag: string): Markup[] {
  const direction = getLanguageDirection(languageTag);
  return splitIntoBatches(items, 2).map(
    ([first = null, second = null]) =>
      markup`<div class="pair" dir="${direction}"><div>${first}</div><div>${second}</div></div>`,
  );
}

/** The parts of the app's Summary, without the empty ones. */
export function renderRevisionSheet(lesson: PrintableLesson): Markup {
  const { languageTag, record } = lesson;
  const sourceErrors = lesson.sourceErrors.map((sourceError) =>
    renderTextParagraph(sourceError, languageTag),
  );
  const keyTerms = lesson.sections
    .flatMap((section) => section.keyTerms)
    .map(
      ({ term, definition }) =>
        markup`<h4 ${renderDirection(term, languageTag)}>${term}</h4>${renderTextParagraph(definition, languageTag)}`,
    );
  const figures = lesson.panels.flatMap(({ figure }) => (figure ? renderInlineFigure(figure, lesson) : []));
  const omittedTopics = lesson.omittedTopics.map(
    ({ topic, sourcePages }) =>
      markup`<p ${renderDirection(topic, languageTag)}>${topic} <bdi class="note">${formatSourcePages(sourcePages, record.sourceFormat)}</bdi></p>`,
  );

  return markup`<div class="revision-sheet">
    ${renderPart(markup`<h2>Summary</h2>`, [renderSummary(lesson)])}
    ${renderPart(markup`<h3>Check your notes</h3>`, sourceErrors)}
    ${renderPart(markup`<h3>Key terms</h3>`, renderPairs(keyTerms, languageTag))}
    ${renderPart(markup`<h3>Not covered</h3><p class="note">These parts of your notes didn’t fit in this lesson.</p>`, omittedTopics)}
    ${renderPart(markup`<h3>Figures</h3>`, renderPairs(figures, languageTag))}
  </div>`;
}
