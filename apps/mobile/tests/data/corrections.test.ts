import { type Correction, createTextChange } from '@/data/corrections/corrections';
import { applyFigureTexts } from '@/data/lessons/content-edits';
import type { FigureOfKind } from '@/data/lessons/figure-schemas';
import type { LessonContent } from '@/data/lessons/lesson-schemas';
import { deferResponses, SAMPLE_EXPLANATION, sendParts } from '@tests/support/fake-api-client';
import { createSampleResponse } from '@tests/support/sample-response';
import { launchWithChangedLesson, truncateContent } from '@tests/support/stored-lesson';
import {
  flushPromises,
  generateLesson,
  getRecord,
  launchApp,
  loadPanel,
  relaunchApp,
  type TestApp,
} from '@tests/support/test-app';

const BASE_FIGURE = { title: 'How long', guideComment: 'Long!', narration: 'A long time.' };
const TYPESET = { width: 10, height: 10, pathData: 'M0 0Z' };
const EQUATIONS: FigureOfKind<'equations'> = {
  ...BASE_FIGURE,
  kind: 'equations',
  lines: [
    { latex: 't_0=476', plainText: 't₀ = 476', note: 'The West', typeset: TYPESET },
    { latex: 't_1=1453', plainText: 't₁ = 1453', note: 'The East', typeset: TYPESET },
  ],
  symbols: [],
};
const EDIT = { oldText: 'It fell in 476.', newText: 'It fell in 480.' };

function addOldFact(content: LessonContent): LessonContent {
  const panel = { ...content.panels[0]!, narration: 'The year was 476.', figure: EQUATIONS };
  return { ...content, panels: content.panels.with(0, panel) };
}

async function launchWithOffer(transformContent = addOldFact) {
  const { app, lessonId } = await launchWithChangedLesson(transformContent);
  const { corrections, lessons } = app.data;
  const offer = await corrections.createOffer({ lessonId, subject: 'panel 1', edits: [EDIT] });
  return {
    app,
    lessonId,
    offer,
    content: await lessons.loadContent(lessonId),
    reloadContent: async () => (await relaunchApp(app)).data.lessons.loadContent(lessonId),
    applyCorrections: (selection: Correction[] = offer.exactCorrections) =>
      corrections.applyChanges(lessonId, selection.map(createTextChange)),
  };
}

async function listExactChanges(app: TestApp, lessonId: string) {
  const offer = await app.data.corrections.createOffer({ lessonId, subject: 'panel 1', edits: [EDIT] });
  return offer.exactCorrections.map(createTextChange);
}

it('changes only the selected texts', async () => {
  const { offer, content, applyCorrections, reloadContent } = await launchWithOffer();

  await applyCorrections(offer.exactCorrections.slice(0, 1));

  const panels = content.panels.with(0, { ...content.panels[0]!, narration: 'The year was 480.' });
  expect(await reloadContent()).toEqual({ ...content, panels });
});

it('skips a text that changed after the offer', async () => {
  const { app, lessonId, content, applyCorrections, reloadContent } = await launchWithOffer();
  await app.data.lessons.editPanel(lessonId, content.panels[0]!.id, { narration: 'Newer, 476.' });

  await applyCorrections();

  expect((await reloadContent()).panels[0]!.narration).toBe('Newer, 476.');
});

it('drops the typesetting and latex of only the corrected equation', async () => {
  const { applyCorrections, reloadContent } = await launchWithOffer();

  await applyCorrections();

  expect((await reloadContent()).panels[0]!.figure).toMatchObject({
    lines: [{ latex: 't₀ = 480', plainText: 't₀ = 480', typeset: null }, EQUATIONS.lines[1]],
  });
});

it('restores texts and typesetting on undo', async () => {
  const { app, lessonId, content, applyCorrections, reloadContent } = await launchWithOffer();
  const undoChanges = await applyCorrections();

  await app.data.corrections.applyChanges(lessonId, undoChanges);

  expect(await reloadContent()).toEqual(content);
});

