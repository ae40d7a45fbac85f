import { getMockContext, renderRouter } from 'expo-router/testing-library';

import { AppDataContext } from '@/hooks/use-app-data';

import type { TestApp } from './test-app';

const ROUTES_DIRECTORY = 'src/app';

// With a cold cache, transforming the routes takes a minute or more. At import, no test timeout applies.
const requireRoute = getMockContext(ROUTES_DIRECTORY);
for (const routePath of requireRoute.keys()) requireRoute(routePath);

/** Renders the real routes on `app`. `renderRouter` enables fake timers. */
export function renderApp(app: TestApp, initialUrl = '/') {
  return renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <AppDataContext value={app.data}>{children}</AppDataContext>,
  });
}
