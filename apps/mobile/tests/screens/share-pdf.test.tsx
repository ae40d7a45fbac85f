import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@tests/support/render-app';
import { flushPromises, generateLesson, launchApp, type TestApp } from '@tests/support/test-app';

const TITLE = 'Leaves';

async function shareFromLibrary(app: TestApp) {
  await renderApp(app);
  await fireEvent(await screen.findByRole('button', { name: new RegExp(`^${TITLE}`) }), 'longPress');
  await fireEvent.press(screen.getByRole('button', { name: 'Share as PDF' }));
}

describe('Share as PDF', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await launchApp();
    await app.data.lessons.renameLesson(await generateLesson(app), TITLE);
  });

  it('shares the lesson under its title while offline', async () => {
    app.services.systemMonitor.setOnline(false);

    await shareFromLibrary(app);

    await waitFor(() =>
      expect(app.services.sharing.sharePdf).toHaveBeenCalledWith({
        fileName: TITLE,
        html: expect.stringContaining(`<title>${TITLE}</title>`),
      }),
    );
  });

  it('shows progress until sharing ends', async () => {
    const sharing = Promise.withResolvers<void>();
    app.services.sharing.sharePdf.mockReturnValue(sharing.promise);
    await shareFromLibrary(app);
    const toast = await screen.findByText('Making your PDF…');

    sharing.resolve();
    await act(flushPromises);

    expect(toast).not.toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    app.services.sharing.sharePdf.mockRejectedValue(new Error('printing failed'));

    await shareFromLibrary(app);

    expect(await screen.findByText(/Your phone couldn’t make the PDF/)).toBeOnTheScreen();
  });
});
