import { act, screen, waitFor, within } from '@testing-library/react-native';

import type { AppErrorCode } from '@/data/errors/app-error';
import { createApiError, deferResponses, IMAGE_BYTES } from '@tests/support/fake-api-client';
import { renderBeforeContent, renderGenerating, renderWhileDrawing } from '@tests/support/generating-screen';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import {
  generateLesson,
  getRecord,
  launchApp,
  launchWithInterruptedLesson,
  PDF_FILE,
} from '@tests/support/test-app';

async function renderFailure(code: AppErrorCode, file?: typeof PDF_FILE) {
  const app = await launchApp();
  app.api.generateLesson.mockRejectedValueOnce(createApiError(code));
  return renderGenerating(app, await generateLesson(app, { file }));
}

describe('a failure', () => {
  it('gives its reason and advice', async () => {
    await renderFailure('safety');

    expect(screen.getByText("This content can't be turned into a lesson")).toBeOnTheScreen();
    expect(screen.getByText('Try different wording or other material.')).toBeOnTheScreen();
  });

  it('of a refused file offers no Retry', async () => {
    await renderFailure('password_protected', PDF_FILE);

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('ends in the lesson after Retry', async () => {
    await renderFailure('rate_limited');

    await pressButton('Retry');

    expect(await screen.findByTestId('lesson-screen')).toBeOnTheScreen();
  });

  it('after the content offers reading and Retry instead of Edit request', async () => {
    const { imageResponse } = await renderWhileDrawing();

    await act(() => imageResponse.reject(createApiError('daily_limit_exceeded')));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Start reading' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Edit request' })).toBeNull();
  });
});

describe('learner_at_risk', () => {
  it('points to help instead of reporting a failure', async () => {
    const { lessonResponses } = await renderBeforeContent();

    await act(() => lessonResponses[0]?.reject(createApiError('learner_at_risk')));

    expect(await screen.findByRole('link', { name: 'Find a helpline' })).toBeOnTheScreen();
    expect(screen.queryByText(/Retry|Edit request|couldn’t finish|different wording/)).toBeNull();
  });

  it('leaves a Library row that shows neither the request nor a failure', async () => {
    const app = await launchApp();
    app.api.generateLesson.mockRejectedValue(createApiError('learner_at_risk'));
    await generateLesson(app, { prompt: 'A private question' });

    await renderApp(app, '/');

    expect(await screen.findByText('A note for you')).toBeOnTheScreen();
    expect(screen.queryByText(/private question|Failed|Edit/, { includeHiddenElements: true })).toBeNull();
  });
});

describe('Edit request', () => {
  it('opens Create with the refused file and the reason', async () => {
    const { router } = await renderFailure('password_protected', PDF_FILE);

    await pressButton('Edit request');

    await waitFor(() => expect(router.getPathname()).toBe('/create'));
    expect(screen.getByText(PDF_FILE.name)).toBeOnTheScreen();
    expect(screen.getByText('This file is locked with a password')).toBeOnTheScreen();
  });

  it('overwrites other input only after a confirmation', async () => {
    const { app } = await renderFailure('safety');
    app.data.draft.updateDraft({ prompt: 'Another question' });

    await pressButton('Edit request');
    expect(app.data.draft.draft$.peek().prompt).toBe('Another question');
    await pressButton('Replace');

    expect(await screen.findByDisplayValue('Explain photosynthesis')).toBeOnTheScreen();
  });
});

describe('Cancel of a first run', () => {
  it('deletes the lesson and returns its text to Create', async () => {
    const { app, lessonId } = await renderBeforeContent();

    await pressButton('Cancel');

    expect(await screen.findByDisplayValue('Explain photosynthesis')).toBeOnTheScreen();
    expect(getRecord(app, lessonId)).toBeUndefined();
  });

  it('deletes content only after a confirmation', async () => {
    const { app, lessonId, router } = await renderWhileDrawing();

    await pressButton('Cancel');
    expect(getRecord(app, lessonId)?.status).toBe('generating');
    await pressButton('Discard');

    await waitFor(() => expect(router.getPathname()).toBe('/create'));
    expect(getRecord(app, lessonId)).toBeUndefined();
  });

  it('is reachable from the lesson’s menu, and returns the file', async () => {
    const { app, lessonId } = await renderWhileDrawing({ file: PDF_FILE });
    await pressButton('Start reading');
    await pressButton('Lesson options');

    await pressButton('Cancel generating');
    await pressButton('Discard');

    expect(await screen.findByText(PDF_FILE.name)).toBeOnTheScreen();
    await waitFor(() => expect(getRecord(app, lessonId)).toBeUndefined());
  });

  it('asks before it overwrites other input', async () => {
    const { app } = await renderBeforeContent();
    app.data.draft.updateDraft({ prompt: 'Another question' });

    await pressButton('Cancel');

    expect(screen.getByText(/replace the one you’ve started in Create/)).toBeOnTheScreen();
  });

  it('still discards a lesson that completes during the confirmation', async () => {
    const { app, lessonId, router, imageResponse } = await renderWhileDrawing();
    await pressButton('Cancel');
    await act(() => imageResponse.resolve(IMAGE_BYTES));
    await waitFor(() => expect(getRecord(app, lessonId)?.status).toBe('ready'));

    await pressButton('Discard');

    await waitFor(() => expect(router.getPathname()).toBe('/create'));
  });

  it('returns to Create with the file on a full disk', async () => {
    const { app } = await renderBeforeContent({ file: PDF_FILE });
    app.disk.faults.write = () => true;

    await pressButton('Cancel');

    expect(await screen.findByText('Your phone couldn’t save this draft')).toBeOnTheScreen();
    expect(within(screen.getByTestId('create-screen')).getByText(PDF_FILE.name)).toBeOnTheScreen();
  });
});

describe('Retry', () => {
  it('with nothing saved is discarded by Cancel', async () => {
    const { app, lessonId } = await renderFailure('rate_limited');
    deferResponses(app.api.generateLesson);
    await pressButton('Retry');

    await pressButton('Cancel');

    expect(await screen.findByDisplayValue('Explain photosynthesis')).toBeOnTheScreen();
    expect(getRecord(app, lessonId)).toBeUndefined();
  });

  it('on a Library row says why it was refused', async () => {
    const app = await launchApp();
    app.api.generateLesson.mockRejectedValue(createApiError('rate_limited'));
    await generateLesson(app);
    await renderApp(app, '/');

    await pressButton('Retry Explain photosynthesis');

    expect(await screen.findByText('Too many requests, try again in a minute')).toBeOnTheScreen();
  });
});

describe('Resume', () => {
  it('completes an interrupted lesson and opens it', async () => {
    const { app, lessonId } = await launchWithInterruptedLesson(4);
    await renderGenerating(app, lessonId);

    await pressButton('Resume');

    expect(await screen.findByTestId('lesson-screen')).toBeOnTheScreen();
  });

  it('keeps the saved lesson when it is cancelled', async () => {
    const { app, lessonId } = await launchWithInterruptedLesson(4);
    deferResponses(app.api.generateImage);
    await renderGenerating(app, lessonId);
    await pressButton('Resume');

    await pressButton('Cancel');

    expect(await screen.findByLabelText('Drawing panels: Interrupted')).toBeOnTheScreen();
    expect(getRecord(app, lessonId)?.drawnPanelCount).toBe(4);
  });
});
