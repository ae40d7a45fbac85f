import { AppError } from '@/data/errors/app-error';
import type { ExplanationSubject } from '@/data/explanations/explanation-subject';
import { deferResponses, SAMPLE_EXPLANATION, sendParts } from '@tests/support/fake-api-client';
import { createSampleResponse } from '@tests/support/sample-response';
import { addFigureToFirstPanel, launchWithChangedLesson } from '@tests/support/stored-lesson';
import {
  flushPromises,
  generateLesson,
  launchApp,
  loadPanel,
  relaunchApp,
  type TestApp,
} from '@tests/support/test-app';
import { createCard, readStoredCards } from '@tests/support/test-decks';

const SIMPLER = { mode: 'simpler', question: null } as const;

async function loadSubject(app: TestApp, lessonId: string): Promise<ExplanationSubject> {
  return { kind: 'panel', panel: await loadPanel(app, lessonId, 0) };
}

async function launchWithLesson() {
  const app = await launchApp();
  const lessonId = await generateLesson(app);
  return { app, lessonId, subject: await loadSubject(app, lessonId) };
}

async function launchWithExplanation() {
  const { app, lessonId, subject } = await launchWithLesson();
  await app.data.explanations.generateExplanation(subject, SIMPLER);
  const panel = await loadPanel(app, lessonId, 0);
  return { app, lessonId, panel, explanation: panel.explanations[0]! };
}

/** Only the first panel has been written, and it has an explanation. */
async function launchWhileWriting() {
  const app = await launchApp();
  const lessonResponses = deferResponses(app.api.generateLesson);
  const lessonId = await generateLesson(app);
  sendParts(app.api, 3);
  await flushPromises();
  await app.data.explanations.generateExplanation(await loadSubject(app, lessonId), SIMPLER);
  return { app, lessonId, lessonResponses };
}

async function readStoredExplanations(app: TestApp, lessonId: string) {
  return (await loadPanel(await relaunchApp(app), lessonId, 0)).explanations;
}

function getLastRequest(app: TestApp) {
  return app.api.generateExplanation.mock.lastCall![0];
}

describe('the request', () => {
  it('has the language and level of the lesson', async () => {
    const { app, lessonId } = await launchWithChangedLesson(
      (content) => ({ ...content, languageTag: 'es' }),
      {
        educationLevel: 'university',
      },
    );

    await app.data.explanations.generateExplanation(await loadSubject(app, lessonId), SIMPLER);

    expect(getLastRequest(app)).toMatchObject({ languageTag: 'es', educationLevel: 'university' });
  });

  it('has the texts of a figure', async () => {
    const { app, lessonId } = await launchWithChangedLesson(addFigureToFirstPanel);
    const subject = await loadSubject(app, lessonId);

    await app.data.explanations.generateExplanation({ ...subject, kind: 'figure' }, SIMPLER);

    expect(getLastRequest(app).subject.text).toContain('Who found it\n1771\nPriestley’s mint');
  });

  it('has the summary for a card without a section', async () => {
    const { app, lessonId, subject } = await launchWithLesson();
    const card = { ...createCard(), sectionId: null };

    await app.data.explanations.generateExplanation({ ...subject, kind: 'card', card }, SIMPLER);

    const { summary } = await app.data.lessons.loadContent(lessonId);
    expect(getLastRequest(app).section).toMatchObject({ bodyText: summary, panelTexts: [] });
  });

  it('has the previous answer for a typed question', async () => {
    const { app, panel, explanation } = await launchWithExplanation();

    await app.data.explanations.generateExplanation(
      { kind: 'panel', panel },
      { mode: 'question', question: 'Why?' },
    );

    expect(getLastRequest(app).previousAnswer).toEqual({
      question: null,
      text: explanation.bubbles.join('\n'),
    });
  });

  it('has no previous answer about another subject', async () => {
    const { app, panel } = await launchWithExplanation();

    await app.data.explanations.generateExplanation(
      { kind: 'card', panel, card: createCard() },
      { mode: 'question', question: 'Why?' },
    );

    expect(getLastRequest(app)).toMatchObject({ question: 'Why?', previousAnswer: null });
  });

  it('has only the panels of a section that is being written', async () => {
    const { app } = await launchWhileWriting();

    expect(getLastRequest(app).section).toMatchObject({
      bodyText: null,
      panelTexts: [expect.stringContaining('Green plants')],
    });
  });
});

