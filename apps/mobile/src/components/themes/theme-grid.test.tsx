import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ThemeGrid } from './theme-grid';

it.each([
  { fontScale: 1, expectedWidth: 171 },
  { fontScale: 2, expectedWidth: 358 },
])('makes a card $expectedWidth wide at fontScale=$fontScale', async ({ fontScale, expectedWidth }) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });

  await render(<ThemeGrid selectedThemeId="space" onSelect={jest.fn()} />);

  expect(screen.getByRole('radio', { checked: true })).toHaveStyle({ width: expectedWidth });
});
