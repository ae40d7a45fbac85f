import { act, screen } from '@testing-library/react-native';

import { createBackupFile, launchWithLessons, openBackup } from '@tests/support/archive-files';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { launchApp } from '@tests/support/test-app';

it('disables Delete all while a backup runs', async () => {
  const { app } = await launchWithLessons(1);
  app.services.sharing.shareArchive.mockReturnValue(new Promise(() => {}));
  await renderApp(app, '/settings');
  await screen.findByRole('button', { name: 'Delete all lessons', disabled: false });

  await act(async () => void app.data.exporter.backUpLibrary());

  expect(await screen.findByRole('button', { name: 'Delete all lessons', disabled: true })).toBeOnTheScreen();
});

it('says that a restored reminder is off on a phone without permission', async () => {
  const { app: originalApp } = await launchWithLessons(1);
  await originalApp.data.reminders.enableReminder();
  const app = await launchApp();
  await openBackup(app, await createBackupFile(originalApp));
  await renderApp(app, '/settings');

  await pressButton('Restore');

  expect(await screen.findByText('Your daily reminder is off on this phone')).toBeOnTheScreen();
});
