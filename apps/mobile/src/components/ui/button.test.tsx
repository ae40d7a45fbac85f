import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './button';

it('ignores presses while isLoading is true', async () => {
  const onPress = jest.fn();
  await render(<Button label="Generate" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Generate' }));

  expect(onPress).not.toHaveBeenCalled();
});
