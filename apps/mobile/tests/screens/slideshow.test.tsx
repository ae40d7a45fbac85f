import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { deferResponses, failImages } from '@tests/support/fake-api-client';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { finishUtterances } from '@tests/support/speech-player';
import {
  addFigureToFirstPanel,
  launchWithChangedLesson,
  TIMELINE_FIGURE,
  truncateContent,
} from '@tests/support/stored-lesson';
import {
  generateLesson,
  getRecord,
  launchApp,
  loadPanel,
  relaunchApp,
  type TestApp,
} from '@tests/support/test-app';

jest.mock('expo-keep-awake');

let app: TestApp;
let engine: TestApp['services']['speechEngine'];

beforeEach(async () => {
  app = await launchApp();
  engine = app.services.speechEngine;
});

async function openSlideshow(slideIndex = 0) {
  const lessonId = await generateLesson(app);
  await app.data.speech.savePlayback(lessonId, { slideIndex });
  await renderApp(app, `/lesson/${lessonId}/slideshow`);
  return lessonId;
}

async function openChangedSlideshow(...changes: Parameters<typeof launchWithChangedLesson>) {
  const launch = await launchWithChangedLesson(...changes);
  app = launch.app;
  engine = app.services.speechEngine;
  await renderApp(app, `/lesson/${launch.lessonId}/slideshow`);
}

async function reopenAfterRestart(lessonId: string) {
  await screen.unmount();
  await renderApp(await relaunchApp(app), `/lesson/${lessonId}/slideshow`);
}

async function startNarration() {
  await fireEvent.press(screen.getByRole('switch'));
  await pressButton('Play');
}

