import { expect, test } from '../support/fixtures';
import { seedCourses } from '../support/seed-courses';
import { seedLessons } from '../support/seed-lessons';

const NOW = '2026-04-13T10:00:00.000Z';
const PARTIAL_SCORE = { finishedAt: NOW, questionCount: 4, answerCount: 1, correctAnswerCount: 1 };

test.beforeEach(({ page }) => page.clock.setSystemTime(NOW));

test('a course in an empty Library', async ({ page, device, captureScreen }) => {
  await seedCourses(device, [{ id: 'biology', name: 'Biology 101', examDate: '2026-04-22' }]);
  await page.goto('/');
  await expect(page.getByTestId('course-card')).toBeVisible();
  await captureScreen('library-empty-course');
});

test('a course with right-to-left names and a partial score', async ({ page, device, captureScreen }) => {
  await seedCourses(device, [{ id: 'biology', name: 'علم الأحياء 101', examDate: '2026-04-14' }]);
  await seedLessons(device, [
    { record: { title: 'Photosynthesis في النبات', courseId: 'biology', createdAt: NOW } },
    { record: { title: '3 חוקי ניוטון', courseId: 'biology', createdAt: NOW, ...PARTIAL_SCORE } },
  ]);
  await page.goto('/course/biology');
  await expect(page.getByTestId('plan-card')).toContainText('1 right, 3 to try');
  await captureScreen('course-right-to-left');
});
