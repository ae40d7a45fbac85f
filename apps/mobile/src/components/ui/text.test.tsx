import { render, screen } from '@testing-library/react-native';

import { Text, TextSpan } from './text';

it('uses the system font for a non-Latin heading', async () => {
  await render(<Text variant="title1">光合成</Text>);

  expect(screen.getByText('光合成')).toHaveStyle({ fontFamily: 'System', fontWeight: '700' });
});

it('aligns Arabic inside a span to the right', async () => {
  await render(
    <Text testID="paragraph">
      <TextSpan>التمثيل الضوئي</TextSpan>
    </Text>,
  );

  expect(screen.getByTestId('paragraph')).toHaveStyle({ textAlign: 'right', writingDirection: 'rtl' });
});

it('keeps centered Arabic centered', async () => {
  await render(<Text align="center">ضوء</Text>);

  expect(screen.getByText('ضوء')).toHaveStyle({ textAlign: 'center' });
});
