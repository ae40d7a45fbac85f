import { formatSourcePages } from '@/data/lessons/lesson-outline';
import type { Section } from '@/data/lessons/lesson-schemas';

import { type Markup, markup } from './markup';
import type { PrintableLesson } from './printable-lesson';

function renderSection(
  { order, heading, bodyText, sourcePages }: Section,
  sourceName: string | null,
): Markup {
  const sourceLabel = formatSourcePages(sourcePages, sourceName);
  return markup`<section>
    <h3 dir="auto"><span class="number">${order + 1}</span> <span>${heading}</span></h3>
    <p dir="auto">${bodyText}</p>
    ${sourceLabel && markup`<p class="note">${sourceLabel} of <bdi>${sourceName}</bdi></p>`}
  </section>`;
}

/** The summary and the transcript, which the print engine wraps and paginates. */
export function renderTextPages({ summary, sections, record }: PrintableLesson): Markup {
  const [firstSection = null, ...otherSections] = sections.map((section) =>
    renderSection(section, record.sourceName),
  );

  // WebKit ignores `break-after: avoid`, so a heading shares an unbreakable section with its first text.
  return markup`
    <section><h2>Summary</h2><p class="summary" dir="auto">${summary}</p></section>
    <section><h2>Transcript</h2>${firstSection}</section>
    ${otherSections}
    <p class="note">Made with Panelwise, using AI. It can contain mistakes, so check anything important.</p>`;
}
