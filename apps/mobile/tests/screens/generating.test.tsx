import { act, screen, waitFor, within } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { router as appRouter } from 'expo-router';
import { useEffect } from 'react';

import { announceMessage } from '@/lib/announce';
import { playHaptic } from '@/lib/haptics';
import { createApiError, deferResponses, IMAGE_BYTES } from '@tests/support/fake-api-client';
import {
  renderBeforeContent,
  renderGenerating,
  renderWhileDrawing,
  renderWhileWriting,
} from '@tests/support/generating-screen';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { createSampleResponse } from '@tests/support/sample-response';
import { generateLesson, getRecord, launchApp, PDF_FILE } from '@tests/support/test-app';

jest.mock('expo-keep-awake');
jest.mock('@/lib/announce');
jest.mock('@/lib/haptics');

describe('steps', () => {
  it('shows the upload progress of a file under Reading', async () => {
    const { listeners } = await renderBeforeContent({ file: PDF_FILE });

    await act(() => listeners.onUploadProgress(0.4));

    expect(screen.getByLabelText('Reading: In progress, Uploading 40%')).toBeOnTheScreen();
  });

  it('advances to the step that the server reports', async () => {
    const { listeners } = await renderBeforeContent();

    await act(() => listeners.onStep('writing'));

    expect(screen.getByLabelText('Writing story: In progress')).toBeOnTheScreen();
  });

  it('announces a new step to screen readers', async () => {
    const { listeners } = await renderBeforeContent();

    await act(() => listeners.onStep('writing'));

    expect(announceMessage).toHaveBeenLastCalledWith('Writing your story');
  });

  it('shows each drawn panel', async () => {
    const app = await launchApp();
    const imageResponses = deferResponses(app.api.generateImage);
    await renderGenerating(app, await generateLesson(app));

    await act(() => imageResponses[0]?.resolve(IMAGE_BYTES));

    await screen.findByLabelText('Drawing panels: In progress, 1/12');
    const page = within(screen.getByTestId('generating-screen'));
    expect(page.getAllByTestId('thumbnail-image', { includeHiddenElements: true })).toHaveLength(1);
  });
});

describe('problems', () => {
  it('says why it retries', async () => {
    const { lessonResponses } = await renderWhileWriting();

    await act(() => lessonResponses[0]?.reject(createApiError('unavailable')));

    expect(await screen.findByText('Panelwise is having trouble right now')).toBeOnTheScreen();
  });

  it('does not ask the learner to retry while images wait for the rate limit', async () => {
    const { imageResponses } = await renderWhileWriting();

    await act(() => imageResponses[0]?.reject(createApiError('rate_limited')));

    expect(await screen.findByText('Too many requests')).toBeOnTheScreen();
  });

  it('counts failed images instead of promising them', async () => {
    const { imageResponses } = await renderWhileWriting();

    await act(() => imageResponses[0]?.reject(createApiError('provider_error')));

    expect(await screen.findByText('1 picture couldn’t be drawn')).toBeOnTheScreen();
  });

  it('counts the missing images of a ready lesson in its Library row', async () => {
    const app = await launchApp();
    app.api.generateImage.mockRejectedValue(createApiError('provider_error'));
    await generateLesson(app);

    await renderApp(app, '/');

    expect(await screen.findByText('12 pictures missing')).toBeOnTheScreen();
  });
});

describe('haptics', () => {
  it('plays a light impact for a completed step', async () => {
    const { listeners } = await renderBeforeContent();

    await act(() => listeners.onStep('structuring'));

    expect(jest.mocked(playHaptic).mock.calls).toEqual([['light']]);
  });

  it('plays an error for a failure', async () => {
    const { lessonResponses } = await renderBeforeContent();

    await act(() => lessonResponses[0]?.reject(createApiError('safety')));

    await waitFor(() => expect(jest.mocked(playHaptic).mock.calls).toEqual([['error']]));
  });

  it('plays a success for a ready lesson', async () => {
    const { imageResponse } = await renderWhileDrawing();

    await act(() => imageResponse.resolve(IMAGE_BYTES));

    await waitFor(() => expect(playHaptic).toHaveBeenLastCalledWith('success'));
  });
});

describe('opening the lesson', () => {
  it('is disabled before the content exists', async () => {
    await renderBeforeContent();

    expect(screen.getByRole('button', { name: 'Start reading' })).toBeDisabled();
  });

  it('is possible while the content is written', async () => {
    const { router, lessonId } = await renderWhileWriting();

    await pressButton('Start reading');

    expect(router.getPathname()).toBe(`/lesson/${lessonId}`);
  });

  it('happens on completion', async () => {
    const { router, lessonId, imageResponse } = await renderWhileDrawing();

    await act(() => imageResponse.resolve(IMAGE_BYTES));

    await waitFor(() => expect(router.getPathname()).toBe(`/lesson/${lessonId}`));
  });

  it('does not happen while another screen is focused', async () => {
    const { app, router, lessonId, imageResponse } = await renderWhileDrawing();
    await act(() => appRouter.push('/theme-picker'));

    await act(() => imageResponse.resolve(IMAGE_BYTES));

    await waitFor(() => expect(getRecord(app, lessonId)?.status).toBe('ready'));
    expect(router.getPathname()).toBe('/theme-picker');
  });
});

describe('leaving', () => {
  it('keeps the job running', async () => {
    const { app, router, lessonId, lessonResponses } = await renderBeforeContent();

    await pressButton('Close');
    await act(() => lessonResponses[0]?.resolve(createSampleResponse()));

    await waitFor(() => expect(getRecord(app, lessonId)?.status).toBe('ready'));
    expect(router.getPathname()).toBe('/');
  });
});

describe('pausing', () => {
  it('is shown while offline', async () => {
    const { app } = await renderWhileDrawing();

    await act(() => app.services.systemMonitor.setOnline(false));

    expect(screen.getByRole('heading', { name: 'Paused while offline' })).toBeOnTheScreen();
  });
});

describe('the wake lock', () => {
  const releaseWakeLock = jest.fn();

  beforeEach(() => {
    jest.mocked(useKeepAwake).mockImplementation(function useFakeKeepAwake() {
      useEffect(() => releaseWakeLock, []);
    });
  });

  it('is held on any screen while the job runs', async () => {
    await renderBeforeContent();

    await pressButton('Close');

    expect(useKeepAwake).toHaveBeenCalled();
    expect(releaseWakeLock).not.toHaveBeenCalled();
  });

  it('is released when the job fails', async () => {
    const { lessonResponses } = await renderBeforeContent();

    await act(() => lessonResponses[0]?.reject(createApiError('safety')));

    await waitFor(() => expect(releaseWakeLock).toHaveBeenCalledTimes(1));
  });
});

it('offers no flashcards until the content is complete', async () => {
  const { lessonId } = await renderWhileWriting();

  await act(() => appRouter.push(`/lesson/${lessonId}/flashcards`));

  expect(await screen.findByText('Cards come once the story is written')).toBeOnTheScreen();
});

it('says that a deleted lesson is gone', async () => {
  await renderApp(await launchApp(), '/lesson/deleted/generating');

  expect(await screen.findByText('This lesson is no longer on this phone')).toBeOnTheScreen();
});
