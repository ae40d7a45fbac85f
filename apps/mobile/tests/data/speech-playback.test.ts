import { createSegment } from '@/data/speech/playlist';
import { START_TIMEOUT_MS } from '@/data/speech/utterance-runner';
import { finishUtterances, startPlayer } from '@tests/support/speech-player';
import { flushPromises, launchApp, type TestApp } from '@tests/support/test-app';

const ANDROID_MAX_UTTERANCE_LENGTH = 4_000;

let app: TestApp;
let engine: TestApp['services']['speechEngine'];

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchApp();
  engine = app.services.speechEngine;
});

afterEach(() => jest.useRealTimers());

describe('narration', () => {
  it('queues one sentence at a time', async () => {
    await startPlayer(app);

    expect(engine.listQueuedTexts()).toEqual(['One.']);
  });

  it('advances to the next segment after the last sentence', async () => {
    const player = await startPlayer(app);

    await finishUtterances(app, 3);

    expect(player.state$.peek()).toMatchObject({ segmentIndex: 1, sentenceIndex: 0, isPlaying: true });
  });

  it('stops after the last segment', async () => {
    const player = await startPlayer(app);

    await finishUtterances(app, 6);

    expect(player.state$.peek()).toMatchObject({ segmentIndex: 3, isPlaying: false });
  });

  it('replays from the first segment after the end', async () => {
    const player = await startPlayer(app);
    await finishUtterances(app, 6);

    player.startPlayback();
    await flushPromises();

    expect(engine.listQueuedTexts()).toEqual(['One.']);
  });

  it('speaks a 4,500-character segment whole, in utterances that Android accepts', async () => {
    const text = 'leaf '.repeat(900);
    await startPlayer(app, { segments: [createSegment(text)] });

    await finishUtterances(app, 20);

    const spokenTexts = engine.speakUtterance.mock.calls.map(([utterance]) => utterance.text);
    expect(spokenTexts.join(' ')).toBe(text.trim());
    expect(Math.max(...spokenTexts.map(({ length }) => length))).toBeLessThan(ANDROID_MAX_UTTERANCE_LENGTH);
  });

  it('pauses one player when another starts', async () => {
    const firstPlayer = await startPlayer(app);

    await startPlayer(app, { segments: [createSegment('Preview.')] });

    expect(firstPlayer.state$.isPlaying.peek()).toBe(false);
    expect(engine.listQueuedTexts()).toEqual(['Preview.']);
  });
});

describe('a growing playlist', () => {
  const first = createSegment('One.');
  const second = createSegment('Two.');

  it('waits after the last segment, and continues with the next one', async () => {
    const player = await startPlayer(app, { segments: [first], isGrowing: true });
    await finishUtterances(app, 1);

    player.setPlaylist({ segments: [first, second], isGrowing: true });
    await flushPromises();

    expect(engine.listQueuedTexts()).toEqual(['Two.']);
  });

  it('does not restart the sentence when a segment is added', async () => {
    const player = await startPlayer(app, { segments: [first], isGrowing: true });

    player.setPlaylist({ segments: [first, second], isGrowing: true });
    await flushPromises();

    expect(engine.speakUtterance).toHaveBeenCalledTimes(1);
  });

  it('stops waiting when the playlist stops growing', async () => {
    const player = await startPlayer(app, { segments: [first], isGrowing: true });
    await finishUtterances(app, 1);

    player.setPlaylist({ segments: [first], isGrowing: false });

    expect(player.state$.peek()).toMatchObject({ segmentIndex: 1, isPlaying: false });
  });

  it('stops speaking a segment that is removed', async () => {
    const player = await startPlayer(app, { segments: [first, second], initialSegmentIndex: 1 });

    player.setPlaylist({ segments: [first] });

    expect(engine.queue).toEqual([]);
  });
});

