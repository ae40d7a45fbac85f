import { act, fireEvent, screen } from '@testing-library/react-native';

import type { AppErrorCode } from '@/data/errors/app-error';
import { createApiError, deferResponses, SAMPLE_EXPLANATION } from '@tests/support/fake-api-client';
import { openDeck } from '@tests/support/flashcards-screen';
import { pressButton } from '@tests/support/press-button';
import { flushUpdates, getPanel, openLesson, pressControl } from '@tests/support/viewer-screen';

const QUESTION = 'Why are leaves green?';
const [FIRST_BUBBLE, SECOND_BUBBLE] = SAMPLE_EXPLANATION.bubbles as [string, string];

async function openSheet() {
  const { app } = await openLesson();
  await pressControl('button', 'Explain panel 1');
  return app;
}

async function sendQuestion(question = QUESTION) {
  await fireEvent.changeText(screen.getByLabelText('Your question'), question);
  await pressControl('button', 'Send question');
}

async function failQuestion(code: AppErrorCode) {
  const app = await openSheet();
  app.api.generateExplanation.mockRejectedValueOnce(createApiError(code));
  await sendQuestion();
}

it('keeps the typed question after an error', async () => {
  await failQuestion('rate_limited');

  expect(screen.getByLabelText('Your question')).toHaveDisplayValue(QUESTION);
});

it('replaces the typed question with its answer after Retry', async () => {
  await failQuestion('rate_limited');

  await pressControl('button', 'Retry');

  expect(screen.getByText(SECOND_BUBBLE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
});

it('says that a refused question cannot be answered, without Retry', async () => {
  await failQuestion('question_refused');

  expect(screen.getByText(/^That question can’t be answered here/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('offers help to a learner at risk', async () => {
  await failQuestion('learner_at_risk');

  expect(screen.getByRole('link', { name: 'Find a helpline' })).toBeOnTheScreen();
});

it('does not send a question of more than 300 characters', async () => {
  const app = await openSheet();

  await sendQuestion('x'.repeat(301));

  expect(screen.getByText('Shorten this to 300 characters.')).toBeOnTheScreen();
  expect(app.api.generateExplanation).not.toHaveBeenCalled();
});

describe('a request whose sheet is closed', () => {
  async function closeDuringRequest() {
    const app = await openSheet();
    const responses = deferResponses(app.api.generateExplanation);
    await pressControl('button', 'Simpler');
    await pressControl('button', 'Close');
    return responses[0]!;
  }

  it('shows its progress under its panel', async () => {
    await closeDuringRequest();

    expect(getPanel(1).getByText('Explaining…')).toBeOnTheScreen();
  });

  it('shows its answer under its panel', async () => {
    const response = await closeDuringRequest();

    await act(async () => response.resolve(SAMPLE_EXPLANATION));
    await flushUpdates();

    expect(getPanel(1).getByText(FIRST_BUBBLE)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  beforeEach(async () => {
    const app = await openSheet();
    await pressControl('button', 'Simpler');
    await fireEvent.press(screen.getByRole('button', { expanded: true }));
    await act(async () => app.services.systemMonitor.setOnline(false));
  });

  it('disables an option without a saved answer', () => {
    expect(screen.getByRole('button', { name: 'An example' })).toBeDisabled();
  });

  it('opens the saved answer of an option', async () => {
    await fireEvent.press(screen.getAllByRole('button', { name: 'Simpler' }).at(-1)!);

    expect(screen.getByText(SECOND_BUBBLE)).toBeOnTheScreen();
  });
});

describe('from the back of a card', () => {
  async function openCardSheet() {
    const deck = await openDeck();
    await pressButton('Show answer');
    await pressButton('Explain this card');
    return deck;
  }

  it('says what is sent', async () => {
    await openCardSheet();

    expect(
      screen.getByText('This card, its chapter and your question are sent to OpenAI.'),
    ).toBeOnTheScreen();
  });

  it('asks about that card', async () => {
    const { app, firstCard } = await openCardSheet();

    await pressControl('button', 'An example');

    expect(app.api.generateExplanation.mock.lastCall?.[0].subject.text).toContain(firstCard.question);
  });
});
