import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';

import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { finishUtterances } from '@tests/support/speech-player';
import { launchWithChangedLesson, truncateContent } from '@tests/support/stored-lesson';
import { generateLesson, getRecord, launchApp, relaunchApp, type TestApp } from '@tests/support/test-app';

jest.mock('expo-keep-awake');

const SECTION_2_SENTENCE = 'Leaf cells hold tiny green compartments called chloroplasts.';

let app: TestApp;
let engine: TestApp['services']['speechEngine'];
let lessonId: string;

beforeEach(async () => {
  app = await launchApp();
  engine = app.services.speechEngine;
  lessonId = await generateLesson(app);
});

async function getSectionId(sectionIndex: number) {
  return (await app.data.lessons.loadContent(lessonId)).sections[sectionIndex]!.id;
}

async function listenFromSection(sectionIndex: number) {
  await renderApp(app, `/lesson/${lessonId}/audio?sectionId=${await getSectionId(sectionIndex)}`);
  await act(() => jest.advanceTimersByTimeAsync(2_000));
}

describe('playback', () => {
  it('opens silently', async () => {
    await renderApp(app, `/lesson/${lessonId}/audio`);

    expect(engine.queue).toEqual([]);
  });

  it('speaks the first sentence on Play', async () => {
    await renderApp(app, `/lesson/${lessonId}/audio`);

    await pressButton('Play');

    expect(engine.listQueuedTexts()).toEqual([expect.stringMatching(/^Photosynthesis is how/)]);
  });

  it('plays at once from sectionId', async () => {
    await listenFromSection(1);

    expect(engine.listQueuedTexts()).toEqual([SECTION_2_SENTENCE]);
  });

  it('highlights the spoken sentence', async () => {
    await listenFromSection(0);

    await act(() => finishUtterances(app, 1));

    expect(screen.getByTestId('current-sentence')).toHaveTextContent(/^Roots draw water.*stomata\.$/);
  });

  it('seeks to a tapped sentence', async () => {
    await listenFromSection(0);

    await fireEvent.press(screen.getByText(/^Soil supplies minerals/));

    expect(engine.listQueuedTexts()).toEqual([expect.stringMatching(/^Soil supplies minerals/)]);
  });

  it.each([
    ['Next chapter', 0],
    ['Previous chapter', 2],
  ])('keeps playing after "%s"', async (buttonName, sectionIndex) => {
    await listenFromSection(sectionIndex);

    await pressButton(buttonName);

    expect(engine.listQueuedTexts()).toEqual([SECTION_2_SENTENCE]);
  });

  it('applies a new speed to the current sentence', async () => {
    await listenFromSection(1);

    await fireEvent.press(screen.getByRole('radio', { name: '1.25×' }));

    expect(engine.queue).toMatchObject([{ text: SECTION_2_SENTENCE, rate: 1.25 }]);
  });

  it('keeps the screen awake while playing', async () => {
    await listenFromSection(0);

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('offers Replay after the last section', async () => {
    await listenFromSection(3);

    await act(() => finishUtterances(app, 3));

    expect(screen.getByRole('button', { name: 'Replay' })).toBeOnTheScreen();
  });

  it('finishes the lesson after the last section', async () => {
    await listenFromSection(3);

    await act(() => finishUtterances(app, 3));

    expect(getRecord(app, lessonId)?.finishedAt).toEqual(expect.any(String));
  });

  it('shows a speech failure until Play', async () => {
    await listenFromSection(1);

    await act(async () => engine.failUtterance());
    const message = screen.getByText('Your phone couldn’t read this aloud');
    await pressButton('Play');

    expect(message).not.toBeOnTheScreen();
  });
});

describe('an interrupted lesson', () => {
  it('offers Resume instead of an ending after its last written section', async () => {
    ({ app, lessonId } = await launchWithChangedLesson(truncateContent, { status: 'interrupted' }));
    await listenFromSection(0);

    await act(() => finishUtterances(app, 10));

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
    expect(screen.queryByText(/whole lesson|Finished/)).toBeNull();
  });
});

describe('leaving', () => {
  it('resumes at its section after a restart', async () => {
    await listenFromSection(2);
    await screen.unmount();

    await renderApp(await relaunchApp(app), `/lesson/${lessonId}/audio`);

    expect(screen.getByText('Chapter 3 of 4')).toBeOnTheScreen();
  });

  it.each([
    ['going back', () => router.back()],
    ['opening another screen', () => router.push(`/lesson/${lessonId}/slideshow`)],
  ])('stops speaking after %s', async (_, navigate) => {
    await listenFromSection(0);

    await act(navigate);

    expect(engine.queue).toEqual([]);
  });

  it('opens the transcript at the current section', async () => {
    const result = await renderApp(app, `/lesson/${lessonId}/audio`);
    await pressButton('Next chapter');

    await pressButton('Open transcript');

    expect(result.getPathname()).toBe(`/lesson/${lessonId}`);
    expect(result.getSearchParams()).toMatchObject({ mode: 'transcript', sectionId: await getSectionId(1) });
  });
});

describe('without a voice', () => {
  beforeEach(() => engine.listVoices.mockResolvedValue([]));

  it('disables play and speed, and says why', async () => {
    await listenFromSection(0);

    expect(screen.getByText('No voice on this phone')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: '1.5×' })).toBeDisabled();
  });

  it('still skips', async () => {
    await listenFromSection(0);

    await pressButton('Next chapter');

    expect(screen.getByText('Chapter 2 of 4')).toBeOnTheScreen();
  });

  it('names the language when the phone has only other voices', async () => {
    engine.listVoices.mockResolvedValue([{ id: 'anna', name: 'Anna', languageTag: 'de-DE' }]);

    await listenFromSection(0);

    expect(screen.getByText('No English voice on this phone')).toBeOnTheScreen();
  });
});