describe('an answer', () => {
  it('is stored with its query', async () => {
    const { app, lessonId } = await launchWithExplanation();

    expect(await readStoredExplanations(app, lessonId)).toMatchObject([
      { ...SAMPLE_EXPLANATION, ...SIMPLER },
    ]);
  });

  it('outlasts the rest of the stream', async () => {
    const { app, lessonId, lessonResponses } = await launchWhileWriting();

    sendParts(app.api);
    lessonResponses[0]!.resolve(createSampleResponse());
    await flushPromises();

    expect(await readStoredExplanations(app, lessonId)).toHaveLength(1);
  });

  it('outlasts a Resume after a restart', async () => {
    const { app: previousApp, lessonId } = await launchWhileWriting();
    const app = await relaunchApp(previousApp);

    await app.data.generator.resumeLesson(lessonId);

    const { panels } = await (await relaunchApp(app)).data.lessons.loadContent(lessonId);
    expect(panels.map(({ explanations }) => explanations.length)).toEqual([1, ...Array(11).fill(0)]);
  });

  it('is not stored after Cancel', async () => {
    const { app, lessonId, subject } = await launchWithLesson();
    const responses = deferResponses(app.api.generateExplanation);
    void app.data.explanations.generateExplanation(subject, SIMPLER);
    await flushPromises();

    await app.data.explanations.cancelGeneration(subject);
    responses[0]!.resolve(SAMPLE_EXPLANATION);
    await flushPromises();

    expect(await readStoredExplanations(app, lessonId)).toEqual([]);
  });

  it('can be deleted', async () => {
    const { app, lessonId, panel, explanation } = await launchWithExplanation();

    await app.data.explanations.deleteExplanation(panel, explanation.id);

    expect(await readStoredExplanations(app, lessonId)).toEqual([]);
  });

  it('leaves nothing if its lesson is deleted first', async () => {
    const { app, lessonId, subject } = await launchWithLesson();
    const { explanations } = app.data;
    const responses = deferResponses(app.api.generateExplanation);
    explanations.setTypedQuestion(subject, 'Why?');
    void explanations.generateExplanation(subject, { mode: 'question', question: 'Why?' });
    await flushPromises();

    await app.data.lessons.deleteLesson(lessonId);
    responses[0]!.resolve(SAMPLE_EXPLANATION);
    await flushPromises();

    expect([...app.disk.values.keys()].filter((key) => key.includes(lessonId))).toEqual([]);
    expect([explanations.generations$.peek(), explanations.typedQuestions$.peek()]).toEqual([{}, {}]);
  });
});

it('keeps the typed question after an error', async () => {
  const { app, subject } = await launchWithLesson();
  const { explanations } = app.data;
  app.api.generateExplanation.mockRejectedValue(new AppError('provider_error', 'status=502'));
  explanations.setTypedQuestion(subject, 'Why?');

  await explanations.generateExplanation(subject, { mode: 'question', question: 'Why?' });

  expect(Object.values(explanations.typedQuestions$.peek())).toEqual(['Why?']);
});

describe('the card of an answer', () => {
  it('is added once by two concurrent calls', async () => {
    const { app, lessonId, panel, explanation } = await launchWithExplanation();
    const { addCard } = app.data.explanations;

    await Promise.all([addCard(panel, explanation), addCard(panel, explanation)]);

    expect(await readStoredCards(app, lessonId)).toMatchObject([
      { ...SAMPLE_EXPLANATION.card, sectionId: panel.sectionId, isCustom: true },
    ]);
  });

  it('is not added again after it was edited', async () => {
    const { app, lessonId, panel, explanation } = await launchWithExplanation();
    await app.data.explanations.addCard(panel, explanation);
    const [card] = await readStoredCards(app, lessonId);
    await app.data.flashcards.editCard(card!, { ...card!, question: 'Edited' });

    await app.data.explanations.addCard(panel, (await readStoredExplanations(app, lessonId))[0]!);

    expect(await readStoredCards(app, lessonId)).toHaveLength(1);
  });

  it('stays when the answer is deleted', async () => {
    const { app, lessonId, panel, explanation } = await launchWithExplanation();
    await app.data.explanations.addCard(panel, explanation);

    await app.data.explanations.deleteExplanation(panel, explanation.id);

    expect(await readStoredCards(app, lessonId)).toHaveLength(1);
  });
});
