import type { ConsoleMessage, Page } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './environment';

/** Chromium logs every failed request, also an API error or a missing image that the app handles. */
function isHandledRequestFailure(message: ConsoleMessage): boolean {
  const { url } = message.location();
  return (
    url.startsWith(`${API_URL}/`) ||
    url.startsWith(`${PREVIEW_URL}/file-store/`) ||
    message.text().startsWith('WebSocket connection to')
  );
}

/** Collects console errors, uncaught exceptions and unhandled rejections. */
export class BrowserErrors {
  private readonly messages: string[] = [];
  private readonly allowedPatterns: RegExp[] = [];

  constructor(page: Page) {
    page.on('pageerror', (error) => this.messages.push(error.stack || error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !isHandledRequestFailure(message)) {
        this.messages.push(`${message.text()} (${message.location().url})`);
      }
    });
  }

  allowMessage(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  getUnexpectedMessages(): string[] {
    return this.messages.filter((message) => !this.allowedPatterns.some((pattern) => pattern.test(message)));
  }
}
