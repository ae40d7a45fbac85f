import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DURATIONS_MS } from '@/constants/motion';
import { deferResponses } from '@tests/support/fake-api-client';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { generateLesson, launchApp } from '@tests/support/test-app';

const TITLE = 'The Treasure of Photosynthesis';

async function openLessonActions() {
  const app = await launchApp();
  await generateLesson(app);
  await renderApp(app);
  await fireEvent(await screen.findByRole('button', { name: new RegExp(`^${TITLE}`) }), 'longPress');
  return app;
}

async function openDeleteDialog() {
  const app = await openLessonActions();
  await pressButton('Delete');
  await screen.findByText('Delete this lesson?');
  return app;
}

describe('lesson actions', () => {
  it('shows the new title in the row after Rename', async () => {
    await openLessonActions();
    await pressButton('Rename');

    await fireEvent.changeText(await screen.findByLabelText('Lesson title'), ' Friday’s quiz ');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'More actions for Friday’s quiz' })).toBeOnTheScreen();
  });

  it('removes the row after Delete', async () => {
    await openDeleteDialog();

    await pressButton('Delete');

    expect(await screen.findByText('No lessons yet')).toBeOnTheScreen();
  });

  it('opens again after Delete was cancelled', async () => {
    await openDeleteDialog();
    await pressButton('Cancel');
    await act(() => jest.advanceTimersByTime(DURATIONS_MS.scrim));

    await pressButton(`More actions for ${TITLE}`);

    expect(await screen.findByRole('button', { name: 'Rename' })).toBeOnTheScreen();
  });

  it('reports a failed deletion', async () => {
    const app = await openDeleteDialog();
    app.disk.faults.write = () => true;
    app.disk.faults.delete = () => true;

    await pressButton('Delete');

    expect(await screen.findByText(/Your phone couldn’t save this/)).toBeOnTheScreen();
  });

  it('shares the lesson as a PDF', async () => {
    const app = await openLessonActions();

    await pressButton(/^Share as PDF/);

    await waitFor(() =>
      expect(app.services.sharing.sharePdf).toHaveBeenCalledWith(
        expect.objectContaining({ fileName: TITLE }),
      ),
    );
  });

  it('offers no PDF until the content exists', async () => {
    const app = await launchApp();
    deferResponses(app.api.generateLesson);
    await generateLesson(app);
    await renderApp(app);

    await pressButton(/More actions/);

    expect(await screen.findByRole('button', { name: 'Rename' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Share as PDF/ })).toBeNull();
  });
});
