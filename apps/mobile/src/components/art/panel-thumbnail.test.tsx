import { fireEvent, render, screen } from '@testing-library/react-native';

import { DEFAULT_THEME, THEMES } from '@/constants/themes';

import { PanelThumbnail } from './panel-thumbnail';

const QUERY_OPTIONS = { includeHiddenElements: true };

it.each(THEMES)('shows the placeholder of $id without an image', async (theme) => {
  await render(<PanelThumbnail theme={theme} imageSource={null} size={62} />);

  expect(screen.getByTestId('thumbnail-placeholder', QUERY_OPTIONS)).toBeOnTheScreen();
});

it('shows the placeholder when the image fails to load', async () => {
  await render(<PanelThumbnail theme={DEFAULT_THEME} imageSource="file:///missing.webp" size={62} />);

  await fireEvent(screen.getByTestId('thumbnail-image', QUERY_OPTIONS), 'error', {
    nativeEvent: { error: 'ENOENT' },
  });

  expect(screen.getByTestId('thumbnail-placeholder', QUERY_OPTIONS)).toBeOnTheScreen();
});
