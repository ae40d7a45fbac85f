import type { Page } from '@playwright/test';

import { scheduleCard } from '@/data/flashcards/scheduler';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import { serializeLesson } from '@/data/lessons/lesson-storage';
import { deriveRecord } from '@/data/lessons/lesson-summary';

import type { Device } from '../support/device';
import { expect, test } from '../support/fixtures';
import { createSeededDeck } from '../support/seed-cards';
import { seedCourses } from '../support/seed-courses';
import { seedLesson } from '../support/seed-lessons';
import { scrollByTouch } from '../support/touch';

const NOW = '2026-04-13T10:00:00.000Z';
const EARLIER = '2026-04-11T10:00:00.000Z';
const FINISHED = { lastReadAt: EARLIER, finishedAt: EARLIER, questionCount: 4, answerCount: 4 };

const COURSES = [
  { id: 'biology', name: 'Biology 101', examDate: '2026-04-22' },
  { id: 'history', name: 'World History', examDate: null },
  { id: 'physics', name: 'Physics', examDate: '2026-04-30' },
  { id: 'economics', name: 'Economics', examDate: '2026-05-04' },
  { id: 'chemistry', name: 'Introduction to Organic Chemistry II Lab', examDate: null },
];

/** Oldest first. The first `knownCount` cards were known when the lesson was finished. */
const LESSONS: (Partial<LessonRecord> & { knownCount?: number })[] = [
  {
    title: 'Who Toppled Rome?',
    themeId: 'detective',
    courseId: 'history',
    ...FINISHED,
    correctAnswerCount: 4,
    knownCount: 10,
  },
  {
    title: 'The Treasure of Photosynthesis',
    themeId: 'pirates',
    courseId: 'biology',
    ...FINISHED,
    correctAnswerCount: 3,
    knownCount: 6,
  },
  {
    title: 'Why the Sky Is Blue',
    themeId: 'space',
    courseId: 'physics',
    ...FINISHED,
    finishedAt: NOW,
    correctAnswerCount: 3,
    knownCount: 10,
  },
  {
    title: 'The Renaissance',
    themeId: 'famous-people',
    courseId: 'history',
    lastReadAt: NOW,
    lastPanelIndex: 5,
  },
  { title: 'How Cells Divide', themeId: 'medieval', courseId: 'biology', knownCount: 0, drawnPanelCount: 10 },
];

async function seedLibrary(device: Device): Promise<void> {
  await seedCourses(device, COURSES);
  for (const [lessonIndex, { knownCount, ...record }] of LESSONS.entries()) {
    const seed = { themeId: record.themeId, record: { ...record, createdAt: EARLIER } };
    const lesson = await seedLesson(device, seed, lessonIndex + 1);
    if (knownCount === undefined) continue;
    const deck = createSeededDeck(lesson, {});
    deck.cards = deck.cards.map((card) =>
      card.order < knownCount ? scheduleCard(card, 'known', new Date(record.finishedAt!)) : card,
    );
    await device.writeValues(
      serializeLesson({ record: deriveRecord({ record: lesson.record, deck }), deck }),
    );
  }
}

async function openCourse(page: Page, courseId: string): Promise<void> {
  await page.goto(`/course/${courseId}`);
  await expect(page.getByTestId('course-screen')).toBeVisible();
}

function tapButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().tap();
}

test.beforeEach(async ({ page, device }) => {
  await page.clock.setSystemTime(NOW);
  await seedLibrary(device);
});

test('courses in the Library', async ({ page, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByTestId('course-card').first()).toBeVisible();
  await captureScreen('library-courses');
  await scrollByTouch(page, 400);
  await captureScreen('library-progress');
  await tapButton(page, 'More actions for How Cells Divide');
  await captureScreen('library-lesson-menu');
  await tapButton(page, 'Move to course');
  await expect(page.getByRole('radio', { name: 'No course' })).toBeVisible();
  await captureScreen('course-move');
  await tapButton(page, 'New course');
  await page.getByRole('textbox', { name: 'Name' }).fill('Biology 102');
  await page.getByRole('switch', { name: 'Exam date' }).tap();
  await captureScreen('course-form');
});

test('a course before and after its exam', async ({ page, captureScreen }) => {
  await openCourse(page, 'biology');
  await captureScreen('course');
  await tapButton(page, 'Add lessons');
  await page.getByRole('checkbox').first().tap();
  await captureScreen('course-add-lessons');
  await page.clock.setSystemTime('2026-04-21T10:00:00Z');
  await openCourse(page, 'biology');
  await captureScreen('course-tomorrow');
  await page.clock.setSystemTime('2026-04-22T10:00:00Z');
  await openCourse(page, 'biology');
  await captureScreen('course-today');
  await page.clock.setSystemTime('2026-04-23T10:00:00Z');
  await openCourse(page, 'biology');
  await captureScreen('course-exam-passed');
  await tapButton(page, 'Course options');
  await captureScreen('course-options');
  await tapButton(page, 'Delete course');
  await expect(page.getByText('Its lessons stay in your Library.')).toBeVisible();
  await captureScreen('course-delete');
});

test('other course states', async ({ page, captureScreen }) => {
  const courseIds = {
    'no-exam': 'history',
    done: 'physics',
    'empty-undated': 'chemistry',
    empty: 'economics',
  };
  for (const [stateName, courseId] of Object.entries(courseIds)) {
    await openCourse(page, courseId);
    await captureScreen(`course-${stateName}`);
  }
  await tapButton(page, 'Create a lesson');
  await expect(page.getByText('This lesson joins Economics')).toBeVisible();
  await captureScreen('create-for-course');
});

test('practicing a course', async ({ page, captureScreen }) => {
  await openCourse(page, 'biology');
  await tapButton(page, 'Practice everything');
  await expect(page.getByRole('button', { name: 'Show answer' })).toBeVisible();
  await captureScreen('course-practice');
});

test('a deleted course', async ({ page, captureScreen }) => {
  await page.goto('/course/deleted');
  await expect(page.getByText('This course is gone')).toBeVisible();
  await captureScreen('course-deleted');
});

test('a course with large text', async ({ page, device, captureScreen }) => {
  await device.setOptions({ fontScale: 2 });
  await openCourse(page, 'biology');
  await captureScreen('course-large-text');
  await tapButton(page, 'Course options');
  await tapButton(page, 'Edit course');
  await expect(page.getByRole('switch', { name: 'Exam date' })).toBeVisible();
  await captureScreen('course-form-large-text');
});

test('corrupt stored courses', async ({ page, device, captureScreen }) => {
  await device.writeValues({ courses: '{' });
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Delete courses' })).toBeVisible();
  await captureScreen('library-courses-corrupt');
});

test('the reminder', async ({ page, device, captureScreen }) => {
  const reminderSwitch = page.getByRole('switch', { name: 'Daily reminder' });
  await page.goto('/settings');
  await reminderSwitch.tap();
  await captureScreen('settings-reminder');
  await page.reload();
  await device.refuseNotifications();
  await reminderSwitch.tap();
  await scrollByTouch(page, 250);
  await captureScreen('settings-reminder-denied');
});