describe('opening', () => {
  it('starts at the reading position the first time', async () => {
    const lessonId = await generateLesson(app);
    await app.data.lessons.saveReadingPosition(lessonId, 2);

    await renderApp(app, `/lesson/${lessonId}/slideshow`);

    expect(screen.getByText('3 of 12')).toBeOnTheScreen();
  });

  it('resumes at its slide after a restart', async () => {
    const lessonId = await openSlideshow();
    await pressButton('Next slide');

    await reopenAfterRestart(lessonId);

    expect(screen.getByText('2 of 12')).toBeOnTheScreen();
  });

  it('keeps Narration on after a restart', async () => {
    const lessonId = await openSlideshow();
    await fireEvent.press(screen.getByRole('switch'));

    await reopenAfterRestart(lessonId);

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('starts again after it was finished', async () => {
    const lessonId = await openSlideshow(11);
    await pressButton('Next slide');

    await reopenAfterRestart(lessonId);

    expect(screen.getByText('1 of 12')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it.each([
    ['Next slide', 'Food is made inside chloroplasts'],
    ['Previous slide', 'Plants make their own food from light'],
  ])('changes the caption on "%s"', async (buttonName, expectedCaption) => {
    await openSlideshow(1);

    await pressButton(buttonName);

    expect(screen.getByTestId('current-slide')).toHaveTextContent(expectedCaption);
  });

  it.each([
    ['a long drag to the left', { translationX: -400, velocityX: 0 }, '3 of 12'],
    ['a flick to the right', { translationX: 40, velocityX: 1_500 }, '1 of 12'],
    ['a short drag', { translationX: -40, velocityX: 0 }, '2 of 12'],
  ])('shows the expected slide after %s', async (_, event, expectedLabel) => {
    await openSlideshow(1);

    await act(() => fireGestureHandler(getByGestureTestId('slide-pan'), [event]));

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it.each([
    [10, null],
    [11, expect.any(String)],
  ])('sets finishedAt only at The End, advancing from slideIndex=%d', async (slideIndex, expected) => {
    const lessonId = await openSlideshow(slideIndex);

    await pressButton('Next slide');

    expect(getRecord(app, lessonId)?.finishedAt).toEqual(expected);
  });

  it('replays from the first slide after the last', async () => {
    await openSlideshow(11);
    await pressButton('Next slide');

    await pressButton('Replay');

    expect(screen.getByText('1 of 12')).toBeOnTheScreen();
  });
});

describe('autoplay', () => {
  it('advances after autoplaySeconds', async () => {
    await app.data.settings.updateSettings({ autoplaySeconds: 3 });
    await openSlideshow();
    await pressButton(/play/i);

    await act(() => jest.advanceTimersByTimeAsync(3_000));

    expect(screen.getByText('2 of 12')).toBeOnTheScreen();
  });

  it('keeps the screen awake once it starts', async () => {
    await openSlideshow();
    expect(useKeepAwake).not.toHaveBeenCalled();

    await pressButton(/play/i);

    expect(useKeepAwake).toHaveBeenCalled();
  });
});

describe('narration', () => {
  it('advances when the speech of a slide ends', async () => {
    await openSlideshow();
    await startNarration();

    await act(() => finishUtterances(app, 2));

    expect(screen.getByText('2 of 12')).toBeOnTheScreen();
  });

  it('speaks the corrected text of an edited panel', async () => {
    const lessonId = await generateLesson(app);
    const panel = await loadPanel(app, lessonId, 0);
    await app.data.lessons.editPanel(lessonId, panel.id, { narration: 'Corrected' });
    await renderApp(app, `/lesson/${lessonId}/slideshow`);

    await startNarration();

    expect(engine.listQueuedTexts()).toEqual(['Corrected']);
  });

  it('stops speaking on Close', async () => {
    await openSlideshow();
    await startNarration();

    await pressButton('Close');

    expect(engine.queue).toEqual([]);
  });

  it('reports speech that fails', async () => {
    await openSlideshow();
    await startNarration();

    await act(async () => engine.failUtterance());

    expect(screen.getByText('Your phone couldn’t read this aloud')).toBeOnTheScreen();
  });

  it('is disabled and says why without a voice', async () => {
    engine.listVoices.mockResolvedValue([]);
    await openSlideshow();

    await act(() => jest.advanceTimersByTimeAsync(2_000));

    expect(screen.getByRole('switch', { name: /Add a voice in your phone’s settings/ })).toBeDisabled();
  });
});

describe('a slide without an image', () => {
  it('says that it is being drawn', async () => {
    deferResponses(app.api.generateImage);

    await openSlideshow();

    expect(screen.getByText('Drawing this panel…')).toBeOnTheScreen();
  });

  it('offers Redraw after a failure', async () => {
    failImages(app.api, [0]);

    await openSlideshow();

    expect(screen.getByRole('button', { name: 'Redraw' })).toBeEnabled();
  });
});

it.each([
  ['drawn', []],
  ['failed', [0]],
])('cancels a redraw of a %s image', async (_imageStatus, failedPanelIndexes) => {
  failImages(app.api, failedPanelIndexes);
  const panel = await loadPanel(app, await openSlideshow(), 0);
  deferResponses(app.api.generateImage);
  await act(() => void app.data.generator.redrawPanel(panel));

  await pressButton('Cancel redrawing panel 1');

  expect(screen.queryByText(/Redrawing…|Drawing this panel…/)).toBeNull();
});

describe('a figure slide', () => {
  beforeEach(() => openChangedSlideshow(addFigureToFirstPanel, { slideIndex: 1 }));

  it('speaks the narration of the figure', async () => {
    await startNarration();

    expect(engine.listQueuedTexts()).toEqual([TIMELINE_FIGURE.narration]);
  });

  it('lasts twice autoplaySeconds', async () => {
    await pressButton(/play/i);

    await act(() => jest.advanceTimersByTimeAsync(11_000));
    expect(screen.getByText('2 of 13')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(1_000));
    expect(screen.getByText('3 of 13')).toBeOnTheScreen();
  });
});

describe('an interrupted lesson', () => {
  it('offers Resume instead of The End after its last slide', async () => {
    await openChangedSlideshow(truncateContent, { status: 'interrupted', slideIndex: 2 });

    await pressButton('Next slide');

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
    expect(screen.queryByText(/The End|Finished/)).toBeNull();
  });
});
