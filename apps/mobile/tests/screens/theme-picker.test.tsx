import { act, fireEvent, screen } from '@testing-library/react-native';

import { deferResponses } from '@tests/support/fake-api-client';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { launchApp } from '@tests/support/test-app';

const getGenerateButton = () => screen.getByRole('button', { name: /^Generate/ });

async function openThemePicker() {
  const app = await launchApp();
  await app.data.settings.updateSettings({ defaultThemeId: 'space' });
  app.data.draft.updateDraft({ sourceType: 'prompt', prompt: 'Explain photosynthesis', focus: 'ATP' });
  const router = await renderApp(app, '/create');
  await pressButton('Choose a theme');
  await screen.findByTestId('theme-picker-screen');
  return { app, router };
}

it('preselects the default theme', async () => {
  await openThemePicker();

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Space/);
});

it('says that the material is sent to OpenAI', async () => {
  await openThemePicker();

  expect(screen.getByText(/sent to OpenAI/)).toBeOnTheScreen();
});

it('shows the notice of its entry point in place of the OpenAI line', async () => {
  const app = await launchApp();
  app.services.loadProviderNotice.mockResolvedValue({ title: 'No key', message: 'Samples only' });

  await renderApp(app, '/theme-picker');

  expect(await screen.findByText('No key')).toBeOnTheScreen();
  expect(screen.queryByText(/sent to OpenAI/)).not.toBeOnTheScreen();
});

it('requests the draft with the selected theme', async () => {
  const { app } = await openThemePicker();
  deferResponses(app.api.generateLesson);

  await fireEvent.press(screen.getByRole('radio', { name: /^Pirates/ }));
  await fireEvent.press(getGenerateButton());
  await screen.findByTestId('generating-screen');

  expect(app.api.generateLesson.mock.calls[0]?.[0]).toMatchObject({
    source: { type: 'prompt', text: 'Explain photosynthesis' },
    focus: 'ATP',
    themeId: 'pirates',
  });
});

it('starts one job after a double tap on Generate', async () => {
  const { app } = await openThemePicker();
  deferResponses(app.api.generateLesson);
  const recordWrite = Promise.withResolvers<void>();
  jest.spyOn(app.disk.keyValueStore, 'writeValue').mockReturnValueOnce(recordWrite.promise);

  await fireEvent.press(getGenerateButton());
  await fireEvent.press(getGenerateButton());
  await act(() => recordWrite.resolve());
  await screen.findByTestId('generating-screen');

  expect(app.api.generateLesson).toHaveBeenCalledTimes(1);
});

it('is not returned to from Generating', async () => {
  const { app, router } = await openThemePicker();
  deferResponses(app.api.generateLesson);
  await fireEvent.press(getGenerateButton());

  await pressButton('Close');

  expect(router.getPathname()).toBe('/');
});

it('is not returned to from the lesson', async () => {
  const { router } = await openThemePicker();
  await fireEvent.press(getGenerateButton());
  await screen.findByTestId('lesson-screen');

  await pressButton('Back');

  expect(router.getPathname()).toBe('/');
});

it('reports a failed save and allows another try', async () => {
  const { app } = await openThemePicker();
  app.disk.faults.write = () => true;

  await fireEvent.press(getGenerateButton());

  expect(await screen.findByText('Your phone couldn’t save this')).toBeOnTheScreen();
  expect(getGenerateButton()).toBeEnabled();
});

it('disables Generate while offline', async () => {
  const { app } = await openThemePicker();

  await act(() => app.services.systemMonitor.setOnline(false));

  expect(getGenerateButton()).toBeDisabled();
});

it('disables Generate when a link opens it without a source', async () => {
  await renderApp(await launchApp(), '/theme-picker');

  expect(await screen.findByText('There’s nothing to generate yet')).toBeOnTheScreen();
  expect(getGenerateButton()).toBeDisabled();
});