describe('a generated title', () => {
  const addOldTitle = (content: LessonContent) => ({ ...content, generatedTitle: 'Rome in 476' });

  it('is corrected in the record', async () => {
    const { app, lessonId, applyCorrections } = await launchWithOffer(addOldTitle);

    await applyCorrections();

    expect(getRecord(await relaunchApp(app), lessonId)?.title).toBe('Rome in 480');
  });

  it('is corrected in the content', async () => {
    const { applyCorrections, reloadContent } = await launchWithOffer(addOldTitle);

    await applyCorrections();

    expect((await reloadContent()).generatedTitle).toBe('Rome in 480');
  });
});

it('corrects a saved explanation, but not the question that the learner typed', async () => {
  const app = await launchApp();
  const lessonId = await generateLesson(app);
  app.api.generateExplanation.mockResolvedValue({ ...SAMPLE_EXPLANATION, bubbles: ['Think of 476.'] });
  await app.data.explanations.generateExplanation(
    { kind: 'panel', panel: await loadPanel(app, lessonId, 0) },
    { mode: 'question', question: 'Why 476?' },
  );
  const changes = await listExactChanges(app, lessonId);

  await app.data.corrections.applyChanges(lessonId, changes);

  expect((await loadPanel(await relaunchApp(app), lessonId, 0)).explanations).toMatchObject([
    { question: 'Why 476?', bubbles: ['Think of 480.'] },
  ]);
});

it('loses neither a correction nor a panel during a stream', async () => {
  const app = await launchApp();
  const responses = deferResponses(app.api.generateLesson);
  const lessonId = await generateLesson(app);
  sendParts(app.api, 3);
  await flushPromises();
  const { id } = await loadPanel(app, lessonId, 0);
  await app.data.lessons.editPanel(lessonId, id, { narration: 'The year was 476.' });
  const changes = await listExactChanges(app, lessonId);

  sendParts(app.api);
  await app.data.corrections.applyChanges(lessonId, changes);
  responses[0]!.resolve(createSampleResponse());
  await flushPromises();

  const { panels } = await (await relaunchApp(app)).data.lessons.loadContent(lessonId);
  const sampleNarrations = createSampleResponse().panels.map(({ narration }) => narration);
  expect(panels.map(({ narration }) => narration)).toEqual(sampleNarrations.with(0, 'The year was 480.'));
});

it('corrects an unfinished lesson', async () => {
  const { applyCorrections, reloadContent } = await launchWithOffer((content) =>
    truncateContent(addOldFact(content)),
  );

  await applyCorrections();

  expect((await reloadContent()).panels[0]!.narration).toBe('The year was 480.');
});

it('reports that the offer is for an unfinished lesson', async () => {
  const { offer } = await launchWithOffer(truncateContent);

  expect(offer.isContentComplete).toBe(false);
});

it('applies a rewording on top of the exact correction of the same text', async () => {
  const { app, offer, applyCorrections, reloadContent } = await launchWithOffer();
  app.api.findCorrections.mockImplementation(async ({ texts }) => ({
    texts: texts.map(({ id, text }) => ({ id, text: text.replace('The year was', 'It was') })),
  }));
  const rewordings = await app.data.corrections.findRewordings(offer, new AbortController().signal);

  await applyCorrections([...offer.exactCorrections, ...rewordings]);

  expect((await reloadContent()).panels[0]!.narration).toBe('It was 480.');
});

describe('applyFigureTexts', () => {
  it('keeps the typesetting of an equation whose note is edited', () => {
    const figure = applyFigureTexts(EQUATIONS, { 'lines.0.plainText': 't₀ = 476', 'lines.0.note': 'Rome' });

    expect(figure).toMatchObject({ lines: [{ ...EQUATIONS.lines[0], note: 'Rome' }, EQUATIONS.lines[1]] });
  });

  it('stores the value of a bar as a number', () => {
    const chart: FigureOfKind<'bar_chart'> = {
      ...BASE_FIGURE,
      kind: 'bar_chart',
      unit: '%',
      bars: [{ label: 'Silver', value: 90 }],
    };

    expect(applyFigureTexts(chart, { 'bars.0.value': '2.50' })).toMatchObject({ bars: [{ value: 2.5 }] });
  });
});
