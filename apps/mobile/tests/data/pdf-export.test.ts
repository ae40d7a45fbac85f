import {
  getImagePath,
  generateLesson,
  launchApp,
  loadPanel,
  relaunchApp,
  type TestApp,
} from '@tests/support/test-app';

const PANEL_COUNT = 12;

async function exportHtml(app: TestApp, lessonId: string) {
  await app.data.pdf.sharePdf(lessonId, { areOmissionsAccepted: true });
  return app.services.sharing.sharePdf.mock.lastCall![0].html;
}

describe('PDF export', () => {
  let app: TestApp;
  let lessonId: string;

  beforeEach(async () => {
    app = await launchApp();
    lessonId = await generateLesson(app);
  });

  it('embeds the image of each panel, in order', async () => {
    const { panels } = await app.data.lessons.loadContent(lessonId);

    const html = await exportHtml(app, lessonId);

    const images = html.matchAll(/<image id="[^"]+" href="data:image\/jpeg;base64,([^"]+)"/g);
    expect(Array.from(images, (match) => atob(match[1]!))).toEqual(
      panels.map((panel) => app.data.lessons.getImageUri(panel.lessonId, panel.imageName!)),
    );
  });

  it('references nothing outside the document', async () => {
    expect(await exportHtml(app, lessonId)).not.toMatch(/(href="|src="|url\()(?!data:|#)/);
  });

  it('keeps a panel whose image file is missing', async () => {
    app.disk.files.delete(getImagePath(await loadPanel(app, lessonId, 0)));

    const html = await exportHtml(await relaunchApp(app), lessonId);

    expect(html.match(/class="panel"/g)).toHaveLength(PANEL_COUNT);
    expect(html.match(/<image id=/g)).toHaveLength(PANEL_COUNT - 1);
  });

  it('keeps every panel when no image can be decoded', async () => {
    app.services.imageEncoder.encodeJpegBase64.mockResolvedValue(null);

    const html = await exportHtml(app, lessonId);

    expect(html.match(/class="panel"/g)).toHaveLength(PANEL_COUNT);
    expect(html.match(/data:image\/jpeg/g)).toBeNull();
  });

  it('asks before sharing a lesson whose image file is missing', async () => {
    app.services.imageEncoder.encodeJpegBase64.mockResolvedValueOnce(null);

    await app.data.pdf.sharePdf(lessonId);

    expect(app.data.pdf.omissions$.peek()).toMatchObject({ lessonId, missingImageCount: 1 });
    expect(app.services.sharing.sharePdf).not.toHaveBeenCalled();
  });

  it('prints an edited caption', async () => {
    const panel = await loadPanel(app, lessonId, 0);
    await app.data.lessons.editPanel(lessonId, panel.id, { caption: 'Corrected caption', bubbles: [] });

    expect(await exportHtml(app, lessonId)).toContain('Corrected caption');
  });

  it('rejects with lesson_missing for a deleted lesson', async () => {
    await app.data.lessons.deleteLesson(lessonId);

    await expect(app.data.pdf.sharePdf(lessonId)).rejects.toMatchObject({ code: 'lesson_missing' });
  });

  it('opens one share sheet on a double tap', async () => {
    await Promise.all([app.data.pdf.sharePdf(lessonId), app.data.pdf.sharePdf(lessonId)]);

    expect(app.services.sharing.sharePdf).toHaveBeenCalledTimes(1);
  });

  it('resets isSharing after a failure', async () => {
    app.services.sharing.sharePdf.mockRejectedValue(new Error('printing failed'));

    await expect(app.data.pdf.sharePdf(lessonId)).rejects.toMatchObject({ code: 'pdf_failed' });

    expect(app.data.pdf.isSharing$.peek()).toBe(false);
  });
});

describe('the cached copy of an export', () => {
  it('is deleted at launch', async () => {
    const app = await launchApp();

    expect(app.services.sharing.clearCache).toHaveBeenCalledTimes(1);
  });

  it.each(['deleteLesson', 'deleteAllLessons'] as const)('is deleted by %s', async (method) => {
    const app = await launchApp();
    const lessonId = await generateLesson(app);
    app.services.sharing.clearCache.mockClear();

    await app.data.lessons[method](lessonId);

    expect(app.services.sharing.clearCache).toHaveBeenCalledTimes(1);
  });
});
