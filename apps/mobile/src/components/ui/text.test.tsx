import { render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { PixelRatio } from 'react-native';

import { LanguageTagContext } from '@/hooks/use-lesson-direction';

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

it('lays out Arabic that starts with Latin letters from the right', async () => {
  await render(
    <LanguageTagContext value="ar">
      <Text>DNA polymerase إنزيم</Text>
    </LanguageTagContext>,
  );

  expect(screen.getByText('\u200FDNA polymerase إنزيم')).toHaveStyle({ writingDirection: 'rtl' });
});

it('pads a tight line so that iOS does not clip an accented capital', async () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);

  await render(<Text variant="exclamation">¡ÑU!</Text>);

  expect(screen.getByText('¡ÑU!')).toHaveStyle({ paddingTop: 5 });
});

describe('a formula in a lesson', () => {
  const EXACT_MATCH = { normalizer: (text: string) => text };

  function renderInLesson(text: ReactNode) {
    return render(<LanguageTagContext value="en">{text}</LanguageTagContext>);
  }

  beforeEach(() => jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1));

  it('stays on one line', async () => {
    await renderInLesson(<Text>So x = 3 works</Text>);

    expect(screen.getByText('So x\u00A0=\u00A03 works', EXACT_MATCH)).toBeOnTheScreen();
  });

  it('can wrap if large text makes it wider than a line', async () => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);

    await renderInLesson(<Text variant="title2">6CO₂ + 6H₂O</Text>);

    expect(screen.getByText('6CO₂ + 6H₂O', EXACT_MATCH)).toBeOnTheScreen();
  });

  it('keeps its spaces in text that can be copied', async () => {
    await renderInLesson(<Text selectable>So x = 3 works</Text>);

    expect(screen.getByText('So x = 3 works', EXACT_MATCH)).toBeOnTheScreen();
  });
});
