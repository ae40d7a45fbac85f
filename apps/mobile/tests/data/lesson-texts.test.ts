import { createFigureFields } from '@/components/comic/figure-fields';
import type { Figure } from '@/data/lessons/figure-schemas';
import { createEmptyContent, type LessonContent } from '@/data/lessons/lesson-schemas';
import { listFigureTexts, listLessonTexts } from '@/data/lessons/lesson-texts';
import { createCard } from '@tests/support/test-decks';

/** The value of every field that must be listed. */
const BAR_VALUE = 476;
const TEXT = 'text';
const BASE_FIGURE = { title: TEXT, guideComment: TEXT, narration: TEXT };
const FIGURES: Figure[] = [
  {
    ...BASE_FIGURE,
    kind: 'equations',
    lines: [{ latex: 'x^2', plainText: TEXT, note: TEXT, typeset: null }],
    symbols: [{ symbol: TEXT, meaning: TEXT }],
  },
  { ...BASE_FIGURE, kind: 'process', steps: [{ label: TEXT, detail: TEXT }], isCycle: false },
  { ...BASE_FIGURE, kind: 'timeline', events: [{ date: TEXT, label: TEXT }] },
  { ...BASE_FIGURE, kind: 'comparison', columns: [TEXT, TEXT], rows: [{ label: TEXT, cells: [TEXT, TEXT] }] },
  {
    ...BASE_FIGURE,
    kind: 'line_chart',
    xLabel: TEXT,
    yLabel: TEXT,
    series: [{ name: TEXT, isCurved: false, points: [] }],
    markers: [{ x: 0, y: 0, label: TEXT }],
  },
  { ...BASE_FIGURE, kind: 'bar_chart', unit: TEXT, bars: [{ label: TEXT, value: BAR_VALUE }] },
];

const CONTENT: LessonContent = {
  ...createEmptyContent(),
  summary: TEXT,
  omittedTopics: [{ topic: TEXT, sourcePages: [] }],
  sourceErrors: [TEXT],
  sections: [
    {
      id: 'section',
      lessonId: 'lesson',
      order: 0,
      heading: TEXT,
      bodyText: TEXT,
      narration: TEXT,
      keyTerms: [{ term: TEXT, definition: TEXT }],
      sourcePages: [],
      question: {
        text: TEXT,
        choices: [{ text: TEXT, feedback: TEXT }],
        correctChoiceIndex: 0,
        selectedChoiceIndexes: [],
      },
    },
  ],
  panels: FIGURES.map((figure, order) => ({
    id: `panel-${order}`,
    lessonId: 'lesson',
    sectionId: 'section',
    order,
    imageName: null,
    imageStatus: 'pending',
    shot: 'two_shot',
    caption: TEXT,
    bubbles: [{ speaker: 'Pip', text: TEXT }],
    slideCaption: TEXT,
    narration: TEXT,
    sceneDescription: TEXT,
    figure,
    explanations: [
      {
        id: `explanation-${order}`,
        subjectKind: 'panel',
        subjectCardId: null,
        mode: 'question',
        question: 'Why?',
        bubbles: [TEXT, TEXT],
        figure,
        isBeyondLesson: false,
        card: { question: TEXT, answer: TEXT, explanation: TEXT, hint: TEXT },
        addedCardId: null,
      },
    ],
  })),
};

function findTextPaths(value: unknown, path: string[] = []): string[] {
  if (value === TEXT || value === BAR_VALUE) return [path.join('.')];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => findTextPaths(child, [...path, key]));
}

describe('listLessonTexts', () => {
  it('lists every text once, with its property path as its id', () => {
    const card = { ...createCard(), question: TEXT, answer: TEXT, explanation: TEXT, hint: TEXT };
    const values = { record: { title: TEXT }, content: CONTENT, deck: { cards: [card] } };

    const ids = listLessonTexts(values).map(({ id }) => id);

    expect(ids.sort()).toEqual(findTextPaths(values).sort());
  });

  it.each([
    ['content.panels.2.figure.events.0.date', 'figure', 'section', 2],
    ['content.panels.2.figure.narration', 'narration', 'section', 2],
    ['content.sections.0.keyTerms.0.term', 'keyTerm', 'section', null],
    ['content.summary', 'summary', null, null],
  ])('gives %s its kind, section and panel', (id, kind, sectionId, panelIndex) => {
    expect(listLessonTexts({ content: CONTENT })).toContainEqual({
      id,
      kind,
      text: TEXT,
      sectionId,
      panelIndex,
    });
  });

  it.each(FIGURES)('has a distinct form label for each text of a $kind figure', (figure) => {
    const labels = new Set(createFigureFields(figure).map(({ label }) => label));

    expect(labels.size).toBe(listFigureTexts(figure).length);
  });

  it('omits the texts that are not written yet', () => {
    expect(listLessonTexts({ content: createEmptyContent() })).toEqual([]);
  });
});
