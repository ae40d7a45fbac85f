import { test as base, expect } from '@playwright/test';

import { BrowserErrors } from './browser-errors';
import { captureScreen } from './capture-screen';
import { Device } from './device';
import { FakeApi } from './fake-api';

export interface DeviceOptions {
  safeAreaInsets: { top: number; bottom: number };
}

interface Fixtures {
  api: FakeApi;
  browserErrors: BrowserErrors;
  captureScreen: (name: string) => Promise<void>;
  device: Device;
}

export const test = base.extend<DeviceOptions & Fixtures>({
  safeAreaInsets: [{ top: 54, bottom: 34 }, { option: true }],

  api: [
    async ({ page }, use) => {
      const api = new FakeApi(page);
      await api.resetFaults();
      await use(api);
    },
    { auto: true },
  ],

  browserErrors: [
    async ({ page }, use) => {
      const browserErrors = new BrowserErrors(page);
      await use(browserErrors);
      expect(browserErrors.getUnexpectedMessages(), 'console errors and page errors').toEqual([]);
    },
    { auto: true },
  ],

  device: [
    async ({ context, page, safeAreaInsets }, use) => {
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
      const device = new Device(page);
      await device.setOptions({});
      await use(device);
    },
    { auto: true },
  ],

  captureScreen: async ({ page }, use) => {
    await use((name) => captureScreen(page, name));
  },
});

export { expect };
