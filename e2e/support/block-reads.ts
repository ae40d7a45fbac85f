import type { Page } from '@playwright/test';

/** Runs in the page. The preview's stores wait for events that the returned object never emits. */
function replaceReadRequests(): void {
  for (const methodName of ['get', 'getAll', 'getAllKeys'] as const) {
    IDBObjectStore.prototype[methodName] = () => ({}) as IDBRequest;
  }
}

/** Keeps every later storage read pending, in the running app and after a relaunch. */
export async function blockStorageReads(page: Page): Promise<void> {
  await page.addInitScript(replaceReadRequests);
  await page.evaluate(replaceReadRequests);
}
