import { generateLesson, getRecord, launchApp, loadPanel, relaunchApp } from '@tests/support/test-app';

async function launchWithContent() {
  const app = await launchApp();
  const lessonId = await generateLesson(app);
  const { sections, panels } = await app.data.lessons.loadContent(lessonId);
  const reloadContent = async () => (await relaunchApp(app)).data.lessons.loadContent(lessonId);
  return { app, lessonId, section: sections[0]!, panel: panels[0]!, reloadContent };
}

it('uses the corrected panel text for its slide and narration', async () => {
  const { app, lessonId, panel, reloadContent } = await launchWithContent();

  await app.data.lessons.editPanel(lessonId, panel.id, {
    caption: 'Leaves need light.',
    bubbles: [{ speaker: 'Finn', text: 'And water?' }],
  });

  expect((await reloadContent()).panels[0]).toMatchObject({
    slideCaption: 'Leaves need light.',
    narration: 'Leaves need light.\nAnd water?',
  });
});

it('removes a bubble whose text was cleared', async () => {
  const { app, lessonId, panel } = await launchWithContent();

  await app.data.lessons.editPanel(lessonId, panel.id, {
    caption: 'Light.',
    bubbles: [{ speaker: 'Finn', text: ' ' }],
  });

  expect((await loadPanel(app, lessonId, 0)).bubbles).toEqual([]);
});

it('uses the corrected section text for its narration', async () => {
  const { app, lessonId, section, reloadContent } = await launchWithContent();

  await app.data.lessons.editSection(lessonId, section.id, {
    heading: 'Inputs',
    bodyText: 'Light and water.',
  });

  expect((await reloadContent()).sections[0]).toMatchObject({
    heading: 'Inputs',
    narration: 'Light and water.',
  });
});

it('stores the corrected summary', async () => {
  const { app, lessonId, reloadContent } = await launchWithContent();

  await app.data.lessons.editSummary(lessonId, 'Plants make sugar.');

  expect((await reloadContent()).summary).toBe('Plants make sugar.');
});

it('refuses a title that could not be read back', async () => {
  const { app, lessonId } = await launchWithContent();

  await expect(app.data.lessons.renameLesson(lessonId, '  ')).rejects.toThrow();

  expect(getRecord(await relaunchApp(app), lessonId)?.title).toBe('The Treasure of Photosynthesis');
});
