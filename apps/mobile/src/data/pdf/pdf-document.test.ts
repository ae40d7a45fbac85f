import * as fc from 'fast-check';

import { THEMES } from '@/constants/themes';
import { figureSchema } from '@/data/lessons/figure-schemas';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';

import { FIGURE_WIDTH, renderFigure } from './figure';
import { renderPdfDocument } from './pdf-document';
import type { PrintableLesson, PrintablePanel } from './printable-lesson';

/** A lesson with one figure of each kind, in which every text is `text`. */
function createLesson(text: string): PrintableLesson {
  const point = { x: 1, y: 1 };
  const figureBodies = [
    {
      kind: 'equations',
      lines: [{ latex: text, plainText: text, note: text, typeset: null }],
      symbols: [{ symbol: text, meaning: text }],
    },
    { kind: 'process', isCycle: true, steps: Array(3).fill({ label: text, detail: text }) },
    { kind: 'timeline', events: [{ date: text, label: text }] },
    { kind: 'comparison', columns: [text, text], rows: [{ label: text, cells: [text, text] }] },
    {
      kind: 'line_chart',
      xLabel: text,
      yLabel: text,
      series: [{ name: text, isCurved: true, points: [point, point] }],
      markers: [{ ...point, label: text }],
    },
    { kind: 'bar_chart', unit: text, bars: [{ label: text, value: 0 }] },
  ];
  const panels = figureBodies.map((body, order): PrintablePanel => ({
    id: `panel-${order}`,
    lessonId: 'lesson',
    sectionId: 'section',
    order,
    imageName: null,
    imageStatus: 'failed',
    imageUri: null,
    shot: 'two_shot',
    caption: text,
    bubbles: [{ speaker: text, text }],
    slideCaption: text,
    narration: text,
    sceneDescription: text,
    explanations: [],
    figure: figureSchema.parse({ title: text, guideComment: text, narration: text, ...body }),
  }));
  const section = {
    id: 'section',
    lessonId: 'lesson',
    order: 0,
    heading: text,
    bodyText: text,
    narration: text,
    keyTerms: [{ term: text, definition: text }],
    sourcePages: [1],
    question: { text, choices: [{ text, feedback: text }], correctChoiceIndex: 0, selectedChoiceIndexes: [] },
  };
  return {
    record: {
      title: text,
      sequenceNumber: 1,
      sourceName: text,
      sourceFormat: 'pdf',
      isContentComplete: true,
    } as LessonRecord,
    theme: THEMES[0],
    generatedTitle: text,
    languageTag: 'en',
    summary: text,
    omittedTopics: [{ topic: text, sourcePages: [2] }],
    sourceErrors: [text],
    sections: [section],
    panels,
  };
}

function renderHtml(lesson: PrintableLesson) {
  return renderPdfDocument(lesson, { fonts: [], characterImages: [] });
}

function listHeadings(lesson: PrintableLesson) {
  return renderHtml(lesson).match(/(?<=<h[23]>)[^<]+/g);
}

describe('renderPdfDocument', () => {
  it('has the revision sheet, the transcript and then the answers', () => {
    expect(listHeadings(createLesson('Leaf'))).toEqual([
      'Summary',
      'Check your notes',
      'Key terms',
      'Not covered',
      'Figures',
      'Transcript',
      'Answers',
    ]);
  });

  it('escapes every text', () => {
    expect(renderHtml(createLesson('"><script>'))).not.toContain('<script>');
  });

  it('keeps the case of every text', () => {
    expect(new Set(renderHtml(createLesson('Aa×mg!')).match(/Aa×mg!/gi))).toEqual(new Set(['Aa×mg!']));
  });

  it.each(['', 'W'.repeat(200), '光'.repeat(200)])(
    'has only finite coordinates for the text "%s"',
    (text) => {
      expect(renderHtml(createLesson(text))).not.toMatch(/NaN|Infinity|undefined/);
    },
  );
});

it('keeps every kind of figure at its width, whatever its text', async () => {
  const texts = fc.oneof(
    fc.lorem({ maxCount: 20 }),
    fc.string({ maxLength: 100, size: 'max' }),
    fc.string({ unit: 'grapheme', maxLength: 100, size: 'max' }),
  );
  const property = fc.property(texts, fc.constantFrom('en', 'ar'), (text, languageTag) => {
    const lesson = { ...createLesson(text), languageTag };
    for (const { figure } of lesson.panels) {
      expect(renderFigure(figure!, lesson, 'comic').width).toBeCloseTo(FIGURE_WIDTH);
    }
  });

  await fc.assert(property, { seed: 20270109, numRuns: 60 });
});

describe('an unfinished lesson', () => {
  const lesson = createLesson('Leaf');
  const unfinishedLesson = {
    ...lesson,
    record: { ...lesson.record, isContentComplete: false },
    summary: '',
    omittedTopics: [],
    sourceErrors: [],
    sections: [{ ...lesson.sections[0]!, bodyText: '', keyTerms: [], question: null }],
  };

  it('does not claim to have ended', () => {
    expect(renderHtml(unfinishedLesson).match(/THE END|TO BE CONTINUED/g)).toEqual(['TO BE CONTINUED']);
  });

  it('omits the parts that are not written', () => {
    expect(listHeadings(unfinishedLesson)).toEqual(['Summary', 'Figures']);
  });
});
