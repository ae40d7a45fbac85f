import { observable } from '@legendapp/state';
import pLimit from 'p-limit';

import type { DataContext } from '@/data/context/data-context';
import type { CourseStore } from '@/data/courses/course-store';
import type { SettingsStore } from '@/data/settings/settings-store';
import type {
  NotificationPermission,
  Notifications,
  Reminder,
  ReminderTarget,
} from '@/services/notifications';

import { forecastReminders } from './reminder-forecast';

/** The forecast reads every record. Loading is a change too, so this also defers it past the first paint. */
export const RESCHEDULE_DEBOUNCE_MS = 3_000;

/** Keeps the phone's scheduled reminders equal to what the stored data predicts. */
export function createReminderStore(
  { repository, system }: DataContext,
  notifications: Notifications,
  { courses, settings }: { courses: CourseStore; settings: SettingsStore },
) {
  const isEnabled$ = settings.settings$.isReminderEnabled;
  const minuteOfDay$ = settings.settings$.reminderMinuteOfDay;
  /** `null` until the phone has answered. */
  const permission$ = observable<NotificationPermission | null>(null);
  const hasSchedulingFailed$ = observable(false);
  const tappedTarget$ = observable<ReminderTarget | null>(null);
  const runExclusive = pLimit(1);
  let scheduledJson: string | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  /** Returns `null` while data is unread, which leaves the scheduled reminders as they are. */
  function listReminders(): Reminder[] | null {
    if (settings.loadStatus$.peek() !== 'loaded') return null;
    if (!isEnabled$.peek() || permission$.peek() !== 'granted') return [];
    if (repository.loadStatus$.peek() !== 'loaded' || courses.loadStatus$.peek() !== 'loaded') return null;
    return forecastReminders(
      courses,
      Object.values(repository.records$.peek()),
      minuteOfDay$.peek(),
      new Date(),
    );
  }

  async function refreshPermission(): Promise<void> {
    permission$.set(await notifications.getPermission());
  }

  async function replaceReminders(): Promise<void> {
    await refreshPermission();
    const reminders = listReminders();
    const json = JSON.stringify(reminders);
    if (!reminders || json === scheduledJson) return;
    // A failure leaves an unknown subset scheduled.
    scheduledJson = null;
    await notifications.replaceReminders(reminders);
    scheduledJson = json;
  }

  /** Reports a failure in `hasSchedulingFailed$`. */
  function rescheduleReminders(): Promise<void> {
    clearTimeout(timeoutId);
    return runExclusive(replaceReminders).then(
      () => hasSchedulingFailed$.set(false),
      () => hasSchedulingFailed$.set(true),
    );
  }

  function handleDataChange(): void {
    clearTimeout(timeoutId);
    if (isEnabled$.peek()) timeoutId = setTimeout(() => void rescheduleReminders(), RESCHEDULE_DEBOUNCE_MS);
  }

  /** A refused permission leaves the reminder off. */
  async function enableReminder(): Promise<void> {
    permission$.set(await notifications.requestPermission());
    if (permission$.peek() !== 'granted') return;
    await settings.updateSettings({ isReminderEnabled: true });
    await rescheduleReminders();
  }

  async function disableReminder(): Promise<void> {
    if (isEnabled$.peek()) await settings.updateSettings({ isReminderEnabled: false });
    await rescheduleReminders();
  }

  repository.records$.onChange(handleDataChange);
  courses.courses$.onChange(handleDataChange);
  settings.settings$.onChange(handleDataChange);
  // Timers stop in the background, and the permission or the time zone can change there.
  system.isForeground$.onChange(() => void rescheduleReminders());
  notifications.observeTaps((target) => tappedTarget$.set(target));

  return {
    permission$,
    hasSchedulingFailed$,
    /** The reminder that was tapped, until its screen is opened. */
    tappedTarget$,
    refreshPermission,
    rescheduleReminders,
    enableReminder,
    disableReminder,
  };
}

export type ReminderStore = ReturnType<typeof createReminderStore>;
