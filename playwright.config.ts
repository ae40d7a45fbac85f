import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  findChromiumPath,
  PREVIEW_PORT,
  PREVIEW_URL,
  REPOSITORY_ROOT,
} from './e2e/support/environment';

const WORKER_COUNT = Number(process.env.E2E_WORKER_COUNT ?? Math.min(4, availableParallelism()));

function describeApiServer(port: number) {
  return {
    name: 'API',
    // grep drops the log line of each request and keeps warnings and startup errors.
    command: `apps/server/.venv/bin/uvicorn --app-dir dev/server --factory panelwise_dev.fake_app:create_fake_app --port ${port} --log-level warning 2>&1 | grep --line-buffered -v '"level": "info"' >&2`,
    cwd: REPOSITORY_ROOT,
    url: `http://127.0.0.1:${port}/health`,
  };
}

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/e2e/screenshots/**',
  workers: WORKER_COUNT,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['screen-wake-lock'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: [
    ...Array.from({ length: WORKER_COUNT }, (_, workerIndex) => describeApiServer(API_PORT + workerIndex)),
    {
      name: 'Preview',
      command: `npx expo export dev/app --platform web && npx sirv dev/app/dist --single --quiet --etag --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      cwd: REPOSITORY_ROOT,
      env: { EXPO_OFFLINE: '1' },
      url: PREVIEW_URL,
      timeout: 600_000,
    },
  ],
});
