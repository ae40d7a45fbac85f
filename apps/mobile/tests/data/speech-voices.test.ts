import { INSTALLED_VOICES } from '@tests/support/fake-speech-engine';
import { startPlayer } from '@tests/support/speech-player';
import { flushPromises, launchApp, type TestApp } from '@tests/support/test-app';

let app: TestApp;
let engine: TestApp['services']['speechEngine'];

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchApp();
  engine = app.services.speechEngine;
});

afterEach(() => jest.useRealTimers());

describe('voice list', () => {
  it('speaks once a list that is empty at first has voices', async () => {
    engine.listVoices.mockResolvedValueOnce([]);

    await startPlayer(app);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(engine.listQueuedTexts()).toEqual(['One.']);
  });

  it('does not speak when paused before the list arrives', async () => {
    engine.listVoices.mockResolvedValueOnce([]);
    const player = await startPlayer(app);

    player.pausePlayback();
    await jest.runAllTimersAsync();

    expect(engine.speakUtterance).not.toHaveBeenCalled();
  });

  it.each([
    ['stays empty', () => Promise.resolve([])],
    ['rejects', () => Promise.reject(new Error('engine unavailable'))],
    ['never settles', () => new Promise<never>(() => {})],
  ])('reports no voice when the request %s', async (_, listVoices) => {
    engine.listVoices.mockImplementation(listVoices);

    const player = await startPlayer(app);
    await jest.runAllTimersAsync();

    expect(player.state$.peek()).toMatchObject({ errorCode: 'voice_missing', isPlaying: false });
  });

  it.each([
    ['rejects', () => Promise.reject(new Error('engine unavailable'))],
    ['never settles', () => new Promise<never>(() => {})],
  ])('keeps the known voices when a later request %s', async (_, listVoices) => {
    await app.data.speech.refreshVoices();
    engine.listVoices.mockImplementation(listVoices);

    void app.data.speech.refreshVoices();
    await jest.runAllTimersAsync();

    expect(app.data.speech.voices$.peek()).toEqual(INSTALLED_VOICES);
  });

  it('speaks with a known voice while a later request hangs', async () => {
    await app.data.speech.refreshVoices();
    engine.listVoices.mockReturnValue(new Promise(() => {}));
    void app.data.speech.refreshVoices();

    await startPlayer(app);

    expect(engine.listQueuedTexts()).toEqual(['One.']);
  });

  it('finds a voice that was added while the app was in the background', async () => {
    engine.listVoices.mockResolvedValueOnce(INSTALLED_VOICES.slice(1));
    await app.data.speech.refreshVoices();

    app.services.systemMonitor.setForeground(false);
    app.services.systemMonitor.setForeground(true);
    await flushPromises();

    expect(app.data.speech.voices$.peek()).toEqual(INSTALLED_VOICES);
  });
});

describe('voice choice', () => {
  it('uses the saved voice', async () => {
    await app.data.settings.updateSettings({ voiceIds: ['daniel'] });

    await startPlayer(app);

    expect(engine.queue).toMatchObject([{ voiceId: 'daniel', languageTag: 'en-GB' }]);
  });

  it.each([
    ['en', 'daniel'],
    ['es', 'paulina'],
  ])('uses the saved voice of languageTag=%s', async (languageTag, expectedVoiceId) => {
    const paulina = { id: 'paulina', name: 'Paulina', languageTag: 'es-MX' };
    engine.listVoices.mockResolvedValue([...INSTALLED_VOICES, paulina]);
    await app.data.settings.updateSettings({ voiceIds: ['paulina', 'daniel'] });

    await startPlayer(app, { languageTag });

    expect(engine.queue).toMatchObject([{ voiceId: expectedVoiceId }]);
  });

  it('uses the default voice when the saved voice is gone', async () => {
    await app.data.settings.updateSettings({ voiceIds: ['uninstalled'] });

    await startPlayer(app);

    expect(engine.queue).toMatchObject([{ voiceId: null, languageTag: 'en-US' }]);
  });

  it('gives a Spanish lesson a Spanish voice on an English phone', async () => {
    await startPlayer(app, { languageTag: 'es' });

    expect(engine.queue).toMatchObject([{ voiceId: 'monica', languageTag: 'es-ES' }]);
  });

  it('ignores a saved voice of another language', async () => {
    await app.data.settings.updateSettings({ voiceIds: ['daniel'] });

    await startPlayer(app, { languageTag: 'es-MX' });

    expect(engine.queue).toMatchObject([{ voiceId: 'monica' }]);
  });

  it('does not speak a language without a voice', async () => {
    const player = await startPlayer(app, { languageTag: 'ja' });

    expect(engine.speakUtterance).not.toHaveBeenCalled();
    expect(player.state$.errorCode.peek()).toBe('voice_missing');
  });
});
