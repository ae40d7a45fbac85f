import * as fc from 'fast-check';

import { SAMPLES } from '@/constants/samples';
import { THEMES } from '@/constants/themes';
import { SPEECH_RATES } from '@/data/settings/settings-store';
import { createBackupFile, getLessonData, restoreBackup } from '@tests/support/archive-files';
import { COURSE, studyLesson } from '@tests/support/study-lesson';
import { generateLesson, launchApp, type TestApp } from '@tests/support/test-app';

const textArbitrary = fc.string({ unit: 'binary', maxLength: 15 }).map((text) => `A${text}`);
const themeIdArbitrary = fc.constantFrom(...THEMES.map(({ id }) => id));
const lessonArbitrary = fc.record({
  sample: fc.constantFrom(null, null, null, null, null, null, ...SAMPLES),
  themeId: themeIdArbitrary,
  images: fc.array(fc.uint8Array({ minLength: 1, maxLength: 300 }), { maxLength: 12 }),
  title: fc.option(textArbitrary),
  summary: fc.option(textArbitrary),
  hasDeck: fc.boolean(),
  studyIndexes: fc.array(fc.nat(14), { maxLength: 4 }),
  isDeleted: fc.boolean(),
});
const settingsArbitrary = fc.record({
  defaultThemeId: themeIdArbitrary,
  speechRate: fc.constantFrom(...SPEECH_RATES),
  autoplaySeconds: fc.integer({ min: 2, max: 30 }),
});
const courseNamesArbitrary = fc.array(
  textArbitrary.map((name) => name.trim()),
  { maxLength: 3 },
);

type LessonPlan = typeof lessonArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function addLesson(app: TestApp, plan: LessonPlan): Promise<string> {
  const { addSample, flashcards, lessons } = app.data;
  for (const bytes of plan.images) app.api.generateImage.mockResolvedValueOnce(bytes);
  if (plan.sample) await addSample(plan.sample);
  const lessonId = plan.sample?.lessonId ?? (await generateLesson(app, { themeId: plan.themeId }));
  if (plan.title) await lessons.renameLesson(lessonId, plan.title);
  if (plan.summary) await lessons.editSummary(lessonId, plan.summary);
  if (plan.hasDeck) await flashcards.generateDeck(lessonId, 10);
  for (const index of plan.studyIndexes) await studyLesson(app, lessonId, index);
  return lessonId;
}

it('restores, on an empty install, a library that equals the original', async () => {
  const plansArbitrary = fc.array(lessonArbitrary, { minLength: 1, maxLength: 4 });

  await fc.assert(
    fc.asyncProperty(
      plansArbitrary,
      settingsArbitrary,
      courseNamesArbitrary,
      async (plans, settings, names) => {
        const original = await launchApp();
        await original.data.settings.updateSettings(settings);
        for (const [index, name] of names.entries()) {
          await original.data.courses.addCourse({ ...COURSE, id: `course-${index}`, name });
        }
        for (const [index, plan] of plans.entries()) {
          const lessonId = await addLesson(original, plan);
          if (plan.isDeleted && index < plans.length - 1) await original.data.lessons.deleteLesson(lessonId);
        }
        const restored = await launchApp();

        await restoreBackup(restored, await createBackupFile(original));

        expect(getLessonData(restored.disk)).toEqual(getLessonData(original.disk));
        expect(restored.data.courses.getCourses()).toEqual(original.data.courses.getCourses());
        expect(restored.data.settings.settings$.peek()).toEqual(original.data.settings.settings$.peek());
      },
    ),
    { seed: 17, numRuns: 20 },
  );
});
