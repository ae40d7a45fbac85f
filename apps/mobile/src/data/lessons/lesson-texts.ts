import { countCharacters } from '@/lib/text';

import type { CardText, Deck } from './deck-schemas';
import type { Explanation } from './explanation-schemas';
import type { Figure } from './figure-schemas';
import {
  type LessonContent,
  type LessonRecord,
  MAX_CAPTION_LENGTH,
  MAX_HEADING_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  type Panel,
  type Section,
} from './lesson-schemas';

export type LessonTextKind =
  | 'title'
  | 'heading'
  | 'caption'
  | 'bubble'
  | 'slideCaption'
  | 'narration'
  | 'sceneDescription'
  | 'figure'
  | 'explanation'
  | 'bodyText'
  | 'keyTerm'
  | 'definition'
  | 'question'
  | 'choice'
  | 'feedback'
  | 'summary'
  | 'omittedTopic'
  | 'sourceError'
  | 'card';

export interface LessonText {
  /** The property path of the text in the lesson's values, such as "content.panels.3.bubbles.0.text". */
  id: string;
  kind: LessonTextKind;
  text: string;
  /** `null` for a text of the whole lesson. */
  sectionId: string | null;
  /** `null` outside a panel and its figure. */
  panelIndex: number | null;
}

interface LessonTextSource {
  record?: Pick<LessonRecord, 'title'>;
  content: LessonContent;
  deck?: Pick<Deck, 'cards'> | null;
}

/** The limits that storage or the server enforces, if lower than `MAX_TEXT_LENGTH`. */
const MAX_LENGTHS_BY_KIND: Partial<Record<LessonTextKind, number>> = {
  title: MAX_TITLE_LENGTH,
  heading: MAX_HEADING_LENGTH,
  caption: MAX_CAPTION_LENGTH,
};

/** `path` is relative to the object that is visited. */
type TextVisitor = (kind: LessonTextKind, path: string, text: string) => void;

/** Omits `latex`, which is markup, and the coordinates of a line chart. */
function visitFigureParts(figure: Figure, visitText: (path: string, text: string) => void): void {
  function visitItems<Field extends string>(
    path: string,
    items: Record<NoInfer<Field>, string | number>[],
    fields: Field[],
  ) {
    items.forEach((item, index) => {
      for (const field of fields) visitText(`${path}.${index}.${field}`, String(item[field]));
    });
  }

  switch (figure.kind) {
    case 'equations':
      visitItems('lines', figure.lines, ['plainText', 'note']);
      visitItems('symbols', figure.symbols, ['symbol', 'meaning']);
      break;
    case 'process':
      visitItems('steps', figure.steps, ['label', 'detail']);
      break;
    case 'timeline':
      visitItems('events', figure.events, ['date', 'label']);
      break;
    case 'comparison':
      figure.columns.forEach((column, index) => visitText(`columns.${index}`, column));
      figure.rows.forEach(({ label, cells }, rowIndex) => {
        visitText(`rows.${rowIndex}.label`, label);
        cells.forEach((cell, index) => visitText(`rows.${rowIndex}.cells.${index}`, cell));
      });
      break;
    case 'line_chart':
      visitText('xLabel', figure.xLabel);
      visitText('yLabel', figure.yLabel);
      visitItems('series', figure.series, ['name']);
      visitItems('markers', figure.markers, ['label']);
      break;
    case 'bar_chart':
      visitText('unit', figure.unit);
      visitItems('bars', figure.bars, ['label', 'value']);
      break;
    default:
      figure satisfies never;
  }
}

/** `path` is relative to `figure`. */
export function listFigureTexts(figure: Figure): { path: string; text: string }[] {
  const texts = [{ path: 'title', text: figure.title }];
  visitFigureParts(figure, (path, text) => texts.push({ path, text }));
  return [
    ...texts,
    { path: 'guideComment', text: figure.guideComment },
    { path: 'narration', text: figure.narration },
  ];
}

function visitRecord(record: Pick<LessonRecord, 'title'>, visitText: TextVisitor): void {
  visitText('title', 'title', record.title);
}

