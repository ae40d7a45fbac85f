import { sortCourses } from '@/data/courses/course-order';
import { createBackupFile, restoreBackup } from '@tests/support/archive-files';
import { createFakeDisk } from '@tests/support/fake-disk';
import { getRecord, launchApp, relaunchApp, type TestApp } from '@tests/support/test-app';
import { launchWithCourse } from '@tests/support/test-courses';

it('sorts by nearest exam, then undated, then most recently passed', () => {
  const examDates = ['2027-03-01', null, '2027-05-01', '2027-04-12', '2027-04-13'];
  const courses = examDates.map((examDate) => ({ id: 'id', name: 'Name', examDate, quotaOverride: null }));

  const sortedDates = sortCourses(courses, new Date(2027, 3, 13)).map((course) => course.examDate);

  expect(sortedDates).toEqual(['2027-04-13', '2027-05-01', null, '2027-04-12', '2027-03-01']);
});

it('removes a deleted course from storage', async () => {
  const { app, course } = await launchWithCourse();

  await app.data.courses.deleteCourse(course.id);

  expect((await relaunchApp(app)).data.courses.getCourses()).toEqual([]);
});

it('keeps the lessons of a deleted course', async () => {
  const { app, course } = await launchWithCourse();

  await app.data.courses.deleteCourse(course.id);

  expect((await relaunchApp(app)).data.lessons.lessonIds$.peek()).toHaveLength(3);
});

it('deletes the courses with Delete all', async () => {
  const { app } = await launchWithCourse();

  await app.data.lessons.deleteAllLessons();

  expect((await relaunchApp(app)).data.courses.getCourses()).toEqual([]);
});

it('deletes a lesson of a course on a full disk', async () => {
  const { app, firstLessonId } = await launchWithCourse();
  app.disk.faults.write = () => true;

  await app.data.lessons.deleteLesson(firstLessonId);

  expect(getRecord(app, firstLessonId)).toBeUndefined();
});

it('does not overwrite the courses that launch failed to read', async () => {
  const disk = createFakeDisk((await launchWithCourse()).app.disk.takeSnapshot());
  disk.faults.read = (key) => key === 'courses';
  const { data } = await launchApp({ disk });
  disk.faults.read = undefined;

  await data.courses.createCourse({ name: 'History', examDate: null });

  expect(data.courses.getCourses().map((course) => course.name)).toEqual(['Biology 101', 'History']);
});

describe('corrupt stored courses', () => {
  function relaunchWithCorruptCourses(app: TestApp) {
    app.disk.values.set('courses', '{');
    return relaunchApp(app);
  }

  it('are reported', async () => {
    const app = await relaunchWithCorruptCourses((await launchWithCourse()).app);

    expect(app.data.courses.isCorrupt$.peek()).toBe(true);
  });

  it('are kept when one of their lessons is deleted', async () => {
    const { app: firstApp, firstLessonId } = await launchWithCourse();
    const app = await relaunchWithCorruptCourses(firstApp);

    await app.data.lessons.deleteLesson(firstLessonId);

    expect(app.disk.values.get('courses')).toBe('{');
  });

  it('are replaced by those of a backup', async () => {
    const { app: firstApp, course } = await launchWithCourse();
    const backup = await createBackupFile(firstApp);
    const app = await relaunchWithCorruptCourses(firstApp);

    await restoreBackup(app, backup);

    expect(app.data.courses.isCorrupt$.peek()).toBe(false);
    expect(app.data.courses.getCourses()).toEqual([course]);
  });
});

it('practices the readable decks and reports the one that failed', async () => {
  const { app: previousApp, course, firstLessonId } = await launchWithCourse();
  const app = await relaunchApp(previousApp);
  app.disk.faults.read = (key) => key.includes(firstLessonId);

  const { cards, errorCode } = await app.data.courses.loadShuffledCards(course);

  expect([cards.length, errorCode]).toEqual([20, 'storage_read_failed']);
});
