import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { launchApp, relaunchApp, type TestApp } from '@tests/support/test-app';

let app: TestApp;
let engine: TestApp['services']['speechEngine'];

beforeEach(async () => {
  app = await launchApp();
  engine = app.services.speechEngine;
});

async function openVoiceSheet() {
  await renderApp(app, '/settings');
  await pressButton(/^Voice/);
}

describe('voice row', () => {
  it.each([
    ['daniel', /Daniel/],
    ['uninstalled', /Phone default/],
  ])('shows the saved voiceId=%s as %s', async (voiceId, expectedName) => {
    await app.data.settings.updateSettings({ voiceIds: [voiceId] });

    await renderApp(app, '/settings');

    expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('says how to add a voice when there is none', async () => {
    engine.listVoices.mockResolvedValue([]);
    await renderApp(app, '/settings');

    await act(() => jest.advanceTimersByTimeAsync(2_000));

    expect(screen.getByText('Add a voice in your phone’s settings')).toBeOnTheScreen();
  });
});

describe('voice sheet', () => {
  it('saves the selected voice', async () => {
    await openVoiceSheet();

    await fireEvent.press(screen.getByRole('radio', { name: /Daniel/ }));

    expect((await relaunchApp(app)).data.settings.settings$.voiceIds.peek()).toEqual(['daniel']);
  });

  it('keeps the English voice when a Spanish one is selected', async () => {
    await app.data.settings.updateSettings({ voiceIds: ['daniel'] });
    await openVoiceSheet();
    await pressButton(/Spanish/);

    await fireEvent.press(screen.getByRole('radio', { name: /Mónica/ }));

    expect(screen.getByRole('radio', { name: /Mónica/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /Daniel/ })).toBeChecked();
  });

  it('reports a failed save', async () => {
    await openVoiceSheet();
    app.disk.faults.write = () => true;

    await fireEvent.press(screen.getByRole('radio', { name: /Daniel/ }));

    expect(await screen.findByText('Your phone couldn’t save this')).toBeOnTheScreen();
  });

  it.each([
    ['Samantha', 'samantha'],
    ['Phone default', null],
  ])('previews %s instead of the saved voice', async (name, expectedVoiceId) => {
    await app.data.settings.updateSettings({ voiceIds: ['daniel'] });
    await openVoiceSheet();

    await pressButton(`Preview ${name}`);

    expect(engine.queue).toMatchObject([{ voiceId: expectedVoiceId }]);
  });

  it('stops a preview when it closes', async () => {
    await openVoiceSheet();
    await pressButton('Preview Daniel');

    await pressButton('Done');

    await waitFor(() => expect(engine.queue).toEqual([]));
  });

  it('lists the voices of another language once it is expanded', async () => {
    await openVoiceSheet();
    expect(screen.queryByText('Mónica')).toBeNull();

    await pressButton(/Spanish/);

    expect(screen.getByText('Mónica')).toBeOnTheScreen();
  });
});
