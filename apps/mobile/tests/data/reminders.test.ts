import { MAX_REMINDER_COUNT } from '@/data/reminders/reminder-forecast';
import { RESCHEDULE_DEBOUNCE_MS } from '@/data/reminders/reminder-store';
import type { TestApp } from '@tests/support/test-app';
import { completePlan, launchWithCourse, setAprilTime } from '@tests/support/test-courses';

async function launchWithReminder(options?: Parameters<typeof launchWithCourse>[0]) {
  const launch = await launchWithCourse(options);
  await launch.app.data.reminders.enableReminder();
  return launch;
}

async function waitForReminders(app: TestApp) {
  await jest.advanceTimersByTimeAsync(RESCHEDULE_DEBOUNCE_MS);
  return app.services.notifications.reminders;
}

async function waitForReminderDays(app: TestApp): Promise<number[]> {
  return (await waitForReminders(app)).map(({ time }) => time.getDate());
}

it('neither asks for permission nor schedules until it is enabled', async () => {
  const { app } = await launchWithCourse();

  expect(await waitForReminders(app)).toEqual([]);
  expect(app.services.notifications.permission).toBe('undetermined');
});

it('stays off when permission is refused', async () => {
  const { app } = await launchWithCourse();
  app.services.notifications.dialogAnswer = 'denied';

  await app.data.reminders.enableReminder();

  expect(app.data.settings.settings$.isReminderEnabled.peek()).toBe(false);
});

it('names the course and its plan at 19:00', async () => {
  const { app, course } = await launchWithReminder();

  expect(app.services.notifications.reminders[0]).toEqual({
    time: new Date(2027, 3, 13, 19),
    courseId: course.id,
    message: 'Biology 101: read 1 lesson, practice 10 cards',
  });
});

it('starts tomorrow if the time has passed', async () => {
  const { app } = await launchWithCourse();
  setAprilTime(13, 20);

  await app.data.reminders.enableReminder();

  expect((await waitForReminderDays(app))[0]).toBe(14);
});

it('skips the days with nothing to do, and ends with the exam', async () => {
  const { app } = await launchWithReminder({ lessonCount: 1, examDate: '2027-04-17' });

  await completePlan(app);

  expect(await waitForReminderDays(app)).toEqual([15, 16, 17]);
});

it('does not remind of the Again cards of a completed plan', async () => {
  const { app } = await launchWithReminder();

  await completePlan(app, 'again');

  expect((await waitForReminderDays(app))[0]).toBe(14);
});

it('counts the due cards of lessons without a course', async () => {
  const { app, course } = await launchWithReminder();
  await completePlan(app);

  await app.data.courses.deleteCourse(course.id);

  const reminders = await waitForReminders(app);
  expect(reminders[0]).toEqual({
    time: new Date(2027, 3, 15, 19),
    courseId: null,
    message: '10 cards are due',
  });
  expect(reminders).toHaveLength(MAX_REMINDER_COUNT);
});

it('follows a change of the time', async () => {
  const { app } = await launchWithReminder();

  await app.data.settings.adjustReminderTime(30);

  expect((await waitForReminders(app))[0]?.time).toEqual(new Date(2027, 3, 13, 19, 30));
});

it('reschedules at once when the app enters the background', async () => {
  const { app } = await launchWithReminder();
  await completePlan(app);

  app.services.systemMonitor.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(app.services.notifications.reminders[0]?.time.getDate()).toBe(14);
});

it('is cancelled and turned off by Delete all', async () => {
  const { app } = await launchWithReminder();

  await app.data.lessons.deleteAllLessons();

  expect(app.services.notifications.reminders).toEqual([]);
  expect(app.data.settings.settings$.isReminderEnabled.peek()).toBe(false);
});

it('reports a failure to schedule', async () => {
  const { app } = await launchWithCourse();
  jest
    .spyOn(app.services.notifications, 'replaceReminders')
    .mockRejectedValueOnce(new Error('injected fault'));

  await app.data.reminders.enableReminder();

  expect(app.data.reminders.hasSchedulingFailed$.peek()).toBe(true);
});
