import { generateLesson, getRecord, launchApp, loadPanel, relaunchApp } from '@tests/support/test-app';

async function launchWithContent() {
  const app = await launchApp();
  const lessonId = await generateLesson(app);
  const { sections, panels } = await app.data.lessons.loadContent(lessonId);
  const reloadContent = async () => (await relaunchApp(app)).data.lessons.loadContent(lessonId);
  return { app, lessonId, section: sections[0]!, panel: panels[0]!, reloadContent };
}

it('changes only the edited field of a panel', async () => {
  const { app, lessonId, panel, reloadContent } = await launchWithContent();
  const content = await reloadContent();

  await app.data.lessons.editPanel(lessonId, panel.id, { caption: 'Leaves need light.' });

  const panels = content.panels.with(0, { ...panel, caption: 'Leaves need light.' });
  expect(await reloadContent()).toEqual({ ...content, panels });
});

it('removes a bubble whose text was cleared', async () => {
  const { app, lessonId, panel } = await launchWithContent();

  await app.data.lessons.editPanel(lessonId, panel.id, {
    caption: 'Light.',
    bubbles: [{ speaker: 'Finn', text: ' ' }],
  });

  expect((await loadPanel(app, lessonId, 0)).bubbles).toEqual([]);
});

it('changes only the edited field of a section', async () => {
  const { app, lessonId, section, reloadContent } = await launchWithContent();
  const content = await reloadContent();

  await app.data.lessons.editSection(lessonId, section.id, { bodyText: 'Light and water.' });

  const sections = content.sections.with(0, { ...section, bodyText: 'Light and water.' });
  expect(await reloadContent()).toEqual({ ...content, sections });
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
