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

it('schedules nothing until it is enabled', async () => {
  const { app } = await launchWithCourse();

  expect(await waitForReminders(app)).toEqual([]);
});

it('does not ask for permission until it is enabled', async () => {
  const { app } = await launchWithCourse();

  await waitForReminders(app);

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

it('skips the days with nothing to do', async () => {
  const { app } = await launchWithReminder({ lessonCount: 1 });

  await completePlan(app);

  expect((await waitForReminderDays(app))[0]).toBe(15);
});

it('ends on the day of the exam', async () => {
  const { app } = await launchWithReminder({ examDate: '2027-04-15' });

  expect(await waitForReminderDays(app)).toEqual([13, 14, 15]);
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

  expect((await waitForReminders(app))[0]).toEqual({
    time: new Date(2027, 3, 15, 19),
    courseId: null,
    message: '10 cards are due',
  });
});

it('schedules at most MAX_REMINDER_COUNT', async () => {
  const { app } = await launchWithReminder({ examDate: null });

  expect(await waitForReminders(app)).toHaveLength(MAX_REMINDER_COUNT);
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

it('is cancelled by Delete all', async () => {
  const { app } = await launchWithReminder();

  await app.data.lessons.deleteAllLessons();

  expect(app.services.notifications.reminders).toEqual([]);
});

it('is turned off by Delete all', async () => {
  const { app } = await launchWithReminder();

  await app.data.lessons.deleteAllLessons();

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
