import { act, render, screen } from '@testing-library/react-native';

import { showToast, ToastHost } from './toast';

jest.useFakeTimers();

it('hides a toast after 2.6 seconds', async () => {
  await render(<ToastHost />);
  await act(() => showToast('Renamed'));

  await act(() => jest.advanceTimersByTime(2600));

  expect(screen.queryByText('Renamed')).toBeNull();
});

it('restarts the timeout for a second toast', async () => {
  await render(<ToastHost />);
  await act(() => showToast('Renamed'));
  await act(() => jest.advanceTimersByTime(2000));

  await act(() => showToast('Deleted'));
  await act(() => jest.advanceTimersByTime(2000));

  expect(screen.getByText('Deleted')).toBeOnTheScreen();
});
