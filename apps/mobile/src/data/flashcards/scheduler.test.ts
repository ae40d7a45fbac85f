import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { DefaultScheduler, Rating } from 'ts-fsrs';

import { createCard } from '@tests/support/test-decks';

import { scheduleCard } from './scheduler';

const NOW = new Date(2030, 2, 4, 18, 30);

it('makes an Again card due in 10 minutes', () => {
  const card = scheduleCard(createCard(), 'again', NOW);

  expect(card.schedule?.dueAt).toBe(new Date(2030, 2, 4, 18, 40).toISOString());
});

it('makes a new Known card due at 4:00 two days later', () => {
  const card = scheduleCard(createCard(), 'known', NOW);

  expect(card.schedule?.dueAt).toBe(new Date(2030, 2, 6, 4).toISOString());
});

it('records lastResult', () => {
  expect(scheduleCard(createCard(), 'again', NOW).lastResult).toBe('again');
});

it('gives the interval that the FSRS-6 DefaultScheduler gives for Good and Again', async () => {
  const scheduler = await DefaultScheduler({ version: 'FSRS-6', learningSteps: ['10m'] });
  const reviews = [
    [0, 'known'],
    [2, 'known'],
    [13, 'again'],
    [13, 'known'],
    [16, 'known'],
  ] as const;
  let expectedCard = scheduler.newCard({ now: NOW });
  let card = createCard();

  for (const [dayOffset, result] of reviews) {
    const now = addDays(NOW, dayOffset);
    const grade = result === 'known' ? Rating.Good : Rating.Again;
    expectedCard = scheduler.review({ card: expectedCard, grade, now }).card;
    card = scheduleCard(card, result, now);
  }

  const { stability, difficulty, scheduledDays } = expectedCard;
  expect(card.schedule).toMatchObject({ stability, difficulty });
  expect(differenceInCalendarDays(card.schedule!.dueAt, card.schedule!.lastReviewedAt)).toBe(scheduledDays);
});

it('treats a review a day before lastReviewedAt as one on the same day', () => {
  const card = scheduleCard(createCard(), 'known', NOW);

  const { schedule } = scheduleCard(card, 'known', addDays(NOW, -1));

  expect(schedule?.stability).toBe(scheduleCard(card, 'known', NOW).schedule?.stability);
});

it('counts Known at 23:55 and at 00:01 as one day', () => {
  const card = scheduleCard(createCard(), 'known', new Date(2030, 2, 4, 23, 55));

  const { schedule } = scheduleCard(card, 'known', new Date(2030, 2, 5, 0, 1));

  expect(schedule?.dueAt).toBe(new Date(2030, 2, 6, 4).toISOString());
});

it('restarts a card that was reviewed while the clock was a year ahead', () => {
  const card = scheduleCard(scheduleCard(createCard(), 'known', NOW), 'known', addDays(NOW, 365));

  const { schedule } = scheduleCard(card, 'known', NOW);

  expect(schedule?.dueAt).toBe(new Date(2030, 2, 6, 4).toISOString());
});
