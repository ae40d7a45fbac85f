import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { redirectSystemPath } from '@/app/+native-intent';
import { type Sample, SAMPLES } from '@/constants/samples';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { launchApp, PDF_FILE, pickFile, type TestApp } from '@tests/support/test-app';

const IMPORT_URL = redirectSystemPath({ path: 'content://downloads/document/msf%3A17' });

async function setIncomingLesson({ services }: TestApp, sample: Sample): Promise<void> {
  services.documentPicker.setNextDocument(
    'File.panelwise',
    await services.assetStore.readSampleArchive(sample),
  );
}

describe('a file from another app', () => {
  it('does not affect app links', () => {
    expect(redirectSystemPath({ path: 'panelwise://settings' })).toBe('panelwise://settings');
  });

  it('leaves nothing behind when its preview is closed', async () => {
    const app = await launchApp();
    await setIncomingLesson(app, SAMPLES[0]);
    await renderApp(app, IMPORT_URL);
    await screen.findByText('A lesson for you');

    await pressButton('Close');

    expect(await screen.findByText('No lessons yet')).toBeOnTheScreen();
    await waitFor(() => expect(app.disk.files.size).toBe(0));
  });

  describe('after an earlier file', () => {
    beforeEach(async () => {
      const app = await launchApp();
      await setIncomingLesson(app, SAMPLES[0]);
      await renderApp(app, IMPORT_URL);
      await screen.findByRole('heading', { name: SAMPLES[0].title });
      await setIncomingLesson(app, SAMPLES[1]);
      await act(() => router.navigate('/import?receivedAt=2'));
    });

    it('replaces its preview', async () => {
      expect(await screen.findByRole('heading', { name: SAMPLES[1].title })).toBeOnTheScreen();
    });

    it('closes to the Library', async () => {
      await screen.findByRole('heading', { name: SAMPLES[1].title });

      await pressButton('Close');

      expect(await screen.findByText('No lessons yet')).toBeOnTheScreen();
    });
  });

  it('says so when the phone cannot hand it over', async () => {
    const app = await launchApp();
    jest.spyOn(app.services.documentPicker, 'takeIncomingDocument').mockRejectedValue(new Error('EACCES'));

    await renderApp(app, IMPORT_URL);

    expect(await screen.findByText(/couldn’t hand over that file/)).toBeOnTheScreen();
  });

  it('lands on Create if it is a PDF', async () => {
    const app = await launchApp();
    app.services.documentPicker.setNextDocument(PDF_FILE.name, PDF_FILE.content);

    await renderApp(app, IMPORT_URL);

    expect(await screen.findByTestId('create-screen')).toHaveTextContent(/Water cycle\.pdf/);
  });

  it.each([
    { label: 'Keep it', expectedName: 'Earlier.pdf' },
    { label: 'Replace', expectedName: 'Incoming.pdf' },
  ])('leaves $expectedName in the draft after $label', async ({ label, expectedName }) => {
    const app = await launchApp();
    await pickFile(app, 'Earlier.pdf', PDF_FILE.content);
    app.services.documentPicker.setNextDocument('Incoming.pdf', PDF_FILE.content);
    await renderApp(app, IMPORT_URL);

    await pressButton(label);

    await waitFor(() => expect(screen.queryByTestId('import-screen')).toBeNull());
    expect(app.data.draft.draft$.peek().file?.name).toBe(expectedName);
  });
});
