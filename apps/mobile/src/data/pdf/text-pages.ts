import { formatSourcePages } from '@/data/lessons/lesson-outline';
import type { Section } from '@/data/lessons/lesson-schemas';
import { getIndexLetter } from '@/lib/figures/plot-markers';

import { type Markup, markup } from './markup';
import type { PrintableLesson } from './printable-lesson';
import { renderRevisionSheet } from './revision-sheet';
import { renderDirection, renderPart, renderTextParagraph } from './text-elements';

function renderNumberedHeading({ order }: Section, text: string, languageTag: string): Markup {
  return markup`<h3 ${renderDirection(text, languageTag)}><span class="number">${order + 1}</span> <span>${text}</span></h3>`;
}

function renderSectionText(section: Section, { record, languageTag }: PrintableLesson): Markup {
  const sourceLabel = formatSourcePages(section.sourcePages, record.sourceFormat);
  return markup`${renderNumberedHeading(section, section.heading, languageTag)}
    ${renderTextParagraph(section.bodyText, languageTag)}
    ${sourceLabel && markup`<p class="note">${sourceLabel} of <bdi>${record.sourceName}</bdi></p>`}`;
}

/** Every choice with its feedback, so that a learner who was wrong reads why. */
function renderAnswer(section: Section, languageTag: string): Markup | null {
  const { question } = section;
  if (!question) return null;
  const choices = question.choices.map(({ text, feedback }, choiceIndex) => {
    const isCorrect = choiceIndex === question.correctChoiceIndex;
    return markup`<div class="choice ${isCorrect ? 'correct' : ''}" ${renderDirection(question.text, languageTag)}>
      <b>${getIndexLetter(choiceIndex)} · ${isCorrect ? 'Right' : 'Wrong'}</b>
      <div>${renderTextParagraph(text, languageTag)}${renderTextParagraph(feedback, languageTag)}</div>
    </div>`;
  });
  return markup`${renderNumberedHeading(section, question.text, languageTag)}${choices}`;
}

/** The revision sheet, the transcript and the answers, which the print engine wraps and paginates. */
export function renderTextPages(lesson: PrintableLesson): Markup {
  const sectionTexts = lesson.sections
    .filter((section) => section.bodyText)
    .map((section) => renderSectionText(section, lesson));
  const answers = lesson.sections.flatMap((section) => renderAnswer(section, lesson.languageTag) ?? []);

  return markup`${renderRevisionSheet(lesson)}
    <div class="transcript">${renderPart(markup`<h2>Transcript</h2>`, sectionTexts)}</div>
    <div class="answers">${renderPart(markup`<h2>Answers</h2>`, answers)}</div>
    <p class="note">Made with Panelwise, using AI. It can contain mistakes, so check anything important.</p>`;
}
