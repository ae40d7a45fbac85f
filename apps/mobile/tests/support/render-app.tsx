import { renderRouter } from 'expo-router/testing-library';

import { AppDataContext } from '@/hooks/use-app-data';

import type { TestApp } from './test-app';

/** Renders the real routes on `app`. `renderRouter` enables fake timers. */
export function renderApp(app: TestApp, initialUrl = '/') {
  return renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppDataContext value={app.data}>{children}</AppDataContext>,
  });
}
