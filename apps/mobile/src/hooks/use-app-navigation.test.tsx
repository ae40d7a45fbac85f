import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Button } from 'react-native';

import { pressButton } from '@tests/support/press-button';

import { useAppNavigation } from './use-app-navigation';

function IndexRoute() {
  const { pushRoute } = useAppNavigation();
  function pushTwice() {
    pushRoute('/detail');
    pushRoute('/detail');
  }
  return <Button title="Push twice" onPress={pushTwice} />;
}

function DetailRoute() {
  return <Button title="Back" onPress={useAppNavigation().goBack} />;
}

const ROUTES = { _layout: () => <Stack />, index: IndexRoute, detail: DetailRoute };

it('pushes one screen on a double tap', async () => {
  const result = await renderRouter(ROUTES);

  await pressButton(/push twice/i);
  await pressButton(/back/i);

  expect(result.getPathname()).toBe('/');
});

it('navigates again as soon as the screen regains focus', async () => {
  const result = await renderRouter(ROUTES);
  await pressButton(/push twice/i);
  await pressButton(/back/i);

  await pressButton(/push twice/i);

  expect(result.getPathname()).toBe('/detail');
});

it('goes back to the Library after a deep link', async () => {
  const result = await renderRouter(ROUTES, { initialUrl: '/detail' });

  await pressButton(/back/i);

  expect(result.getPathname()).toBe('/');
});
