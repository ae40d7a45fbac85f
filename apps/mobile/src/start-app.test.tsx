import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { createFakeDisk } from '@tests/support/fake-disk';
import { createFakeServices } from '@tests/support/fake-services';
import { flushPromises } from '@tests/support/test-app';

import { AppRoot } from './app-root';
import { startApp } from './start-app';

jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
jest.mock('./app-root', () => ({ AppRoot: jest.fn(() => null) }));

/** Returns the data layer that the mounted root received. */
async function mountRootComponent() {
  const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall!;
  await render(<RootComponent />);
  return jest.mocked(AppRoot).mock.lastCall![0].appData;
}

beforeEach(async () => {
  startApp(createFakeServices(createFakeDisk(), null));
  await flushPromises();
});

it('loads the library', async () => {
  const appData = await mountRootComponent();

  expect(appData.lessons.loadStatus$.peek()).toBe('loaded');
});

it('keeps one data layer when the root component mounts again', async () => {
  const firstAppData = await mountRootComponent();

  expect(await mountRootComponent()).toBe(firstAppData);
});
