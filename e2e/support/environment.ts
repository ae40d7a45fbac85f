import path from 'node:path';

import which from 'which';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 8100);
/** Each worker has an API of its own, because faults are global to its process. */
export const API_PORT = PREVIEW_PORT + 1 + Number(process.env.TEST_PARALLEL_INDEX ?? 0);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** The headless shell is first because it draws no browser window around each test. */
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!chromiumPath) {
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH: install Chromium or set CHROMIUM_PATH`,
    );
  }
  return chromiumPath;
}
