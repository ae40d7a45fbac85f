import { findLatestUnfinishedLessonId } from '@/data/lessons/continue-reading';
import { generateLesson, launchApp, type TestApp } from '@tests/support/test-app';

function findOfferedLessonId({ data }: TestApp): string | null {
  return findLatestUnfinishedLessonId(Object.values(data.lessons.records$.peek()));
}

async function launchWithTwoStartedLessons() {
  jest.useFakeTimers();
  const app = await launchApp();
  const latestReadId = await generateLesson(app);
  const earlierReadId = await generateLesson(app);
  await app.data.lessons.saveReadingPosition(earlierReadId, 1);
  jest.advanceTimersByTime(1_000);
  await app.data.lessons.saveReadingPosition(latestReadId, 4);
  return { app, latestReadId, earlierReadId };
}

it('offers no lesson that was only opened', async () => {
  const app = await launchApp();

  await app.data.lessons.markLessonOpened(await generateLesson(app));

  expect(findOfferedLessonId(app)).toBeNull();
});

it('offers the lesson that was read last', async () => {
  const { app, latestReadId } = await launchWithTwoStartedLessons();

  expect(findOfferedLessonId(app)).toBe(latestReadId);
});

it('skips a lesson that was finished outside the comic', async () => {
  const { app, latestReadId, earlierReadId } = await launchWithTwoStartedLessons();

  await app.data.lessons.markLessonFinished(latestReadId);

  expect(findOfferedLessonId(app)).toBe(earlierReadId);
});

it('skips a finished lesson that is only opened again', async () => {
  const { app, latestReadId, earlierReadId } = await launchWithTwoStartedLessons();
  await app.data.lessons.markLessonFinished(latestReadId);
  jest.advanceTimersByTime(1_000);

  await app.data.lessons.markLessonOpened(latestReadId);

  expect(findOfferedLessonId(app)).toBe(earlierReadId);
});

it('offers a finished lesson that is being read again', async () => {
  const { app, latestReadId } = await launchWithTwoStartedLessons();
  await app.data.lessons.saveReadingPosition(latestReadId, null);
  jest.advanceTimersByTime(1_000);

  await app.data.lessons.saveReadingPosition(latestReadId, 2);

  expect(findOfferedLessonId(app)).toBe(latestReadId);
});
