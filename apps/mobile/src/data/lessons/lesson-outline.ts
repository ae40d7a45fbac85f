import { joinPanelText } from './content-edits';
import type { Panel, Section } from './lesson-schemas';
import type { SourceFormat } from './request-schemas';

const SECONDS_PER_IMAGE = 8;
const CHARACTERS_PER_SECOND = 15;

export interface OutlineEntry {
  section: Section;
  panelIndexes: number[];
}

export function getOutline(sections: Section[], panels: Panel[]): OutlineEntry[] {
  return sections.map((section) => ({
    section,
    panelIndexes: panels.filter((panel) => panel.sectionId === section.id).map((panel) => panel.order),
  }));
}

export function estimateReadingMinutes(panels: Panel[]): number {
  const characterCount = panels
    .map((panel) => joinPanelText(panel) + (panel.figure?.narration ?? ''))
    .join('').length;
  const seconds = panels.length * SECONDS_PER_IMAGE + characterCount / CHARACTERS_PER_SECOND;
  return Math.ceil(seconds / 60);
}

/** Returns "3 of 10" for index 2, or "3" while `count` is unknown. */
export function formatPosition(index: number, count: number | null): string {
  return count === null ? String(index + 1) : `${index + 1} of ${count}`;
}

/** Returns the panel's position and lettering, one item per line. */
export function describePanel({ order, caption, bubbles }: Panel, panelCount: number | null): string {
  const dialogue = bubbles.map(({ speaker, text }) => `${speaker}: ${text}`);
  return [`Panel ${formatPosition(order, panelCount)}.`, caption, ...dialogue].join('\n');
}

/** For example, "1–2, 5". */
export function joinNumberRanges(numbers: number[]): string {
  const sortedNumbers = [...new Set(numbers)].sort((first, second) => first - second);
  const ranges: { start: number; end: number }[] = [];
  for (const number of sortedNumbers) {
    const lastRange = ranges.at(-1);
    if (lastRange?.end === number - 1) lastRange.end = number;
    else ranges.push({ start: number, end: number });
  }
  return ranges.map(({ start, end }) => (start === end ? start : `${start}–${end}`)).join(', ');
}

/** For example, "Page 3" or "Pages 1–2, 5". */
export function formatNumberRanges(noun: string, numbers: number[]): string {
  return `${new Set(numbers).size === 1 ? noun : `${noun}s`} ${joinNumberRanges(numbers)}`;
}

const PAGE_NOUNS: Partial<Record<SourceFormat, string>> = { pptx: 'Slide', photos: 'Photo' };

/** Returns `null` when the section cites no page of a file. */
export function formatSourcePages(sourcePages: number[], sourceFormat: SourceFormat | null): string | null {
  if (sourceFormat === null || sourcePages.length === 0) return null;
  return formatNumberRanges(PAGE_NOUNS[sourceFormat] ?? 'Page', sourcePages);
}