function visitFigure(figure: Figure, visitText: TextVisitor): void {
  for (const { path, text } of listFigureTexts(figure)) {
    visitText(path === 'narration' ? 'narration' : 'figure', `figure.${path}`, text);
  }
}

/** Omits `question`, which is the learner's own words. */
function visitExplanation(
  { bubbles, figure, card }: Explanation,
  visitText: (path: string, text: string) => void,
): void {
  bubbles.forEach((text, index) => visitText(`bubbles.${index}`, text));
  if (figure) visitFigure(figure, (_kind, path, text) => visitText(path, text));
  if (card) visitCard(card, (_kind, path, text) => visitText(`card.${path}`, text));
}

function visitPanel(panel: Panel, visitText: TextVisitor): void {
  visitText('caption', 'caption', panel.caption);
  panel.bubbles.forEach(({ text }, index) => visitText('bubble', `bubbles.${index}.text`, text));
  visitText('slideCaption', 'slideCaption', panel.slideCaption);
  visitText('narration', 'narration', panel.narration);
  visitText('sceneDescription', 'sceneDescription', panel.sceneDescription);
  if (panel.figure) visitFigure(panel.figure, visitText);
  panel.explanations.forEach((explanation, index) =>
    visitExplanation(explanation, (path, text) =>
      visitText('explanation', `explanations.${index}.${path}`, text),
    ),
  );
}

function visitSection(section: Section, visitText: TextVisitor): void {
  visitText('heading', 'heading', section.heading);
  visitText('bodyText', 'bodyText', section.bodyText);
  visitText('narration', 'narration', section.narration);
  section.keyTerms.forEach(({ term, definition }, index) => {
    visitText('keyTerm', `keyTerms.${index}.term`, term);
    visitText('definition', `keyTerms.${index}.definition`, definition);
  });
  if (!section.question) return;

  visitText('question', 'question.text', section.question.text);
  section.question.choices.forEach(({ text, feedback }, index) => {
    visitText('choice', `question.choices.${index}.text`, text);
    visitText('feedback', `question.choices.${index}.feedback`, feedback);
  });
}

function visitSummary(content: LessonContent, visitText: TextVisitor): void {
  visitText('summary', 'summary', content.summary);
  content.omittedTopics.forEach(({ topic }, index) =>
    visitText('omittedTopic', `omittedTopics.${index}.topic`, topic),
  );
  content.sourceErrors.forEach((text, index) => visitText('sourceError', `sourceErrors.${index}`, text));
}

function visitCard(card: CardText, visitText: TextVisitor): void {
  for (const field of ['question', 'answer', 'explanation', 'hint'] as const) {
    visitText('card', field, card[field]);
  }
}

/** Lists every text that is not empty: the title, then those of the sections, panels, summary and cards. */
export function listLessonTexts({ record, content, deck }: LessonTextSource): LessonText[] {
  const texts: LessonText[] = [];

  function createVisitor(
    basePath: string,
    sectionId: string | null = null,
    panelIndex: number | null = null,
  ): TextVisitor {
    return (kind, path, text) => {
      if (text !== '') texts.push({ id: `${basePath}.${path}`, kind, text, sectionId, panelIndex });
    };
  }

  if (record) visitRecord(record, createVisitor('record'));
  content.sections.forEach((section, index) =>
    visitSection(section, createVisitor(`content.sections.${index}`, section.id)),
  );
  content.panels.forEach((panel, index) =>
    visitPanel(panel, createVisitor(`content.panels.${index}`, panel.sectionId, index)),
  );
  visitSummary(content, createVisitor('content'));
  deck?.cards.forEach((card, index) => visitCard(card, createVisitor(`deck.cards.${index}`, card.sectionId)));
  return texts;
}

/** The value of a bar is listed as text, but stored as a number. */
export function isInvalidBarValue(path: string, text: string): boolean {
  return path.endsWith('.value') && !Number.isFinite(Number(text));
}

export function canStoreText({ id, kind }: LessonText, newText: string): boolean {
  const maxLength = MAX_LENGTHS_BY_KIND[kind] ?? MAX_TEXT_LENGTH;
  return countCharacters(newText) <= maxLength && !isInvalidBarValue(id, newText);
}
