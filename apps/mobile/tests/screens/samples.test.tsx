import { act, screen, waitFor } from '@testing-library/react-native';

import { SAMPLES } from '@/constants/samples';
import { launchWithLessons } from '@tests/support/archive-files';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { launchApp } from '@tests/support/test-app';

function querySampleButtons() {
  return screen.queryAllByRole('button', { name: /^Read sample/ });
}

describe('samples', () => {
  it('returns a deleted sample to the shelf', async () => {
    const { app } = await launchWithLessons(1);
    await app.data.addSample(SAMPLES[0]);
    await renderApp(app);
    expect(querySampleButtons()).toHaveLength(2);

    await act(() => app.data.lessons.deleteLesson(SAMPLES[0].lessonId));

    expect(querySampleButtons()).toHaveLength(3);
  });

  it('hides the shelf on Hide', async () => {
    await renderApp((await launchWithLessons(1)).app);

    await pressButton('Hide samples');

    await waitFor(() => expect(querySampleButtons()).toHaveLength(0));
  });

  it('shows hidden samples in an empty Library', async () => {
    const app = await launchApp();
    await app.data.settings.updateSettings({ isSampleShelfHidden: true });

    await renderApp(app);

    expect(querySampleButtons()).toHaveLength(3);
  });

  it('says why a sample cannot be saved', async () => {
    const app = await launchApp();
    await renderApp(app);
    app.disk.faults.write = (path) => path.endsWith('panel-3.webp');

    await pressButton(`Read sample: ${SAMPLES[0].title}`);

    expect(await screen.findByText(/Your phone couldn’t save this/)).toBeOnTheScreen();
  });
});
