import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { markCards, openDeck, selectMenuAction, waitForCardExit } from '@tests/support/flashcards-screen';
import { pressButton } from '@tests/support/press-button';
import { getImagePath } from '@tests/support/test-app';
import { listCards } from '@tests/support/test-decks';

async function swipeCard(translationX: number, velocityX = 0) {
  await act(() => fireGestureHandler(getByGestureTestId('card-swipe'), [{ translationX, velocityX }]));
  await waitForCardExit();
}

describe('a card', () => {
  it('reveals only the hint on Hint', async () => {
    const { firstCard } = await openDeck();

    await pressButton('Hint');

    expect(screen.getByText(firstCard.hint)).toBeOnTheScreen();
    expect(screen.queryByText(firstCard.answer, { includeHiddenElements: true })).toBeNull();
  });

  it('flips on a tap', async () => {
    const { firstCard } = await openDeck();

    await fireEvent.press(screen.getByText(firstCard.question));

    expect(screen.getByText(firstCard.explanation)).toBeOnTheScreen();
  });

  it('hides its front from screen readers once flipped', async () => {
    await openDeck();

    await pressButton('Show answer');

    expect(screen.queryByRole('button', { name: 'Hint' })).toBeNull();
  });

  it('announces its answer', async () => {
    const { firstCard } = await openDeck();

    await pressButton('Show answer');

    const [message] = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.lastCall ?? [];
    expect(message).toBe(`Answer: ${firstCard.answer}. ${firstCard.explanation}`);
  });

  it('shows the first panel of its section', async () => {
    const { app, lessonId, cards } = await openDeck();
    const { panels } = await app.data.lessons.loadContent(lessonId);
    const firstPanel = panels.find((panel) => panel.sectionId === cards[3]?.sectionId);

    await markCards(['Known', 'Known', 'Known']);

    expect(screen.getByTestId('card-art')).toHaveProp('source', [
      { uri: `file:///documents/${getImagePath(firstPanel!)}` },
    ]);
  });

  it('opens its section of the comic', async () => {
    const { view, lessonId, firstCard } = await openDeck();
    await pressButton('Show answer');

    await pressButton('See it in the comic');

    expect(view.getSearchParams()).toEqual({ lessonId, mode: 'comic', sectionId: firstCard.sectionId });
  });

  it('is still showing after a visit to the comic', async () => {
    const { cards } = await openDeck();
    await markCards(['Known']);
    await pressButton('Show answer');
    await pressButton('See it in the comic');

    await act(() => router.back());

    expect(screen.getByText(cards[1]!.explanation)).toBeOnTheScreen();
  });
});

describe('marking a card', () => {
  it.each([
    [150, 0, 'known'],
    [-150, 0, 'again'],
    [40, 1_000, 'known'],
    [40, 0, null],
    [150, -3_000, null],
  ])(
    'with translationX=%d and velocityX=%d stores lastResult=%s',
    async (translationX, velocityX, expectedResult) => {
      const { app, lessonId } = await openDeck();
      await pressButton('Show answer');

      await swipeCard(translationX, velocityX);

      expect(listCards(app, lessonId)[0]?.lastResult).toBe(expectedResult);
    },
  );

  it('ignores a swipe on the front', async () => {
    await openDeck();

    await swipeCard(150);

    expect(screen.getByText('Card 1 of 10')).toBeOnTheScreen();
  });

  it('ignores a second press while the card leaves', async () => {
    const { app, lessonId } = await openDeck();
    await pressButton('Show answer');

    await pressButton('Known');
    await pressButton('Again');
    await waitForCardExit();

    expect(listCards(app, lessonId)[0]?.lastResult).toBe('known');
  });

  it('stays on the card and says so when the save fails', async () => {
    const { app } = await openDeck();
    app.disk.faults.write = () => true;

    await markCards(['Known']);

    expect(screen.getByText('Your phone couldn’t save this')).toBeOnTheScreen();
    expect(screen.getByText('Card 1 of 10')).toBeOnTheScreen();
  });

  it('advances when the save succeeds on a second try', async () => {
    const { app } = await openDeck();
    app.disk.faults.write = () => true;
    await markCards(['Known']);
    app.disk.faults.write = undefined;

    await pressButton('Known');
    await waitForCardExit();

    expect(screen.getByText('Card 2 of 10')).toBeOnTheScreen();
  });
});

describe('the score', () => {
  it('repeats only the Again card', async () => {
    const { cards } = await openDeck();
    await markCards(['Known', 'Again', ...Array(8).fill('Known')]);

    await pressButton('Retry the “Again” card');

    expect(screen.getByText('Card 1 of 1')).toBeOnTheScreen();
    expect(screen.getByText(cards[1]!.question)).toBeOnTheScreen();
  });

  it('returns once the only repeated card is deleted', async () => {
    await openDeck();
    await markCards(['Again', ...Array(9).fill('Known')]);
    await pressButton('Retry the “Again” card');

    await selectMenuAction('Delete this card');
    await pressButton('Delete');

    expect(await screen.findByLabelText('9 known')).toBeOnTheScreen();
  });

  it('offers no reshuffle when every card is known', async () => {
    await openDeck();

    await markCards(Array(10).fill('Known'));

    expect(screen.getByLabelText('10 known')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Again/ })).toBeNull();
  });

  it('leads back to the lesson', async () => {
    const { view, lessonId } = await openDeck();
    await markCards(Array(10).fill('Known'));

    await pressButton('Back to lesson');

    expect(view.getPathname()).toBe(`/lesson/${lessonId}`);
  });
});

describe('the menu', () => {
  it('shows an edit on the current card', async () => {
    await openDeck();
    await selectMenuAction('Edit this card');

    await fireEvent.changeText(await screen.findByLabelText('Question'), 'Which gas enters a leaf?');
    await pressButton('Save');

    expect(await screen.findByText('Which gas enters a leaf?')).toBeOnTheScreen();
  });

  it('keeps the position when the current card is deleted', async () => {
    const { cards } = await openDeck();
    await markCards(['Known']);

    await selectMenuAction('Delete this card');
    await pressButton('Delete');

    expect(await screen.findByText('Card 2 of 9')).toBeOnTheScreen();
    expect(screen.getByText(cards[2]!.question)).toBeOnTheScreen();
  });

  it('starts over with every card', async () => {
    await openDeck();
    await markCards(['Known']);

    await selectMenuAction('Shuffle and start over');

    expect(await screen.findByText('Card 1 of 10')).toBeOnTheScreen();
  });

  it('exports the cards under the title of the lesson', async () => {
    const { app, firstCard } = await openDeck();

    await selectMenuAction(/Export cards/);
    await pressButton(/For Quizlet/);

    await waitFor(() =>
      expect(app.services.sharing.shareTextFile).toHaveBeenCalledWith({
        fileName: 'The Treasure of Photosynthesis (Quizlet)',
        text: expect.stringContaining(`${firstCard.question}\t${firstCard.answer}`),
      }),
    );
  });

  it('reports a failed export', async () => {
    const { app } = await openDeck();
    app.services.sharing.shareTextFile.mockRejectedValue(new Error('injected share failure'));

    await selectMenuAction(/Export cards/);
    await pressButton(/For Anki/);

    expect(await screen.findByText(/Free up some storage space/)).toBeOnTheScreen();
  });
});
