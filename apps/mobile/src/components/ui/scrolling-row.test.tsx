import { render, screen } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';

import { ScrollingRow } from './scrolling-row';

async function renderRow(windowWidth: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: windowWidth } });
  await render(
    <ScrollingRow>
      <Text>Biology</Text>
    </ScrollingRow>,
  );
}

it('scrolls sideways on a phone', async () => {
  await renderRow(390);

  expect(screen.root).toHaveProp('horizontal', true);
});

it('wraps on a tablet', async () => {
  await renderRow(820);

  expect(screen.root).toHaveStyle({ flexWrap: 'wrap' });
});
