import { joinPanelText, type SectionText } from '@/data/lessons/content-edits';
import {
  generateLesson,
  getRecord,
  launchApp,
  loadPanel,
  relaunchApp,
  type TestApp,
} from '@tests/support/test-app';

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

it('redraws a corrected panel from its corrected text', async () => {
  const { app, lessonId, panel } = await launchWithContent();
  await app.data.lessons.editPanel(lessonId, panel.id, { caption: 'Leaves need light.', bubbles: [] });

  await app.data.generator.redrawPanel(await loadPanel(app, lessonId, 0));

  expect(app.api.generateImage.mock.lastCall?.[0].sceneDescription).toBe('Leaves need light.');
});

describe('the slides of a corrected section', () => {
  /** The first section has 2 panels. */
  async function editFirstSection(app: TestApp, lessonId: string, changes: Partial<SectionText>) {
    const [section] = (await app.data.lessons.loadContent(lessonId)).sections;
    await app.data.lessons.editSection(lessonId, section!.id, { ...section!, ...changes });
    return (await app.data.lessons.loadContent(lessonId)).panels;
  }

  it('show and speak its sentences in order', async () => {
    const { app, lessonId } = await launchWithContent();

    const panels = await editFirstSection(app, lessonId, { bodyText: 'One. Two. Three.' });

    expect(panels.slice(0, 2)).toMatchObject([
      { slideCaption: 'One.', narration: 'One. Two.' },
      { slideCaption: 'Three.', narration: 'Three.' },
    ]);
  });

  it('use the lettering of a panel that receives no sentence', async () => {
    const { app, lessonId } = await launchWithContent();

    const [, panel] = await editFirstSection(app, lessonId, { bodyText: 'One.' });

    expect(panel).toMatchObject({ slideCaption: panel!.caption, narration: joinPanelText(panel!) });
  });

  it('keep the text of a corrected panel', async () => {
    const { app, lessonId, panel } = await launchWithContent();
    await app.data.lessons.editPanel(lessonId, panel.id, { caption: 'Corrected.', bubbles: [] });

    const panels = await editFirstSection(await relaunchApp(app), lessonId, { bodyText: 'One. Two.' });

    expect(panels.slice(0, 2).map(({ narration }) => narration)).toEqual(['Corrected.', 'One. Two.']);
  });

  it('are the only slides that change', async () => {
    const { app, lessonId } = await launchWithContent();
    const previousPanels = (await app.data.lessons.loadContent(lessonId)).panels;

    const panels = await editFirstSection(app, lessonId, { bodyText: 'One. Two. Three.' });

    expect(panels.slice(2)).toEqual(previousPanels.slice(2));
  });

  it('are unchanged by a new heading', async () => {
    const { app, lessonId, panel } = await launchWithContent();

    const panels = await editFirstSection(app, lessonId, { heading: 'Inputs' });

    expect(panels[0]).toEqual(panel);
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
