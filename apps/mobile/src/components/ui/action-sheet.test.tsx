import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Share from 'lucide-react-native/icons/share';

import { ActionSheet } from './action-sheet';

jest.useFakeTimers();

async function renderSheet() {
  const calls: string[] = [];
  const action = { label: 'Share', icon: Share, onPress: () => calls.push('onPress') };
  await render(<ActionSheet title="Lesson" actions={[action]} onClose={() => calls.push('onClose')} />);
  return calls;
}

it('does not run an action while the sheet is on screen', async () => {
  const calls = await renderSheet();

  await fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(calls).toEqual([]);
});

it('runs an action after onClose', async () => {
  const calls = await renderSheet();

  await fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  await waitFor(() => expect(calls).toEqual(['onClose', 'onPress']));
});

it('closes without an action when the scrim is pressed', async () => {
  const calls = await renderSheet();

  await fireEvent.press(screen.getByTestId('modal-scrim', { includeHiddenElements: true }));

  await waitFor(() => expect(calls).toEqual(['onClose']));
});

it('closes when its handle is pressed', async () => {
  const calls = await renderSheet();

  await fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  await waitFor(() => expect(calls).toEqual(['onClose']));
});

it('closes on Android back', async () => {
  const calls = await renderSheet();

  await fireEvent(screen.getByLabelText('Lesson'), 'requestClose');

  await waitFor(() => expect(calls).toEqual(['onClose']));
});
