import type { FileChooser, JSHandle, Locator, Page } from '@playwright/test';

import { API_URL } from './environment';
import { holdFinger } from './touch';
import type { HarnessControls, HarnessOptions } from '../../dev/app/testing/test-harness';

const API_ROUTE_PATTERN = `${API_URL}/v1/**`;

const DEFAULT_OPTIONS: HarnessOptions = {
  apiUrl: API_URL,
  isOnline: true,
  isForeground: true,
  voices: [
    { id: 'samantha', name: 'Samantha', languageTag: 'en-US' },
    { id: 'daniel', name: 'Daniel', languageTag: 'en-GB' },
    { id: 'karen', name: 'Karen', languageTag: 'en-AU' },
    { id: 'monica', name: 'Mónica', languageTag: 'es-ES' },
  ],
  utteranceDurationMs: 300,
  shouldFailReads: false,
  shouldFailWrites: false,
};

/** Runs in the page. */
function applyOptions(options: HarnessOptions) {
  window.testHarness ??= { options };
  Object.assign(window.testHarness.options, options);
  window.dispatchEvent(new Event('harnessoptionschange'));
}

/** The simulated phone, driven through the dev entry's test harness. */
export class Device {
  private options = DEFAULT_OPTIONS;
  private initScript?: Awaited<ReturnType<Page['addInitScript']>>;

  constructor(private readonly page: Page) {}

  /** Applies to the running app and to every later launch. */
  async setOptions(options: Partial<HarnessOptions>): Promise<void> {
    this.options = { ...this.options, ...options };
    await this.initScript?.dispose();
    this.initScript = await this.page.addInitScript(applyOptions, this.options);
    await this.page.evaluate(applyOptions, this.options);
  }

  /** Unlike `context.setOffline()`, this keeps the bundle and its assets available, as they are on a phone. */
  async setOnline(isOnline: boolean): Promise<void> {
    if (isOnline) {
      await this.page.unroute(API_ROUTE_PATTERN);
    } else {
      await this.page.route(API_ROUTE_PATTERN, (route) => route.abort('internetdisconnected'));
    }
    await this.setOptions({ isOnline });
  }

  async pickFile(pickerButton: Locator, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), pickerButton.tap()]);
    await fileChooser.setFiles(file);
  }

  async longPress(target: Locator): Promise<void> {
    await target.tap({ trial: true });
    const { x, y, width, height } = (await target.boundingBox())!;
    await holdFinger(this.page, { x: x + width / 2, y: y + height / 2 });
  }

  /** Lists every stored file, including the document picker's cache. */
  listFilePaths() {
    return this.evaluate(({ fileStore }) => fileStore.listAllPaths());
  }

  /** Stores a copy of `bytes` at each of `paths`. */
  async writeFiles(paths: string[], bytes: Uint8Array): Promise<void> {
    const controls = await this.getControls();
    await controls.evaluate(
      ({ fileStore }, file) => fileStore.writeCopies(file.paths, Uint8Array.fromBase64(file.base64)),
      { paths, base64: Buffer.from(bytes).toString('base64') },
    );
  }

  async deletePath(path: string): Promise<void> {
    const controls = await this.getControls();
    await controls.evaluate(({ fileStore }, targetPath) => fileStore.deletePath(targetPath), path);
  }

  readValues() {
    return this.evaluate(async ({ keyValueStore }) => {
      const keys = await keyValueStore.listKeys();
      const values = await keyValueStore.readValues(keys);
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? '']));
    });
  }

  /** The app reads the values at its next launch. */
  async writeValues(valuesByKey: Record<string, string>): Promise<void> {
    const controls = await this.getControls();
    await controls.evaluate(
      ({ keyValueStore }, entries) =>
        Promise.all(entries.map(([key, value]) => keyValueStore.writeValue(key, value))),
      Object.entries(valuesByKey),
    );
  }

  getUtterances() {
    return this.evaluate(({ speech }) => speech.utterances);
  }

  /** Joins everything spoken since launch with spaces. */
  async getSpokenText(): Promise<string> {
    const utterances = await this.getUtterances();
    return utterances.map(({ text }) => text.trim()).join(' ');
  }

  isSpeaking() {
    return this.evaluate(({ speech }) => speech.isSpeaking());
  }

  /** Waits for an utterance to start, then ends it. */
  async finishUtterance(): Promise<void> {
    await this.waitForUtterance();
    await this.evaluate(({ speech }) => speech.finishUtterance());
  }

  /** Waits for an utterance to start, then reports an engine error for it. */
  async failUtterance(): Promise<void> {
    await this.waitForUtterance();
    await this.evaluate(({ speech }) => speech.failUtterance());
  }

  getSharedItems() {
    return this.evaluate(({ sharedItems }) => sharedItems);
  }

  getReminders() {
    return this.evaluate(({ notifications }) => notifications.reminders);
  }

  tapNextReminder() {
    return this.evaluate(({ notifications }) => notifications.tapReminder(notifications.reminders[0]!));
  }

  /** The learner refuses when the running app asks for permission. */
  refuseNotifications() {
    return this.evaluate(({ notifications }) => void (notifications.dialogAnswer = 'denied'));
  }

  private async waitForUtterance(): Promise<void> {
    await this.page.waitForFunction(() => window.testHarness?.controls?.speech.isSpeaking());
  }

  private async evaluate<Result>(
    pageFunction: (controls: HarnessControls) => Result | Promise<Result>,
  ): Promise<Result> {
    const controls = await this.getControls();
    return controls.evaluate(pageFunction);
  }

  private async getControls(): Promise<JSHandle<HarnessControls>> {
    if (this.page.url() === 'about:blank') {
      await this.page.goto('/');
    }
    return this.page.waitForFunction(() => window.testHarness?.controls as HarnessControls);
  }
}
