import { LICENSES } from '@/constants/licenses';
import { createAppData } from '@/data/app-data';
import { getLessonKey } from '@/data/lessons/lesson-paths';
import { LESSONS_PER_BATCH } from '@/data/library/storage-usage';
import { MIN_AUTOPLAY_SECONDS } from '@/data/settings/settings-store';
import { IMAGE_BYTES } from '@tests/support/fake-api-client';
import { flushPromises, generateLesson, launchApp, relaunchApp, type TestApp } from '@tests/support/test-app';

import packageJson from '../../package.json';

const LESSON_SIZE_BYTES = 12 * IMAGE_BYTES.length;

function measureUsage(app: TestApp) {
  return app.data.lessons.measureStorageUsage(new AbortController().signal);
}

afterEach(() => jest.useRealTimers());

describe('loadSettings', () => {
  it('keeps the voice of version 1 settings', async () => {
    const app = await launchApp();
    const value = { defaultThemeId: 'space', voiceId: 'daniel', speechRate: 1, autoplaySeconds: 6 };
    app.disk.values.set('settings', JSON.stringify({ schemaVersion: 1, value }));

    const { settings } = (await relaunchApp(app)).data;

    expect(settings.settings$.voiceIds.peek()).toEqual(['daniel']);
  });

  it('runs again when the library is retried after a failed launch', async () => {
    const previousApp = await launchApp();
    await generateLesson(previousApp);
    await previousApp.data.settings.updateSettings({ autoplaySeconds: 9 });
    const data = createAppData(previousApp.services, previousApp.api);
    previousApp.disk.faults.read = () => true;
    await data.loadStoredData();
    previousApp.disk.faults.read = undefined;

    await data.lessons.loadLibrary();
    await flushPromises();

    expect(data.settings.settings$.autoplaySeconds.peek()).toBe(9);
  });
});

describe('unreadable settings', () => {
  const corruptSpeechRate = (text: string) => text.replace('"speechRate":1', '"speechRate":9');
  const truncateText = (text: string) => text.slice(0, 20);
  const raiseVersion = (text: string) => text.replace('"schemaVersion":2', '"schemaVersion":99');

  async function launchWithEditedSettings(editText: (text: string) => string) {
    const app = await launchApp();
    await app.data.settings.updateSettings({ defaultThemeId: 'space' });
    app.disk.values.set('settings', editText(app.disk.values.get('settings')!));
    return relaunchApp(app);
  }

  it('reset only the corrupt field', async () => {
    const { settings } = (await launchWithEditedSettings(corruptSpeechRate)).data;

    expect(settings.settings$.peek()).toMatchObject({ defaultThemeId: 'space', speechRate: 1 });
  });

  it.each([corruptSpeechRate, truncateText])('are reported as reset after %p', async (editText) => {
    const { settings } = (await launchWithEditedSettings(editText)).data;

    expect(settings.wasReset$.peek()).toBe(true);
  });

  it('are not reported again after confirmReset', async () => {
    const app = await launchWithEditedSettings(truncateText);

    await app.data.settings.confirmReset();

    expect((await relaunchApp(app)).data.settings.wasReset$.peek()).toBe(false);
  });

  it('refuse a change if they are newer', async () => {
    const { settings } = (await launchWithEditedSettings(raiseVersion)).data;

    await expect(settings.updateSettings({ speechRate: 1.5 })).rejects.toMatchObject({ code: 'data_newer' });
  });
});

describe('saveVoice', () => {
  it.each([
    ['samantha', ['samantha', 'monica']],
    [null, ['monica']],
  ])('replaces only the voice of the same language with voiceId=%s', async (voiceId, expectedVoiceIds) => {
    const { settings } = (await launchApp()).data;
    await settings.updateSettings({ voiceIds: ['monica', 'daniel'] });

    await settings.saveVoice(voiceId, ['daniel', 'samantha']);

    expect(settings.settings$.voiceIds.peek()).toEqual(expectedVoiceIds);
  });
});

describe('adjustAutoplaySeconds', () => {
  it('applies every one of several concurrent calls', async () => {
    const { settings } = (await launchApp()).data;

    await Promise.all([1, 1, 1].map(settings.adjustAutoplaySeconds));

    expect(settings.settings$.autoplaySeconds.peek()).toBe(9);
  });

  it('stops at MIN_AUTOPLAY_SECONDS', async () => {
    const { settings } = (await launchApp()).data;

    await settings.adjustAutoplaySeconds(-10);

    expect(settings.settings$.autoplaySeconds.peek()).toBe(MIN_AUTOPLAY_SECONDS);
  });
});

describe('measureStorageUsage', () => {
  it('adds up file sizes by theme, largest first', async () => {
    const app = await launchApp();
    for (const themeId of ['space', 'pirates', 'pirates']) await generateLesson(app, { themeId });

    expect(await measureUsage(app)).toEqual({
      totalBytes: 3 * LESSON_SIZE_BYTES,
      themeUsages: [
        { themeId: 'pirates', sizeBytes: 2 * LESSON_SIZE_BYTES },
        { themeId: 'space', sizeBytes: LESSON_SIZE_BYTES },
      ],
    });
  });

  it('includes the files of an unreadable lesson', async () => {
    const app = await launchApp();
    app.disk.values.set(getLessonKey(await generateLesson(app), 'record'), 'corrupt');

    const { themeUsages } = await measureUsage(await relaunchApp(app));

    expect(themeUsages).toEqual([{ themeId: null, sizeBytes: LESSON_SIZE_BYTES }]);
  });

  it('yields to the event loop after LESSONS_PER_BATCH directories', async () => {
    const app = await launchApp();
    for (let index = 0; index <= LESSONS_PER_BATCH; index += 1) await generateLesson(app);
    const listFiles = jest.spyOn(app.services.fileStore, 'listFiles');
    jest.useFakeTimers();

    void measureUsage(app);
    jest.runOnlyPendingTimers();
    await flushPromises();

    expect(listFiles).toHaveBeenCalledTimes(LESSONS_PER_BATCH);
  });
});

describe('LICENSES', () => {
  it('lists every dependency of the app', async () => {
    expect(LICENSES.map(({ name }) => name)).toEqual(
      expect.arrayContaining(Object.keys(packageJson.dependencies)),
    );
  });

  it.each(['bricolage-grotesque', 'shantell-sans'])('includes the font license of %s', async (fontName) => {
    expect(LICENSES.find(({ name }) => name.endsWith(fontName))?.text).toContain('SIL OPEN FONT LICENSE');
  });
});
