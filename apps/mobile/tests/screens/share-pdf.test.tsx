import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@tests/support/render-app';
import { flushPromises, generateLesson, launchApp, type TestApp } from '@tests/support/test-app';
import { flushUpdates, pressControl } from '@tests/support/viewer-screen';

const TITLE = 'Leaves';

async function shareFromLibrary(app: TestApp) {
  await renderApp(app);
  await fireEvent(await screen.findByRole('button', { name: new RegExp(`^${TITLE}`) }), 'longPress');
  await fireEvent.press(screen.getByRole('button', { name: /^Share as PDF/ }));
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

  it.each([
    ['Share anyway', 1],
    ['Cancel', 0],
  ])('says that pictures are missing, and on "%s" shares %i PDF', async (buttonName, expectedCount) => {
    app.services.imageEncoder.encodeJpegBase64.mockResolvedValue(null);
    await shareFromLibrary(app);
    const title = await screen.findByText('12 pictures are missing');

    await pressControl('button', buttonName);
    await flushUpdates();

    expect(title).not.toBeOnTheScreen();
    expect(app.services.sharing.sharePdf).toHaveBeenCalledTimes(expectedCount);
  });

  it('reports a failure', async () => {
    app.services.sharing.sharePdf.mockRejectedValue(new Error('printing failed'));

    await shareFromLibrary(app);

    expect(await screen.findByText(/Your phone couldn’t make the PDF/)).toBeOnTheScreen();
  });
});
