import { render, screen } from '@testing-library/react-native';

import { PAGE_COLORS } from '@/constants/colors';

import { TextField } from './text-field';

it('turns the counter red above maxCharacterCount', async () => {
  await render(<TextField label="Focus" value="abcd" maxCharacterCount={3} />);

  expect(screen.getByText('4 / 3')).toHaveStyle({ color: PAGE_COLORS.light.danger });
});

it('names the limit when the text exceeds it', async () => {
  await render(<TextField label="Focus" value="abcd" maxCharacterCount={3} />);

  expect(screen.getByRole('alert')).toHaveTextContent('Shorten this to 3 characters.');
});

it('accepts maxCharacterCount emoji', async () => {
  await render(<TextField label="Focus" value="🌱🌱🌱" maxCharacterCount={3} />);

  expect(screen.queryByRole('alert')).toBeNull();
});
