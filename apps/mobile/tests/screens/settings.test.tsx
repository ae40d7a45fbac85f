import { act, fireEvent, screen } from '@testing-library/react-native';

import { getLessonKey } from '@/data/lessons/lesson-paths';
import { MAX_AUTOPLAY_SECONDS } from '@/data/settings/settings-store';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { generateLesson, launchApp, relaunchApp, type TestApp } from '@tests/support/test-app';

// A lesson has 12 images, so it takes 3 MB.
const IMAGE_SIZE_BYTES = 256 * 1024;
const SAVE_ERROR = /Your phone couldn’t save this/;

let app: TestApp;

beforeEach(async () => {
  app = await launchApp();
  app.api.generateImage.mockResolvedValue(new Uint8Array(IMAGE_SIZE_BYTES));
});

describe('default theme', () => {
  it('shows the selected theme in Settings', async () => {
    await renderApp(app, '/settings');

    await pressButton(/^Default theme Tiny Cats/);
    await fireEvent.press(screen.getByRole('radio', { name: /Space/ }));
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Default theme Space/ })).toBeOnTheScreen();
  });

  it('reports a failed save and keeps the previous theme', async () => {
    await renderApp(app, '/default-theme');
    app.disk.faults.write = () => true;

    await fireEvent.press(screen.getByRole('radio', { name: /Space/ }));

    expect(await screen.findByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Tiny Cats/ })).toBeChecked();
  });
});

describe('autoplay', () => {
  it('adds a second for each press', async () => {
    await renderApp(app, '/settings');

    await pressButton('More time per slide');
    await pressButton('More time per slide');

    expect(await screen.findByText('8 seconds')).toBeOnTheScreen();
  });

  it('disables the increase at MAX_AUTOPLAY_SECONDS', async () => {
    await app.data.settings.updateSettings({ autoplaySeconds: MAX_AUTOPLAY_SECONDS });

    await renderApp(app, '/settings');

    expect(screen.getByRole('button', { name: 'More time per slide' })).toBeDisabled();
  });

  it('reports a failed save and keeps the previous duration', async () => {
    await renderApp(app, '/settings');
    app.disk.faults.write = () => true;

    await pressButton('Less time per slide');

    expect(await screen.findByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(screen.getByText('6 seconds')).toBeOnTheScreen();
  });
});

it('leads from any screen to settings that were reset', async () => {
  app.disk.values.set('settings', '{');
  await renderApp(await relaunchApp(app), '/search');

  await pressButton('Check');

  expect(await screen.findByTestId('settings-screen')).toBeOnTheScreen();
});

describe('storage used', () => {
  it('includes a lesson that finishes while Settings is focused', async () => {
    await generateLesson(app);
    await renderApp(app, '/settings');
    await screen.findByText('3 MB · 1 lesson');

    await act(() => generateLesson(app));

    expect(await screen.findByText('6 MB · 2 lessons')).toBeOnTheScreen();
  });

  it('measures again when the tab regains focus', async () => {
    await generateLesson(app);
    await renderApp(app, '/settings');
    await screen.findByText('3 MB · 1 lesson');

    await fireEvent.press(screen.getByRole('tab', { name: 'Create' }));
    app.disk.files.clear();
    await fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));

    expect(await screen.findByText('0 KB · 1 lesson')).toBeOnTheScreen();
  });

  it('offers another try after a failed read', async () => {
    await generateLesson(app);
    jest.spyOn(app.services.fileStore, 'listFiles').mockRejectedValueOnce(new Error('read failed'));
    await renderApp(app, '/settings');

    await pressButton('Try again');

    expect(await screen.findByText('3 MB · 1 lesson')).toBeOnTheScreen();
  });
});

describe('Delete all lessons', () => {
  it('is disabled without lessons', async () => {
    await renderApp(app, '/settings');

    expect(screen.getByRole('button', { name: 'Delete all lessons' })).toBeDisabled();
  });

  it('counts an unreadable lesson and its files in the dialog', async () => {
    await generateLesson(app);
    app.disk.values.set(getLessonKey(await generateLesson(app), 'record'), 'corrupt');
    await renderApp(await relaunchApp(app), '/settings');

    await pressButton('Delete all lessons');

    expect(screen.getByText('Delete all 2 lessons?')).toBeOnTheScreen();
    expect(await screen.findByText(/freeing 6 MB/)).toBeOnTheScreen();
  });

  it('deletes every file and key after confirmation', async () => {
    await generateLesson(app);
    await renderApp(app, '/settings');

    await pressButton('Delete all lessons');
    await pressButton('Delete all');

    expect(await screen.findByText('All lessons deleted')).toBeOnTheScreen();
    expect([...app.disk.files.keys(), ...app.disk.values.keys()]).toEqual([]);
  });

  it('deletes nothing after Cancel', async () => {
    const lessonId = await generateLesson(app);
    await renderApp(app, '/settings');

    await pressButton('Delete all lessons');
    await pressButton('Cancel');
    await act(() => jest.runOnlyPendingTimersAsync());

    expect(screen.queryByText('Delete your only lesson?')).not.toBeOnTheScreen();
    expect(app.data.lessons.lessonIds$.peek()).toEqual([lessonId]);
  });

  it('reports a failed deletion', async () => {
    await generateLesson(app);
    await renderApp(app, '/settings');
    app.disk.faults.delete = () => true;

    await pressButton('Delete all lessons');
    await pressButton('Delete all');

    expect(await screen.findByText(SAVE_ERROR)).toBeOnTheScreen();
  });
});

describe('About', () => {
  it('names OpenAI and its retention period', async () => {
    await renderApp(app, '/settings');

    await pressButton('About and privacy');

    expect(screen.getByText(/OpenAI.*up to 30 days/)).toBeOnTheScreen();
  });

  it('opens the license of a font', async () => {
    await renderApp(app, '/about');

    await pressButton('Open-source licenses');
    await pressButton(/bricolage-grotesque/);

    expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });
});
