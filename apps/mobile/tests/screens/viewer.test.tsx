import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { getLessonKey } from '@/data/lessons/lesson-paths';
import { createApiError } from '@tests/support/fake-api-client';
import { createSampleResponse } from '@tests/support/sample-response';
import { readSourceFixture } from '@tests/support/source-files';
import { generateLesson, launchApp, relaunchApp } from '@tests/support/test-app';
import {
  getPanel,
  openLesson,
  pressControl,
  renderViewer,
  scrollToEnd,
  scrollToPanel,
} from '@tests/support/viewer-screen';

describe('header and modes', () => {
  it('shows the title, theme and length', async () => {
    await openLesson();

    expect(screen.getByRole('heading', { name: 'The Treasure of Photosynthesis' })).toBeOnTheScreen();
    expect(screen.getByText('Pirates')).toBeOnTheScreen();
    expect(screen.getByText('12 panels · 4 min read')).toBeOnTheScreen();
  });

  it.each(['Flashcards', 'Audio'])('opens %s', async (name) => {
    const { router, lessonId } = await openLesson();

    await pressControl('button', name);

    expect(router.getPathname()).toBe(`/lesson/${lessonId}/${name.toLowerCase()}`);
  });

  it('opens the slideshow at the current panel', async () => {
    await openLesson();
    await scrollToPanel(3);

    await fireEvent.press(getPanel(3).getByRole('img'));
    await pressControl('tab', 'Slideshow');

    expect(screen.getByTestId('slide-position')).toHaveTextContent('3 of 12');
  });

  it('shows the reading progress after a scroll down', async () => {
    await openLesson();

    await scrollToPanel(3);

    expect(screen.getByRole('progressbar', { name: 'Reading progress' })).toHaveAccessibilityValue({
      now: 25,
    });
  });

  it('hides the mode switcher on a scroll down', async () => {
    await openLesson();

    await scrollToPanel(3);

    expect(screen.queryByRole('tab', { name: 'Comic' })).toBeNull();
  });

  it.each([
    ['a scroll up', () => scrollToPanel(2)],
    ['a tap', () => fireEvent.press(getPanel(3).getByRole('img'))],
    ['a scroll to the end', scrollToEnd],
  ])('shows the mode switcher again after %s', async (_name, performAction) => {
    await openLesson();
    await scrollToPanel(3);

    await performAction();

    expect(screen.getByRole('tab', { name: 'Comic' })).toBeOnTheScreen();
  });

  it('keeps the mode switcher for a screen reader', async () => {
    const { app } = await openLesson();
    await act(() => app.services.systemMonitor.setScreenReaderEnabled(true));

    await scrollToPanel(3);

    expect(screen.getByRole('tab', { name: 'Comic' })).toBeOnTheScreen();
  });

  it('opens a section of the summary at its first panel', async () => {
    await openLesson('?mode=summary');

    await pressControl('button', /Building the sugar/);

    expect(screen.getByText(/7 of 12/)).toBeOnTheScreen();
  });

  it('opens Audio at a section of the transcript', async () => {
    const { router, lessonId } = await openLesson('?mode=transcript');

    await pressControl('button', 'Listen from here', within(screen.getAllByTestId('transcript-section')[1]!));

    expect(router.getPathnameWithParams()).toBe(`/lesson/${lessonId}/audio?sectionId=${lessonId}-section-1`);
  });

  it('cites the slides of a deck in the transcript', async () => {
    const app = await launchApp();
    const response = createSampleResponse();
    const sections = response.sections.map((section, index) => ({
      ...section,
      sourcePages: [index + 1, index + 2],
    }));
    app.api.generateLesson.mockResolvedValue({ ...response, sections });
    const lessonId = await generateLesson(app, {
      file: { name: 'Leaves.pptx', content: readSourceFixture('forces.pptx') },
    });

    await renderViewer(app, lessonId, '?mode=transcript');

    expect(screen.getByText('Slides 1–2')).toBeOnTheScreen();
  });

  it('returns to the Library after deleting the lesson', async () => {
    const { router } = await openLesson();

    await pressControl('button', 'Lesson options');
    await pressControl('button', 'Delete');
    await pressControl('button', 'Delete');

    await waitFor(() => expect(router.getPathname()).toBe('/'));
  });

  it('does not report the lesson as missing while its files are being deleted', async () => {
    const { app } = await openLesson();
    jest.spyOn(app.services.fileStore, 'deletePath').mockReturnValue(new Promise(() => {}));

    await pressControl('button', 'Lesson options');
    await pressControl('button', 'Delete');
    await pressControl('button', 'Delete');

    expect(screen.queryByText('This lesson is no longer on this phone')).toBeNull();
  });
});

describe('end of the lesson', () => {
  it.each([
    ['Practice with flashcards', '/flashcards'],
    ['Listen', '/audio'],
    ['Summary', '?mode=summary'],
  ])('"%s" opens %s', async (name, expectedSuffix) => {
    const { router, lessonId } = await openLesson();
    await scrollToEnd();

    await pressControl('button', name);

    expect(router.getPathnameWithParams()).toBe(`/lesson/${lessonId}${expectedSuffix}`);
  });

  it('"Read again" returns to the first panel', async () => {
    await openLesson();
    await scrollToPanel(12);

    await pressControl('button', 'Read again');

    expect(getPanel(1).getByRole('img')).toBeOnTheScreen();
  });
});

describe('unavailable lesson', () => {
  it('says that a deleted lesson is gone', async () => {
    await renderViewer(await launchApp(), 'deleted');

    expect(screen.getByText('This lesson is no longer on this phone')).toBeOnTheScreen();
  });

  it('leads to the progress of a lesson without content', async () => {
    const app = await launchApp();
    app.api.generateLesson.mockRejectedValue(createApiError('rate_limited'));
    const lessonId = await generateLesson(app);

    const router = await renderViewer(app, lessonId);

    expect(router.getPathname()).toBe(`/lesson/${lessonId}/generating`);
  });

  it('opens the lesson on "Try again" after a failed read', async () => {
    const previousApp = await launchApp();
    const lessonId = await generateLesson(previousApp);
    const app = await relaunchApp(previousApp);
    app.disk.faults.read = (key) => key === getLessonKey(lessonId, 'content');
    await renderViewer(app, lessonId);
    delete app.disk.faults.read;

    await pressControl('button', 'Try again');

    expect(getPanel(1).getByRole('img')).toBeOnTheScreen();
  });
});
