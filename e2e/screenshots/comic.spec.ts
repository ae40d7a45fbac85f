import type { LessonContent, Panel } from '@/data/lessons/lesson-schemas';

import { expect, test } from '../support/fixtures';
import { DRAWN_LESSON_NAMES, seedDrawnLesson } from '../support/seed-drawn-lesson';
import { getPanel, openQuestion, scrollToEnd } from '../support/viewer';

/** Taller than any drawn lesson, so that the list renders every row. */
const FULL_LENGTH_HEIGHT = 13_500;
const TRANSLATIONS = {
  arabic: { languageTag: 'ar', term: 'الوراثية', text: 'DNA يحمل المعلومات الوراثية في كل خلية حية.' },
  japanese: { languageTag: 'ja', term: '光合成', text: '植物は光合成で、水と二酸化炭素から糖を作ります。' },
};

function setImageStatus(imageStatus: Panel['imageStatus']) {
  return (content: LessonContent) => ({
    ...content,
    sections: content.sections.map((section) => ({ ...section, question: null })),
    panels: content.panels.map((panel) => ({ ...panel, imageStatus, imageName: null, figure: null })),
  });
}

function translateContent({ languageTag, term, text }: typeof TRANSLATIONS.arabic) {
  const choices = Array(3).fill({ text, feedback: text });
  const question = { text, choices, correctChoiceIndex: 0, selectedChoiceIndexes: [1] };
  const keyTerms = [{ term, definition: text }];
  return (content: LessonContent) => ({
    ...content,
    languageTag,
    generatedTitle: text,
    sections: content.sections.map((section) => ({ ...section, heading: text, keyTerms, question })),
    panels: content.panels.map((panel) => ({
      ...panel,
      caption: text,
      bubbles: panel.bubbles.map((bubble) => ({ ...bubble, text })),
      figure: null,
    })),
  });
}

/** Each entry of `firstTries` says whether that section's first try is correct. Later sections are skipped. */
function answerQuestions(firstTries: boolean[]) {
  return (content: LessonContent) => {
    firstTries.forEach((isCorrect, sectionIndex) => {
      const question = content.sections[sectionIndex]!.question!;
      question.selectedChoiceIndexes = [(question.correctChoiceIndex + (isCorrect ? 0 : 1)) % 3];
    });
    return content;
  };
}

test.describe('full length', () => {
  test.use({ deviceScaleFactor: 1 });
  test.beforeEach(({ page, viewport }) =>
    page.setViewportSize({ width: viewport!.width, height: FULL_LENGTH_HEIGHT }),
  );

  for (const name of DRAWN_LESSON_NAMES) {
    test(name, async ({ page, device, captureScreen }) => {
      const { id } = await seedDrawnLesson(device, name);
      await page.goto(`/lesson/${id}`);
      await expect(getPanel(page, 10)).toBeVisible();
      await captureScreen(`comic-full-${name}`);
    });
  }

  const variants = {
    pending: setImageStatus('pending'),
    failed: setImageStatus('failed'),
    arabic: translateContent(TRANSLATIONS.arabic),
    japanese: translateContent(TRANSLATIONS.japanese),
  };
  for (const [name, transformContent] of Object.entries(variants)) {
    test(name, async ({ page, device, captureScreen }) => {
      const status = name === 'pending' ? 'interrupted' : 'ready';
      const { id } = await seedDrawnLesson(device, 'photosynthesis', { status, transformContent });
      await page.goto(`/lesson/${id}`);
      await expect(getPanel(page, 10)).toBeVisible();
      await captureScreen(`comic-full-${name}`);
    });
  }
});

for (const [suffix, fontScale] of Object.entries({ '': 1, '-large-text': 2 })) {
  test.describe(`fontScale=${fontScale}`, () => {
    test.beforeEach(({ device }) => device.setOptions({ fontScale }));

    test('key term', async ({ page, device, captureScreen }) => {
      const { id } = await seedDrawnLesson(device, 'photosynthesis');
      await page.goto(`/lesson/${id}?panelIndex=2`);
      await expect(getPanel(page, 3)).toBeInViewport();
      await captureScreen(`shot-insert${suffix}`);
      await getPanel(page, 3).getByText('stomata', { exact: true }).tap();
      await captureScreen(`key-term${suffix}`);
    });

    test('question', async ({ page, device, captureScreen }) => {
      const question = await openQuestion(page, await seedDrawnLesson(device, 'photosynthesis'), 3);
      await captureScreen(`question-unanswered${suffix}`);
      await question.getByRole('button', { name: 'Minerals' }).tap();
      await captureScreen(`question-wrong${suffix}`);
      await question.getByRole('button', { name: 'Carbon dioxide' }).tap();
      await captureScreen(`question-second-try${suffix}`);
    });

    test('score', async ({ page, device, captureScreen }) => {
      const transformContent = answerQuestions([true, false, true]);
      await openQuestion(page, await seedDrawnLesson(device, 'photosynthesis', { transformContent }), 4);
      await scrollToEnd(page);
      await captureScreen(`end-score${suffix}`);
    });
  });
}

test('perfect score', async ({ page, device, captureScreen }) => {
  const transformContent = answerQuestions([true, true, true, true]);
  await openQuestion(page, await seedDrawnLesson(device, 'black-holes', { transformContent }), 4);
  await captureScreen('question-right');
  await scrollToEnd(page);
  await captureScreen('end-perfect');
});

test('figure options', async ({ page, device, captureScreen }) => {
  const { id } = await seedDrawnLesson(device, 'fall-of-rome');
  await page.goto(`/lesson/${id}?panelIndex=1&anchor=figure`);
  await page.getByRole('button', { name: /Options for the figure.*peak/ }).tap();
  await captureScreen('figure-options');
});
