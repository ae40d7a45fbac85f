import { fireEvent, render, screen } from '@testing-library/react-native';

import { playHaptic } from '@/lib/haptics';

import { PressableScale } from './pressable-scale';

jest.mock('@/lib/haptics');

it('plays a medium impact on a long press', async () => {
  await render(<PressableScale onPress={jest.fn()} onLongPress={jest.fn()} />);

  await fireEvent(screen.getByRole('button'), 'longPress');

  expect(playHaptic).toHaveBeenCalledWith('medium');
});
