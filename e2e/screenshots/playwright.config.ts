import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { DeviceOptions } from '../support/fixtures';

export default defineConfig<DeviceOptions>({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  timeout: 120_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: '390' },
    {
      name: '320',
      default: false,
      use: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
    },
    {
      name: '820',
      default: false,
      use: { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } },
    },
  ],
});