describe('pause', () => {
  it('stops the engine', async () => {
    const player = await startPlayer(app);

    player.pausePlayback();

    expect(engine.queue).toEqual([]);
  });

  it('resumes at the interrupted sentence', async () => {
    const player = await startPlayer(app);
    await finishUtterances(app, 1);
    player.pausePlayback();

    player.startPlayback();
    await flushPromises();

    expect(engine.listQueuedTexts()).toEqual(['Two.']);
  });

  it('stops in the background and keeps the position', async () => {
    const player = await startPlayer(app);
    await finishUtterances(app, 4);

    app.services.systemMonitor.setForeground(false);
    app.services.systemMonitor.setForeground(true);
    await flushPromises();

    expect(engine.queue).toEqual([]);
    expect(player.state$.peek()).toMatchObject({ segmentIndex: 1, sentenceIndex: 1, isPlaying: false });
  });
});

describe('a stopped utterance that reports completion', () => {
  it('does not advance again after a skip', async () => {
    const player = await startPlayer(app);
    const [stoppedUtterance] = engine.queue;

    player.seekToSegment(1);
    stoppedUtterance!.onDone();
    await flushPromises();

    expect(engine.listQueuedTexts()).toEqual(['Four.']);
  });

  it('does not advance after a speed change', async () => {
    await startPlayer(app);
    const [stoppedUtterance] = engine.queue;

    await app.data.settings.updateSettings({ speechRate: 1.5 });
    stoppedUtterance!.onDone();
    await flushPromises();

    expect(engine.queue).toMatchObject([{ text: 'One.', rate: 1.5 }]);
  });

  it('does not keep talking after a pause', async () => {
    const player = await startPlayer(app);
    const [stoppedUtterance] = engine.queue;

    player.pausePlayback();
    stoppedUtterance!.onDone();
    await flushPromises();

    expect(engine.queue).toEqual([]);
  });

  it('does not advance again when it completed just before the skip', async () => {
    const player = await startPlayer(app);

    engine.finishUtterance();
    player.seekToSegment(1);
    await flushPromises();

    expect(engine.listQueuedTexts()).toEqual(['Four.']);
  });
});

describe('settings', () => {
  it('stays paused when the speed changes', async () => {
    const player = await startPlayer(app);
    player.pausePlayback();

    await app.data.settings.updateSettings({ speechRate: 0.75 });
    await flushPromises();

    expect(engine.queue).toEqual([]);
  });

  it('does not restart the sentence when another setting changes', async () => {
    await startPlayer(app);

    await app.data.settings.updateSettings({ autoplaySeconds: 9 });
    await flushPromises();

    expect(engine.speakUtterance).toHaveBeenCalledTimes(1);
  });
});

describe('failures', () => {
  const failedState = { errorCode: 'speech_failed', isPlaying: false, segmentIndex: 0, sentenceIndex: 0 };

  it('reports speech that never starts', async () => {
    engine.speakUtterance.mockImplementation(() => {});
    const player = await startPlayer(app);

    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);

    expect(player.state$.peek()).toMatchObject(failedState);
  });

  it('lets started speech run past the start timeout', async () => {
    const player = await startPlayer(app);

    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);

    expect(player.state$.isPlaying.peek()).toBe(true);
  });

  it('reports speech that never ends', async () => {
    const player = await startPlayer(app);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(player.state$.peek()).toMatchObject(failedState);
  });

  it('reports an engine error', async () => {
    const player = await startPlayer(app);

    engine.failUtterance();
    await flushPromises();

    expect(player.state$.peek()).toMatchObject(failedState);
  });
});

describe('autoplay', () => {
  it('advances every autoplaySeconds', async () => {
    await app.data.settings.updateSettings({ autoplaySeconds: 4 });
    const player = await startPlayer(app, { isNarrated: false });

    await jest.advanceTimersByTimeAsync(8_000);

    expect(player.state$.segmentIndex.peek()).toBe(2);
  });

  it('gives a segment its full duration after a skip', async () => {
    const player = await startPlayer(app, { isNarrated: false });
    await jest.advanceTimersByTimeAsync(5_000);

    player.seekToSegment(1);
    await jest.advanceTimersByTimeAsync(5_999);

    expect(player.state$.segmentIndex.peek()).toBe(1);
  });

  it('waits for speech instead of the timer once narration is on', async () => {
    const player = await startPlayer(app, { isNarrated: false });

    player.setNarrated(true);
    await jest.advanceTimersByTimeAsync(7_000);

    expect(engine.listQueuedTexts()).toEqual(['One.']);
  });
});
