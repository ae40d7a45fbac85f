import type { Explanation } from '@/data/lessons/explanation-schemas';
import type { LessonContent } from '@/data/lessons/lesson-schemas';

import { openExplainSheet, sendQuestion } from '../support/explain-sheet';
import { expect, test } from '../support/fixtures';
import { seedCards } from '../support/seed-cards';
import { seedDrawnLesson } from '../support/seed-drawn-lesson';
import { getPanel } from '../support/viewer';

/** The fake provider writes no figure, so each figure gets a stored answer that repeats it. */
function addFigureExplanations(content: LessonContent): LessonContent {
  const explanation: Omit<Explanation, 'figure'> = {
    id: 'explanation',
    subjectKind: 'figure',
    subjectCardId: null,
    mode: 'question',
    question: 'How do you get 18 oxygens?',
    bubbles: ['The big number counts molecules. The small one counts atoms in each. Multiply, then add.'],
    isBeyondLesson: false,
    card: { question: 'How many oxygen atoms are in 6 CO₂?', answer: '12', explanation: '', hint: '' },
    addedCardId: null,
  };
  const panels = content.panels.map((panel) =>
    panel.figure ? { ...panel, explanations: [{ ...explanation, figure: panel.figure }] } : panel,
  );
  return { ...content, panels };
}

for (const fontScale of [1, 2]) {
  test.describe(`${fontScale}x text`, () => {
    test.beforeEach(({ device }) => device.setOptions({ fontScale }));

    test('explain states', async ({ page, device, api, captureScreen }) => {
      const { id } = await seedDrawnLesson(device, 'photosynthesis');
      const kinds = ['slow_reply', 'rate_limited', 'safety', 'learner_at_risk'] as const;
      await api.setFaults({ faults: kinds.map((kind) => ({ route: 'explanation', kind })) });
      const sheet = await openExplainSheet(page, id, 6);
      await captureScreen(`explain-start-${fontScale}x`);

      await sheet.getByRole('button', { name: 'Simpler' }).tap();
      await captureScreen(`explain-loading-${fontScale}x`);
      await sheet.getByRole('button', { name: 'Cancel' }).tap();

      const textsByState = {
        error: 'Too many requests',
        refused: 'can’t be answered',
        support: 'You matter',
      };
      for (const [state, expectedText] of Object.entries(textsByState)) {
        await sendQuestion(sheet, 'Why does the plant need two different carriers?');
        await expect(sheet).toContainText(expectedText);
        await captureScreen(`explain-${state}-${fontScale}x`);
      }
      await expect(sheet.getByRole('link', { name: 'Find a helpline' })).toBeInViewport({ ratio: 1 });
    });

    test('explain answers', async ({ page, device, captureScreen }) => {
      const { id } = await seedDrawnLesson(device, 'photosynthesis');
      const sheet = await openExplainSheet(page, id, 6);
      await sheet.getByRole('button', { name: 'Simpler' }).tap();
      await expect(sheet.getByText('they crack water apart')).toBeVisible();
      await captureScreen(`explain-answer-${fontScale}x`);

      await sendQuestion(sheet, 'Where does the oxygen come from?');
      await expect(sheet).toContainText('No AI key is set');
      await captureScreen(`explain-three-bubbles-${fontScale}x`);
      await sheet.getByRole('button', { name: 'Make this a card' }).tap();

      await sheet.getByRole('button', { expanded: true }).tap();
      await device.setOnline(false);
      await captureScreen(`explain-offline-${fontScale}x`);

      await sheet.getByRole('button', { name: 'Close', exact: true }).tap();
      await getPanel(page, 6).getByRole('button', { name: 'Where does the oxygen' }).tap();
      await getPanel(page, 6).getByText('Added to your flashcards').scrollIntoViewIfNeeded();
      await captureScreen(`explain-saved-${fontScale}x`);
      await page.getByRole('button', { name: 'Delete answer' }).tap();
      await captureScreen(`explain-delete-${fontScale}x`);
    });

    test('explain a figure and a card', async ({ page, device, captureScreen }) => {
      const lesson = await seedDrawnLesson(device, 'photosynthesis', {
        transformContent: addFigureExplanations,
      });
      await seedCards(device, lesson);
      const { order, figure } = lesson.content.panels.find((panel) => panel.figure?.kind === 'equations')!;
      await page.goto(`/lesson/${lesson.id}?panelIndex=${order}&anchor=figure`);
      await page.getByRole('button', { name: `Explain the figure “${figure!.title}”` }).tap();
      await captureScreen(`explain-figure-${fontScale}x`);

      await page.goto(`/lesson/${lesson.id}/flashcards`);
      await page.getByRole('button', { name: 'Show answer' }).tap();
      await captureScreen(`explain-card-back-${fontScale}x`);
      await page.getByRole('button', { name: 'Explain this card' }).tap();
      await page.getByRole('button', { name: 'An example' }).tap();
      await page.getByRole('button', { name: 'Make this a card' }).tap();
      await expect(page.getByText('Added to your flashcards')).toBeVisible();
      await captureScreen(`explain-card-${fontScale}x`);
    });
  });
}
